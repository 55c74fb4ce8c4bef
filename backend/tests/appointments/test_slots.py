from datetime import date

from dev.factories import build_service
from esen.clock import get_utc_now
from esen.services.availability import find_next_free_slots
from tests.appointments.helpers import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    book_and_confirm,
    book_appointment,
    build_hours,
    get_error,
    get_slot_days,
    get_slot_times,
    parse_istanbul_time,
)


def test_closed_weekday_has_no_slots(patient, staff):
    sunday = get_slot_days(patient, staff.service)[SUNDAY]

    assert (sunday["isOpen"], sunday["slots"]) == (False, [])


def test_closed_date_has_no_slots(factory, patient):
    staff = factory.create_staff(closed_dates=[date.fromisoformat(TUESDAY)])

    assert get_slot_times(patient, staff.service, TUESDAY) == []


def test_first_slot_is_at_least_two_hours_ahead(clock, patient, staff):
    clock.move_to(parse_istanbul_time(f"{MONDAY} 08:59"))

    assert get_slot_times(patient, staff.service, MONDAY)[0] == "11:00"


def test_last_slot_is_within_90_days(patient, staff):
    days = get_slot_days(patient, staff.service)

    assert max(local_date for local_date, day in days.items() if day["slots"]) == "2027-05-29"


def test_istanbul_slots_do_not_move_when_europe_changes_its_clocks(patient, staff):
    days = get_slot_days(patient, staff.service)

    assert days["2027-03-26"]["slots"][0]["startsAt"] == "2027-03-26T06:00:00Z"
    assert days["2027-03-29"]["slots"][0]["startsAt"] == "2027-03-29T06:00:00Z"


def test_slots_follow_the_wall_clock_of_a_centre_with_daylight_saving(factory, patient):
    days = get_slot_days(patient, factory.create_staff(time_zone="Europe/Berlin").service)

    assert days["2027-03-26"]["slots"][0]["startsAt"] == "2027-03-26T08:00:00Z"
    assert days["2027-03-29"]["slots"][0]["startsAt"] == "2027-03-29T07:00:00Z"


def test_last_slot_ends_by_closing_time(factory, patient):
    staff = factory.create_staff(hours=build_hours(2, ("09:00", "20:00")))
    service = factory.save(build_service(staff.centre, duration_min=90))

    assert get_slot_times(patient, service, TUESDAY)[-1] == "18:30"


def test_confirmed_appointment_removes_every_overlapping_slot(factory, patient):
    staff = factory.create_staff(hours=build_hours(2, ("09:00", "12:00")))
    book_and_confirm(factory.create_patient(), staff, f"{TUESDAY} 10:00")

    assert get_slot_times(patient, staff.service, TUESDAY) == ["09:00", "11:00"]


def test_request_of_another_patient_leaves_the_slot_free(factory, staff, requested):
    assert "10:00" in get_slot_times(factory.create_patient(), staff.service, TUESDAY)


def test_appointment_for_another_service_leaves_the_slot_free(factory, staff, confirmed):
    other_service = factory.save(build_service(staff.centre))

    assert "10:00" in get_slot_times(factory.create_patient(), other_service, TUESDAY)


def test_patient_is_not_offered_a_slot_during_their_own_appointment(factory, patient, requested):
    assert "10:30" not in get_slot_times(patient, factory.create_staff().service, TUESDAY)


def test_slot_does_not_span_a_break(factory, patient):
    hours = build_hours(2, ("13:00", "14:00"), ("09:00", "10:30"))

    times = get_slot_times(patient, factory.create_staff(hours=hours).service, TUESDAY)

    assert times == ["09:00", "09:30", "13:00"]


def test_interval_may_end_at_midnight(factory, patient):
    staff = factory.create_staff(hours=build_hours(2, ("22:30", "24:00")))

    assert get_slot_times(patient, staff.service, TUESDAY) == ["22:30", "23:00"]


def test_interval_may_end_after_midnight(factory, patient):
    service = factory.create_staff(hours=build_hours(5, ("22:00", "02:00"))).service

    assert get_slot_times(patient, service, FRIDAY) == ["22:00", "22:30", "23:00", "23:30"]
    assert get_slot_times(patient, service, SATURDAY) == ["00:00", "00:30", "01:00"]


def test_slot_after_midnight_can_be_booked(factory, patient):
    service = factory.create_staff(hours=build_hours(5, ("22:00", "02:00"))).service

    assert book_appointment(patient, service, f"{SATURDAY} 01:00").status_code == 201


def test_overnight_interval_stops_at_a_closed_date(factory, patient):
    staff = factory.create_staff(
        hours=build_hours(5, ("22:00", "02:00")), closed_dates=[date.fromisoformat(SATURDAY)]
    )

    assert get_slot_times(patient, staff.service, FRIDAY) == ["22:00", "22:30", "23:00"]
    assert get_slot_times(patient, staff.service, SATURDAY) == []


def test_archived_service_has_no_slots(factory, patient, staff):
    service = factory.save(build_service(staff.centre, archived_at=get_utc_now()))

    response = patient.get(f"/services/{service.id}/slots")

    assert get_error(response) == (404, "service_not_bookable")


def test_next_free_slot_skips_confirmed_appointments(server, factory, patient):
    staff = factory.create_staff(hours=build_hours(2, ("09:00", "10:00")))
    book_and_confirm(patient, staff, f"{TUESDAY} 09:00")

    slots = server.run_in_transaction(find_next_free_slots, [staff.centre.id], get_utc_now())

    assert slots == {staff.centre.id: parse_istanbul_time("2027-03-09 09:00")}


def test_next_free_slot_considers_only_services_of_the_area(server, factory):
    centre = factory.create_staff(hours=build_hours(2, ("09:00", "10:00"))).centre
    factory.save(build_service(centre, area_id="eye", duration_min=90))

    slots = server.run_in_transaction(find_next_free_slots, [centre.id], get_utc_now(), "eye")

    assert slots == {}
