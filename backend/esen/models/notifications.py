from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type


class NotificationKind(StrEnum):
    """The prefix of a value names the resource that `target_id` refers to."""

    REQUEST_RECEIVED = "request_received"
    REQUEST_OFFERED = "request_offered"
    REQUEST_ACCEPTED = "request_accepted"
    REQUEST_DECLINED = "request_declined"
    REQUEST_EXPIRED = "request_expired"
    APPOINTMENT_REQUESTED = "appointment_requested"
    APPOINTMENT_CONFIRMED = "appointment_confirmed"
    APPOINTMENT_DECLINED = "appointment_declined"
    APPOINTMENT_CANCELLED = "appointment_cancelled"
    APPOINTMENT_COMPLETED = "appointment_completed"
    THREAD_MESSAGE = "thread_message"
    CENTRE_REVIEWED = "centre_reviewed"


class Notification(Entity, table=True):
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "target_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "created_at", postgresql_where=text("read_at IS NULL")),
    )

    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    target_id: UUID = Field(index=True)
    read_at: datetime | None = None
