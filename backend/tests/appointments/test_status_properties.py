"""Random action sequences, checked against a statement of the rules that the server never sees."""

from datetime import timedelta
from itertools import combinations

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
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
ACTION_NAMES = {"no-show": "mark_no_show"}

patient_indexes = st.integers(0, 2)
# Four starts for a 60-minute service, so that most pairs overlap.
local_starts = st.sampled_from(
    [f"{MONDAY} {time}" for time in ("12:00", "12:30", "13:00", "13:30")]
)


def have_overlap(first, second):
    return first.starts_at < second.ends_at and second.starts_at < first.ends_at


class AppointmentMachine(RuleBasedStateMachine):
    appointments = Bundle("appointments")

    def __init__(self, server, db, clock, staff, patients):
        super().__init__()
        self.server, self.db, self.clock = server, db, clock
        self.staff, self.patients = staff, patients
        self.statuses = {}
        db.exec(delete(Appointment))
        clock.move_to(parse_istanbul_time(f"{MONDAY} 09:01"))

    def fetch_rows(self, *statuses):
        rows = self.db.exec(select(Appointment.__table__)).all()
        return [row for row in rows if not statuses or row.status in statuses]

    def try_booking(self, patient, local_start, **fields):
        response = book_appointment(patient, self.staff.service, local_start, **fields)
        assert response.status_code in (201, 409, 422)
        return [(patient, response.json())] if response.is_success else []

    def try_action(self, client, appointment, action):
        allowed_actions = get_appointment(client, appointment)["allowedActions"]
        response = post_action(client, appointment, action, reason="A reason")
        is_allowed = ACTION_NAMES.get(action, action) in allowed_actions
        assert response.status_code == (200 if is_allowed else 409)

    @initialize(target=appointments, starts=st.lists(local_starts, min_size=3, max_size=3))
    def book_for_every_patient(self, starts):
        pairs = zip(self.patients, starts, strict=True)
        return multiple(*(item for pair in pairs for item in self.try_booking(*pair)))

    @rule(target=appointments, patient_index=patient_indexes, local_start=local_starts)
    def book(self, patient_index, local_start):
        return multiple(*self.try_booking(self.patients[patient_index], local_start))

    @rule(target=appointments, booking=appointments, local_start=local_starts)
    def reschedule(self, booking, local_start):
        patient, replaced = booking
        created = self.try_booking(patient, local_start, replacesAppointmentId=replaced["id"])
        return multiple(*created)

    @rule(booking=appointments)
    def confirm(self, booking):
        self.try_action(self.staff, booking[1], "confirm")

    @rule(
        booking=appointments, action=st.sampled_from(["decline", "cancel", "complete", "no-show"])
    )
    def close_as_staff(self, booking, action):
        self.try_action(self.staff, booking[1], action)

    @rule(booking=appointments)
    def cancel_as_patient(self, booking):
        self.try_action(*booking, "cancel")

    @rule(minutes=st.sampled_from([30, 90, 180]))
    def advance_clock(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))

    @rule()
    def run_job(self):
        self.server.run_in_transaction(decline_unanswered_appointments)

    @invariant()
    def check_transitions(self):
        for row in self.fetch_rows():
            old_status = self.statuses.get(row.id)
            if row.status != old_status:
                has_started = row.starts_at <= get_utc_now()
                assert (old_status, row.status, has_started) in PERMITTED_TRANSITIONS
            self.statuses[row.id] = row.status

    @invariant()
    def check_confirmed_appointments_are_disjoint(self):
        pairs = combinations(self.fetch_rows("confirmed"), 2)
        assert not any(have_overlap(*pair) for pair in pairs)

    @invariant()
    def check_patient_overlaps_only_while_rescheduling(self):
        for first, second in combinations(self.fetch_rows("requested", "confirmed"), 2):
            if first.patient_id == second.patient_id and have_overlap(first, second):
                replaced_ids = {first.replaces_appointment_id, second.replaces_appointment_id}
                assert replaced_ids & {first.id, second.id}


def test_no_action_sequence_breaks_the_status_or_overlap_rules(server, db, clock, factory, staff):
    patients = [factory.create_patient() for _ in range(3)]

    run_state_machine_as_test(
        lambda: AppointmentMachine(server, db, clock, staff, patients),
        settings=settings(max_examples=30, stateful_step_count=25),
    )
