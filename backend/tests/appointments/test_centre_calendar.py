from tests.appointments.helpers import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    book_and_confirm,
    book_appointment,
    build_hours,
    get_ids,
    parse_istanbul_time,
    post_action,
)


def get_counts(staff, local_date):
    days = staff.get("/calendar/week", params={"date": local_date}).json()["days"]
    (day,) = (day for day in days if day["localDate"] == local_date)
    return day["appointmentCount"], day["pendingCount"]


def test_current_week_runs_from_monday_to_sunday(clock, staff):
    clock.move_to(parse_istanbul_time(f"{SUNDAY} 00:30"))

    week = staff.get("/calendar/week").json()

    dates = [day["localDate"] for day in week["days"]]
    assert (week["today"], dates[0], dates[-1]) == (SUNDAY, MONDAY, SUNDAY)


def test_week_counts_requests_as_pending(factory, staff, requested):
    book_and_confirm(factory.create_patient(), staff, f"{TUESDAY} 14:00")

    assert get_counts(staff, TUESDAY) == (2, 1)


def test_week_counts_a_visit_without_an_outcome_as_pending(clock, staff, confirmed):
    clock.move_to(parse_istanbul_time(f"{FRIDAY} 09:00"))

    assert get_counts(staff, TUESDAY) == (1, 1)


def test_week_does_not_count_a_cancelled_appointment(patient, staff, confirmed):
    post_action(patient, confirmed, "cancel")

    assert get_counts(staff, TUESDAY) == (0, 0)


def test_day_is_bounded_in_the_time_zone_of_the_centre(factory, patient):
    staff = factory.create_staff(hours=build_hours(5, ("22:00", "02:00")))
    book_appointment(patient, staff.service, f"{FRIDAY} 23:00")
    after_midnight = book_appointment(patient, staff.service, f"{SATURDAY} 00:30").json()

    assert get_ids(staff.get("/calendar/day", params={"date": SATURDAY})) == [after_midnight["id"]]


def test_day_omits_other_centres(factory, requested):
    assert get_ids(factory.create_staff().get("/calendar/day", params={"date": TUESDAY})) == []


def test_only_unanswered_requests_are_awaiting(factory, staff, requested):
    book_and_confirm(factory.create_patient(), staff, f"{FRIDAY} 14:00")

    assert get_ids(staff.get("/calendar/awaiting")) == [requested["id"]]
    assert staff.get("/calendar/awaiting/count").json() == {"count": 1}


def test_request_for_a_taken_slot_can_only_be_declined(factory, staff, requested):
    book_and_confirm(factory.create_patient(), staff, f"{TUESDAY} 10:30")

    (item,) = staff.get("/calendar/awaiting").json()["items"]

    assert (item["isSlotTaken"], item["allowedActions"]) == (True, ["decline"])
