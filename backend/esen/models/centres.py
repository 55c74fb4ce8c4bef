from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type


class Currency(StrEnum):
    TRY = "TRY"
    EUR = "EUR"
    USD = "USD"


class Centre(Entity, table=True):
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", "coordinates"),
    )

    name: str
    city: str
    district: str = ""
    address: str
    lat: float
    lng: float
    time_zone: str = "Europe/Istanbul"
    area_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    # Weekday "0" (Sunday) to "6" -> [{"open": "HH:mm", "close": "HH:mm"}]. Closed days are absent.
    # A `close` that is not later than `open` is on the next day.
    hours: dict[str, list[dict[str, str]]] = Field(default_factory=dict, sa_type=JSONB)
    closed_dates: list[date] = Field(default_factory=list, sa_type=ARRAY(Date))
    rating_avg: float | None = None
    review_count: int = 0
    suspended_at: datetime | None = None


class Service(Entity, table=True):
    __table_args__ = (
        CheckConstraint("0 <= price_min AND price_min <= price_max", "price_range"),
        CheckConstraint("duration_min > 0", "duration"),
    )

    centre_id: UUID = Field(foreign_key="centre.id", ondelete="CASCADE", index=True)
    area_id: str = Field(foreign_key="treatment_area.id")
    name: str
    price_min: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    price_max: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    currency: Currency = Field(default=Currency.TRY, sa_type=create_enum_type(Currency))
    duration_min: int
    archived_at: datetime | None = None


class Staff(Entity, table=True):
    """A specialist shown on the centre's profile; not a sign-in account."""

    centre_id: UUID = Field(foreign_key="centre.id", ondelete="CASCADE", index=True)
    full_name: str
    title: str
    specialty: str
