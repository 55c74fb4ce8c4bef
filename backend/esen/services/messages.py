from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import ConflictError, ErrorCode, NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.attachments import Attachment
from esen.models.centres import Centre
from esen.models.messages import Message, Thread
from esen.models.notifications import Notification, NotificationKind
from esen.models.users import User
from esen.schemas.base import Page
from esen.schemas.events import MessageNewEvent, MessageReadEvent
from esen.schemas.messages import MessageCreation, ThreadMessage
from esen.services.attachments import lock_unattached
from esen.services.notifier import notify_users
from esen.services.queries import ColumnSelect, PagedQuery, PageRequest, select_fields
from esen.services.sessions import Caller, require_consent
from esen.services.thread_access import (
    IS_FROM_PATIENT,
    IS_THREAD_VISIBLE,
    create_not_found_error,
    get_viewer_parameters,
    lock_thread,
)
from esen.services.transaction import Transaction

IS_IN_THREAD = col(Message.thread_id) == bindparam("thread_id")

VISIBLE_THREAD = select(col(Thread.id)).where(
    col(Thread.id) == bindparam("thread_id"), IS_THREAD_VISIBLE
)
MESSAGE_FIELDS = (
    select_fields(
        ThreadMessage,
        Message,
        sender_name=col(User.display_name),
        is_from_patient=IS_FROM_PATIENT,
        attachment_id=col(Attachment.id),
        kind=col(Attachment.kind),
        file_name=col(Attachment.file_name),
        mime=col(Attachment.mime),
        size_bytes=col(Attachment.size_bytes),
        duration_sec=col(Attachment.duration_sec),
    )
    .join(Thread, col(Thread.id) == Message.thread_id)
    .outerjoin(User, col(User.id) == Message.sender_id)
    .outerjoin(Attachment, col(Attachment.message_id) == Message.id)
)


class MessagePageQuery(PagedQuery):
    """Joins after the limit. Otherwise the plan for an average thread joins all of a long one."""

    def _sort_and_limit(
        self, statement: ColumnSelect, row_limit: ColumnElement[int]
    ) -> ColumnSelect:
        page = super()._sort_and_limit(statement, row_limit).subquery()
        sort_keys = (page.c[name] for name in self._key_names)
        messages = MESSAGE_FIELDS.add_columns(*sort_keys).join(page, page.c.id == Message.id)
        return messages.order_by(*self._sort_order)


MESSAGES = MessagePageQuery(
    select(col(Message.id)).where(IS_IN_THREAD, VISIBLE_THREAD.correlate(None).exists()),
    col(Message.sent_at),
    col(Message.id),
)
SENT_MESSAGE = MESSAGE_FIELDS.where(
    IS_IN_THREAD,
    col(Message.sender_id) == bindparam("sender_id"),
    col(Message.client_id) == bindparam("client_id"),
)


async def list_messages(
    database: Queryable, caller: Caller, thread_id: UUID, page: PageRequest
) -> Page[ThreadMessage]:
    """Newest first."""
    viewer = get_viewer_parameters(caller)
    result = await MESSAGES.fetch_page(database, page, thread_id=thread_id, **viewer)
    # Only an empty page needs a second query, to tell an empty thread from a hidden one.
    if not (
        result["items"] or await database.fetch_one(VISIBLE_THREAD, thread_id=thread_id, **viewer)
    ):
        raise create_not_found_error(thread_id)
    result["items"] = [_nest_attachment(row) for row in result["items"]]
    return Page[ThreadMessage].model_validate(result)


async def create_message(
    transaction: Transaction, caller: Caller, thread_id: UUID, creation: MessageCreation
) -> ThreadMessage:
    """Serves the socket and REST. A repeated `client_id` returns the first message unchanged."""
    thread = await lock_thread(transaction, caller, thread_id)
    key = {"thread_id": thread_id, "sender_id": caller.id, "client_id": creation.client_id}
    row = await transaction.fetch_one(SENT_MESSAGE, **key)
    if row is None:
        require_consent(caller)
        await _require_open_thread(transaction, thread)
        message_id = await _append_message(transaction, caller, thread, creation)
        await _announce_message(transaction, caller, thread, message_id)
        [row] = await transaction.fetch_all(SENT_MESSAGE, **key)
    return ThreadMessage.model_validate(_nest_attachment(row))


async def mark_messages_read(
    transaction: Transaction, caller: Caller, thread_id: UUID, message_id: UUID
) -> None:
    """Stops at `message_id`, so that a message that arrived meanwhile stays unread."""
    thread = await lock_thread(transaction, caller, thread_id)
    newest_seen = await transaction.session.get(Message, message_id)
    if newest_seen is None or newest_seen.thread_id != thread.id:
        raise NotFoundError(f"Message {message_id} does not exist")
    is_from_patient = col(Message.sender_id).is_not_distinct_from(thread.patient_id)
    rows = await transaction.fetch_all(
        update(Message)
        .where(col(Message.thread_id) == thread.id, col(Message.read_at).is_(None))
        .where(col(Message.sent_at) <= newest_seen.sent_at)
        .where(is_from_patient if caller.centre_id else ~is_from_patient)
        .values(read_at=transaction.now)
        .returning(col(Message.id))
    )
    if not rows:
        return
    if caller.centre_id:
        thread.centre_unread_count -= len(rows)
    else:
        thread.patient_unread_count -= len(rows)
    transaction.publish(MessageReadEvent(thread_id=thread.id), thread.patient_id, thread.centre_id)


async def _require_open_thread(transaction: Transaction, thread: Thread) -> None:
    if thread.is_blocked_by_patient or thread.is_blocked_by_centre:
        raise ConflictError(f"Thread {thread.id} is blocked", ErrorCode.THREAD_BLOCKED)
    [centre] = await transaction.fetch_all(
        select(col(Centre.suspended_at)).where(col(Centre.id) == thread.centre_id)
    )
    if centre["suspended_at"] is not None:
        raise ConflictError(f"Centre {thread.centre_id} is suspended", ErrorCode.CENTRE_UNAVAILABLE)


async def _append_message(
    transaction: Transaction, caller: Caller, thread: Thread, creation: MessageCreation
) -> UUID:
    # Strictly increasing, even when the clocks of two server processes disagree.
    sent_at = get_utc_now()
    if thread.last_message_at is not None:
        sent_at = max(sent_at, thread.last_message_at + timedelta(microseconds=1))
    message = Message(
        client_id=creation.client_id,
        thread_id=thread.id,
        sender_id=caller.id,
        body=creation.body,
        sent_at=sent_at,
    )
    statement = insert(Message).values(message.model_dump()).on_conflict_do_nothing()
    if await transaction.fetch_one(statement.returning(col(Message.id))) is None:
        raise ConflictError(f"clientId {creation.client_id} was used in another thread")
    if creation.attachment_id is not None:
        [attachment] = await lock_unattached(transaction, caller.id, [creation.attachment_id])
        attachment.message_id = message.id

    thread.last_message_at = sent_at
    if caller.centre_id:
        thread.patient_unread_count += 1
    else:
        thread.centre_unread_count += 1
    return message.id


async def _announce_message(
    transaction: Transaction, caller: Caller, thread: Thread, message_id: UUID
) -> None:
    event = MessageNewEvent(thread_id=thread.id, message_id=message_id)
    transaction.publish(event, thread.patient_id, thread.centre_id)

    # The bell lists a thread once, however many of its messages are unread.
    is_recipient = (
        col(User.id) == thread.patient_id
        if caller.centre_id
        else col(User.centre_id) == thread.centre_id
    )
    await transaction.session.exec(
        delete(Notification).where(
            col(Notification.user_id).in_(select(col(User.id)).where(is_recipient)),
            col(Notification.target_id) == thread.id,
            col(Notification.read_at).is_(None),
        )
    )
    recipient_id = thread.patient_id if caller.centre_id else thread.centre_id
    await notify_users(transaction, NotificationKind.THREAD_MESSAGE, thread.id, recipient_id)


def _nest_attachment(row: Row) -> Row:
    attachment_id = row["attachment_id"]
    return row | {"attachment": attachment_id and row | {"id": attachment_id}}
