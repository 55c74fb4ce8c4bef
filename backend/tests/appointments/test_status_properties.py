"""Random action sequences, checked against an independent statement of the status rules."""

from datetime import timedelta
from itertools import combinations

from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from esen.clock import get_utc_now
from esen.models.appointments import Appointment
from esen.services.appointment_status import decline_unanswered_appointments
from tests.appointments.helpers import (
    MONDAY,
    book_appointment,
    get_appointment,
    parse_istanbul_time,
    post_action,
)

# (old status, new status, whether the appointment has started)
PERMITTED_TRANSITIONS = {
    (None, "requested", False),
    ("requested", "confirmed", False),
    ("requested", "declined", False),
    ("requested", "declined", True),
    ("requested", "cancelled", False),
    ("confirmed", "cancelled", False),
    ("confirmed", "completed", True),
    ("confirmed", "no_show", True),
}
STAFF_ACTIONS = ("decline", "cancel", "complete", "no-show")
ACTION_NAMES = {"no-show": "mark_no_show"}
# The service lasts 60 minutes, so neighbouring starts overlap.
LOCAL_STARTS = [f"{MONDAY} {time}" for time in ("12:00", "12:30", "13:00", "13:30", "14:00")]
STEPS_PER_PHASE = 12


def have_overlap(first, second):
    return first.starts_at < second.ends_at and second.starts_at < first.ends_at


class Simulation:
    """Each step is one random action by a patient, the centre or the job, and then the checks."""

    def __init__(self, server, db, staff, patients, random):
        self.server, self.db, self.staff, self.patients = server, db, staff, patients
        self.random = random
        self.bookings = []
        self.statuses = {}
        self.transitions = set()

    def run_step(self, action):
        action()
        rows = self.db.exec(select(Appointment.__table__)).all()
        self.check_transitions(rows)
        self.check_overlaps(rows)

    def book(self, patient=None, **fields):
        patient = patient or self.random.choice(self.patients)
        local_start = self.random.choice(LOCAL_STARTS)
        response = book_appointment(patient, self.staff.service, local_start, **fields)
        assert response.status_code in (201, 409, 422)
        if response.is_success:
            self.bookings.append((patient, response.json()))

    def reschedule(self):
        patient, appointment = self.random.choice(self.bookings)
        self.book(patient, replacesAppointmentId=appointment["id"])

    def confirm(self):
        self.try_action(self.staff, self.random.choice(self.bookings)[1], "confirm")

    def close_as_staff(self):
        _, appointment = self.random.choice(self.bookings)
        self.try_action(self.staff, appointment, self.random.choice(STAFF_ACTIONS))

    def cancel_as_patient(self):
        self.try_action(*self.random.choice(self.bookings), "cancel")

    def run_job(self):
        self.server.run_in_transaction(decline_unanswered_appointments)

    def try_action(self, client, appointment, action):
        allowed_actions = get_appointment(client, appointment)["allowedActions"]
        response = post_action(client, appointment, action, reason="A reason")
        is_allowed = ACTION_NAMES.get(action, action) in allowed_actions
        assert response.status_code == (200 if is_allowed else 409)

    def run_random_steps(self):
        weights = {
            self.book: 2,
            self.reschedule: 2,
            self.confirm: 4,
            self.close_as_staff: 5,
            self.cancel_as_patient: 2,
            self.run_job: 1,
        }
        for action in self.random.choices(list(weights), list(weights.values()), k=STEPS_PER_PHASE):
            self.run_step(action)

    def check_transitions(self, rows):
        for row in rows:
            old_status = self.statuses.get(row.id)
            if row.status != old_status:
                self.transitions.add((old_status, row.status, row.starts_at <= get_utc_now()))
            self.statuses[row.id] = row.status
        assert self.transitions <= PERMITTED_TRANSITIONS

    def check_overlaps(self, rows):
        active_rows = [row for row in rows if row.status in ("requested", "confirmed")]
        for first, second in combinations(active_rows, 2):
            if have_overlap(first, second):
                assert "requested" in (first.status, second.status)
                replaced_ids = {first.replaces_appointment_id, second.replaces_appointment_id}
                is_rescheduling = bool(replaced_ids & {first.id, second.id})
                assert first.patient_id != second.patient_id or is_rescheduling


def test_no_action_sequence_breaks_the_status_or_overlap_rules(server, db, clock, factory, staff):
    patients = [factory.create_patient() for _ in range(3)]
    observed_transitions = set()

    @settings(max_examples=20, phases=[Phase.generate])
    @given(st.randoms(use_true_random=True))
    def run_simulation(random):
        db.exec(delete(Appointment))
        clock.move_to(parse_istanbul_time(f"{MONDAY} 09:01"))
        simulation = Simulation(server, db, staff, patients, random)
        for _ in patients:
            simulation.run_step(simulation.book)
        simulation.run_random_steps()
        # Some appointments have started by now, and others have not.
        clock.shift(timedelta(hours=random.choice((3, 4, 5))))
        simulation.run_random_steps()
        observed_transitions.update(simulation.transitions)

    run_simulation()

    # Sequences that never reached a transition would prove nothing about it.
    assert observed_transitions == PERMITTED_TRANSITIONS
