from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from dev.appointment_factory import build_appointment
from esen.models.appointments import Appointment
from esen.models.notifications import Notification
from esen.services.appointment_status import (
    cancel_centre_appointments,
    cancel_patient_appointments,
    decline_unanswered_appointments,
)
from tests.appointments.helpers import (
    FRIDAY,
    TUESDAY,
    book_appointment,
    get_appointment,
    get_error,
    get_ids,
    parse_istanbul_time,
    post_action,
)
from tests.support.server import run_concurrently

START = parse_istanbul_time(f"{TUESDAY} 10:00")


def get_notification_kinds(db, client):
    statement = select(Notification.kind).where(Notification.user_id == client.user.id)
    return db.exec(statement.order_by(Notification.created_at)).all()


def test_confirmation_reaches_the_socket_of_the_patient(patient, staff, requested):
    with patient.open_socket() as socket:
        post_action(staff, requested, "confirm")

        assert socket.wait_for_event("appointment.status")["status"] == "confirmed"


def test_each_side_is_notified_of_the_other_sides_actions(db, patient, staff, confirmed):
    post_action(patient, confirmed, "cancel")

    assert get_notification_kinds(db, patient) == ["appointment_confirmed"]
    assert get_notification_kinds(db, staff) == ["appointment_requested", "appointment_cancelled"]


def test_concurrent_confirmations_of_overlapping_requests_have_one_winner(factory, staff):
    appointments = [
        book_appointment(factory.create_patient(), staff.service, f"{TUESDAY} {time}").json()
        for time in ("10:00", "10:30")
    ]

    responses = run_concurrently(
        *(partial(post_action, staff, appointment, "confirm") for appointment in appointments)
    )

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert winner.json()["status"] == "confirmed"
    assert get_error(loser) == (409, "slot_taken")


def test_database_refuses_overlapping_confirmed_appointments(factory, patient, staff, confirmed):
    with pytest.raises(IntegrityError, match="ex_appointment_confirmed_overlap"):
        factory.save(build_appointment(patient.user, staff.service, START, "confirmed"))


def test_confirming_ignores_the_lead_time(clock, staff, requested):
    clock.move_to(parse_istanbul_time(f"{TUESDAY} 09:55"))

    assert post_action(staff, requested, "confirm").json()["status"] == "confirmed"


def test_staff_of_another_centre_cannot_confirm(factory, requested):
    response = post_action(factory.create_staff(), requested, "confirm")

    assert get_error(response) == (404, "not_found")


def test_patient_sees_the_decline_reason(patient, staff, requested):
    post_action(staff, requested, "decline", reason=" The dentist is on leave ")

    assert get_appointment(patient, requested)["declineReason"] == "The dentist is on leave"


def test_blank_decline_reason_is_refused(staff, requested):
    assert list(post_action(staff, requested, "decline", reason=" ").json()["fields"]) == ["reason"]


def test_staff_must_give_a_reason_to_cancel(staff, confirmed):
    assert post_action(staff, confirmed, "cancel").json()["fields"] == {"reason": "missing"}


def test_patient_cannot_cancel_after_the_start(clock, patient, confirmed):
    clock.move_to(START)

    assert get_error(post_action(patient, confirmed, "cancel")) == (409, "action_not_allowed")


@pytest.mark.parametrize("action", ["complete", "no-show"])
def test_outcome_is_refused_before_the_start(staff, confirmed, action):
    assert get_error(post_action(staff, confirmed, action)) == (409, "action_not_allowed")


@pytest.mark.parametrize(("action", "status"), [("complete", "completed"), ("no-show", "no_show")])
def test_outcome_is_recorded_after_the_start(clock, staff, confirmed, action, status):
    clock.move_to(START)

    assert post_action(staff, confirmed, action).json()["status"] == status


def test_unanswered_request_reads_as_declined_before_the_job_runs(clock, patient, requested):
    clock.move_to(START)

    view = get_appointment(patient, requested)

    assert (view["status"], view["closureCause"]) == ("declined", "unanswered")


def test_job_declines_only_requests_that_have_started(server, db, clock, patient, staff, requested):
    book_appointment(patient, staff.service, f"{FRIDAY} 10:00")
    clock.move_to(START)

    server.run_in_transaction(decline_unanswered_appointments)

    statuses = db.exec(select(Appointment.status).order_by(Appointment.starts_at)).all()
    assert statuses == ["declined", "requested"]


def test_job_notifies_the_patient_once(server, db, clock, patient, requested):
    clock.move_to(START)

    server.run_in_transaction(decline_unanswered_appointments)
    server.run_in_transaction(decline_unanswered_appointments)

    assert get_notification_kinds(db, patient) == ["appointment_declined"]


def test_suspension_cancels_upcoming_appointments(server, patient, staff, confirmed):
    server.run_in_transaction(cancel_centre_appointments, staff.centre.id)

    view = get_appointment(patient, confirmed)
    assert (view["status"], view["closureCause"]) == ("cancelled", "suspension")


def test_cancelling_all_of_a_patient_spares_a_started_visit(
    server, clock, patient, staff, confirmed
):
    later = book_appointment(patient, staff.service, f"{FRIDAY} 10:00").json()
    clock.move_to(START)

    server.run_in_transaction(cancel_patient_appointments, patient.user.id)

    statuses = [get_appointment(staff, item)["status"] for item in (confirmed, later)]
    assert statuses == ["confirmed", "cancelled"]


def test_upcoming_appointments_are_listed_soonest_first(patient, staff):
    later = book_appointment(patient, staff.service, f"{FRIDAY} 10:00").json()
    sooner = book_appointment(patient, staff.service, f"{TUESDAY} 10:00").json()

    assert get_ids(patient.get("/appointments")) == [sooner["id"], later["id"]]


@pytest.mark.parametrize(("local_time", "segment"), [("10:30", "upcoming"), ("11:00", "past")])
def test_visit_is_upcoming_until_it_ends(clock, patient, confirmed, local_time, segment):
    clock.move_to(parse_istanbul_time(f"{TUESDAY} {local_time}"))

    assert get_ids(patient.get("/appointments", params={"segment": segment})) == [confirmed["id"]]
