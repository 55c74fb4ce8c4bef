import tomllib
from datetime import datetime, time, timedelta
from itertools import cycle
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlmodel import col, select

from dev.appointment_factory import build_appointment
from dev.factories import build_patient
from dev.seed.accounts import PATIENT_EMAIL, STAFF_EMAILS, get_user_by_email
from esen.models.appointments import AppointmentStatus, ClosureCause
from esen.models.centres import Centre, Service
from esen.models.requests import Offer, OfferStatus
from esen.models.reviews import Review
from esen.models.users import User
from esen.services.availability import iterate_free_slots
from esen.services.opening_hours import OpeningHours, Period
from esen.services.ratings import recompute_centre_rating
from esen.services.transaction import Transaction

RECORDS = tomllib.loads((Path(__file__).parent / "data" / "appointments.toml").read_text("utf-8"))
SCHEDULED_DAYS = range(-3, 10)
VISIT_TIMES = (time(9), time(11, 30), time(14), time(16))
# One in this many upcoming visits still awaits an answer.
REQUEST_INTERVAL = 5


class Scheduler:
    """Hands out one centre's slots so that no two of its appointments overlap."""

    def __init__(self, centre: Centre, services: list[Service], now: datetime) -> None:
        self.services = services
        self._centre_row = centre.model_dump()
        self._hours = OpeningHours.from_row(self._centre_row)
        self._today = self._hours.get_local_date(now)
        self._busy_periods: list[Period] = []

    def is_open(self, day_offset: int) -> bool:
        return self._hours.is_open_on(self._today + timedelta(days=day_offset))

    def reserve_slot(self, service: Service, day_offset: int, earliest_time: time) -> datetime:
        day = self._today + timedelta(days=day_offset)
        earliest = datetime.combine(day, earliest_time, self._hours.time_zone)
        row = self._centre_row | {"duration_min": service.duration_min}
        window = Period(earliest, earliest + timedelta(weeks=2))
        starts_at = next(iterate_free_slots(row, window, self._busy_periods))
        ends_at = starts_at + timedelta(minutes=service.duration_min)
        self._busy_periods.append(Period(starts_at, ends_at))
        return starts_at


async def seed_appointments(transaction: Transaction) -> None:
    schedulers = [await _create_scheduler(transaction, email) for email in STAFF_EMAILS]
    patient = await get_user_by_email(transaction, PATIENT_EMAIL)
    for record in RECORDS["patient_appointments"]:
        await _seed_patient_appointment(transaction, patient, schedulers[record["centre"]], record)
    for scheduler in schedulers:
        await _seed_schedule(transaction, scheduler)


async def _create_scheduler(transaction: Transaction, staff_email: str) -> Scheduler:
    centre_id = (await get_user_by_email(transaction, staff_email)).centre_id
    services = await transaction.session.exec(
        select(Service).where(Service.centre_id == centre_id).order_by(col(Service.name))
    )
    centre = await transaction.session.get_one(Centre, centre_id)
    return Scheduler(centre, list(services), transaction.now)


async def _seed_patient_appointment(
    transaction: Transaction, patient: User, scheduler: Scheduler, record: dict[str, Any]
) -> None:
    (service,) = (item for item in scheduler.services if item.name == record["service"])
    starts_at = scheduler.reserve_slot(service, record["day"], record["time"])
    status = AppointmentStatus(record["status"])
    visit = build_appointment(patient, service, starts_at, status, note=record.get("note", ""))
    if status == AppointmentStatus.DECLINED:
        visit.decline_reason = record["decline_reason"]
        visit.closure_cause = ClosureCause.CENTRE
        visit.closed_at = visit.created_at + timedelta(hours=2)
    if record.get("has_offer"):
        visit.offer_id = await _find_accepted_offer_id(transaction, service.centre_id)
    await transaction.insert(visit)
    if "review" in record:
        review = Review(
            appointment_id=visit.id,
            patient_id=patient.id,
            centre_id=visit.centre_id,
            created_at=visit.ends_at,
            **record["review"],
        )
        await transaction.insert(review)
        await recompute_centre_rating(transaction, visit.centre_id)


async def _find_accepted_offer_id(transaction: Transaction, centre_id: UUID) -> UUID | None:
    statement = select(Offer.id).where(
        Offer.centre_id == centre_id, Offer.status == OfferStatus.ACCEPTED
    )
    return (await transaction.session.exec(statement)).first()


async def _seed_schedule(transaction: Transaction, scheduler: Scheduler) -> None:
    visitors = [(build_patient(**record), record.get("note", "")) for record in RECORDS["visitors"]]
    await transaction.insert(*(user for user, _ in visitors))
    times = [
        (day, earliest_time)
        for day in filter(scheduler.is_open, SCHEDULED_DAYS)
        for earliest_time in VISIT_TIMES[: len(VISIT_TIMES) - day % 3]
    ]
    plan = zip(times, cycle(visitors), cycle(scheduler.services))
    for index, ((day, earliest_time), (user, note), service) in enumerate(plan):
        starts_at = scheduler.reserve_slot(service, day, earliest_time)
        status = _choose_status(starts_at - transaction.now, index)
        transaction.session.add(build_appointment(user, service, starts_at, status, note=note))


def _choose_status(time_until_start: timedelta, index: int) -> AppointmentStatus:
    if time_until_start < timedelta(days=-1):
        return AppointmentStatus.NO_SHOW if index == 1 else AppointmentStatus.COMPLETED
    if time_until_start > timedelta(hours=2) and index % REQUEST_INTERVAL == 0:
        return AppointmentStatus.REQUESTED
    return AppointmentStatus.CONFIRMED
