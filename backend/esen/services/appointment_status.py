"""Status transitions. `appointment_views` decides which of them a caller may make."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from esen.errors import InvalidInputError
from esen.models.appointments import Appointment, AppointmentStatus, ClosureCause
from esen.models.base import has_status
from esen.models.notifications import NotificationKind
from esen.schemas.appointments import AppointmentAction
from esen.schemas.events import AppointmentStatusEvent
from esen.services.appointment_locks import lock_for_action, lock_patient
from esen.services.appointment_views import is_upcoming
from esen.services.notifier import notify_users
from esen.services.request_access import extend_accepted_access
from esen.services.sessions import Caller
from esen.services.transaction import Transaction

UNANSWERED_BATCH_SIZE = 500


def publish_status(transaction: Transaction, appointment: Appointment) -> None:
    event = AppointmentStatusEvent(appointment_id=appointment.id, status=appointment.status)
    transaction.publish(event, appointment.patient_id, appointment.centre_id)


async def confirm_appointment(
    transaction: Transaction, staff: Caller, appointment_id: UUID
) -> None:
    appointment = await lock_for_action(
        transaction, staff, appointment_id, AppointmentAction.CONFIRM
    )
    if appointment.replaces_appointment_id is not None:
        await _cancel_replaced_appointment(transaction, appointment)
    appointment.status = AppointmentStatus.CONFIRMED
    appointment.confirmed_at = transaction.now
    if appointment.offer_id is not None:
        await extend_accepted_access(transaction, appointment.offer_id, appointment.ends_at)
    publish_status(transaction, appointment)
    await _notify_patient(transaction, appointment, NotificationKind.APPOINTMENT_CONFIRMED)


async def decline_appointment(
    transaction: Transaction, staff: Caller, appointment_id: UUID, reason: str
) -> None:
    appointment = await lock_for_action(
        transaction, staff, appointment_id, AppointmentAction.DECLINE
    )
    appointment.decline_reason = reason
    _close_appointment(transaction, appointment, AppointmentStatus.DECLINED, ClosureCause.CENTRE)
    await _notify_patient(transaction, appointment, NotificationKind.APPOINTMENT_DECLINED)


async def cancel_appointment(
    transaction: Transaction, caller: Caller, appointment_id: UUID, reason: str | None
) -> None:
    appointment = await lock_for_action(
        transaction, caller, appointment_id, AppointmentAction.CANCEL
    )
    cause = ClosureCause.PATIENT if caller.id == appointment.patient_id else ClosureCause.CENTRE
    if cause == ClosureCause.CENTRE and reason is None:
        raise InvalidInputError("reason is required from staff", fields={"reason": "missing"})
    appointment.cancel_reason = reason
    await _cancel_and_notify(transaction, appointment, cause)


async def complete_appointment(
    transaction: Transaction, staff: Caller, appointment_id: UUID
) -> None:
    appointment = await lock_for_action(
        transaction, staff, appointment_id, AppointmentAction.COMPLETE
    )
    _close_appointment(transaction, appointment, AppointmentStatus.COMPLETED)
    await _notify_patient(transaction, appointment, NotificationKind.APPOINTMENT_COMPLETED)


async def mark_no_show(transaction: Transaction, staff: Caller, appointment_id: UUID) -> None:
    appointment = await lock_for_action(
        transaction, staff, appointment_id, AppointmentAction.MARK_NO_SHOW
    )
    _close_appointment(transaction, appointment, AppointmentStatus.NO_SHOW)


async def cancel_patient_appointments(transaction: Transaction, patient_id: UUID) -> None:
    """Cancels the patient's upcoming appointments, and notifies each centre."""
    await lock_patient(transaction, patient_id)
    for appointment in await _lock_upcoming(transaction, col(Appointment.patient_id) == patient_id):
        await _cancel_and_notify(transaction, appointment, ClosureCause.PATIENT)


async def cancel_centre_appointments(transaction: Transaction, centre_id: UUID) -> None:
    """Cancels a suspended centre's upcoming appointments, and notifies each patient."""
    for appointment in await _lock_upcoming(transaction, col(Appointment.centre_id) == centre_id):
        await _cancel_and_notify(transaction, appointment, ClosureCause.SUSPENSION)


async def decline_unanswered_appointments(transaction: Transaction) -> None:
    appointments = await transaction.session.exec(
        select(Appointment)
        .where(
            has_status(Appointment, AppointmentStatus.REQUESTED),
            col(Appointment.starts_at) <= transaction.now,
        )
        .limit(UNANSWERED_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for appointment in appointments.all():
        cause = ClosureCause.UNANSWERED
        _close_appointment(transaction, appointment, AppointmentStatus.DECLINED, cause)
        appointment.closed_at = appointment.starts_at
        await _notify_patient(transaction, appointment, NotificationKind.APPOINTMENT_DECLINED)


async def _lock_upcoming(
    transaction: Transaction, condition: ColumnElement[bool]
) -> list[Appointment]:
    statement = select(Appointment).where(condition, is_upcoming(Appointment))
    result = await transaction.session.exec(
        statement.with_for_update(key_share=True), params={"now": transaction.now}
    )
    return list(result)


async def _cancel_replaced_appointment(transaction: Transaction, replacement: Appointment) -> None:
    """An appointment that has started or closed meanwhile keeps its status."""
    is_replaced = col(Appointment.id) == replacement.replaces_appointment_id
    for replaced in await _lock_upcoming(transaction, is_replaced):
        replacement.calendar_event_id = replaced.calendar_event_id
        replacement.calendar_installation_id = replaced.calendar_installation_id
        replacement.is_calendar_event_outdated = replaced.calendar_event_id is not None
        replaced.calendar_event_id = replaced.calendar_installation_id = None
        cause = ClosureCause.RESCHEDULED
        _close_appointment(transaction, replaced, AppointmentStatus.CANCELLED, cause)
    # The exclusion constraint is checked per row, so the old slot must be released first.
    await transaction.session.flush()


async def _cancel_and_notify(
    transaction: Transaction, appointment: Appointment, cause: ClosureCause
) -> None:
    _close_appointment(transaction, appointment, AppointmentStatus.CANCELLED, cause)
    is_by_patient = cause == ClosureCause.PATIENT
    recipient_id = appointment.centre_id if is_by_patient else appointment.patient_id
    kind = NotificationKind.APPOINTMENT_CANCELLED
    await notify_users(transaction, kind, appointment.id, recipient_id)


def _close_appointment(
    transaction: Transaction,
    appointment: Appointment,
    status: AppointmentStatus,
    cause: ClosureCause | None = None,
) -> None:
    appointment.status = status
    appointment.closure_cause = cause
    appointment.closed_at = transaction.now
    if status == AppointmentStatus.CANCELLED:
        appointment.is_calendar_event_outdated = appointment.calendar_event_id is not None
    publish_status(transaction, appointment)


async def _notify_patient(
    transaction: Transaction, appointment: Appointment, kind: NotificationKind
) -> None:
    await notify_users(transaction, kind, appointment.id, appointment.patient_id)
