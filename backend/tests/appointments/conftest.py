import pytest

from tests.appointments.helpers import TUESDAY, book_appointment, post_action


@pytest.fixture(autouse=True)
def _start_on_monday(clock):
    """Every test in this package starts on Monday 2027-03-01 at 09:00 in Istanbul."""


@pytest.fixture
def requested(patient, staff):
    return book_appointment(patient, staff.service, f"{TUESDAY} 10:00", note="I am nervous").json()


@pytest.fixture
def confirmed(requested, staff):
    return post_action(staff, requested, "confirm").json()
