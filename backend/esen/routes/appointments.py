from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from esen.routes.dependencies import (
    CallerDep,
    DatabaseDep,
    PageDep,
    PatientDep,
    StaffDep,
    TransactionDep,
)
from esen.schemas.appointments import (
    AppointmentCancellation,
    AppointmentDecline,
    AppointmentSegment,
    AppointmentView,
    CalendarEventLink,
    InstallationId,
    ReviewCreation,
)
from esen.schemas.base import Page
from esen.services import appointment_status, appointment_views, calendar_events, visit_reviews

router = APIRouter(prefix="/appointments", tags=["appointments"])

InstallationQuery = Annotated[InstallationId, Query(alias="installationId")]


@router.get("")
async def list_appointments(
    patient: PatientDep,
    database: DatabaseDep,
    page: PageDep,
    segment: AppointmentSegment = AppointmentSegment.UPCOMING,
) -> Page[AppointmentView]:
    return await appointment_views.list_patient_appointments(database, patient, segment, page)


@router.get("/outdated-calendar-events")
async def list_outdated_calendar_events(
    installation_id: InstallationQuery, patient: PatientDep, database: DatabaseDep, page: PageDep
) -> Page[AppointmentView]:
    return await calendar_events.list_outdated_events(database, patient, installation_id, page)


@router.get("/{appointment_id}")
async def get_appointment(
    appointment_id: UUID, caller: CallerDep, database: DatabaseDep
) -> AppointmentView:
    return await appointment_views.get_appointment(database, caller, appointment_id)


@router.post("/{appointment_id}/confirm")
async def confirm_appointment(
    appointment_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> AppointmentView:
    await appointment_status.confirm_appointment(transaction, staff, appointment_id)
    return await appointment_views.get_appointment(transaction, staff, appointment_id)


@router.post("/{appointment_id}/decline")
async def decline_appointment(
    appointment_id: UUID, body: AppointmentDecline, staff: StaffDep, transaction: TransactionDep
) -> AppointmentView:
    await appointment_status.decline_appointment(transaction, staff, appointment_id, body.reason)
    return await appointment_views.get_appointment(transaction, staff, appointment_id)


@router.post("/{appointment_id}/cancel")
async def cancel_appointment(
    appointment_id: UUID,
    body: AppointmentCancellation,
    caller: CallerDep,
    transaction: TransactionDep,
) -> AppointmentView:
    await appointment_status.cancel_appointment(transaction, caller, appointment_id, body.reason)
    return await appointment_views.get_appointment(transaction, caller, appointment_id)


@router.post("/{appointment_id}/complete")
async def complete_appointment(
    appointment_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> AppointmentView:
    await appointment_status.complete_appointment(transaction, staff, appointment_id)
    return await appointment_views.get_appointment(transaction, staff, appointment_id)


@router.post("/{appointment_id}/no-show")
async def mark_no_show(
    appointment_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> AppointmentView:
    await appointment_status.mark_no_show(transaction, staff, appointment_id)
    return await appointment_views.get_appointment(transaction, staff, appointment_id)


@router.post("/{appointment_id}/review", status_code=201)
async def create_review(
    appointment_id: UUID, body: ReviewCreation, patient: PatientDep, transaction: TransactionDep
) -> AppointmentView:
    await visit_reviews.create_review(transaction, patient, appointment_id, body)
    return await appointment_views.get_appointment(transaction, patient, appointment_id)


@router.put("/{appointment_id}/calendar-event")
async def link_calendar_event(
    appointment_id: UUID, body: CalendarEventLink, patient: PatientDep, transaction: TransactionDep
) -> AppointmentView:
    await calendar_events.link_event(transaction, patient, appointment_id, body)
    return await appointment_views.get_appointment(transaction, patient, appointment_id)


@router.delete("/{appointment_id}/calendar-event", status_code=204)
async def unlink_calendar_event(
    appointment_id: UUID,
    installation_id: InstallationQuery,
    patient: PatientDep,
    transaction: TransactionDep,
) -> None:
    await calendar_events.unlink_event(transaction, patient, appointment_id, installation_id)
