"""Every change that a user makes to an appointment first locks its patient's row.

That orders a booking, a reschedule and the swap that confirming it causes. The lock order is
patient, service, appointment.
"""

from uuid import UUID

from sqlmodel import col, select

from esen.errors import ConflictError, ErrorCode, NotFoundError
from esen.gateways.database import Row
from esen.models.appointments import Appointment
from esen.models.centres import Service
from esen.models.users import User
from esen.schemas.appointments import AppointmentAction, AppointmentView
from esen.services.appointment_views import IS_VISIBLE, get_appointment
from esen.services.sessions import Caller
from esen.services.transaction import Transaction


async def lock_patient(transaction: Transaction, patient_id: UUID) -> Row | None:
    """Returns the patient's `consent_at` as of the lock, or None if they have been deleted."""
    return await transaction.fetch_one(
        select(User.consent_at).where(User.id == patient_id).with_for_update(key_share=True)
    )


async def lock_appointment(
    transaction: Transaction, caller: Caller, appointment_id: UUID, *, lock_service: bool = False
) -> Appointment:
    owner = await transaction.fetch_one(
        select(Appointment.patient_id, Appointment.service_id).where(
            IS_VISIBLE, col(Appointment.id) == appointment_id
        ),
        user_id=caller.id,
        centre_id=caller.centre_id,
    )
    appointment = None
    if owner is not None:
        await lock_patient(transaction, owner["patient_id"])
        if lock_service:
            service = select(Service.id).where(Service.id == owner["service_id"])
            await transaction.fetch_all(service.with_for_update(key_share=True))
        appointment = await transaction.session.get(
            Appointment, appointment_id, with_for_update={"key_share": True}
        )
    if appointment is None:
        raise NotFoundError(f"Appointment {appointment_id} was not found")
    return appointment


async def lock_for_action(
    transaction: Transaction, caller: Caller, appointment_id: UUID, action: AppointmentAction
) -> Appointment:
    """Locks the appointment, and raises unless `action` is among the caller's allowed actions."""
    # Two confirmations that raced to the exclusion constraint could deadlock on each other.
    lock_service = action == AppointmentAction.CONFIRM
    appointment = await lock_appointment(
        transaction, caller, appointment_id, lock_service=lock_service
    )
    view = await get_appointment(transaction, caller, appointment_id)
    if action not in view.allowed_actions:
        raise ConflictError(
            f"Action {action} is not allowed on appointment {view.id} with status {view.status}",
            _get_refusal_code(view, action),
        )
    return appointment


def _get_refusal_code(view: AppointmentView, action: AppointmentAction) -> ErrorCode:
    if action == AppointmentAction.CONFIRM and AppointmentAction.DECLINE in view.allowed_actions:
        return ErrorCode.SLOT_TAKEN
    if action == AppointmentAction.REVIEW and view.review_rating is not None:
        return ErrorCode.REVIEW_EXISTS
    return ErrorCode.ACTION_NOT_ALLOWED
