import pytest

from dev.factories import build_service
from tests.appointments.helpers import (
    FRIDAY,
    TUESDAY,
    book_appointment,
    get_appointment,
    get_error,
    get_slot_times,
    parse_istanbul_time,
    post_action,
)


def reschedule_appointment(patient, service, appointment, local_start):
    return book_appointment(patient, service, local_start, replacesAppointmentId=appointment["id"])


@pytest.fixture
def replacement(patient, staff, confirmed):
    return reschedule_appointment(patient, staff.service, confirmed, f"{TUESDAY} 10:30").json()


def test_slots_overlap_the_replaced_appointment_but_omit_its_start(patient, staff, confirmed):
    times = get_slot_times(patient, staff.service, TUESDAY, replacesAppointmentId=confirmed["id"])

    assert times[:3] == ["09:00", "09:30", "10:30"]


def test_old_slot_is_kept_while_the_new_one_awaits_an_answer(patient, confirmed, replacement):
    original = get_appointment(patient, confirmed)

    assert (original["status"], original["replacement"]["id"]) == ("confirmed", replacement["id"])


def test_moving_a_visit_by_half_its_duration_succeeds(staff, replacement):
    assert post_action(staff, replacement, "confirm").json()["status"] == "confirmed"


def test_confirming_the_replacement_cancels_the_original(patient, staff, confirmed, replacement):
    post_action(staff, replacement, "confirm")

    original = get_appointment(patient, confirmed)
    assert (original["status"], original["closureCause"]) == ("cancelled", "rescheduled")


def test_declining_the_replacement_allows_another_try(patient, staff, confirmed, replacement):
    post_action(staff, replacement, "decline", reason="Fully booked")

    assert "reschedule" in get_appointment(patient, confirmed)["allowedActions"]


def test_appointment_has_one_pending_replacement(patient, staff, confirmed, replacement):
    response = reschedule_appointment(patient, staff.service, confirmed, f"{FRIDAY} 10:00")

    assert get_error(response) == (409, "action_not_allowed")


def test_started_original_is_not_cancelled_by_its_replacement(clock, patient, staff, confirmed):
    later = reschedule_appointment(patient, staff.service, confirmed, f"{FRIDAY} 10:00").json()
    clock.move_to(parse_istanbul_time(f"{TUESDAY} 10:05"))

    post_action(staff, later, "confirm").raise_for_status()

    assert get_appointment(patient, confirmed)["status"] == "confirmed"


def test_replacement_cannot_overlap_a_started_original(clock, staff, replacement):
    clock.move_to(parse_istanbul_time(f"{TUESDAY} 10:05"))

    assert get_error(post_action(staff, replacement, "confirm")) == (409, "slot_taken")


def test_replacement_must_be_for_the_same_service(factory, patient, staff, confirmed):
    other_service = factory.save(build_service(staff.centre))

    response = reschedule_appointment(patient, other_service, confirmed, f"{FRIDAY} 10:00")

    assert response.json()["fields"] == {"serviceId": "invalid"}


def test_appointment_of_another_patient_cannot_be_replaced(factory, staff, confirmed):
    response = reschedule_appointment(
        factory.create_patient(), staff.service, confirmed, f"{FRIDAY} 10:00"
    )

    assert get_error(response) == (404, "not_found")
