from datetime import UTC, timedelta
from uuid import UUID

from sqlmodel import select

from esen.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from esen.gateways.database import Row
from esen.models.appointments import Appointment
from esen.models.centres import Centre
from esen.models.notifications import NotificationKind
from esen.models.requests import Offer, QuoteRequest
from esen.schemas.appointments import AppointmentAction
from esen.schemas.booking import AppointmentCreation
from esen.services import availability
from esen.services.appointment_locks import lock_for_action, lock_patient
from esen.services.appointment_status import publish_status
from esen.services.appointment_views import IS_OFFER_BOOKED
from esen.services.booking_options import (
    ACCEPTED_OFFER,
    LISTED_SERVICE,
    create_offer_error,
    create_service_error,
)
from esen.services.notifier import notify_users
from esen.services.opening_hours import Period
from esen.services.sessions import Caller
from esen.services.transaction import Transaction


async def request_appointment(
    transaction: Transaction, patient: Caller, body: AppointmentCreation
) -> UUID:
    """Returns the appointment's id. A repeated `client_id` returns the first call's."""
    locked_patient = await lock_patient(transaction, patient.id)
    if locked_patient is None or locked_patient["consent_at"] is None:
        raise ForbiddenError("Consent was withdrawn concurrently", ErrorCode.CONSENT_REQUIRED)
    existing = await transaction.fetch_one(
        select(Appointment.id).where(
            Appointment.patient_id == patient.id, Appointment.client_id == body.client_id
        )
    )
    if existing is not None:
        existing_id: UUID = existing["id"]
        return existing_id
    appointment = await _build_appointment(transaction, patient, body)
    if body.replaces_appointment_id is not None:
        await _link_replaced_appointment(
            transaction, patient, appointment, body.replaces_appointment_id
        )
    elif body.offer_id is not None:
        await _link_offer(transaction, appointment, body.offer_id)
    await _require_no_overlap(transaction, appointment)
    await transaction.insert(appointment)
    publish_status(transaction, appointment)
    kind = NotificationKind.APPOINTMENT_REQUESTED
    await notify_users(transaction, kind, appointment.id, appointment.centre_id)
    return appointment.id


async def _build_appointment(
    transaction: Transaction, patient: Caller, body: AppointmentCreation
) -> Appointment:
    service = await _lock_listed_service(transaction, body.service_id)
    if not availability.is_bookable_start(service, body.starts_at, transaction.now):
        raise ConflictError(
            f"startsAt {body.starts_at.isoformat()} is not a slot of service {body.service_id}",
            ErrorCode.SLOT_TAKEN,
        )
    starts_at = body.starts_at.astimezone(UTC)
    return Appointment(
        client_id=body.client_id,
        patient_id=patient.id,
        centre_id=service["centre_id"],
        service_id=body.service_id,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=service["duration_min"]),
        note=body.note,
    )


async def _lock_listed_service(transaction: Transaction, service_id: UUID) -> Row:
    # The share lock makes a concurrent suspension wait, and then cancel this appointment too.
    service = await transaction.fetch_one(
        LISTED_SERVICE.with_for_update(read=True, of=Centre), service_id=service_id
    )
    if service is None:
        raise create_service_error(service_id)
    return service


async def _link_replaced_appointment(
    transaction: Transaction, patient: Caller, appointment: Appointment, replaced_id: UUID
) -> None:
    replaced = await lock_for_action(
        transaction, patient, replaced_id, AppointmentAction.RESCHEDULE
    )
    if replaced.service_id != appointment.service_id:
        message = f"serviceId must be that of appointment {replaced_id}"
        raise InvalidInputError(message, fields={"serviceId": "invalid"})
    if replaced.starts_at == appointment.starts_at:
        message = f"startsAt must differ from that of appointment {replaced_id}"
        raise InvalidInputError(message, fields={"startsAt": "invalid"})
    appointment.replaces_appointment_id = replaced.id
    appointment.offer_id = replaced.offer_id


async def _link_offer(transaction: Transaction, appointment: Appointment, offer_id: UUID) -> None:
    # The lock orders this booking against a cancellation of the request.
    offer = await transaction.fetch_one(
        ACCEPTED_OFFER.with_for_update(read=True, of=QuoteRequest),
        offer_id=offer_id,
        centre_id=appointment.centre_id,
        patient_id=appointment.patient_id,
    )
    if offer is None:
        raise create_offer_error(offer_id)
    booked_offer = select(Offer.id).where(Offer.id == offer_id, IS_OFFER_BOOKED)
    if await transaction.fetch_one(booked_offer, now=transaction.now):
        message = f"Offer {offer_id} already has an active or completed appointment"
        raise ConflictError(message, ErrorCode.OFFER_ALREADY_BOOKED)
    appointment.offer_id = offer_id


async def _require_no_overlap(transaction: Transaction, appointment: Appointment) -> None:
    period = Period(appointment.starts_at, appointment.ends_at)
    ignored_id = appointment.replaces_appointment_id
    if await availability.fetch_patient_busy_periods(
        transaction, appointment.patient_id, period, ignored_id
    ):
        message = "startsAt overlaps an active appointment of the caller"
        raise ConflictError(message, ErrorCode.APPOINTMENT_OVERLAP)
    if await availability.fetch_service_busy_periods(
        transaction, [appointment.service_id], period, ignored_id
    ):
        message = f"startsAt overlaps a confirmed appointment of service {appointment.service_id}"
        raise ConflictError(message, ErrorCode.SLOT_TAKEN)
