from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from esen.models.base import Entity, Table, create_enum_type
from esen.models.encrypted import EncryptedText


class AttachmentKind(StrEnum):
    IMAGE = "image"
    DOCUMENT = "document"
    AUDIO = "audio"


class Attachment(Entity, table=True):
    __table_args__ = (
        Index(
            None, "created_at", postgresql_where=text("request_id IS NULL AND message_id IS NULL")
        ),
    )

    # No foreign key cascades: deleting a row must also schedule the deletion of its stored file.
    owner_id: UUID | None = Field(foreign_key="user.id", ondelete="SET NULL", index=True)
    request_id: UUID | None = Field(default=None, foreign_key="quote_request.id", index=True)
    message_id: UUID | None = Field(default=None, foreign_key="message.id", unique=True)
    kind: AttachmentKind = Field(sa_type=create_enum_type(AttachmentKind))
    storage_key: str
    file_name: str = Field(sa_type=EncryptedText)
    mime: str
    size_bytes: int
    duration_sec: int | None = None


class PendingFileDeletion(Table, table=True):
    """A stored file whose row is deleted. It is removed when the file store confirms."""

    storage_key: str = Field(primary_key=True)
