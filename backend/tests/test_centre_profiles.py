from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.appointment_factory import build_appointment
from esen.clock import get_utc_now
from esen.models.appointments import AppointmentStatus
from esen.models.requests import QuoteRequest, RequestTarget
from esen.models.reviews import Review
from esen.services.ratings import recompute_centre_rating
from tests.support.server import run_concurrently

# 1 February in Istanbul.
REVIEWED_AT = datetime(2027, 1, 31, 22, tzinfo=UTC)


@pytest.fixture
def create_review(server, factory, patient, staff):
    def create(rating=5, created_at=REVIEWED_AT):
        completed = AppointmentStatus.COMPLETED
        visit = factory.save(build_appointment(patient.user, staff.service, created_at, completed))
        ids = {"appointment_id": visit.id, "patient_id": visit.patient_id}
        review = factory.save(
            Review(**ids, centre_id=visit.centre_id, rating=rating, created_at=created_at)
        )
        server.run_in_transaction(recompute_centre_rating, staff.centre.id)
        return review

    return create


@pytest.fixture
def create_target(factory, patient, staff):
    def create(reply_minutes):
        now = get_utc_now()
        request = QuoteRequest(
            client_id=uuid4(),
            patient_id=patient.user.id,
            complaint="A broken tooth",
            area_id="dental",
            expires_at=now,
        )
        target = RequestTarget(
            request_id=factory.save(request).id,
            centre_id=staff.centre.id,
            created_at=now,
            access_ends_at=now,
            responded_at=reply_minutes and now + timedelta(minutes=reply_minutes),
        )
        factory.save(target)

    return create


def get_profile(patient, staff):
    return patient.get(f"/centres/{staff.centre.id}").json()


def list_reviews(patient, staff, **parameters):
    return patient.get(f"/centres/{staff.centre.id}/reviews", params=parameters).json()


def reply(staff, review, text):
    return staff.post(f"/me/centre/reviews/{review.id}/reply", json={"text": text})


def test_open_centre_has_its_closing_time(clock, patient, staff):
    closing_time = {"localDate": "2027-03-01", "localTime": "18:00", "daysAhead": 0}

    assert get_profile(patient, staff)["openState"] == {"isOpen": True, "changesAt": closing_time}


def test_centre_on_a_closed_date_has_its_next_opening_time(clock, patient, staff):
    staff.put("/me/centre/closed-dates", json={"closedDates": ["2027-03-01"]})

    opening_time = {"localDate": "2027-03-02", "localTime": "09:00", "daysAhead": 1}
    assert get_profile(patient, staff)["openState"] == {"isOpen": False, "changesAt": opening_time}


def test_profile_omits_archived_services(patient, staff):
    staff.post(f"/me/centre/services/{staff.service.id}/archive")

    assert get_profile(patient, staff)["services"] == []


def test_suspended_centre_is_not_found(factory, patient):
    staff = factory.create_staff(suspended_at=get_utc_now())

    assert get_profile(patient, staff)["code"] == "not_found"


@pytest.mark.parametrize(
    ("reply_minutes", "expected"), [([10, 30, 5000, None], 30), ([10, 30, None], None)]
)
def test_reply_time_is_the_median_of_at_least_three_replies(
    create_target, patient, staff, reply_minutes, expected
):
    for minutes in reply_minutes:
        create_target(minutes)

    assert get_profile(patient, staff)["replyTimeMinutes"] == expected


def test_rating_is_the_mean_with_a_count_for_each_star(create_review, patient, staff):
    for rating in (5, 5, 2):
        create_review(rating)

    profile = get_profile(patient, staff)

    assert (profile["ratingAvg"], profile["ratingCounts"]) == (4, [0, 1, 0, 0, 2])


def test_rating_is_null_after_the_last_review_is_deleted(server, db, create_review, patient, staff):
    db.delete(create_review())
    db.commit()

    server.run_in_transaction(recompute_centre_rating, staff.centre.id)

    profile = get_profile(patient, staff)
    assert (profile["ratingAvg"], profile["reviewCount"]) == (None, 0)


def test_review_has_its_local_month_and_no_author(create_review, patient, staff):
    review = create_review(4)

    expected = {"id": str(review.id), "rating": 4, "text": "", "month": "2027-02-01", "reply": None}
    assert list_reviews(patient, staff)["items"] == [expected]


def test_reviews_are_paged_newest_first(create_review, patient, staff):
    for rating in (1, 2, 3):
        create_review(rating, REVIEWED_AT + timedelta(days=rating))

    first_page = list_reviews(patient, staff, limit=2)
    second_page = list_reviews(patient, staff, cursor=first_page["nextCursor"])

    assert [review["rating"] for review in first_page["items"] + second_page["items"]] == [3, 2, 1]


def test_reply_is_public(create_review, patient, staff):
    reply(staff, create_review(), "Thank you")

    assert list_reviews(patient, staff)["items"][0]["reply"] == "Thank you"


def test_one_of_two_concurrent_replies_wins(create_review, staff):
    review = create_review()

    responses = run_concurrently(
        lambda: reply(staff, review, "First"), lambda: reply(staff, review, "Second")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_repeating_the_same_reply_succeeds(create_review, staff):
    review = create_review()
    reply(staff, review, "Thank you")

    assert reply(staff, review, "Thank you").status_code == 204


def test_another_centre_cannot_reply(factory, create_review):
    assert reply(factory.create_staff(), create_review(), "Hello").status_code == 404
