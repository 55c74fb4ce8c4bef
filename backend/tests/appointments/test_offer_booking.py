from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from esen.clock import get_utc_now
from esen.models.requests import Offer, QuoteRequest, RequestTarget
from tests.appointments.helpers import (
    FRIDAY,
    TUESDAY,
    book_and_confirm,
    book_appointment,
    get_appointment,
    get_error,
    parse_istanbul_time,
    post_action,
)


@pytest.fixture
def offer(factory, patient, staff):
    expires_at = get_utc_now() + timedelta(days=14)
    request = factory.save(
        QuoteRequest(
            client_id=uuid4(),
            patient_id=patient.user.id,
            complaint="My lower back tooth broke last week.",
            area_id="dental",
            status="accepted",
            expires_at=expires_at,
        )
    )
    keys = {"request_id": request.id, "centre_id": staff.centre.id}
    factory.save(RequestTarget(**keys, status="offered", access_ends_at=expires_at))
    return factory.save(
        Offer(
            **keys,
            client_id=uuid4(),
            price_min=Decimal(9500),
            price_max=Decimal(12000),
            currency="EUR",
            valid_until=expires_at.date(),
            expires_at=expires_at,
            status="accepted",
        )
    )


def book_offer(patient, staff, offer, local_date=TUESDAY):
    return book_appointment(patient, staff.service, f"{local_date} 10:00", offerId=str(offer.id))


def test_appointment_shows_the_price_of_its_offer(patient, staff, offer):
    view = book_offer(patient, staff, offer).json()

    assert (view["priceMin"], view["priceMax"], view["currency"]) == ("9500.00", "12000.00", "EUR")


def test_booking_options_include_the_offer(patient, staff, offer):
    path = f"/centres/{staff.centre.id}/booking-options"

    options = patient.get(path, params={"offerId": str(offer.id)}).json()

    assert options["offer"]["priceMin"] == "9500.00"


def test_offer_must_be_accepted(factory, patient, staff, offer):
    offer.status = "withdrawn"
    factory.save(offer)

    assert get_error(book_offer(patient, staff, offer)) == (409, "offer_not_active")


def test_offer_of_another_patient_is_refused(factory, staff, offer):
    response = book_offer(factory.create_patient(), staff, offer)

    assert get_error(response) == (409, "offer_not_active")


def test_offer_of_another_centre_is_refused(factory, patient, offer):
    response = book_offer(patient, factory.create_staff(), offer)

    assert get_error(response) == (409, "offer_not_active")


def test_offer_has_one_active_appointment(patient, staff, offer):
    book_offer(patient, staff, offer)

    assert get_error(book_offer(patient, staff, offer, FRIDAY)) == (409, "offer_already_booked")


def test_offer_can_be_booked_again_after_a_decline(patient, staff, offer):
    post_action(staff, book_offer(patient, staff, offer).json(), "decline", reason="On leave")

    assert book_offer(patient, staff, offer, FRIDAY).status_code == 201


def test_cancelled_appointment_names_its_offer_until_it_is_booked_again(patient, staff, offer):
    cancelled = post_action(patient, book_offer(patient, staff, offer).json(), "cancel").json()
    assert cancelled["openOfferId"] == str(offer.id)

    book_offer(patient, staff, offer, FRIDAY)

    assert get_appointment(patient, cancelled)["openOfferId"] is None


def test_replacement_keeps_the_offer(patient, staff, offer):
    original = book_offer(patient, staff, offer).json()

    response = book_appointment(
        patient, staff.service, f"{FRIDAY} 10:00", replacesAppointmentId=original["id"]
    )

    assert response.json()["offerId"] == str(offer.id)


def test_confirming_extends_the_access_of_the_centre(db, patient, staff, offer):
    book_and_confirm(patient, staff, f"{TUESDAY} 10:00", offerId=str(offer.id))

    target = db.get(RequestTarget, (offer.request_id, offer.centre_id), populate_existing=True)

    assert target.access_ends_at == parse_istanbul_time(f"{TUESDAY} 11:00") + timedelta(days=90)
