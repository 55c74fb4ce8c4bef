from uuid import UUID

from esen.models.notifications import NotificationKind
from esen.models.reviews import Review
from esen.schemas.appointments import AppointmentAction, ReviewCreation
from esen.services.appointment_locks import lock_for_action
from esen.services.notifier import notify_users
from esen.services.ratings import recompute_centre_rating
from esen.services.sessions import Caller
from esen.services.transaction import Transaction


async def create_review(
    transaction: Transaction, patient: Caller, appointment_id: UUID, body: ReviewCreation
) -> None:
    appointment = await lock_for_action(
        transaction, patient, appointment_id, AppointmentAction.REVIEW
    )
    centre_id = appointment.centre_id
    await transaction.insert(
        Review(
            appointment_id=appointment_id,
            patient_id=patient.id,
            centre_id=centre_id,
            rating=body.rating,
            text=body.text,
        )
    )
    await recompute_centre_rating(transaction, centre_id)
    await notify_users(transaction, NotificationKind.CENTRE_REVIEWED, centre_id, centre_id)
