from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.factories import build_service
from esen.clock import get_utc_now
from tests.appointments.helpers import (
    MONDAY,
    SUNDAY,
    TUESDAY,
    book_appointment,
    get_appointment,
    get_error,
    get_ids,
    post_action,
)
from tests.support.server import run_concurrently


def test_new_appointment_is_requested(requested):
    assert requested["status"] == "requested"


def test_appointment_has_the_instant_and_the_local_time_of_the_centre(requested):
    fields = ("startsAt", "localDate", "localTime", "localEndTime")

    assert [requested[name] for name in fields] == [
        "2027-03-02T07:00:00Z",
        TUESDAY,
        "10:00",
        "11:00",
    ]


def test_booking_reaches_the_socket_of_the_centre(patient, staff):
    with staff.open_socket() as socket:
        appointment = book_appointment(patient, staff.service, f"{TUESDAY} 10:00").json()

        assert socket.wait_for_event("appointment.status")["appointmentId"] == appointment["id"]


def test_note_is_stored_encrypted(db, requested):
    assert b"nervous" not in db.scalar(text("SELECT note FROM appointment"))


def test_repeated_client_id_makes_one_appointment(patient, staff):
    book = partial(
        book_appointment, patient, staff.service, f"{TUESDAY} 10:00", clientId=str(uuid4())
    )

    first, second = run_concurrently(book, book)

    assert get_ids(patient.get("/appointments")) == [first.json()["id"]] == [second.json()["id"]]


@pytest.mark.parametrize(
    "local_start",
    [
        pytest.param(f"{SUNDAY} 10:00", id="closed day"),
        pytest.param(f"{MONDAY} 10:00", id="one hour ahead"),
        pytest.param(f"{TUESDAY} 10:10", id="between steps"),
        pytest.param(f"{TUESDAY} 17:30", id="ends after closing"),
        pytest.param("2027-05-31 10:00", id="beyond 90 days"),
        pytest.param("9999-12-31 23:30", id="last representable day"),
    ],
)
def test_start_that_is_not_a_slot_is_refused(patient, staff, local_start):
    assert get_error(book_appointment(patient, staff.service, local_start)) == (409, "slot_taken")


def test_start_that_overlaps_a_confirmed_appointment_is_refused(factory, staff, confirmed):
    response = book_appointment(factory.create_patient(), staff.service, f"{TUESDAY} 10:30")

    assert get_error(response) == (409, "slot_taken")


def test_patient_cannot_hold_overlapping_appointments_at_two_centres(factory, patient):
    services = [factory.create_staff().service for _ in range(2)]

    responses = run_concurrently(
        *(partial(book_appointment, patient, service, f"{TUESDAY} 10:00") for service in services)
    )

    codes = [response.json().get("code") for response in responses]
    assert sorted(codes, key=bool) == [None, "appointment_overlap"]


def test_cancelled_appointment_frees_its_slot(patient, staff, confirmed):
    post_action(patient, confirmed, "cancel")

    assert book_appointment(patient, staff.service, f"{TUESDAY} 10:00").status_code == 201


def test_booking_requires_consent(factory, staff):
    patient = factory.create_patient(consent_at=None)

    response = book_appointment(patient, staff.service, f"{TUESDAY} 10:00")

    assert get_error(response) == (403, "consent_required")


def test_suspended_centre_cannot_be_booked(factory, patient):
    service = factory.create_staff(suspended_at=get_utc_now()).service

    response = book_appointment(patient, service, f"{TUESDAY} 10:00")

    assert get_error(response) == (404, "service_not_bookable")


def test_note_over_500_characters_is_refused(patient, staff):
    response = book_appointment(patient, staff.service, f"{TUESDAY} 10:00", note="a" * 501)

    assert list(response.json()["fields"]) == ["note"]


def test_booking_options_omit_archived_services(factory, patient, staff):
    factory.save(build_service(staff.centre, archived_at=get_utc_now()))

    options = patient.get(f"/centres/{staff.centre.id}/booking-options").json()

    assert [service["id"] for service in options["services"]] == [str(staff.service.id)]


@pytest.mark.parametrize("create_client", ["create_patient", "create_staff"])
def test_appointment_is_hidden_from_other_users(factory, requested, create_client):
    response = getattr(factory, create_client)().get(f"/appointments/{requested['id']}")

    assert get_error(response) == (404, "not_found")


def test_centre_loses_the_details_of_a_patient_without_consent(factory, patient, staff, requested):
    patient.user.consent_at = None
    factory.save(patient.user)

    view = get_appointment(staff, requested)

    assert (view["note"], view["patientAge"], view["patientCity"]) == ("", None, "")
