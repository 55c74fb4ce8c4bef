from functools import partial

import pytest

from tests.appointments.helpers import (
    FRIDAY,
    get_appointment,
    get_error,
    parse_istanbul_time,
    post_action,
)
from tests.support.server import run_concurrently


@pytest.fixture
def completed(clock, staff, confirmed):
    clock.move_to(parse_istanbul_time(f"{FRIDAY} 09:00"))
    return post_action(staff, confirmed, "complete").json()


def test_review_updates_the_rating_of_the_centre(db, patient, staff, completed):
    post_action(patient, completed, "review", rating=4, text="Careful and on time")

    db.refresh(staff.centre)
    assert (staff.centre.rating_avg, staff.centre.review_count) == (4, 1)


def test_visit_has_one_review(patient, completed):
    submit_review = partial(post_action, patient, completed, "review", rating=4)

    responses = run_concurrently(submit_review, submit_review)

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert (winner.status_code, get_error(loser)) == (201, (409, "review_exists"))


def test_visit_must_be_completed(patient, confirmed):
    response = post_action(patient, confirmed, "review", rating=4)

    assert get_error(response) == (409, "action_not_allowed")


@pytest.mark.parametrize("body", [{"rating": 0}, {"rating": 6}, {"rating": 4, "text": "a" * 501}])
def test_review_outside_the_limits_is_refused(patient, completed, body):
    assert get_error(post_action(patient, completed, "review", **body)) == (422, "invalid_input")


def test_centre_cannot_tell_which_visit_was_reviewed(patient, staff, completed):
    before = get_appointment(staff, completed)

    post_action(patient, completed, "review", rating=1, text="Late").raise_for_status()

    assert get_appointment(staff, completed) == before
