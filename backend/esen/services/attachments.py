"""The life cycle of a private file: stored, attached to one parent, deleted."""

import asyncio
import re
from collections.abc import Collection, Sequence
from datetime import timedelta
from pathlib import PurePosixPath
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, bindparam, delete
from sqlmodel import col, select

from esen.errors import ConflictError, ErrorCode, UnsupportedFileError
from esen.gateways.database import Queryable, Row
from esen.models.attachments import Attachment, AttachmentKind
from esen.schemas.attachments import AttachmentSummary
from esen.services.file_deletion import schedule_file_deletion
from esen.services.media import Media, prepare_media
from esen.services.queries import select_fields
from esen.services.rate_limits import enforce_hourly_limit
from esen.services.request_access import lock_own_request
from esen.services.transaction import Transaction

UNATTACHED_LIFETIME = timedelta(hours=24)
MAX_FILE_STEM_LENGTH = 120
UPLOADS_PER_HOUR = 300

IS_UNATTACHED = and_(col(Attachment.request_id).is_(None), col(Attachment.message_id).is_(None))
REQUEST_ATTACHMENTS = (
    select_fields(AttachmentSummary, Attachment)
    .where(col(Attachment.request_id) == bindparam("request_id"))
    .order_by(col(Attachment.created_at))
)


async def create_attachment(
    transaction: Transaction, owner_id: UUID, file_name: str, content: bytes
) -> Attachment:
    database = transaction.runtime.database
    await enforce_hourly_limit(database, "upload", str(owner_id), UPLOADS_PER_HOUR)
    media = await asyncio.to_thread(prepare_media, content)
    attachment = Attachment(
        owner_id=owner_id,
        kind=media.kind,
        storage_key=uuid4().hex,
        file_name=_normalize_file_name(file_name, media),
        mime=media.mime,
        size_bytes=len(media.content),
        duration_sec=media.duration_sec,
    )
    # The row comes first, so that a refused insert leaves no stored file behind.
    await transaction.insert(attachment)
    await transaction.runtime.gateways.file_storage.write(attachment.storage_key, media.content)
    return attachment


async def copy_request_attachments(
    transaction: Transaction, patient_id: UUID, request_id: UUID
) -> list[Attachment]:
    """Returns unattached copies, for a new request with the same files."""
    await lock_own_request(transaction, patient_id, request_id)
    storage = transaction.runtime.gateways.file_storage
    sources = await transaction.session.exec(
        select(Attachment)
        .where(Attachment.request_id == request_id)
        .order_by(col(Attachment.created_at))
    )
    copies = []
    for source in sources.all():
        values = source.model_dump(exclude={"id", "created_at", "request_id", "storage_key"})
        copy = Attachment(**values, storage_key=uuid4().hex)
        await transaction.insert(copy)
        await storage.write(copy.storage_key, await storage.read(source.storage_key))
        copies.append(copy)
    return copies


async def lock_unattached(
    transaction: Transaction,
    owner_id: UUID,
    attachment_ids: Collection[UUID],
    allowed_kinds: Collection[AttachmentKind] = tuple(AttachmentKind),
) -> Sequence[Attachment]:
    """Returns the owner's uploads, for the caller to set `request_id` or `message_id`."""
    result = await transaction.session.exec(
        select(Attachment)
        .where(col(Attachment.id).in_(attachment_ids), Attachment.owner_id == owner_id)
        .where(IS_UNATTACHED)
        .with_for_update()
    )
    attachments = result.all()
    if missing_ids := set(attachment_ids) - {attachment.id for attachment in attachments}:
        raise ConflictError(
            "An attachment is unknown, purged or already attached",
            ErrorCode.ATTACHMENT_UNAVAILABLE,
            fields={f"attachmentIds.{missing_id}": "unavailable" for missing_id in missing_ids},
        )
    if any(attachment.kind not in allowed_kinds for attachment in attachments):
        raise UnsupportedFileError(f"An attachment's kind is not in: {', '.join(allowed_kinds)}")
    return attachments


async def list_request_attachments(database: Queryable, request_id: UUID) -> list[Row]:
    return await database.fetch_all(REQUEST_ATTACHMENTS, request_id=request_id)


async def delete_attachments(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Deletes the matching rows now, and their stored files after commit."""
    rows = await transaction.fetch_all(
        delete(Attachment).where(condition).returning(col(Attachment.storage_key))
    )
    await schedule_file_deletion(transaction, [row["storage_key"] for row in rows])


async def purge_unattached(transaction: Transaction) -> None:
    is_stale = col(Attachment.created_at) <= transaction.now - UNATTACHED_LIFETIME
    await delete_attachments(transaction, and_(IS_UNATTACHED, is_stale))


def _normalize_file_name(file_name: str, media: Media) -> str:
    """Drops directories and control characters, and sets the stored format's extension."""
    path = PurePosixPath(re.sub(r"[\x00-\x1f\x7f]", "", file_name).replace("\\", "/"))
    has_extension = re.fullmatch(r"\.[A-Za-z][A-Za-z0-9]{1,3}", path.suffix)
    stem = (path.stem if has_extension else path.name).strip()[:MAX_FILE_STEM_LENGTH]
    return (stem or media.kind.value) + media.extension
