from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from esen.services.offers import expire_offers, withdraw_centre_offers
from tests.support.requests import (
    accept_offer,
    create_offer,
    create_request,
    get_request,
    post_offer,
)
from tests.support.server import run_concurrently


@pytest.fixture
def other_staff(factory):
    return factory.create_staff(name="Ada Klinik")


@pytest.fixture
def quote_request(clock, patient, staff, other_staff):
    return create_request(patient, staff, other_staff)


def test_first_offer_makes_the_request_offered(patient, staff, quote_request):
    create_offer(staff, quote_request)

    [item] = patient.get("/requests").json()["items"]
    assert (item["status"], item["offerCount"]) == ("offered", 1)


def test_offer_reaches_the_patients_socket(patient, staff, quote_request):
    with patient.open_socket() as socket:
        offer = create_offer(staff, quote_request)

        assert socket.wait_for_event("offer.new")["offerId"] == offer["id"]


def test_offer_sends_a_push_that_links_to_the_request(patient, staff, quote_request):
    with patient.open_socket() as socket:
        create_offer(staff, quote_request)

        assert socket.wait_for_event("push.new")["link"]["targetId"] == quote_request["id"]


def test_failing_push_gateway_does_not_block_an_offer(server, patient, staff, quote_request):
    server.push.is_failing = True

    create_offer(staff, quote_request)

    assert get_request(patient, quote_request)["offerCount"] == 1


def test_retry_creates_one_offer(staff, quote_request):
    client_id = str(uuid4())

    offer_ids = {create_offer(staff, quote_request, clientId=client_id)["id"] for _ in range(2)}

    assert len(offer_ids) == 1


def test_second_active_offer_is_refused(staff, quote_request):
    create_offer(staff, quote_request)

    assert post_offer(staff, quote_request).json()["code"] == "offer_exists"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"priceMin": "0"}, "priceMin"),
        ({"priceMax": "9499.99"}, "priceMax"),
        ({"priceMin": "1.234"}, "priceMin"),
        ({"inclusionIds": ["unknown"]}, "inclusionIds"),
    ],
)
def test_invalid_offer_names_the_field(staff, quote_request, overrides, expected_field):
    assert list(post_offer(staff, quote_request, **overrides).json()["fields"]) == [expected_field]


def test_patient_sees_only_the_replacement_of_a_withdrawn_offer(patient, staff, quote_request):
    staff.post(f"/offers/{create_offer(staff, quote_request)['id']}/withdraw")
    replacement = create_offer(staff, quote_request)

    detail = get_request(patient, quote_request)
    assert ([offer["id"] for offer in detail["offers"]], detail["offerCount"]) == (
        [replacement["id"]],
        1,
    )


def test_withdrawn_offer_cannot_be_accepted(patient, staff, quote_request):
    offer = create_offer(staff, quote_request)
    staff.post(f"/offers/{offer['id']}/withdraw")

    assert accept_offer(patient, offer).status_code == 409


def test_all_offers_of_a_centre_can_be_withdrawn(server, patient, staff, quote_request):
    create_offer(staff, quote_request)

    server.run_in_transaction(withdraw_centre_offers, staff.centre.id)

    assert get_request(patient, quote_request)["offers"] == []


def test_accepting_expires_the_other_offers(patient, staff, other_staff, quote_request):
    offer = create_offer(staff, quote_request)
    create_offer(other_staff, quote_request)

    detail = accept_offer(patient, offer).json()

    assert detail["status"] == "accepted"
    assert [offer["status"] for offer in detail["offers"]] == ["accepted", "expired"]


def test_accepted_request_can_be_booked(patient, staff, quote_request):
    detail = accept_offer(patient, create_offer(staff, quote_request)).json()

    assert "book" in detail["allowedActions"]


def test_concurrent_accepts_have_one_winner(patient, staff, other_staff, quote_request):
    first, second = create_offer(staff, quote_request), create_offer(other_staff, quote_request)

    responses = run_concurrently(
        lambda: accept_offer(patient, first), lambda: accept_offer(patient, second)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(("minute", "expected_status_code"), [(-1, 200), (0, 409)])
def test_offer_is_valid_until_the_centres_midnight(
    clock, patient, staff, quote_request, minute, expected_status_code
):
    offer = create_offer(staff, quote_request, daysValid=1)
    clock.move_to(datetime(2027, 3, 2, 21, tzinfo=UTC) + timedelta(minutes=minute))

    assert accept_offer(patient, offer).status_code == expected_status_code


def test_validity_is_capped_at_the_requests_expiry(clock, staff, quote_request):
    clock.shift(timedelta(days=12))

    assert create_offer(staff, quote_request, daysValid=7)["validUntil"] == "2027-03-15"


def test_expired_offer_can_be_replaced(clock, patient, staff, quote_request):
    create_offer(staff, quote_request, daysValid=1)
    clock.shift(timedelta(days=2))

    create_offer(staff, quote_request)

    detail = get_request(patient, quote_request)
    assert (detail["offerCount"], detail["offers"][0]["status"]) == (1, "active")


def test_expiry_job_tells_the_patients_socket(server, clock, patient, staff, quote_request):
    create_offer(staff, quote_request, daysValid=1)
    clock.shift(timedelta(days=2))

    with patient.open_socket() as socket:
        server.run_in_transaction(expire_offers)

        assert socket.wait_for_event("request.status")["requestId"] == quote_request["id"]


def test_counts_include_only_requests_with_an_active_offer(patient, staff, quote_request):
    create_request(patient, staff)
    create_offer(staff, quote_request)

    assert patient.get("/requests/counts").json() == {"offeredCount": 1}
