from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from esen.models.centres import Currency
from esen.schemas.base import AreaId, Schema, constrain_text
from esen.schemas.centre_editing import Latitude, Longitude, OpeningInterval
from esen.schemas.provinces import normalize_city

# Two decimals are about 1 km.
ROUND_COORDINATE = AfterValidator(lambda degrees: round(degrees, 2))


class CentreSort(StrEnum):
    DISTANCE = "distance"
    CITY = "city"
    RATING = "rating"


class Origin(Schema):
    lat: Annotated[Latitude, ROUND_COORDINATE]
    lng: Annotated[Longitude, ROUND_COORDINATE]


class CentreSearch(Schema):
    """A request body, so that neither the search text nor the origin enters a URL or a log."""

    query: Annotated[str, constrain_text(0, 100)] = ""
    area_id: AreaId | None = None
    city: Annotated[str, constrain_text(1, 80), AfterValidator(normalize_city)] | None = None
    min_rating: Annotated[float, Field(ge=0, le=5)] | None = None
    origin: Origin | None = None
    sort: CentreSort | None = Field(
        default=None, description="Defaults to `distance` with an origin, otherwise to `city`."
    )
    limit: Annotated[int, Field(ge=1, le=100)] = 20
    cursor: Annotated[str, Field(max_length=1000)] | None = None

    @model_validator(mode="after")
    def require_origin_for_distance(self) -> Self:
        if self.sort == CentreSort.DISTANCE and self.origin is None:
            raise ValueError("sort distance requires origin")
        return self


class CentreTime(Schema):
    """A future wall-clock time in the centre's time zone."""

    local_date: date
    local_time: str
    days_ahead: int

    @classmethod
    def from_datetime(cls, local_datetime: datetime, now: datetime) -> Self:
        today = now.astimezone(local_datetime.tzinfo).date()
        return cls(
            local_date=local_datetime.date(),
            local_time=f"{local_datetime:%H:%M}",
            days_ahead=(local_datetime.date() - today).days,
        )


class CentreSummary(Schema):
    id: UUID
    name: str
    city: str
    district: str
    area_ids: list[str]
    rating_avg: float | None
    review_count: int


class StartingPrice(Schema):
    service_name: str
    amount: Decimal | None
    currency: Currency


class CentreCard(CentreSummary):
    distance_km: float | None
    cover_photo_url: str | None = Field(description="Relative to the API's address.")
    starting_price: StartingPrice | None = Field(
        description="Of the service that matches the search best; the cheapest among equals."
    )
    next_slot: CentreTime | None


class CentreService(Schema):
    id: UUID
    area_id: str
    name: str
    price_min: Decimal | None
    price_max: Decimal | None
    currency: Currency
    duration_min: int


class CentreStaff(Schema):
    id: UUID
    full_name: str
    title: str
    specialty: str


class CentreOpenState(Schema):
    is_open: bool
    changes_at: CentreTime | None


class CentreProfile(CentreSummary):
    address: str
    lat: float
    lng: float
    time_zone: str
    is_listed: bool
    today: date
    hours: dict[str, list[OpeningInterval]]
    closed_dates: list[date]
    open_state: CentreOpenState
    rating_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars.")
    reply_time_minutes: int | None = Field(description="Median time to answer a recent request.")
    photo_urls: list[str] = Field(description="Relative to the API's address.")
    services: list[CentreService]
    staff: list[CentreStaff]


class ListingRequirement(StrEnum):
    HOURS = "hours"
    SERVICE = "service"


class ManagedPhoto(Schema):
    id: UUID
    url: str


class ManagedCentre(CentreProfile):
    """A centre as its own staff see it."""

    missing_requirements: list[ListingRequirement]
    archived_services: list[CentreService]
    photos: list[ManagedPhoto]


class CentreReview(Schema):
    """Names neither the patient nor the treatment, and dates the review to its month."""

    id: UUID
    rating: int
    text: str
    month: date
    reply: str | None
