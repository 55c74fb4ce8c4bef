from datetime import date, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.accounts import PATIENT_EMAIL, get_user_by_email
from esen.models.health_records import DoseStatus
from esen.schemas.health_records import (
    DoseLogRecord,
    HealthRecord,
    MedicationRecord,
    WaterLogRecord,
)
from esen.services.health_records import upsert_records
from esen.services.transaction import Transaction

TIME_ZONE = ZoneInfo("Europe/Istanbul")
# One tuple a day, from today backwards.
WATER_AMOUNTS_ML = (
    (500, 200, 500, 200),
    (500, 500, 200, 500),
    (500, 500, 500, 330, 200),
    (200, 500, 500),
    (500, 500, 500, 500, 250),
    (500, 200, 500, 250),
    (500, 330, 500, 500, 200),
)
SKIPPED_DOSE_AGE_DAYS = 2


def build_water_logs(now: datetime) -> list[WaterLogRecord]:
    water_logs = []
    for age_days, amounts_ml in enumerate(WATER_AMOUNTS_ML):
        day = now.date() - timedelta(days=age_days)
        last_instant = min(now, datetime.combine(day, time(21), TIME_ZONE))
        interval = timedelta(hours=last_instant.hour) / 8
        water_logs += [
            WaterLogRecord(
                kind="water_log",
                id=uuid4(),
                updated_at=now,
                amount_ml=amount_ml,
                logged_at=last_instant - index * interval,
                local_date=day,
            )
            for index, amount_ml in enumerate(amounts_ml)
        ]
    return water_logs


def build_medication(
    now: datetime, name: str, dose: str, times: list[str], dates: tuple[date, date | None]
) -> MedicationRecord:
    return MedicationRecord(
        kind="medication",
        id=uuid4(),
        updated_at=now,
        name=name,
        rxcui=None,
        dose=dose,
        times=times,
        start_date=dates[0],
        end_date=dates[1],
        active=True,
    )


def build_dose_logs(now: datetime, medication: MedicationRecord) -> list[DoseLogRecord]:
    return [
        DoseLogRecord(
            kind="dose_log",
            id=uuid4(),
            updated_at=now,
            medication_id=medication.id,
            local_date=day,
            time=dose_time,
            status=DoseStatus.SKIPPED
            if age_days == SKIPPED_DOSE_AGE_DAYS and dose_time == medication.times[-1]
            else DoseStatus.TAKEN,
        )
        for age_days in range(7)
        if (day := now.date() - timedelta(days=age_days)) >= medication.start_date
        for dose_time in medication.times
        if datetime.combine(day, time.fromisoformat(dose_time), TIME_ZONE) < now
    ]


async def seed_health_records(transaction: Transaction) -> None:
    now = transaction.now.astimezone(TIME_ZONE)
    today = now.date()
    course_dates = (today - timedelta(days=3), today + timedelta(days=7))
    medications = [
        build_medication(now, "Amoksisilin", "500 mg", ["08:00", "16:00", "23:00"], course_dates),
        build_medication(now, "D3 vitamini", "1000 IU", ["09:00"], (today - timedelta(60), None)),
    ]
    records: list[HealthRecord] = [*build_water_logs(now), *medications]
    for medication in medications:
        records += build_dose_logs(now, medication)
    patient = await get_user_by_email(transaction, PATIENT_EMAIL)
    await upsert_records(transaction, patient.id, records)
