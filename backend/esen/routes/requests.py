from uuid import UUID

from fastapi import APIRouter

from esen.routes.dependencies import (
    CallerDep,
    ConsentingPatientDep,
    DatabaseDep,
    PageDep,
    PatientDep,
    TransactionDep,
)
from esen.schemas.attachments import AttachmentSummary
from esen.schemas.base import Page
from esen.schemas.requests import (
    CentreAddition,
    RequestCounts,
    RequestCreation,
    RequestDetail,
    RequestSummary,
)
from esen.services import attachments, offers, request_queries, requests

router = APIRouter(tags=["requests"])


@router.get("/requests")
async def list_requests(
    patient: PatientDep, database: DatabaseDep, page: PageDep
) -> Page[RequestSummary]:
    return await request_queries.list_requests(database, patient.id, page)


@router.get("/requests/counts")
async def count_requests(patient: PatientDep, database: DatabaseDep) -> RequestCounts:
    return await request_queries.count_requests(database, patient.id)


@router.post("/requests", status_code=201)
async def create_request(
    body: RequestCreation, patient: ConsentingPatientDep, transaction: TransactionDep
) -> RequestDetail:
    request_id = await requests.create_request(transaction, patient.id, body)
    return await request_queries.get_request(transaction, patient.id, request_id)


@router.get("/requests/{request_id}")
async def get_request(request_id: UUID, caller: CallerDep, database: DatabaseDep) -> RequestDetail:
    return await request_queries.get_request(database, caller.id, request_id)


@router.post("/requests/{request_id}/centres")
async def add_request_centres(
    request_id: UUID,
    body: CentreAddition,
    patient: ConsentingPatientDep,
    transaction: TransactionDep,
) -> RequestDetail:
    await requests.add_centres(transaction, patient.id, request_id, body.centre_ids)
    return await request_queries.get_request(transaction, patient.id, request_id)


@router.post("/requests/{request_id}/centres/{centre_id}/revoke")
async def revoke_centre_access(
    request_id: UUID, centre_id: UUID, patient: PatientDep, transaction: TransactionDep
) -> RequestDetail:
    await requests.revoke_centre_access(transaction, patient.id, request_id, centre_id)
    return await request_queries.get_request(transaction, patient.id, request_id)


@router.post("/requests/{request_id}/cancel")
async def cancel_request(
    request_id: UUID, patient: PatientDep, transaction: TransactionDep
) -> RequestDetail:
    await requests.cancel_request(transaction, patient.id, request_id)
    return await request_queries.get_request(transaction, patient.id, request_id)


@router.post("/requests/{request_id}/attachment-copies", status_code=201)
async def copy_request_attachments(
    request_id: UUID, patient: ConsentingPatientDep, transaction: TransactionDep
) -> list[AttachmentSummary]:
    copies = await attachments.copy_request_attachments(transaction, patient.id, request_id)
    return [AttachmentSummary.model_validate(copy) for copy in copies]


@router.post("/offers/{offer_id}/accept")
async def accept_offer(
    offer_id: UUID, patient: ConsentingPatientDep, transaction: TransactionDep
) -> RequestDetail:
    request_id = await offers.accept_offer(transaction, patient.id, offer_id)
    return await request_queries.get_request(transaction, patient.id, request_id)
