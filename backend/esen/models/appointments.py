from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type
from esen.models.encrypted import EncryptedText


class AppointmentStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


class Appointment(Entity, table=True):
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", "period"),
        UniqueConstraint("patient_id", "client_id"),
        Index(None, "patient_id", "starts_at", "id"),
        Index(None, "centre_id", "starts_at", "id"),
        ExcludeConstraint(
            ("service_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("status = 'confirmed'"),
            name="ex_appointment_confirmed_overlap",
        ),
    )

    client_id: UUID
    patient_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    centre_id: UUID = Field(foreign_key="centre.id")
    service_id: UUID = Field(foreign_key="service.id")
    offer_id: UUID | None = Field(
        default=None, foreign_key="offer.id", ondelete="SET NULL", index=True
    )
    replaces_appointment_id: UUID | None = Field(
        default=None, foreign_key="appointment.id", ondelete="SET NULL", index=True
    )
    starts_at: datetime
    ends_at: datetime
    note: str = Field(default="", sa_type=EncryptedText)
    status: AppointmentStatus = Field(
        default=AppointmentStatus.REQUESTED, sa_type=create_enum_type(AppointmentStatus)
    )
    decline_reason: str | None = Field(default=None, sa_type=EncryptedText)
    calendar_event_id: str | None = None
    calendar_installation_id: str | None = None
