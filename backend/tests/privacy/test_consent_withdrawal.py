import pytest

from tests.support.requests import COMPLAINT, get_link, get_request, post_request


@pytest.fixture(autouse=True)
def withdrawal(patient, history):
    return patient.delete("/me/consent").raise_for_status().json()


def test_the_profile_has_no_consent(withdrawal):
    assert withdrawal["consentAt"] is None


def test_active_requests_are_closed(patient, history):
    assert get_request(patient, history.request)["status"] == "closed"


def test_upcoming_appointments_are_cancelled(patient, history):
    assert patient.get(f"/appointments/{history.appointment.id}").json()["status"] == "cancelled"


def test_the_centre_cannot_read_the_complaint(staff, history):
    assert COMPLAINT not in staff.get(f"/inbox/{history.request['id']}").text


def test_the_centre_cannot_open_the_requests_files(staff, history):
    assert get_link(staff, history.request_file).status_code == 404


def test_the_centre_cannot_read_the_thread(staff, history):
    assert staff.get(f"/threads/{history.thread['id']}/messages").status_code == 404


def test_a_new_request_needs_consent(patient, staff):
    assert post_request(patient, staff).json()["code"] == "consent_required"


def test_consenting_again_does_not_reopen_old_requests_to_centres(patient):
    patient.put("/me/consent", json={"consentVersion": "1"}).raise_for_status()

    assert patient.get("/me/access-grants").json()["items"] == []
