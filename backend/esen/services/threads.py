from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.errors import NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.appointments import Appointment
from esen.models.attachments import Attachment
from esen.models.centres import Centre
from esen.models.messages import Message, Thread
from esen.models.requests import QuoteRequest, RequestTarget
from esen.models.users import User
from esen.schemas.base import Page
from esen.schemas.events import ThreadStatusEvent
from esen.schemas.messages import ThreadOpening, ThreadSummary, UnreadThreads
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.request_access import HAS_ACCESS, IS_OWN_TARGET
from esen.services.sessions import Caller, require_consent
from esen.services.thread_access import (
    IS_CENTRE_THREAD,
    IS_FROM_PATIENT,
    IS_PATIENT_THREAD,
    IS_THREAD_VISIBLE,
    create_not_found_error,
    get_viewer_parameters,
    lock_thread,
)
from esen.services.transaction import Transaction

PREVIEW_LENGTH = 120
MAX_UNREAD_THREAD_COUNT = 100


def _select_by_side(patient_value: Any, centre_value: Any) -> Any:
    return case((IS_PATIENT_THREAD, col(patient_value)), else_=col(centre_value))


LAST_MESSAGE = (
    select(col(Message.id), col(Message.body), col(Message.read_at))
    .add_columns(IS_FROM_PATIENT.label("is_from_patient"))
    .where(col(Message.thread_id) == Thread.id)
    .order_by(col(Message.sent_at).desc(), col(Message.id).desc())
    .limit(1)
    .correlate(Thread)
    .lateral()
)
THREAD_FIELDS = (
    select_fields(
        ThreadSummary,
        Thread,
        title=_select_by_side(Centre.name, User.display_name),
        city=_select_by_side(Centre.city, User.city),
        unread_count=_select_by_side(Thread.patient_unread_count, Thread.centre_unread_count),
        has_blocked=_select_by_side(Thread.is_blocked_by_patient, Thread.is_blocked_by_centre),
        is_blocked=_select_by_side(Thread.is_blocked_by_centre, Thread.is_blocked_by_patient),
        is_suspended=col(Centre.suspended_at).is_not(None),
        body=LAST_MESSAGE.c.body,
        read_at=LAST_MESSAGE.c.read_at,
        is_from_patient=LAST_MESSAGE.c.is_from_patient,
        attachment_kind=col(Attachment.kind),
    )
    .join(Centre, col(Centre.id) == Thread.centre_id)
    .join(User, col(User.id) == Thread.patient_id)
    .outerjoin(LAST_MESSAGE, true())
    .outerjoin(Attachment, col(Attachment.message_id) == LAST_MESSAGE.c.id)
)
THREAD = THREAD_FIELDS.where(col(Thread.id) == bindparam("thread_id"), IS_THREAD_VISIBLE)
# One statement per side, so that each is read in the order of its own index.
PATIENT_THREADS, CENTRE_THREADS = (
    PagedQuery(
        THREAD_FIELDS.where(is_own, col(Thread.last_message_at).is_not(None)),
        col(Thread.last_message_at),
        col(Thread.id),
    )
    for is_own in (IS_PATIENT_THREAD, IS_CENTRE_THREAD)
)
PATIENT_UNREAD_COUNT, CENTRE_UNREAD_COUNT = (
    select(func.count().label("count")).select_from(
        select(col(Thread.id))
        # A literal, because a prepared plan cannot match a parameter to the partial index.
        .where(is_own, col(unread_count) > bindparam("zero", 0, literal_execute=True))
        .limit(MAX_UNREAD_THREAD_COUNT)
        .subquery()
    )
    for is_own, unread_count in (
        (IS_PATIENT_THREAD, Thread.patient_unread_count),
        (IS_CENTRE_THREAD, Thread.centre_unread_count),
    )
)

REQUEST_PATIENT = (
    select(col(QuoteRequest.patient_id))
    .join(RequestTarget)
    .where(col(QuoteRequest.id) == bindparam("request_id"), IS_OWN_TARGET, HAS_ACCESS)
)
APPOINTMENT_PATIENT = select(col(Appointment.patient_id)).where(
    col(Appointment.id) == bindparam("appointment_id"),
    col(Appointment.centre_id) == bindparam("centre_id"),
)


async def list_threads(
    database: Queryable, caller: Caller, page: PageRequest
) -> Page[ThreadSummary]:
    threads = CENTRE_THREADS if caller.centre_id else PATIENT_THREADS
    result = await threads.fetch_page(database, page, **get_viewer_parameters(caller))
    result["items"] = [_complete_row(row) for row in result["items"]]
    return Page[ThreadSummary].model_validate(result)


async def get_thread(database: Queryable, caller: Caller, thread_id: UUID) -> ThreadSummary:
    row = await database.fetch_one(THREAD, thread_id=thread_id, **get_viewer_parameters(caller))
    if row is None:
        raise create_not_found_error(thread_id)
    return ThreadSummary.model_validate(_complete_row(row))


async def count_unread_threads(database: Queryable, caller: Caller) -> UnreadThreads:
    statement = CENTRE_UNREAD_COUNT if caller.centre_id else PATIENT_UNREAD_COUNT
    row = await database.fetch_one(statement, **get_viewer_parameters(caller))
    return UnreadThreads.model_validate(row)


async def open_thread(transaction: Transaction, caller: Caller, opening: ThreadOpening) -> UUID:
    """Returns the one thread of a patient and a centre, and creates it if it is missing."""
    require_consent(caller)
    if caller.centre_id:
        patient_id = await _find_contactable_patient(transaction, caller.centre_id, opening)
        centre_id = caller.centre_id
    else:
        patient_id = caller.id
        centre_id = await _find_contactable_centre(transaction, opening)
    [thread] = await transaction.fetch_all(
        insert(Thread)
        .values(Thread(patient_id=patient_id, centre_id=centre_id).model_dump())
        # DO NOTHING would return no row for an existing thread.
        .on_conflict_do_update(
            index_elements=["patient_id", "centre_id"], set_={"patient_id": patient_id}
        )
        .returning(col(Thread.id))
    )
    thread_id: UUID = thread["id"]
    return thread_id


async def set_thread_block(
    transaction: Transaction, caller: Caller, thread_id: UUID, *, is_blocked: bool
) -> None:
    """Each side has its own flag, so neither can lift the other's block."""
    thread = await lock_thread(transaction, caller, thread_id)
    if caller.centre_id:
        thread.is_blocked_by_centre = is_blocked
    else:
        thread.is_blocked_by_patient = is_blocked
    transaction.publish(ThreadStatusEvent(thread_id=thread.id), thread.patient_id, thread.centre_id)


async def _find_contactable_patient(
    transaction: Transaction, centre_id: UUID, opening: ThreadOpening
) -> UUID:
    statement = REQUEST_PATIENT if opening.request_id else APPOINTMENT_PATIENT
    row = await transaction.fetch_one(
        statement,
        request_id=opening.request_id,
        appointment_id=opening.appointment_id,
        centre_id=centre_id,
        now=transaction.now,
    )
    if row is None:
        raise NotFoundError("requestId or appointmentId names nothing that this centre may see")
    patient_id: UUID = row["patient_id"]
    return patient_id


async def _find_contactable_centre(transaction: Transaction, opening: ThreadOpening) -> UUID:
    centre_id = opening.centre_id
    if centre_id is None or await transaction.session.get(Centre, centre_id) is None:
        raise NotFoundError(f"Centre {centre_id} does not exist")
    return centre_id


def _complete_row(row: Row) -> Row:
    can_send = not (row["has_blocked"] or row["is_blocked"] or row["is_suspended"])
    block_action = "unblock" if row["has_blocked"] else "block"
    preview = row | {
        "body": row["body"] and row["body"][:PREVIEW_LENGTH],
        "sent_at": row["last_message_at"],
    }
    return row | {
        "allowed_actions": ["send", block_action] if can_send else [block_action],
        "last_message": preview if row["last_message_at"] else None,
    }
