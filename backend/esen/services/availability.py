"""Which slots are free. Slot listing, centre search, booking and confirming all ask here."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime, timedelta
from itertools import accumulate
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Text, Uuid, and_, any_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from esen.gateways.database import Queryable, Row
from esen.models.appointments import Appointment, AppointmentStatus
from esen.models.base import has_status
from esen.models.centres import Centre, Service
from esen.services.opening_hours import OpeningHours, Period

SLOT_STEP = timedelta(minutes=30)
LEAD_TIME = timedelta(hours=2)
BOOKING_HORIZON = timedelta(days=90)
# Most centres have a free slot this soon, which saves reading all of their appointments.
NEAR_HORIZON = timedelta(days=4)
# A slot fits in one opening interval: at most 24 hours, and one more when DST ends.
MAX_DURATION = timedelta(hours=25)


def overlaps_period(appointment: Any, starts_at: Any, ends_at: Any) -> ColumnElement[bool]:
    """Written as the exclusion constraint's expression, so that its index applies."""
    period = func.tstzrange(appointment.starts_at, appointment.ends_at)
    return period.bool_op("&&")(func.tstzrange(starts_at, ends_at))


BUSY_PERIODS = select(
    col(Appointment.service_id), col(Appointment.starts_at), col(Appointment.ends_at)
).where(
    overlaps_period(Appointment, bindparam("starts_at"), bindparam("ends_at")),
    col(Appointment.id).is_distinct_from(bindparam("ignored_id", type_=Uuid)),
)
SERVICE_BUSY_PERIODS = BUSY_PERIODS.where(
    col(Appointment.service_id) == any_(bindparam("service_ids", type_=ARRAY(Uuid))),
    has_status(Appointment, AppointmentStatus.CONFIRMED),
)
PATIENT_BUSY_PERIODS = BUSY_PERIODS.where(
    col(Appointment.patient_id) == bindparam("patient_id"),
    has_status(Appointment, AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED),
)

BOOKABLE_SERVICES = select(
    col(Service.id),
    col(Service.centre_id),
    col(Service.duration_min),
    col(Centre.time_zone),
    col(Centre.hours),
    col(Centre.closed_dates),
).join_from(
    Service, Centre, and_(col(Centre.id) == Service.centre_id, col(Service.archived_at).is_(None))
)
AREA_ID = bindparam("area_id", type_=Text)
SERVICES_OF_CENTRES = BOOKABLE_SERVICES.where(
    col(Service.centre_id) == any_(bindparam("centre_ids", type_=ARRAY(Uuid))),
    or_(AREA_ID.is_(None), col(Service.area_id) == AREA_ID),
)


def get_booking_window(now: datetime) -> Period:
    """The period in which a new appointment may start."""
    return Period(now + LEAD_TIME, now + BOOKING_HORIZON)


def iterate_free_slots(
    service: Row, window: Period, busy_periods: Iterable[Period] = ()
) -> Iterator[datetime]:
    """Yields, in order, the free UTC starts in `window` of a row of `BOOKABLE_SERVICES`."""
    duration = timedelta(minutes=service["duration_min"])
    sorted_periods = sorted(busy_periods)
    busy_starts = [period.starts_at for period in sorted_periods]
    latest_busy_ends = list(accumulate((period.ends_at for period in sorted_periods), max))
    for opening in OpeningHours.from_row(service).iterate_periods(window):
        starts_at = opening.starts_at
        while starts_at + duration <= opening.ends_at and starts_at < window.ends_at:
            earlier_count = bisect_left(busy_starts, starts_at + duration)
            is_taken = earlier_count > 0 and latest_busy_ends[earlier_count - 1] > starts_at
            if starts_at >= window.starts_at and not is_taken:
                yield starts_at
            starts_at += SLOT_STEP


def is_bookable_start(service: Row, starts_at: datetime, now: datetime) -> bool:
    """Checks the booking window, the opening hours and the step, but not other appointments."""
    window = get_booking_window(now)
    if not window.starts_at <= starts_at < window.ends_at:
        return False
    starts_at = starts_at.astimezone(UTC)
    return starts_at in iterate_free_slots(service, Period(starts_at, starts_at + SLOT_STEP))


async def fetch_service_busy_periods(
    database: Queryable, service_ids: Sequence[UUID], period: Period, ignored_id: UUID | None = None
) -> defaultdict[UUID, list[Period]]:
    """Returns the confirmed appointments that overlap `period`, by service id."""
    rows = await database.fetch_all(
        SERVICE_BUSY_PERIODS, service_ids=service_ids, ignored_id=ignored_id, **period._asdict()
    )
    periods_by_service = defaultdict(list)
    for row in rows:
        periods_by_service[row["service_id"]].append(Period(row["starts_at"], row["ends_at"]))
    return periods_by_service


async def fetch_patient_busy_periods(
    database: Queryable, patient_id: UUID, period: Period, ignored_id: UUID | None = None
) -> list[Period]:
    """Returns the patient's active appointments, at any centre, that overlap `period`."""
    rows = await database.fetch_all(
        PATIENT_BUSY_PERIODS, patient_id=patient_id, ignored_id=ignored_id, **period._asdict()
    )
    return [Period(row["starts_at"], row["ends_at"]) for row in rows]


def extend_by_max_duration(window: Period) -> Period:
    """Returns the period that a slot starting in `window` can overlap."""
    return Period(window.starts_at, window.ends_at + MAX_DURATION)


async def find_next_free_slots(
    database: Queryable, centre_ids: Sequence[UUID], now: datetime, area_id: str | None = None
) -> dict[UUID, datetime]:
    """Returns each centre's earliest free start, in its time zone, in at most three queries.

    `area_id` limits the services considered. A centre with no free slot is absent.
    """
    services = await database.fetch_all(SERVICES_OF_CENTRES, centre_ids=centre_ids, area_id=area_id)
    booking_window = get_booking_window(now)
    near_window = Period(booking_window.starts_at, now + NEAR_HORIZON)
    next_slots: dict[UUID, datetime] = {}
    for window in (near_window, Period(near_window.ends_at, booking_window.ends_at)):
        services = [service for service in services if service["centre_id"] not in next_slots]
        if services:
            next_slots |= await _find_earliest_slots(database, services, window)
    return next_slots


async def _find_earliest_slots(
    database: Queryable, services: list[Row], window: Period
) -> dict[UUID, datetime]:
    busy_periods = await fetch_service_busy_periods(
        database, [service["id"] for service in services], extend_by_max_duration(window)
    )
    earliest_slots: dict[UUID, datetime] = {}
    # No longer service can start before a shorter one that has no appointments.
    settled_centre_ids = set()
    for service in sorted(services, key=lambda service: service["duration_min"]):
        if service["centre_id"] in settled_centre_ids:
            continue
        if not busy_periods[service["id"]]:
            settled_centre_ids.add(service["centre_id"])
        starts_at = next(iterate_free_slots(service, window, busy_periods[service["id"]]), None)
        earliest = earliest_slots.get(service["centre_id"])
        if starts_at is not None and (earliest is None or starts_at < earliest):
            time_zone = ZoneInfo(service["time_zone"])
            earliest_slots[service["centre_id"]] = starts_at.astimezone(time_zone)
    return earliest_slots
