"""The rules for a centre's listing, shared by the staff's editor and the operator's import."""

from datetime import date
from decimal import Decimal
from itertools import pairwise
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from esen.models.centres import Currency
from esen.schemas.base import AreaId, Price, Schema, constrain_text
from esen.schemas.provinces import Province

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
CLOCK_TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]"

Weekday = Literal["0", "1", "2", "3", "4", "5", "6"]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class OpeningInterval(Schema):
    """A `close` that is earlier than `open` is on the next day."""

    open: Annotated[str, StringConstraints(pattern=f"^{CLOCK_TIME_PATTERN}$")]
    close: Annotated[str, StringConstraints(pattern=f"^({CLOCK_TIME_PATTERN}|24:00)$")]

    @field_validator("close")
    @classmethod
    def normalize_close(cls, close: str, info: ValidationInfo) -> str:
        if close == "00:00":
            return "24:00"
        if close == info.data.get("open"):
            raise PydanticCustomError("empty_interval", "close equals open")
        return close


def _parse_minutes(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


def _get_week_span(weekday: Weekday, interval: OpeningInterval) -> tuple[int, int]:
    """Returns the start and end in minutes from Sunday 00:00."""
    opens, closes = _parse_minutes(interval.open), _parse_minutes(interval.close)
    day_start = int(weekday) * MINUTES_PER_DAY
    return day_start + opens, day_start + closes + (MINUTES_PER_DAY if closes < opens else 0)


def normalize_weekly_hours(
    hours: dict[Weekday, list[OpeningInterval]],
) -> dict[Weekday, list[OpeningInterval]]:
    """Rejects overlaps, sorts each day's intervals and drops the days that have none."""
    spans = sorted(_get_week_span(day, item) for day, items in hours.items() for item in items)
    # Saturday night can run into Sunday's first interval.
    spans += [(start + MINUTES_PER_WEEK, end + MINUTES_PER_WEEK) for start, end in spans[:1]]
    for (_, earlier_end), (later_start, _) in pairwise(spans):
        if later_start < earlier_end:
            weekday = later_start % MINUTES_PER_WEEK // MINUTES_PER_DAY
            message = "intervals overlap on weekday {weekday}"
            raise PydanticCustomError("overlap", message, {"weekday": weekday})
    return {day: sorted(items, key=lambda item: item.open) for day, items in hours.items() if items}


WeeklyHours = Annotated[
    dict[Weekday, Annotated[list[OpeningInterval], Field(max_length=4)]],
    AfterValidator(normalize_weekly_hours),
]
AreaIds = Annotated[
    list[AreaId],
    Field(min_length=1, max_length=50),
    AfterValidator(lambda area_ids: list(dict.fromkeys(area_ids))),
]


class CentreLocation(Schema):
    city: Province
    district: Annotated[str, constrain_text(0, 60)] = ""
    address: Annotated[str, constrain_text(5, 200)]
    lat: Latitude
    lng: Longitude


class CentreDetails(CentreLocation):
    """What the operator sets. Staff cannot change the name or the time zone."""

    name: Annotated[str, constrain_text(2, 100)]
    area_ids: AreaIds
    time_zone: ZoneInfo = ZoneInfo("Europe/Istanbul")


class AreasUpdate(Schema):
    area_ids: AreaIds


class HoursUpdate(Schema):
    hours: WeeklyHours


class ClosedDatesUpdate(Schema):
    closed_dates: Annotated[list[date], Field(max_length=366)]


class ServiceInput(Schema):
    area_id: AreaId
    name: Annotated[str, constrain_text(2, 100)]
    price_min: Price | None = Field(default=None, description="Null means price on request.")
    price_max: Price | None = Field(
        default=None, validate_default=True, description="Defaults to `priceMin`."
    )
    currency: Currency = Currency.TRY
    duration_min: Annotated[int, Field(ge=5, le=720)]

    @field_validator("price_max")
    @classmethod
    def check_price_range(cls, price_max: Decimal | None, info: ValidationInfo) -> Decimal | None:
        price_min: Decimal | None = info.data.get("price_min")
        if price_max is None:
            return price_min
        if price_min is None:
            raise PydanticCustomError("missing_minimum", "priceMax requires priceMin")
        if price_max < price_min:
            raise PydanticCustomError("below_minimum", "priceMax is less than priceMin")
        return price_max


class StaffInput(Schema):
    full_name: Annotated[str, constrain_text(2, 80)]
    title: Annotated[str, constrain_text(0, 30)] = ""
    specialty: Annotated[str, constrain_text(2, 80)]


class ReviewReply(Schema):
    text: Annotated[str, constrain_text(1, 500)]
