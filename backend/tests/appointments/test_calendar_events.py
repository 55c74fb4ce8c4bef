import pytest

from tests.appointments.helpers import (
    FRIDAY,
    book_and_confirm,
    get_appointment,
    get_error,
    get_ids,
    post_action,
)


def link_event(patient, appointment, installation_id="first-phone"):
    body = {"eventId": "event-1", "installationId": installation_id}
    return patient.put(f"/appointments/{appointment['id']}/calendar-event", json=body)


def get_outdated_ids(patient, installation_id="first-phone"):
    params = {"installationId": installation_id}
    return get_ids(patient.get("/appointments/outdated-calendar-events", params=params))


@pytest.fixture
def linked(patient, confirmed):
    return link_event(patient, confirmed).json()


def test_event_id_is_stored(patient, linked):
    assert get_appointment(patient, linked)["calendarEventId"] == "event-1"


def test_event_id_is_hidden_from_the_centre(staff, linked):
    assert get_appointment(staff, linked)["calendarEventId"] is None


def test_unconfirmed_appointment_cannot_have_an_event(patient, requested):
    assert get_error(link_event(patient, requested)) == (409, "action_not_allowed")


def test_second_installation_cannot_add_an_event(patient, linked):
    assert get_error(link_event(patient, linked, "second-phone")) == (409, "action_not_allowed")


def test_cancellation_outdates_the_event_on_its_own_installation_only(patient, staff, linked):
    post_action(staff, linked, "cancel", reason="The dentist is ill")

    assert get_outdated_ids(patient) == [linked["id"]]
    assert get_outdated_ids(patient, "second-phone") == []


def test_unlinked_event_is_no_longer_outdated(patient, linked):
    post_action(patient, linked, "cancel")

    path = f"/appointments/{linked['id']}/calendar-event"
    patient.delete(path, params={"installationId": "first-phone"}).raise_for_status()

    assert get_outdated_ids(patient) == []


def test_rescheduling_hands_the_event_to_the_replacement(patient, staff, linked):
    moved = book_and_confirm(patient, staff, f"{FRIDAY} 10:00", replacesAppointmentId=linked["id"])

    assert get_outdated_ids(patient) == [moved["id"]]


def test_moved_event_is_no_longer_outdated(patient, staff, linked):
    moved = book_and_confirm(patient, staff, f"{FRIDAY} 10:00", replacesAppointmentId=linked["id"])

    link_event(patient, moved).raise_for_status()

    assert get_outdated_ids(patient) == []
