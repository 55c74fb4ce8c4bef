"""Who may read an attachment, and the signed links through which they do."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select
from sqlmodel import col

from esen.errors import NotFoundError
from esen.gateways.database import Row
from esen.models.attachments import Attachment
from esen.models.messages import Message
from esen.models.requests import AccessKind, RequestTarget
from esen.security.signed_links import read_signed_attachment_id, sign_attachment_id
from esen.services.request_access import HAS_ACCESS, IS_OWN_TARGET, record_access
from esen.services.runtime import Runtime
from esen.services.sessions import Caller
from esen.services.thread_access import IS_MESSAGE_VISIBLE
from esen.services.transaction import Transaction

IS_VISIBLE = or_(
    and_(col(Attachment.owner_id) == bindparam("user_id"), col(Attachment.message_id).is_(None)),
    exists().where(col(Message.id) == Attachment.message_id, IS_MESSAGE_VISIBLE),
    exists().where(
        col(RequestTarget.request_id) == Attachment.request_id, IS_OWN_TARGET, HAS_ACCESS
    ),
)
HAS_ID = col(Attachment.id) == bindparam("attachment_id")
VISIBLE_ATTACHMENT = select(col(Attachment.owner_id), col(Attachment.request_id)).where(
    HAS_ID, IS_VISIBLE
)
STORED_FILE = select(
    col(Attachment.storage_key), col(Attachment.mime), col(Attachment.file_name)
).where(HAS_ID)


async def sign_attachment(transaction: Transaction, caller: Caller, attachment_id: UUID) -> str:
    """Returns a link signature. A centre's access to a request's file is recorded."""
    row = await transaction.fetch_one(
        VISIBLE_ATTACHMENT,
        attachment_id=attachment_id,
        user_id=caller.id,
        centre_id=caller.centre_id,
        now=transaction.now,
    )
    if row is None:
        raise NotFoundError(f"Attachment {attachment_id} does not exist")
    if caller.centre_id and row["request_id"]:
        record_access(
            transaction, AccessKind.FILE, caller.centre_id, row["owner_id"], row["request_id"]
        )
    return sign_attachment_id(attachment_id, transaction.runtime.secret_key)


async def read_signed_file(runtime: Runtime, signature: str) -> tuple[Row, bytes]:
    attachment_id = read_signed_attachment_id(signature, runtime.secret_key)
    row = await runtime.database.fetch_one(STORED_FILE, attachment_id=attachment_id)
    if row is None:
        raise NotFoundError(f"Attachment {attachment_id} does not exist")
    return row, await runtime.gateways.file_storage.read(row["storage_key"])
