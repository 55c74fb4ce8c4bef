from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import Field

from esen.routes.dependencies import DatabaseDep, PageDep, StaffDep
from esen.schemas.appointments import AppointmentView, AwaitingCount, CalendarWeek
from esen.schemas.base import Page
from esen.services import centre_calendar

router = APIRouter(prefix="/calendar", tags=["calendar"])

# The bounds keep week arithmetic inside the range of `date`.
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]


@router.get("/week")
async def get_calendar_week(
    staff: StaffDep,
    database: DatabaseDep,
    local_date: Annotated[LocalDate | None, Query(alias="date")] = None,
) -> CalendarWeek:
    return await centre_calendar.get_week(database, staff.centre_id, local_date)


@router.get("/day")
async def list_day_appointments(
    local_date: Annotated[LocalDate, Query(alias="date")],
    staff: StaffDep,
    database: DatabaseDep,
    page: PageDep,
) -> Page[AppointmentView]:
    return await centre_calendar.list_day_appointments(
        database, staff, staff.centre_id, local_date, page
    )


@router.get("/awaiting")
async def list_awaiting_appointments(
    staff: StaffDep, database: DatabaseDep, page: PageDep
) -> Page[AppointmentView]:
    return await centre_calendar.list_awaiting_appointments(database, staff, page)


@router.get("/awaiting/count")
async def count_awaiting_appointments(staff: StaffDep, database: DatabaseDep) -> AwaitingCount:
    return await centre_calendar.count_awaiting_appointments(database, staff.centre_id)
