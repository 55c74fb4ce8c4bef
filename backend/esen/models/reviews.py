from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from esen.models.base import Entity


class Review(Entity, table=True):
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", "rating"),
        Index(None, "centre_id", "created_at", "id"),
    )

    appointment_id: UUID = Field(foreign_key="appointment.id", ondelete="CASCADE", unique=True)
    patient_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    centre_id: UUID = Field(foreign_key="centre.id")
    rating: int
    text: str = ""
    reply: str | None = None
    replied_at: datetime | None = None
