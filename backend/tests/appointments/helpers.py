from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

MONDAY = "2027-03-01"
TUESDAY = "2027-03-02"
FRIDAY = "2027-03-05"
SATURDAY = "2027-03-06"
SUNDAY = "2027-03-07"


def parse_istanbul_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Europe/Istanbul"))


def build_hours(weekday, *intervals):
    return {str(weekday): [{"open": opens, "close": closes} for opens, closes in intervals]}


def book_appointment(patient, service, local_start, **fields):
    body = {
        "clientId": str(uuid4()),
        "serviceId": str(service.id),
        "startsAt": parse_istanbul_time(local_start).isoformat(),
    }
    return patient.post("/appointments", json=body | fields)


def book_and_confirm(patient, staff, local_start, **fields):
    appointment = book_appointment(patient, staff.service, local_start, **fields).json()
    return post_action(staff, appointment, "confirm").raise_for_status().json()


def post_action(client, appointment, action, **body):
    return client.post(f"/appointments/{appointment['id']}/{action}", json=body)


def get_appointment(client, appointment):
    return client.get(f"/appointments/{appointment['id']}").raise_for_status().json()


def get_slot_days(patient, service, **params):
    response = patient.get(f"/services/{service.id}/slots", params=params).raise_for_status()
    return {day["localDate"]: day for day in response.json()["days"]}


def get_slot_times(patient, service, local_date, **params):
    slots = get_slot_days(patient, service, **params)[local_date]["slots"]
    return [slot["localTime"] for slot in slots]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_ids(response):
    return [item["id"] for item in response.raise_for_status().json()["items"]]
