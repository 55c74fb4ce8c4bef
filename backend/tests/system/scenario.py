"""One patient and one centre, with a row in the state that each operation needs."""

from dataclasses import dataclass
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import httpx
from passlib.hash import bcrypt

from dev.appointment_factory import build_appointment
from dev.factories import build_service
from esen.clock import get_utc_now
from esen.models.appointments import AppointmentStatus
from esen.models.articles import Article
from esen.models.centres import Staff
from esen.models.reviews import Review
from esen.models.users import SignInCode, User
from esen.services.invites import issue_invite
from tests.support.messages import create_message, open_thread
from tests.support.requests import (
    JPEG,
    PDF,
    accept_offer,
    create_attachment,
    create_offer,
    create_request,
    get_link,
)
from tests.test_health_records import build_medication, put_records

# Part of every private text and file. It has no character that any encoding would escape.
MARKER = "qzmarker"
COMPLAINT = f"My lower back tooth broke and aches with cold drinks, {MARKER}."
FILE_NAME = f"{MARKER}.pdf"
FILE_CONTENT = PDF + MARKER.encode()
SIGN_IN = {"email": "returning@example.com", "code": "123456"}


@dataclass(frozen=True)
class Scenario:
    # Keyed by `Access.owner`.
    clients: dict
    # A centre that received `ids.request`, and whose access the patient then revoked.
    revoked_staff: httpx.Client
    ids: SimpleNamespace


def create_scenario(server, factory):
    patient, staff = factory.create_patient(), factory.create_staff()
    revoked_staff = factory.create_staff()
    put_records(patient, build_medication(name=MARKER, dose=MARKER)).raise_for_status()
    code_hash = bcrypt.using(rounds=4).hash(SIGN_IN["code"])
    factory.save(SignInCode(email=SIGN_IN["email"], code_hash=code_hash, created_at=get_utc_now()))
    rows = (
        _create_requests(patient, staff, revoked_staff)
        | _create_appointments(factory, patient, staff)
        | _create_conversation(patient, staff)
        | _create_listing(factory, staff)
    )
    ids = SimpleNamespace(**{name: str(row["id"]) for name, row in rows.items()})
    ids.invite_code = server.run_in_transaction(issue_invite, staff.centre.id)
    ids.signature = httpx.URL(get_link(patient, rows["file"]).json()["url"]).params["signature"]
    ids.slot = _find_last_slot(patient, staff.service)
    ids.appointment_date = patient.get(f"/appointments/{ids.appointment}").json()["localDate"]
    newcomer = factory.sign_in(factory.save(User(email="newcomer@example.com")))
    server.wait_for_background_tasks()
    return Scenario({"patient": patient, "staff": staff, "newcomer": newcomer}, revoked_staff, ids)


def replace_with_missing_ids(ids):
    """Keeps the public rows through which an operation reaches a private one."""
    retained_names = {"centre", "service", "invite_code", "signature", "slot", "appointment_date"}
    replacements = {name: str(uuid4()) for name in vars(ids).keys() - retained_names}
    return SimpleNamespace(**vars(ids) | replacements)


def _create_requests(patient, staff, revoked_staff):
    def create_marked_offer():
        request = create_request(patient, staff, complaint=COMPLAINT)
        return create_offer(staff, request, note=MARKER)

    file = create_attachment(patient, FILE_CONTENT, FILE_NAME)
    request = create_request(
        patient, staff, revoked_staff, complaint=COMPLAINT, attachmentIds=[file["id"]]
    )
    create_offer(revoked_staff, request, note=MARKER)
    revocation_path = f"/requests/{request['id']}/centres/{revoked_staff.centre.id}/revoke"
    patient.post(revocation_path).raise_for_status()
    accepted_offer = create_marked_offer()
    accept_offer(patient, accepted_offer).raise_for_status()
    return {
        "file": file,
        "unattached_file": create_attachment(patient, FILE_CONTENT, FILE_NAME),
        "request": request,
        "request_to_decline": create_request(patient, staff, complaint=COMPLAINT),
        "offer_to_accept": create_marked_offer(),
        "offer_to_withdraw": create_marked_offer(),
        "accepted_offer": accepted_offer,
    }


def _create_appointments(factory, patient, staff):
    def create_appointment(days_ahead, status):
        starts_at = get_utc_now() + timedelta(days=days_ahead)
        row = build_appointment(patient.user, staff.service, starts_at, status, note=MARKER)
        return factory.save(row).model_dump()

    visit = create_appointment(-3, AppointmentStatus.COMPLETED)
    review = Review(
        appointment_id=visit["id"], patient_id=patient.user.id, centre_id=staff.centre.id, rating=4
    )
    return {
        "appointment": create_appointment(1, AppointmentStatus.REQUESTED),
        "appointment_to_decline": create_appointment(2, AppointmentStatus.REQUESTED),
        "attended_visit": create_appointment(-1, AppointmentStatus.CONFIRMED),
        "missed_visit": create_appointment(-2, AppointmentStatus.CONFIRMED),
        "review": factory.save(review).model_dump(),
    }


def _create_conversation(patient, staff):
    thread = open_thread(patient, staff)
    file = create_attachment(staff, FILE_CONTENT, FILE_NAME)
    message = create_message(staff, thread, MARKER, attachmentId=file["id"])
    return {"thread": thread, "message": message, "thread_file": file}


def _create_listing(factory, staff):
    centre = staff.centre
    specialist = Staff(centre_id=centre.id, full_name="Derya Aksoy", title="", specialty="Dentist")
    texts = dict.fromkeys(("slug", "title", "summary", "body", "author"), "teeth")
    article = Article(**texts, language="en", duration_minutes=1, published_at=get_utc_now())
    [photo] = staff.post("/me/centre/photos", files={"file": JPEG}).json()["photos"]
    return {
        "centre": centre.model_dump(),
        "service": staff.service.model_dump(),
        "service_to_edit": factory.save(build_service(centre)).model_dump(),
        "specialist": factory.save(specialist).model_dump(),
        "article": factory.save(article).model_dump(),
        "photo": photo,
    }


def _find_last_slot(patient, service):
    days = patient.get(f"/services/{service.id}/slots").raise_for_status().json()["days"]
    return [slot["startsAt"] for day in days for slot in day["slots"]][-1]
