from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from esen.clock import get_utc_now
from esen.services.requests import expire_requests
from tests.support.requests import (
    COMPLAINT,
    create_attachment,
    create_offer,
    create_request,
    download_attachment,
    get_request,
    post_request,
)
from tests.support.server import run_concurrently


def test_sent_request_is_listed_as_open(patient, staff):
    create_request(patient, staff)

    [item] = patient.get("/requests").json()["items"]
    assert (item["status"], item["complaint"], item["offerCount"]) == ("open", COMPLAINT, 0)


def test_complaint_is_stored_encrypted(db, patient, staff):
    create_request(patient, staff)

    assert b"tooth" not in db.scalar(text("SELECT complaint FROM quote_request"))


def test_concurrent_retries_create_one_request(patient, staff):
    client_id = str(uuid4())

    def send_request():
        return create_request(patient, staff, clientId=client_id)["id"]

    assert len(set(run_concurrently(send_request, send_request))) == 1


@pytest.mark.parametrize("complaint", [" " * 20 + "a" * 19, "a" * 1001, "a" * 20 + "\x00"])
def test_invalid_complaint_names_the_field(patient, staff, complaint):
    assert list(post_request(patient, staff, complaint=complaint).json()["fields"]) == ["complaint"]


def test_complaint_length_counts_code_points(patient, staff):
    assert post_request(patient, staff, complaint="🦷" * 1000).status_code == 201


def test_validation_error_does_not_echo_the_complaint(patient, staff):
    assert "toothache" not in post_request(patient, staff, complaint="toothache").text


def test_request_needs_consent(factory, staff):
    patient = factory.create_patient(consent_at=None)

    assert post_request(patient, staff).json()["code"] == "consent_required"


@pytest.mark.parametrize("override", ["suspended_at", "hours", "area_ids"])
def test_centre_must_be_listed_for_the_area(factory, patient, override):
    values = {"suspended_at": get_utc_now(), "hours": {}, "area_ids": ["eye"]}
    staff = factory.create_staff(**{override: values[override]})

    assert post_request(patient, staff).json()["code"] == "centre_unavailable"


def test_eleventh_active_request_is_refused(patient, staff):
    for _ in range(10):
        create_request(patient, staff)

    assert post_request(patient, staff).json()["code"] == "too_many_requests_active"


def test_sixth_attachment_is_refused(patient, staff):
    response = post_request(patient, staff, attachmentIds=[str(uuid4()) for _ in range(6)])

    assert list(response.json()["fields"]) == ["attachmentIds"]


def test_pages_return_each_request_once_newest_first(patient, staff):
    created_ids = [create_request(patient, staff)["id"] for _ in range(3)]

    first = patient.get("/requests", params={"limit": 2}).json()
    second = patient.get("/requests", params={"limit": 2, "cursor": first["nextCursor"]}).json()

    assert [item["id"] for item in first["items"] + second["items"]] == created_ids[::-1]
    assert second["nextCursor"] is None


def test_malformed_cursor_is_invalid_input(patient):
    assert patient.get("/requests", params={"cursor": "ş"}).json()["code"] == "invalid_input"


def test_added_centre_receives_the_request(factory, patient, staff):
    request = create_request(patient, staff)
    added_staff = factory.create_staff()

    body = {"centreIds": [str(staff.centre.id), str(added_staff.centre.id)]}
    detail = patient.post(f"/requests/{request['id']}/centres", json=body).json()

    assert (detail["centreCount"], added_staff.get("/inbox/counts").json()["newCount"]) == (2, 1)


def test_eleventh_centre_is_refused(factory, patient, staff):
    request = create_request(patient, *(factory.create_staff() for _ in range(10)))

    body = {"centreIds": [str(staff.centre.id)]}
    response = patient.post(f"/requests/{request['id']}/centres", json=body)

    assert response.json()["code"] == "too_many_centres"


def test_cancel_closes_the_request_and_expires_its_offers(patient, staff):
    request = create_request(patient, staff)
    create_offer(staff, request)

    detail = patient.post(f"/requests/{request['id']}/cancel").json()

    assert (detail["status"], detail["offers"][0]["status"]) == ("closed", "expired")


def test_request_reads_as_expired_after_14_days_without_the_job(clock, patient, staff):
    request = create_request(patient, staff)
    clock.shift(timedelta(days=14))

    detail = get_request(patient, request)
    assert (detail["status"], detail["allowedActions"]) == ("expired", ["request_again"])


def test_expiry_job_notifies_the_patient_once(server, clock, patient, staff):
    create_request(patient, staff)
    clock.shift(timedelta(days=14))

    for _ in range(2):
        server.run_in_transaction(expire_requests)
    server.wait_for_background_tasks()

    titles = [push.title for push in server.push.sent if push.user_id == patient.user.id]
    assert titles == ["Request expired"]


def test_copied_attachment_can_be_sent_in_a_new_request(patient, staff):
    original = create_attachment(patient)
    request = create_request(patient, staff, attachmentIds=[original["id"]])

    [copy] = patient.post(f"/requests/{request['id']}/attachment-copies").json()
    create_request(patient, staff, attachmentIds=[copy["id"]])

    expected = download_attachment(patient, original).content
    assert download_attachment(staff, copy).content == expected
