from decimal import Decimal
from random import Random

from dev.factories import build_patient, build_staff_user
from dev.seed.accounts import STAFF_EMAILS
from dev.seed.centre_data import CATALOGUE, PEOPLE, CentreRecord, read_centre_records
from dev.seed.centre_history import CentreHistory
from esen.models.centres import Centre, Service, Staff
from esen.services.ratings import recompute_centre_rating
from esen.services.transaction import Transaction

PAST_PATIENT_COUNT = 150
WEEKDAYS = "12345"


def build_hours(days: str, *intervals: str) -> dict[str, list[dict[str, str]]]:
    return {day: [{"open": text[:5], "close": text[6:]} for text in intervals] for day in days}


SCHEDULES = {
    "standard": build_hours(WEEKDAYS, "09:00-18:00") | build_hours("6", "09:00-15:00"),
    "late": build_hours(WEEKDAYS, "09:00-19:00") | build_hours("6", "10:00-17:00"),
    "lunch_break": build_hours(WEEKDAYS + "6", "09:00-12:30", "13:30-18:30"),
    "every_day": build_hours(WEEKDAYS + "6", "08:00-22:00") | build_hours("0", "10:00-18:00"),
    "weekdays": build_hours(WEEKDAYS, "10:00-19:00"),
}


async def seed_centres(transaction: Transaction) -> None:
    """The first centres of the data file belong to `STAFF_EMAILS`, in order."""
    random = Random(0)
    patients = [
        build_patient(email=f"past-patient{index}@esen.test", display_name=_choose_name(random))
        for index in range(PAST_PATIENT_COUNT)
    ]
    await transaction.insert(*patients)
    for index, record in enumerate(read_centre_records()):
        centre = Centre(
            **record.model_dump(include={"name", "city", "district", "address", "lat", "lng"}),
            area_ids=record.areas.split(),
            hours=SCHEDULES[record.schedule],
        )
        await transaction.insert(centre)
        email = STAFF_EMAILS[index] if index < len(STAFF_EMAILS) else f"staff{index + 1}@esen.test"
        account = build_staff_user(centre, email=email)
        if index > 0:
            account.display_name = _choose_name(random)
        services = _build_services(centre, record)
        await transaction.insert(account, *services, *_build_staff(centre, record, random))
        history = CentreHistory(transaction, record, services, patients, random)
        await history.seed_reviews()
        await history.seed_answered_requests()
        await recompute_centre_rating(transaction, centre.id)


def _choose_name(random: Random) -> str:
    return f"{random.choice(PEOPLE['first_names'])} {random.choice(PEOPLE['last_names'])}"


def _build_services(centre: Centre, record: CentreRecord) -> list[Service]:
    def scale_price(price: int | None) -> Decimal | None:
        return None if price is None else Decimal(round(price * record.price_factor, -2))

    return [
        Service(
            centre_id=centre.id,
            area_id=area_id,
            name=entry[record.language],
            price_min=scale_price(entry.get("price", [None, None])[0]),
            price_max=scale_price(entry.get("price", [None, None])[1]),
            duration_min=entry["minutes"],
        )
        for area_id in centre.area_ids
        for entry in CATALOGUE[area_id]["services"]
    ]


def _build_staff(centre: Centre, record: CentreRecord, random: Random) -> list[Staff]:
    staff = [
        Staff(
            centre_id=centre.id,
            full_name=_choose_name(random),
            title=CATALOGUE[area_id]["title"],
            specialty=specialty[record.language],
        )
        for area_id in centre.area_ids
        for specialty in CATALOGUE[area_id]["specialties"]
    ]
    # A centre with more reviews is a larger centre.
    return staff[: max(len(centre.area_ids), 2 + record.review_count // 30)]
