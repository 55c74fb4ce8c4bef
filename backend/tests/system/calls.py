"""A valid call to every operation, with its row of the access matrix.

In the order listed, each call succeeds for its owner, so the list is also a complete journey.
"""

import json
import re
from pathlib import Path
from uuid import uuid4

from dev.factories import MONDAY_TO_SATURDAY
from tests.support.requests import JPEG
from tests.system.access import (
    ANY_PATIENT,
    ANY_STAFF,
    ANY_USER,
    OK,
    OWN_CENTRE,
    OWN_PATIENT,
    OWN_PATIENT_REFERENCE,
    PARTICIPANTS,
    PUBLIC,
    Access,
)
from tests.system.scenario import COMPLAINT, FILE_CONTENT, FILE_NAME, MARKER, SIGN_IN
from tests.test_health_records import build_medication

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


class Call:
    def __init__(self, operation_id, access, *path_values, **options):
        self.operation_id = operation_id
        self.access = access
        self.method, self.path = ROUTES[operation_id]
        self.path_parameters = dict(
            zip(re.findall(r"{(\w+)}", self.path), path_values, strict=True)
        )
        self.options = options

    def send(self, client):
        return client.request(self.method, self.path.format(**self.path_parameters), **self.options)


def list_calls(ids):
    return [*list_journey_calls(ids), *list_closing_calls()]


def list_journey_calls(ids):
    return [
        *_list_account_calls(ids),
        *_list_request_calls(ids),
        *_list_inbox_calls(ids),
        *_list_appointment_calls(ids),
        *_list_calendar_calls(ids),
        *_list_thread_calls(ids),
        *_list_directory_calls(ids),
        *_list_centre_editing_calls(ids),
        *_list_privacy_calls(ids),
    ]


def list_closing_calls():
    """These end the access of the scenario's clients, and delete the patient's rows."""
    return [
        Call("withdraw_consent", ANY_PATIENT),
        Call("sign_out", ANY_USER._replace(owner="staff")),
        Call("delete_account", ANY_USER),
    ]


def _build_creation(**fields):
    return {"clientId": str(uuid4())} | fields


def _list_account_calls(ids):
    profile = {"displayName": "Elif", "city": "İzmir"}
    invite = {"displayName": "Derya", "inviteCode": ids.invite_code}
    records = {"records": [build_medication(name=MARKER, dose=MARKER)]}
    return [
        Call("get_readiness", PUBLIC),
        Call("request_code", PUBLIC, json={"email": "visitor@example.com"}),
        Call("verify_code", PUBLIC, json=SIGN_IN),
        Call("get_me", ANY_USER),
        Call("update_me", ANY_USER, json={"waterGoalMl": 2500}),
        Call("onboard_patient", Access("patient", OK, 409, 409), json=profile),
        Call("accept_invite", Access("newcomer", 409, 409, 409), json=invite),
        Call("grant_consent", ANY_PATIENT, json={"consentVersion": "1"}),
        Call("register_push_token", ANY_USER, json={"token": "phone"}),
        Call("upsert_health_records", ANY_PATIENT, json=records),
        Call("list_health_changes", ANY_PATIENT),
        Call("list_notifications", ANY_USER),
        Call("count_unread_notifications", ANY_USER),
        Call("mark_notifications_read", ANY_USER, json={"targetId": ids.request}),
    ]


def _list_request_calls(ids):
    centres = {"centreIds": [ids.centre]}
    creation = _build_creation(
        complaint=COMPLAINT,
        areaId="dental",
        suggestedAreas=[{"areaId": "dental", "reason": MARKER}],
        attachmentIds=[ids.unattached_file],
        **centres,
    )
    return [
        Call("match_complaint", ANY_PATIENT, json={"text": COMPLAINT}),
        Call("upload_attachment", ANY_USER, files={"file": (FILE_NAME, FILE_CONTENT)}),
        Call("get_attachment_link", PARTICIPANTS, ids.unattached_file),
        Call("get_attachment_link", PARTICIPANTS._replace(owner="staff"), ids.file),
        Call("get_attachment_link", PARTICIPANTS, ids.thread_file),
        # The signature is the credential: whoever holds it can download for five minutes.
        Call("download_file", PUBLIC, params={"signature": ids.signature}),
        Call("create_request", OWN_PATIENT_REFERENCE, json=creation),
        Call("list_requests", ANY_PATIENT),
        Call("count_requests", ANY_PATIENT),
        Call("get_request", PARTICIPANTS, ids.request),
        Call("add_request_centres", OWN_PATIENT, ids.request, json=centres),
        Call("copy_request_attachments", OWN_PATIENT, ids.request),
        Call("accept_offer", OWN_PATIENT, ids.offer_to_accept),
    ]


def _list_inbox_calls(ids):
    offer = _build_creation(priceMin="1", priceMax="2", currency="TRY", daysValid=7, note=MARKER)
    segments = ("new", "offered", "closed")
    return [
        *(Call("list_inbox", ANY_STAFF, params={"segment": segment}) for segment in segments),
        Call("count_inbox", ANY_STAFF),
        # A centre keeps a content-free row after its access ends, and cannot answer it.
        Call("get_inbox_request", OWN_CENTRE._replace(revoked_centre=OK), ids.request),
        Call("send_offer", OWN_CENTRE._replace(revoked_centre=409), ids.request, json=offer),
        Call("decline_request", OWN_CENTRE, ids.request_to_decline),
        Call("withdraw_offer", OWN_CENTRE, ids.offer_to_withdraw),
    ]


def _list_appointment_calls(ids):
    offer, reason = {"offerId": ids.accepted_offer}, {"reason": MARKER}
    booking = _build_creation(serviceId=ids.service, startsAt=ids.slot, note=MARKER, **offer)
    replacement = {"replacesAppointmentId": ids.appointment}
    return [
        Call("get_booking_options", OWN_PATIENT_REFERENCE, ids.centre, params=offer),
        Call("list_slots", OWN_PATIENT, ids.service, params=replacement),
        Call("request_appointment", OWN_PATIENT_REFERENCE, json=booking),
        Call("list_appointments", ANY_PATIENT),
        Call("get_appointment", PARTICIPANTS, ids.appointment),
        Call("confirm_appointment", OWN_CENTRE, ids.appointment),
        Call("decline_appointment", OWN_CENTRE, ids.appointment_to_decline, json=reason),
        Call("complete_appointment", OWN_CENTRE, ids.attended_visit),
        Call("mark_no_show", OWN_CENTRE, ids.missed_visit),
        Call("create_review", OWN_PATIENT, ids.attended_visit, json={"rating": 5}),
    ]


def _list_calendar_calls(ids):
    installation = {"installationId": "phone"}
    event = installation | {"eventId": "1"}
    return [
        Call("link_calendar_event", OWN_PATIENT, ids.appointment, json=event),
        Call("cancel_appointment", PARTICIPANTS, ids.appointment, json={"reason": MARKER}),
        Call("list_outdated_calendar_events", ANY_PATIENT, params=installation),
        Call("unlink_calendar_event", OWN_PATIENT, ids.appointment, params=installation),
        Call("get_calendar_week", ANY_STAFF),
        Call("list_day_appointments", ANY_STAFF, params={"date": ids.appointment_date}),
        Call("list_awaiting_appointments", ANY_STAFF),
        Call("count_awaiting_appointments", ANY_STAFF),
    ]


def _list_thread_calls(ids):
    staff_participant = PARTICIPANTS._replace(owner="staff")
    report = {"targetKind": "message", "targetId": ids.message, "reason": "other", "text": MARKER}
    return [
        Call("open_thread", staff_participant, json={"requestId": ids.request}),
        Call("open_thread", staff_participant, json={"appointmentId": ids.appointment}),
        Call("list_threads", ANY_USER),
        Call("count_unread_threads", ANY_USER),
        Call("get_thread", PARTICIPANTS, ids.thread),
        Call("list_messages", PARTICIPANTS, ids.thread),
        Call("create_message", PARTICIPANTS, ids.thread, json=_build_creation(body=MARKER)),
        Call("mark_messages_read", PARTICIPANTS, ids.thread, json={"messageId": ids.message}),
        Call("create_report", PARTICIPANTS, json=report),
        Call("block_thread", PARTICIPANTS, ids.thread),
        Call("unblock_thread", PARTICIPANTS, ids.thread),
    ]


def _list_directory_calls(ids):
    return [
        Call("list_areas", ANY_USER),
        Call("list_articles", ANY_USER),
        Call("list_article_areas", ANY_USER),
        Call("get_article", ANY_USER, ids.article),
        Call("search_centres", ANY_USER, json={"query": MARKER}),
        Call("get_centre", ANY_USER, ids.centre),
        Call("list_centre_reviews", ANY_USER, ids.centre),
        Call("download_centre_photo", PUBLIC, ids.photo),
    ]


def _list_centre_editing_calls(ids):
    location = {"city": "İstanbul", "address": "Bağdat Caddesi 1", "lat": 41.0, "lng": 29.0}
    service = {"areaId": "dental", "name": "Root canal treatment", "durationMin": 60}
    specialist = {"fullName": "Derya Aksoy", "specialty": "Orthodontics"}
    return [
        Call("get_own_centre", ANY_STAFF),
        Call("update_centre_location", ANY_STAFF, json=location),
        Call("update_centre_areas", ANY_STAFF, json={"areaIds": ["dental", "eye"]}),
        Call("update_centre_hours", ANY_STAFF, json={"hours": MONDAY_TO_SATURDAY}),
        Call("update_centre_closed_dates", ANY_STAFF, json={"closedDates": []}),
        Call("save_centre_service", OWN_CENTRE, ids.service_to_edit, json=service),
        Call("archive_centre_service", OWN_CENTRE, ids.service_to_edit),
        Call("restore_centre_service", OWN_CENTRE, ids.service_to_edit),
        Call("save_centre_staff", OWN_CENTRE, ids.specialist, json=specialist),
        Call("delete_centre_staff", OWN_CENTRE, ids.specialist),
        Call("upload_centre_photo", ANY_STAFF, files={"file": JPEG}),
        Call("set_centre_cover_photo", OWN_CENTRE, ids.photo),
        Call("delete_centre_photo", OWN_CENTRE, ids.photo),
        Call("reply_to_review", OWN_CENTRE, ids.review, json={"text": "Thank you."}),
    ]


def _list_privacy_calls(ids):
    return [
        Call("list_access_log", ANY_PATIENT),
        Call("list_access_grants", ANY_PATIENT),
        Call("export_my_data", ANY_PATIENT),
        Call("revoke_centre_access", OWN_PATIENT, ids.request, ids.centre),
        Call("cancel_request", OWN_PATIENT, ids.request),
    ]


def run_as_owners(calls, clients):
    for call in calls:
        response = call.send(clients[call.access.owner])
        assert response.is_success, f"{call.operation_id}: {response.text}"
