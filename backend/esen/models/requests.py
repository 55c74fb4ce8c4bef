from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from esen.clock import get_utc_now
from esen.models.base import Entity, Table, create_enum_type
from esen.models.centres import Currency
from esen.models.encrypted import EncryptedJson, EncryptedText


class RequestStatus(StrEnum):
    OPEN = "open"
    OFFERED = "offered"
    ACCEPTED = "accepted"
    CLOSED = "closed"
    EXPIRED = "expired"


class TargetStatus(StrEnum):
    SENT = "sent"
    OFFERED = "offered"
    DECLINED = "declined"


class OfferStatus(StrEnum):
    ACTIVE = "active"
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


class AccessKind(StrEnum):
    PREVIEW = "preview"
    REQUEST = "request"
    FILE = "file"


class QuoteRequest(Entity, table=True):
    __table_args__ = (
        UniqueConstraint("patient_id", "client_id"),
        Index(None, "patient_id", "created_at", "id"),
        Index(
            "ix_quote_request_not_ended",
            "patient_id",
            "created_at",
            "id",
            postgresql_where=text("status IN ('open', 'offered', 'accepted')"),
        ),
        Index(None, "expires_at", postgresql_where=text("status IN ('open', 'offered')")),
    )

    client_id: UUID
    patient_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    complaint: str = Field(sa_type=EncryptedText)
    suggested_areas: list[dict[str, str]] = Field(default_factory=list, sa_type=EncryptedJson)
    area_id: str = Field(foreign_key="treatment_area.id")
    status: RequestStatus = Field(
        default=RequestStatus.OPEN, sa_type=create_enum_type(RequestStatus)
    )
    expires_at: datetime
    # Stored, so that a list needs no subquery. Written under the request's row lock.
    centre_count: int = 0
    offer_count: int = 0
    attachment_count: int = 0


class RequestTarget(Table, table=True):
    __table_args__ = (
        Index(None, "centre_id", "access_ends_at", "request_id"),
        Index(None, "centre_id", "responded_at"),
    )

    request_id: UUID = Field(foreign_key="quote_request.id", ondelete="CASCADE", primary_key=True)
    centre_id: UUID = Field(foreign_key="centre.id", primary_key=True)
    status: TargetStatus = Field(default=TargetStatus.SENT, sa_type=create_enum_type(TargetStatus))
    created_at: datetime = Field(default_factory=get_utc_now)
    # The centre may read the complaint and files until this instant.
    access_ends_at: datetime
    # Not a foreign key: an offer is deleted only together with its request's targets.
    latest_offer_id: UUID | None = None
    previewed_at: datetime | None = None
    seen_at: datetime | None = None
    # The centre's first offer or decline.
    responded_at: datetime | None = None
    revoked_at: datetime | None = None


class Offer(Entity, table=True):
    __table_args__ = (
        CheckConstraint("0 < price_min AND price_min <= price_max", "price_range"),
        UniqueConstraint("centre_id", "client_id"),
        Index(None, "request_id", "centre_id", "created_at"),
        Index(
            None, "request_id", "centre_id", unique=True, postgresql_where=text("status = 'active'")
        ),
        Index(None, "request_id", unique=True, postgresql_where=text("status = 'accepted'")),
        Index(None, "expires_at", postgresql_where=text("status = 'active'")),
    )

    client_id: UUID
    request_id: UUID = Field(foreign_key="quote_request.id", ondelete="CASCADE")
    centre_id: UUID = Field(foreign_key="centre.id")
    price_min: Decimal = Field(max_digits=12, decimal_places=2)
    price_max: Decimal = Field(max_digits=12, decimal_places=2)
    currency: Currency = Field(sa_type=create_enum_type(Currency))
    valid_until: date
    # The end of `valid_until` in the centre's time zone, capped at the request's expiry.
    expires_at: datetime
    note: str = Field(default="", sa_type=EncryptedText)
    inclusion_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    status: OfferStatus = Field(default=OfferStatus.ACTIVE, sa_type=create_enum_type(OfferStatus))


class AccessLogEntry(Entity, table=True):
    __table_args__ = (Index(None, "patient_id", "created_at", "id"),)

    patient_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE")
    request_id: UUID = Field(foreign_key="quote_request.id", ondelete="CASCADE", index=True)
    centre_id: UUID = Field(foreign_key="centre.id")
    kind: AccessKind = Field(sa_type=create_enum_type(AccessKind))
