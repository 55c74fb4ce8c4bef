from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type
from esen.models.encrypted import EncryptedText


class ReportTargetKind(StrEnum):
    MESSAGE = "message"
    REVIEW = "review"
    CENTRE = "centre"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    MISLEADING = "misleading"
    PRIVACY = "privacy"
    OTHER = "other"


class Report(Entity, table=True):
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_kind", "target_id"),
        Index(None, "created_at", postgresql_where=text("resolved_at IS NULL")),
    )

    reporter_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    target_kind: ReportTargetKind = Field(sa_type=create_enum_type(ReportTargetKind))
    # Not a foreign key: its table depends on `target_kind`, and the row may since be deleted.
    target_id: UUID
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    text: str = Field(default="", sa_type=EncryptedText)
    resolved_at: datetime | None = None
