from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlmodel import delete, select

from esen.models.health_records import DoseLog, HealthRecordVersion, Medication
from tests.support.server import run_concurrently

EARLIER = "2027-03-01T06:00:00Z"
LATER = "2027-03-01T06:00:01Z"


def build_record(kind, **fields):
    return {"kind": kind, "id": str(uuid4()), "updatedAt": EARLIER, **fields}


def build_water_log(**overrides):
    record = build_record("water_log", amountMl=500, loggedAt=EARLIER, localDate="2027-03-01")
    return record | overrides


def build_medication(**overrides):
    record = build_record("medication", name="Amoksisilin", rxcui="723", dose="500 mg", active=True)
    schedule = {"times": ["08:00", "20:00"], "startDate": "2027-03-01", "endDate": None}
    return record | schedule | overrides


def build_dose_log(medication):
    return build_record(
        "dose_log",
        medicationId=medication["id"],
        localDate="2027-03-01",
        time="08:00",
        status="taken",
    )


def build_tombstone(record):
    return {"kind": "tombstone", "id": record["id"], "updatedAt": LATER}


def put_records(client, *records):
    return client.put("/health-records", json={"records": records})


def get_changes(client, **parameters):
    return client.get("/health-records", params=parameters).raise_for_status().json()["items"]


def get_records(client, **parameters):
    return [change["record"] for change in get_changes(client, **parameters)]


def test_a_second_phone_receives_every_kind_of_record(factory, patient):
    medication = build_medication()
    records = [build_water_log(), medication, build_dose_log(medication)]
    put_records(patient, *records)
    assert get_records(factory.sign_in(patient.user)) == records


def test_a_retry_changes_nothing(patient):
    water_log = build_water_log()
    put_records(patient, water_log)
    changes = get_changes(patient)
    assert put_records(patient, water_log).status_code == 204
    assert get_changes(patient) == changes


@pytest.mark.parametrize("order", [1, -1])
@pytest.mark.parametrize("is_one_batch", [True, False])
def test_the_later_edit_wins_in_any_arrival_order(patient, order, is_one_batch):
    original = build_medication()
    edited = original | {"dose": "250 mg", "updatedAt": LATER}
    records = [original, edited][::order]
    for batch in [records] if is_one_batch else [[record] for record in records]:
        put_records(patient, *batch)
    assert get_records(patient) == [edited]


def test_an_earlier_edit_does_not_restore_a_deleted_record(patient):
    water_log = build_water_log()
    put_records(patient, build_tombstone(water_log))
    put_records(patient, water_log)
    assert get_records(patient) == [build_tombstone(water_log)]


def test_deleting_a_medication_removes_its_row_and_its_dose_logs(patient, db):
    medication = build_medication()
    put_records(patient, medication, build_dose_log(medication))
    put_records(patient, build_tombstone(medication))
    assert [record["kind"] for record in get_records(patient)] == ["tombstone", "tombstone"]
    assert [*db.exec(select(Medication)), *db.exec(select(DoseLog))] == []


def test_the_feed_resumes_after_a_change_number(patient):
    put_records(patient, build_water_log())
    [change] = get_changes(patient)
    medication = build_medication()
    put_records(patient, medication)
    assert get_records(patient, after=change["changeNumber"]) == [medication]


def test_the_feed_is_paginated(patient):
    records = [build_water_log() for _ in range(3)]
    put_records(patient, *records)
    cursor = patient.get("/health-records", params={"limit": 2}).json()["nextCursor"]
    assert get_records(patient, cursor=cursor) == records[2:]


def test_changes_after_a_database_restore_reach_a_phone_that_synced_before(clock, patient, db):
    put_records(patient, build_water_log(), build_water_log())
    last_change_number = get_changes(patient)[-1]["changeNumber"]
    db.exec(delete(HealthRecordVersion))
    clock.shift(timedelta(minutes=5))
    put_records(patient, build_medication())
    assert len(get_records(patient, after=last_change_number)) == 1


def test_concurrent_batches_are_all_stored(patient):
    run_concurrently(*(partial(put_records, patient, build_water_log()) for _ in range(6)))
    assert len(get_records(patient)) == 6


def test_another_patient_with_the_same_id_cannot_change_a_record(factory, patient):
    medication = build_medication()
    put_records(patient, medication)
    put_records(factory.create_patient(), build_tombstone(medication))
    assert get_records(patient) == [medication]


def test_another_patient_receives_nothing(factory, patient):
    put_records(patient, build_medication())
    assert get_records(factory.create_patient()) == []


def test_sync_requires_consent(factory):
    patient = factory.create_patient(consent_at=None)
    responses = [put_records(patient, build_water_log()), patient.get("/health-records")]
    assert [response.json()["code"] for response in responses] == ["consent_required"] * 2


def test_medication_details_and_dose_times_are_encrypted(patient, db):
    medication = build_medication(rxcui="7231234")
    put_records(patient, medication, build_dose_log(medication))
    query = text("SELECT name || rxcui || dose || times || time FROM medication, dose_log")
    stored_bytes = db.exec(query).scalar_one()
    assert not any(part in stored_bytes for part in (b"Amoks", b"7231234", b"500 mg", b"08:00"))


@pytest.mark.parametrize(
    "record",
    [
        build_water_log(amountMl=0),
        build_water_log(amountMl=2001),
        build_water_log(updatedAt="0001-01-01T00:00:00+03:00"),
        build_medication(name=" "),
        build_medication(times=[]),
        build_medication(times=["08:00", "08:00"]),
        build_medication(times=["24:00"]),
        build_medication(times=[f"0{hour}:00" for hour in range(7)]),
        build_medication(endDate="2027-02-28"),
    ],
)
def test_an_invalid_record_rejects_its_batch(patient, record):
    assert put_records(patient, build_water_log(), record).status_code == 422
    assert get_records(patient) == []
