"""Endpoints that exist only on the dev server, for test logins and end-to-end tests."""

from uuid import UUID

from fastapi import APIRouter

from dev.factories import build_centre, build_service
from dev.fakes import CapturingMailer
from esen.errors import NotFoundError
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
