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


class ClosureCause(StrEnum):
    """Why an appointment became `declined` or `cancelled`."""

    PATIENT = "patient"
    CENTRE = "centre"
    UNANSWERED = "unanswered"
    RESCHEDULED = "rescheduled"
    SUSPENSION = "suspension"


class Appointment(Entity, table=True):
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", "period"),
        UniqueConstraint("patient_id", "client_id"),
        Index(None, "patient_id", "starts_at", "id"),
        Index(None, "centre_id", "starts_at", "id"),
        Index(
            "ix_appointment_requested",
            "centre_id",
            "starts_at",
            "id",
            postgresql_where=text("status = 'requested'"),
        ),
        Index(None, "patient_id", postgresql_where=text("is_calendar_event_outdated")),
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
    confirmed_at: datetime | None = None
    # When the appointment reached a final status.
    closed_at: datetime | None = None
    closure_cause: ClosureCause | None = Field(default=None, sa_type=create_enum_type(ClosureCause))
    cancel_reason: str | None = Field(default=None, sa_type=EncryptedText)
    decline_reason: str | None = Field(default=None, sa_type=EncryptedText)
    calendar_event_id: str | None = None
    # `calendar_event_id` is valid only on this installation of the app.
    calendar_installation_id: str | None = None
    # True while the phone has yet to move or delete the event.
    is_calendar_event_outdated: bool = False
