from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, Index, Integer, String, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type

TURKISH_TEXT: Any = String(collation="tr-x-icu")


class Currency(StrEnum):
    TRY = "TRY"
    EUR = "EUR"
    USD = "USD"


class Centre(Entity, table=True):
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", "coordinates"),
        # One index for each order and each filter of `services/centre_search.py`.
        Index("ix_centre_rank", text("rank_by_rating(rating_avg, review_count)"), "id"),
        Index(
            "ix_centre_city_rank", "city", text("rank_by_rating(rating_avg, review_count)"), "id"
        ),
        Index("ix_centre_position", text("to_earth_position(lat, lng)"), postgresql_using="gist"),
        Index(None, "area_ids", postgresql_using="gin"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: str
    city: str = Field(sa_type=TURKISH_TEXT)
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
    # The number of reviews with 1 to 5 stars.
    rating_counts: list[int] = Field(default_factory=lambda: [0] * 5, sa_type=ARRAY(Integer))
    suspended_at: datetime | None = None
    # The folded name, location, area names and service names. Triggers keep it current.
    search_text: str = ""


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


class CentrePhoto(Entity, table=True):
    """A public photo. The one with the lowest `position` is the cover."""

    # No cascade: deleting a row must also schedule the deletion of its stored file.
    centre_id: UUID = Field(foreign_key="centre.id", index=True)
    position: int
    storage_key: str
