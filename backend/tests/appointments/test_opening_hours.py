from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from esen.services.availability import get_booking_window, is_bookable_start, iterate_free_slots
from esen.services.opening_hours import OpeningHours, Period
from tests.appointments.helpers import MONDAY, SATURDAY, TUESDAY, build_hours, parse_istanbul_time

ALWAYS_OPEN = {str(weekday): [{"open": "00:00", "close": "24:00"}] for weekday in range(7)}
# Two days before Berlin changes its clocks.
NOW = datetime(2027, 3, 26, 9, 10, tzinfo=UTC)

clock_times = st.builds("{:02}:{:02}".format, st.integers(0, 23), st.sampled_from([0, 15, 30]))
services = st.fixed_dictionaries(
    {
        "time_zone": st.sampled_from(["Europe/Istanbul", "Europe/Berlin", "Asia/Kathmandu"]),
        "hours": st.builds(build_hours, st.integers(0, 6), st.tuples(clock_times, clock_times)),
        "closed_dates": st.just([]),
        "duration_min": st.integers(5, 240),
    }
)
busy_periods = st.lists(
    st.builds(
        lambda offset, length: Period(NOW + offset, NOW + offset + length),
        st.timedeltas(timedelta(0), timedelta(days=8)),
        st.timedeltas(timedelta(minutes=5), timedelta(days=2)),
    ),
    max_size=8,
)


def get_open_state(hours, local_time):
    centre = {"time_zone": "Europe/Istanbul", "hours": hours, "closed_dates": []}
    return OpeningHours.from_row(centre).get_open_state(parse_istanbul_time(local_time))


@pytest.mark.parametrize(
    ("hours", "local_time", "is_open", "changes_at"),
    [
        (build_hours(1, ("09:00", "18:00")), f"{MONDAY} 09:00", True, f"{MONDAY} 18:00"),
        (build_hours(2, ("09:00", "18:00")), f"{MONDAY} 12:00", False, f"{TUESDAY} 09:00"),
        (build_hours(1, ("09:00", "18:00")), f"{MONDAY} 18:00", False, "2027-03-08 09:00"),
        (build_hours(5, ("22:00", "02:00")), f"{SATURDAY} 01:00", True, f"{SATURDAY} 02:00"),
    ],
)
def test_open_state_names_the_next_change(hours, local_time, is_open, changes_at):
    assert get_open_state(hours, local_time) == (is_open, parse_istanbul_time(changes_at))


def test_centre_that_never_closes_has_no_closing_time():
    assert get_open_state(ALWAYS_OPEN, f"{MONDAY} 12:00") == (True, None)


@given(services)
def test_every_listed_slot_is_bookable(service):
    slots = iterate_free_slots(service, get_booking_window(NOW))

    assert all(is_bookable_start(service, starts_at, NOW) for starts_at in slots)


@given(services, busy_periods)
def test_exactly_the_overlapping_slots_are_removed(service, periods):
    window = Period(NOW, NOW + timedelta(days=8))
    duration = timedelta(minutes=service["duration_min"])
    expected = [
        start
        for start in iterate_free_slots(service, window)
        if not any(start < busy.ends_at and busy.starts_at < start + duration for busy in periods)
    ]

    assert list(iterate_free_slots(service, window, periods)) == expected
