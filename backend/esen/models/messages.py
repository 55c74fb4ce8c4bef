from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from esen.clock import get_utc_now
from esen.models.base import Entity, Table
from esen.models.encrypted import EncryptedText


class Thread(Entity, table=True):
    __table_args__ = (
        UniqueConstraint("patient_id", "centre_id"),
        Index(None, "patient_id", "last_message_at", "id"),
        Index(None, "centre_id", "last_message_at", "id"),
        Index(None, "centre_id", postgresql_where=text("centre_unread_count > 0")),
    )

    patient_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    centre_id: UUID = Field(foreign_key="centre.id")
    # None until the first message; such a thread is in nobody's list.
    last_message_at: datetime | None = None
    patient_unread_count: int = 0
    # Shared by the centre's staff: a message is read once any of them has read it.
    centre_unread_count: int = 0
    is_blocked_by_patient: bool = False
    is_blocked_by_centre: bool = False


class Message(Table, table=True):
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "thread_id", "sent_at", "id"),
        Index(None, "thread_id", postgresql_where=text("read_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    client_id: UUID
    thread_id: UUID = Field(foreign_key="thread.id", ondelete="CASCADE")
    # None after a staff account is deleted.
    sender_id: UUID | None = Field(foreign_key="user.id", ondelete="SET NULL")
    body: str | None = Field(default=None, sa_type=EncryptedText)
    sent_at: datetime = Field(default_factory=get_utc_now)
    read_at: datetime | None = None
