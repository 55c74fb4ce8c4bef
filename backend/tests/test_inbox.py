from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from esen.models.requests import AccessLogEntry
from tests.support.requests import (
    COMPLAINT,
    accept_offer,
    create_attachment,
    create_offer,
    create_request,
    get_link,
    get_request,
    post_offer,
)


@pytest.fixture
def other_staff(factory):
    return factory.create_staff(name="Ada Klinik")


@pytest.fixture
def quote_request(clock, patient, staff, other_staff):
    attachment_ids = [create_attachment(patient)["id"]]
    return create_request(patient, staff, other_staff, attachmentIds=attachment_ids)


def list_segment(staff, segment):
    return staff.get("/inbox", params={"segment": segment}).json()["items"]


def open_request(staff, request):
    return staff.get(f"/inbox/{request['id']}")


def test_new_segment_shows_the_patients_name_age_and_city(staff, quote_request):
    [item] = list_segment(staff, "new")

    expected = ("Elif Yılmaz", 35, "İstanbul")
    assert (item["patientName"], item["patientAge"], item["patientCity"]) == expected


def test_request_stays_new_after_another_centres_offer(staff, other_staff, quote_request):
    create_offer(other_staff, quote_request)

    assert len(list_segment(staff, "new")) == 1


def test_centre_learns_nothing_of_another_centres_offer(staff, other_staff, quote_request):
    before = open_request(staff, quote_request).json()
    create_offer(other_staff, quote_request)

    assert open_request(staff, quote_request).json() == before


def test_accepted_offer_stays_under_offered(patient, staff, quote_request):
    accept_offer(patient, create_offer(staff, quote_request))

    assert [item["offerStatus"] for item in list_segment(staff, "offered")] == ["accepted"]


def test_untargeted_centre_gets_the_404_of_a_missing_request(factory, quote_request):
    outsider, missing_id = factory.create_staff(), str(uuid4())

    denied = open_request(outsider, quote_request)

    expected_text = outsider.get(f"/inbox/{missing_id}").text
    assert denied.status_code == 404
    assert denied.text == expected_text.replace(missing_id, quote_request["id"])


def test_untargeted_centre_cannot_offer(factory, quote_request):
    assert post_offer(factory.create_staff(), quote_request).status_code == 404


@pytest.fixture(params=["decline", "cancel", "expiry", "other_acceptance", "revocation"])
def ended_request(request, clock, patient, staff, other_staff, quote_request):
    """A request to which `staff` has lost access, in each possible way."""
    request_id = quote_request["id"]
    endings = {
        "decline": lambda: staff.post(f"/inbox/{request_id}/decline"),
        "cancel": lambda: patient.post(f"/requests/{request_id}/cancel"),
        "expiry": lambda: clock.shift(timedelta(days=14)),
        "other_acceptance": lambda: accept_offer(patient, create_offer(other_staff, quote_request)),
        "revocation": lambda: patient.post(
            f"/requests/{request_id}/centres/{staff.centre.id}/revoke"
        ),
    }
    endings[request.param]()
    return quote_request


def test_ended_access_leaves_a_content_free_row(staff, ended_request):
    [item] = list_segment(staff, "closed")
    detail = open_request(staff, ended_request).json()

    assert (item["complaint"], item["patientName"]) == (None, None)
    assert (detail["complaint"], detail["attachments"]) == (None, [])


def test_ended_access_denies_files(staff, ended_request):
    assert get_link(staff, ended_request["attachments"][0]).status_code == 404


def test_ended_access_denies_offers(staff, ended_request):
    assert post_offer(staff, ended_request).json()["code"] == "request_not_active"


@pytest.mark.parametrize(("day_count", "expected_complaint"), [(89, COMPLAINT), (90, None)])
def test_accepted_centre_keeps_access_for_90_days(
    clock, factory, patient, staff, quote_request, day_count, expected_complaint
):
    accept_offer(patient, create_offer(staff, quote_request))
    clock.shift(timedelta(days=day_count))

    detail = open_request(factory.sign_in(staff.user), quote_request).json()
    assert detail["complaint"] == expected_complaint


def test_revocation_withdraws_the_centres_offer(patient, staff, quote_request):
    create_offer(staff, quote_request)

    path = f"/requests/{quote_request['id']}/centres/{staff.centre.id}/revoke"

    assert patient.post(path).json()["offers"] == []


def test_opening_marks_the_centre_as_seen(patient, staff, quote_request):
    open_request(staff, quote_request)

    centres = get_request(patient, quote_request)["centres"]
    assert [centre["name"] for centre in centres if centre["seenAt"]] == ["Boğaz Dental"]


def test_access_log_has_the_first_preview_and_every_opening(db, staff, quote_request):
    for _ in range(2):
        list_segment(staff, "new")
        open_request(staff, quote_request)
        get_link(staff, quote_request["attachments"][0])

    kinds = sorted(db.exec(select(AccessLogEntry.kind)))
    assert kinds == ["file", "file", "preview", "request", "request"]


@pytest.mark.parametrize(("minute_count", "expected_count"), [(1, 1), (31, 2)])
def test_refresh_is_logged_unless_it_follows_a_recent_opening(
    db, clock, staff, quote_request, minute_count, expected_count
):
    staff.get(f"/inbox/{quote_request['id']}?refresh=true")
    clock.shift(timedelta(minutes=minute_count))
    staff.get(f"/inbox/{quote_request['id']}?refresh=true")

    assert list(db.exec(select(AccessLogEntry.kind))) == ["request"] * expected_count
