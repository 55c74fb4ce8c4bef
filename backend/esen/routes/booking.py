from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from esen.routes.dependencies import ConsentingPatientDep, DatabaseDep, PatientDep, TransactionDep
from esen.schemas.appointments import AppointmentView
from esen.schemas.booking import AppointmentCreation, BookingOptions, SlotCalendar
from esen.services import appointment_views, booking, booking_options

router = APIRouter(tags=["booking"])


@router.get("/centres/{centre_id}/booking-options")
async def get_booking_options(
    centre_id: UUID,
    patient: PatientDep,
    database: DatabaseDep,
    offer_id: Annotated[UUID | None, Query(alias="offerId")] = None,
) -> BookingOptions:
    return await booking_options.get_booking_options(database, patient.id, centre_id, offer_id)


@router.get("/services/{service_id}/slots")
async def list_slots(
    service_id: UUID,
    patient: PatientDep,
    database: DatabaseDep,
    replaced_id: Annotated[UUID | None, Query(alias="replacesAppointmentId")] = None,
) -> SlotCalendar:
    return await booking_options.list_slots(database, patient, service_id, replaced_id)


@router.post("/appointments", status_code=201)
async def request_appointment(
    body: AppointmentCreation, patient: ConsentingPatientDep, transaction: TransactionDep
) -> AppointmentView:
    appointment_id = await booking.request_appointment(transaction, patient, body)
    return await appointment_views.get_appointment(transaction, patient, appointment_id)
