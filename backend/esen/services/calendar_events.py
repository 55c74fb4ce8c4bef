"""Links an appointment to an event in the calendar of one installation of the app."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col

from esen.errors import ConflictError
from esen.gateways.database import Queryable
from esen.models.appointments import Appointment
from esen.schemas.appointments import AppointmentAction, AppointmentView, CalendarEventLink
from esen.schemas.base import Page
from esen.services.appointment_locks import lock_appointment, lock_for_action
from esen.services.appointment_views import (
    APPOINTMENTS,
    IS_OF_PATIENT,
    START_ORDER,
    fetch_appointment_page,
)
from esen.services.queries import PagedQuery, PageRequest
from esen.services.sessions import Caller
from esen.services.transaction import Transaction

OUTDATED_EVENTS = PagedQuery(
    APPOINTMENTS.where(
        IS_OF_PATIENT,
        col(Appointment.is_calendar_event_outdated),
        col(Appointment.calendar_installation_id) == bindparam("installation_id"),
    ),
    *START_ORDER,
)


async def list_outdated_events(
    database: Queryable, patient: Caller, installation_id: str, page: PageRequest
) -> Page[AppointmentView]:
    """Returns the appointments that were cancelled or moved after their event was written."""
    return await fetch_appointment_page(
        database, patient, OUTDATED_EVENTS, page, installation_id=installation_id
    )


async def link_event(
    transaction: Transaction, patient: Caller, appointment_id: UUID, link: CalendarEventLink
) -> None:
    """Stores a new event, or acknowledges that the stored one has been moved."""
    appointment = await lock_appointment(transaction, patient, appointment_id)
    _require_owning_installation(appointment, link.installation_id)
    if appointment.calendar_event_id != link.event_id:
        action = AppointmentAction.ADD_TO_CALENDAR
        await lock_for_action(transaction, patient, appointment_id, action)
    appointment.calendar_event_id = link.event_id
    appointment.calendar_installation_id = link.installation_id
    # If it was cancelled while the phone moved its event, the event has yet to be deleted.
    appointment.is_calendar_event_outdated = appointment.closure_cause is not None


async def unlink_event(
    transaction: Transaction, patient: Caller, appointment_id: UUID, installation_id: str
) -> None:
    appointment = await lock_appointment(transaction, patient, appointment_id)
    _require_owning_installation(appointment, installation_id)
    appointment.calendar_event_id = appointment.calendar_installation_id = None
    appointment.is_calendar_event_outdated = False


def _require_owning_installation(appointment: Appointment, installation_id: str) -> None:
    if appointment.calendar_installation_id not in (None, installation_id):
        raise ConflictError(f"Another installation owns the event of appointment {appointment.id}")
