from datetime import datetime
from uuid import UUID

from esen.models.attachments import AttachmentKind
from esen.schemas.base import Schema


class AttachmentSummary(Schema):
    id: UUID
    kind: AttachmentKind
    file_name: str
    mime: str
    size_bytes: int
    duration_sec: int | None


class AttachmentLink(Schema):
    url: str
    expires_at: datetime
