"""Endpoints that exist only on the dev server, for test logins and end-to-end tests."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from dev.appointment_factory import build_appointment
from dev.factories import build_centre, build_service
from dev.fakes import CapturingMailer
from dev.long_history import insert_booked_centres, insert_requests, insert_threads
from esen.errors import NotFoundError
from esen.models.appointments import AppointmentStatus
from esen.models.centres import Service
from esen.models.users import User
from esen.routes.dependencies import RuntimeDep, TransactionDep
from esen.schemas.base import Schema
from esen.schemas.users import normalize_email
from esen.services.invites import issue_invite

router = APIRouter(prefix="/dev", include_in_schema=False)


class TestCentreCreation(Schema):
    name: str
    area_id: str = "dental"
    city: str = "İstanbul"


class TestCentre(Schema):
    centre_id: UUID
    service_id: UUID
    invite_code: str


class EndedVisitCreation(Schema):
    patient_id: UUID
    service_id: UUID


class LongHistoryCreation(Schema):
    patient_id: UUID
    centre_id: UUID
    row_count: int
    message_count: int


@router.get("/mailbox")
async def get_latest_code(email: str, runtime: RuntimeDep) -> dict[str, str]:
    mailer = runtime.gateways.mailer
    assert isinstance(mailer, CapturingMailer)
    code = mailer.find_latest_code(normalize_email(email.strip()))
    if code is None:
        raise NotFoundError(f"No code was sent to {email}")
    return {"code": code}


@router.post("/centres")
async def create_test_centre(body: TestCentreCreation, transaction: TransactionDep) -> TestCentre:
    """The centre is listed as soon as a user accepts the returned invite."""
    centre = build_centre(name=body.name, city=body.city, area_ids=[body.area_id])
    service = build_service(centre)
    await transaction.insert(centre)
    await transaction.insert(service)
    invite_code = await issue_invite(transaction, centre.id)
    return TestCentre(centre_id=centre.id, service_id=service.id, invite_code=invite_code)


@router.post("/ended-visits")
async def create_ended_visit(body: EndedVisitCreation, transaction: TransactionDep) -> UUID:
    """A confirmed appointment that ended an hour ago, which booking cannot produce."""
    patient = await transaction.session.get_one(User, body.patient_id)
    service = await transaction.session.get_one(Service, body.service_id)
    starts_at = transaction.now - timedelta(hours=1, minutes=service.duration_min)
    visit = build_appointment(patient, service, starts_at, AppointmentStatus.CONFIRMED)
    await transaction.insert(visit)
    return visit.id


@router.post("/long-histories")
async def create_long_history(body: LongHistoryCreation, transaction: TransactionDep) -> UUID:
    """More rows than the API's limits allow. Returns the id of the long thread."""
    patient = await transaction.session.get_one(User, body.patient_id)
    await insert_requests(transaction, patient, body.centre_id, body.row_count)
    centres = await insert_booked_centres(transaction, patient, body.row_count)
    return await insert_threads(transaction, patient, centres, body.message_count)
