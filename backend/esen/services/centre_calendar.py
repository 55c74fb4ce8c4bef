"""A centre's appointments by day, in its own time zone."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Text, and_, bindparam, cast, func, or_, select
from sqlmodel import col

from esen.clock import get_utc_now
from esen.gateways.database import Queryable
from esen.models.appointments import Appointment, AppointmentStatus
from esen.models.base import has_status
from esen.models.centres import Centre
from esen.schemas.appointments import AppointmentView, AwaitingCount, CalendarDay, CalendarWeek
from esen.schemas.base import Page
from esen.services.appointment_views import (
    APPOINTMENTS,
    IS_OF_CENTRE,
    START_ORDER,
    fetch_appointment_page,
)
from esen.services.queries import NOW, PagedQuery, PageRequest
from esen.services.sessions import Caller

DAYS_PER_WEEK = 7

AWAITS_ANSWER = and_(
    has_status(Appointment, AppointmentStatus.REQUESTED), col(Appointment.starts_at) > NOW
)
AWAITS_OUTCOME = and_(
    has_status(Appointment, AppointmentStatus.CONFIRMED), col(Appointment.starts_at) <= NOW
)
IS_SCHEDULED = or_(AWAITS_ANSWER, col(Appointment.confirmed_at).is_not(None)) & ~has_status(
    Appointment, AppointmentStatus.CANCELLED
)
STARTS_IN_RANGE = and_(
    col(Appointment.starts_at) >= bindparam("range_start"),
    col(Appointment.starts_at) < bindparam("range_end"),
)

TIME_ZONE = select(col(Centre.time_zone)).where(col(Centre.id) == bindparam("centre_id"))
LOCAL_DATE = cast(func.timezone(bindparam("time_zone", type_=Text), Appointment.starts_at), Date)
DAY_COUNTS = (
    select(
        LOCAL_DATE.label("local_date"),
        func.count().label("appointment_count"),
        func.count().filter(or_(AWAITS_ANSWER, AWAITS_OUTCOME)).label("pending_count"),
    )
    .where(IS_OF_CENTRE, STARTS_IN_RANGE, IS_SCHEDULED)
    .group_by("local_date")
)
AWAITING_COUNT = select(func.count().label("count")).where(IS_OF_CENTRE, AWAITS_ANSWER)
AWAITING_APPOINTMENTS = PagedQuery(
    APPOINTMENTS.where(IS_OF_CENTRE, AWAITS_ANSWER), *START_ORDER, descending=False
)
DAY_APPOINTMENTS = PagedQuery(
    APPOINTMENTS.where(IS_OF_CENTRE, STARTS_IN_RANGE), *START_ORDER, descending=False
)


async def get_week(database: Queryable, centre_id: UUID, local_date: date | None) -> CalendarWeek:
    """Returns the week that contains `local_date`, by default the current one."""
    now = get_utc_now()
    time_zone = await _get_time_zone(database, centre_id)
    today = now.astimezone(time_zone).date()
    day = local_date or today
    monday = day - timedelta(days=day.weekday())
    rows = await database.fetch_all(
        DAY_COUNTS,
        centre_id=centre_id,
        time_zone=time_zone.key,
        now=now,
        **_get_range(monday, DAYS_PER_WEEK, time_zone),
    )
    counted_days = {row["local_date"]: CalendarDay(**row) for row in rows}
    days = [
        counted_days.get(day) or CalendarDay(local_date=day, appointment_count=0, pending_count=0)
        for day in (monday + timedelta(days=index) for index in range(DAYS_PER_WEEK))
    ]
    return CalendarWeek(today=today, days=days)


async def list_day_appointments(
    database: Queryable, staff: Caller, centre_id: UUID, local_date: date, page: PageRequest
) -> Page[AppointmentView]:
    day_range = _get_range(local_date, 1, await _get_time_zone(database, centre_id))
    return await fetch_appointment_page(database, staff, DAY_APPOINTMENTS, page, **day_range)


async def list_awaiting_appointments(
    database: Queryable, staff: Caller, page: PageRequest
) -> Page[AppointmentView]:
    return await fetch_appointment_page(database, staff, AWAITING_APPOINTMENTS, page)


async def count_awaiting_appointments(database: Queryable, centre_id: UUID) -> AwaitingCount:
    row = await database.fetch_one(AWAITING_COUNT, centre_id=centre_id, now=get_utc_now())
    return AwaitingCount.model_validate(row)


async def _get_time_zone(database: Queryable, centre_id: UUID) -> ZoneInfo:
    (centre,) = await database.fetch_all(TIME_ZONE, centre_id=centre_id)
    return ZoneInfo(centre["time_zone"])


def _get_range(first_date: date, day_count: int, time_zone: ZoneInfo) -> dict[str, datetime]:
    range_start = datetime.combine(first_date, time.min, time_zone)
    return {"range_start": range_start, "range_end": range_start + timedelta(days=day_count)}
