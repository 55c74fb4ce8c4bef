from uuid import uuid4

import pytest

from dev.appointment_factory import build_appointment
from esen.clock import get_utc_now
from esen.models.appointments import AppointmentStatus

SERVICE = {"areaId": "dental", "name": "Implant", "priceMin": "900", "durationMin": 45}
SPECIALIST = {"fullName": "Ayşe Kaya", "title": "Dt.", "specialty": "Endodontics"}
LOCATION = {"city": "İzmir", "address": "Kordon Boyu 12", "lat": 38.43, "lng": 27.14}


def put_hours(staff, intervals_by_day):
    hours = {
        day: [dict(zip(("open", "close"), text.split("-"), strict=True)) for text in intervals]
        for day, intervals in intervals_by_day.items()
    }
    return staff.put("/me/centre/hours", json={"hours": hours})


def test_hours_are_sorted_and_closed_days_dropped(staff):
    response = put_hours(staff, {"1": ["13:00-00:00", "09:00-12:00"], "2": []})

    expected = [{"open": "09:00", "close": "12:00"}, {"open": "13:00", "close": "24:00"}]
    assert response.json()["hours"] == {"1": expected}


@pytest.mark.parametrize(
    "hours",
    [
        {"1": ["09:00-12:00", "12:00-18:00"]},
        {"5": ["22:00-02:00"], "6": ["02:00-06:00"]},
        {str(day): ["00:00-24:00"] for day in range(7)},
    ],
)
def test_adjacent_intervals_are_accepted(staff, hours):
    assert put_hours(staff, hours).status_code == 200


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ({"1": ["09:00-13:00", "12:00-18:00"]}, {"hours": "overlap"}),
        ({"5": ["22:00-02:00"], "6": ["01:00-06:00"]}, {"hours": "overlap"}),
        ({"6": ["22:00-02:00"], "0": ["01:00-06:00"]}, {"hours": "overlap"}),
        ({"1": ["09:00-09:00"]}, {"hours.1.0.close": "empty_interval"}),
        ({"1": ["24:00-02:00"]}, {"hours.1.0.open": "string_pattern_mismatch"}),
    ],
)
def test_invalid_hours_are_rejected_with_their_field(staff, hours, expected):
    assert put_hours(staff, hours).json()["fields"] == expected


def test_centre_without_hours_or_services_lists_what_is_missing(staff):
    put_hours(staff, {})

    centre = staff.post(f"/me/centre/services/{staff.service.id}/archive").json()

    assert (centre["isListed"], centre["missingRequirements"]) == (False, ["hours", "service"])


def test_edits_keep_a_confirmed_appointment(factory, db, patient, staff):
    status = AppointmentStatus.CONFIRMED
    visit = factory.save(build_appointment(patient.user, staff.service, get_utc_now(), status))

    put_hours(staff, {})
    staff.post(f"/me/centre/services/{staff.service.id}/archive")

    db.refresh(visit)
    assert visit.status == status


def test_closed_dates_are_listed_once_in_order_without_past_dates(clock, staff):
    closed_dates = ["2027-03-10", "2027-02-28", "2027-03-01", "2027-03-10"]

    centre = staff.put("/me/centre/closed-dates", json={"closedDates": closed_dates}).json()

    assert centre["closedDates"] == ["2027-03-01", "2027-03-10"]


def test_city_gets_its_official_spelling(staff):
    response = staff.put("/me/centre/location", json=LOCATION | {"city": "IZMIR"})

    assert response.json()["city"] == "İzmir"


@pytest.mark.parametrize("change", [{"lat": 90.1}, {"lng": -181}, {"city": "Atlantis"}])
def test_invalid_location_is_rejected_with_its_field(staff, change):
    response = staff.put("/me/centre/location", json=LOCATION | change)

    assert response.json()["fields"].keys() == change.keys()


def test_moved_centre_is_found_in_its_new_city(patient, staff):
    staff.put("/me/centre/location", json=LOCATION)

    assert len(patient.post("/centres/search", json={"query": "izmir"}).json()["items"]) == 1


@pytest.mark.parametrize(
    ("area_ids", "expected"), [(["eye"], "has_services"), (["dental", "magic"], "unknown")]
)
def test_invalid_areas_are_rejected(staff, area_ids, expected):
    response = staff.put("/me/centre/areas", json={"areaIds": area_ids})

    assert response.json()["fields"] == {"areaIds": expected}


def test_saving_a_service_twice_creates_one_row(staff):
    path = f"/me/centre/services/{uuid4()}"
    staff.put(path, json=SERVICE)

    services = staff.put(path, json=SERVICE | {"name": "Implant II"}).json()["services"]

    assert [service["name"] for service in services] == ["Zirconia crown", "Implant II"]


def test_maximum_price_defaults_to_the_minimum(staff):
    centre = staff.put(f"/me/centre/services/{staff.service.id}", json=SERVICE).json()

    assert centre["services"][0]["priceMax"] == "900.00"


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"priceMax": "899.99"}, {"priceMax": "below_minimum"}),
        ({"priceMin": None, "priceMax": "5"}, {"priceMax": "missing_minimum"}),
        ({"durationMin": 0}, {"durationMin": "greater_than_equal"}),
        ({"areaId": "eye"}, {"areaId": "unknown"}),
    ],
)
def test_invalid_service_is_rejected_with_its_field(staff, change, expected):
    response = staff.put(f"/me/centre/services/{uuid4()}", json=SERVICE | change)

    assert response.json()["fields"] == expected


def test_restoring_a_service_restores_its_area(staff):
    staff.post(f"/me/centre/services/{staff.service.id}/archive")
    staff.put("/me/centre/areas", json={"areaIds": ["eye"]})

    centre = staff.post(f"/me/centre/services/{staff.service.id}/restore").json()

    assert (centre["areaIds"], centre["archivedServices"]) == (["eye", "dental"], [])


def test_specialist_appears_on_the_profile(patient, staff):
    staff_id = str(uuid4())
    staff.put(f"/me/centre/staff/{staff_id}", json=SPECIALIST)

    profile = patient.get(f"/centres/{staff.centre.id}").json()

    assert profile["staff"] == [SPECIALIST | {"id": staff_id}]


def test_specialist_can_be_deleted(staff):
    path = f"/me/centre/staff/{uuid4()}"
    staff.put(path, json=SPECIALIST)

    assert staff.delete(path).json()["staff"] == []


def test_rows_of_another_centre_cannot_be_changed(factory, staff):
    service_path = f"/me/centre/services/{staff.service.id}"
    specialist_path = f"/me/centre/staff/{uuid4()}"
    staff.put(specialist_path, json=SPECIALIST)
    other_staff = factory.create_staff()

    responses = [
        other_staff.put(service_path, json=SERVICE),
        other_staff.post(f"{service_path}/archive"),
        other_staff.put(specialist_path, json=SPECIALIST),
        other_staff.delete(specialist_path),
    ]

    assert [response.status_code for response in responses] == [404] * 4
