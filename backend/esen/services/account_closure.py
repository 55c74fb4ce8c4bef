"""Withdrawing consent and deleting an account."""

from uuid import UUID

from sqlalchemy import and_, delete, select, union
from sqlmodel import col

from esen.models.appointments import Appointment
from esen.models.attachments import Attachment
from esen.models.messages import Message, Thread
from esen.models.notifications import Notification
from esen.models.reports import Report
from esen.models.requests import QuoteRequest
from esen.models.reviews import Review
from esen.models.users import Role, SignInCode, User
from esen.services.appointment_status import cancel_patient_appointments
from esen.services.attachments import IS_UNATTACHED, delete_attachments
from esen.services.owned_rows import build_attachment_filter
from esen.services.ratings import recompute_centre_rating
from esen.services.requests import end_all_request_access
from esen.services.transaction import Transaction
from esen.services.users import lock_user


async def withdraw_consent(transaction: Transaction, patient_id: UUID) -> None:
    patient = await lock_user(transaction, patient_id)
    patient.consent_at = patient.consent_version = None
    await transaction.session.flush()
    await cancel_patient_appointments(transaction, patient_id)
    await end_all_request_access(transaction, patient_id)


async def delete_account(transaction: Transaction, user_id: UUID) -> None:
    """Deletes what no foreign key reaches, then the user, which cascades to the rest."""
    session = transaction.session
    user = await lock_user(transaction, user_id)
    if user.role == Role.PATIENT:
        await _delete_patient_content(transaction, user_id)
    else:
        # Files that staff sent stay in their threads.
        is_unsent = and_(col(Attachment.owner_id) == user_id, IS_UNATTACHED)
        await delete_attachments(transaction, is_unsent)
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await session.exec(delete(User).where(col(User.id) == user_id))
    transaction.disconnect_sockets(user_id)


async def _delete_patient_content(transaction: Transaction, patient_id: UUID) -> None:
    # The lock stops a centre from adding a file to a thread whose files are being deleted. It comes
    # first because a new message also locks its thread before it deletes notifications.
    await transaction.fetch_all(
        select(col(Thread.id)).where(col(Thread.patient_id) == patient_id).with_for_update()
    )
    # Before the withdrawal, whose cancellation notices must reach the centres.
    await _delete_references(transaction, patient_id)
    await withdraw_consent(transaction, patient_id)
    await delete_attachments(transaction, build_attachment_filter(patient_id))
    reviews = await transaction.fetch_all(
        delete(Review).where(col(Review.patient_id) == patient_id).returning(col(Review.centre_id))
    )
    # Sorted, so that concurrent deletions lock centres in the same order.
    for centre_id in sorted({review["centre_id"] for review in reviews}):
        await recompute_centre_rating(transaction, centre_id)


async def _delete_references(transaction: Transaction, patient_id: UUID) -> None:
    """Other users' notifications and reports name the patient's rows without a foreign key."""
    row_ids = union(
        *(
            select(col(model.id)).where(col(model.patient_id) == patient_id)
            for model in (QuoteRequest, Appointment, Thread, Review)
        ),
        select(col(Message.id)).join(Thread).where(col(Thread.patient_id) == patient_id),
    )
    for model in (Notification, Report):
        await transaction.session.exec(delete(model).where(col(model.target_id).in_(row_ids)))
