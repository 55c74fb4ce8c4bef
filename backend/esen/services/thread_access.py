"""Who may see a thread. Lists, messages, file links and reports all use these conditions."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from esen.errors import NotFoundError
from esen.models.messages import Message, Thread
from esen.models.users import User
from esen.services.sessions import Caller
from esen.services.transaction import Transaction

_patient = aliased(User)

IS_PATIENT_THREAD = col(Thread.patient_id) == bindparam("user_id")
IS_CENTRE_THREAD = and_(
    col(Thread.centre_id) == bindparam("centre_id"),
    exists().where(col(_patient.id) == Thread.patient_id, col(_patient.consent_at).is_not(None)),
)
IS_THREAD_VISIBLE = or_(IS_PATIENT_THREAD, IS_CENTRE_THREAD)
IS_MESSAGE_VISIBLE = and_(col(Message.thread_id) == Thread.id, IS_THREAD_VISIBLE)

# The sender is null for a deleted staff account.
IS_FROM_PATIENT = col(Message.sender_id).is_not_distinct_from(col(Thread.patient_id))

_LOCKED_THREAD = (
    select(Thread)
    .where(col(Thread.id) == bindparam("thread_id"), IS_THREAD_VISIBLE)
    .with_for_update(key_share=True, of=Thread)
)


def get_viewer_parameters(caller: Caller) -> dict[str, Any]:
    return {"user_id": caller.id, "centre_id": caller.centre_id}


def create_not_found_error(thread_id: UUID) -> NotFoundError:
    return NotFoundError(f"Thread {thread_id} does not exist")


async def lock_thread(transaction: Transaction, caller: Caller, thread_id: UUID) -> Thread:
    """The lock serialises a thread's writes, which keeps its order and unread counts exact."""
    parameters = get_viewer_parameters(caller) | {"thread_id": thread_id}
    thread = (await transaction.session.exec(_LOCKED_THREAD, params=parameters)).first()
    if thread is None:
        raise create_not_found_error(thread_id)
    return thread
