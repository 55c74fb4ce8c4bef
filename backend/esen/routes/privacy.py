from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from esen.routes.dependencies import (
    CallerDep,
    DatabaseDep,
    PageDep,
    PatientDep,
    RuntimeDep,
    TransactionDep,
)
from esen.schemas.base import Page
from esen.schemas.privacy import AccessGrant, AccessLogItem
from esen.schemas.users import UserProfile
from esen.services import access_log, account_closure, data_export, users

router = APIRouter(tags=["privacy"])


@router.delete("/me", status_code=204)
async def delete_account(caller: CallerDep, transaction: TransactionDep) -> None:
    await account_closure.delete_account(transaction, caller.id)


@router.delete("/me/consent")
async def withdraw_consent(patient: PatientDep, transaction: TransactionDep) -> UserProfile:
    await account_closure.withdraw_consent(transaction, patient.id)
    return await users.get_user_profile(transaction, patient.id)


@router.get("/me/access-log")
async def list_access_log(
    patient: PatientDep, database: DatabaseDep, page: PageDep
) -> Page[AccessLogItem]:
    return await access_log.list_access_log(database, patient.id, page)


@router.get("/me/access-grants")
async def list_access_grants(
    patient: PatientDep, database: DatabaseDep, page: PageDep
) -> Page[AccessGrant]:
    return await access_log.list_access_grants(database, patient.id, page)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_my_data(patient: PatientDep, runtime: RuntimeDep) -> StreamingResponse:
    return StreamingResponse(
        await data_export.export_patient_data(runtime, patient.id),
        media_type="application/zip",
        headers={
            "Content-Disposition": 'attachment; filename="esen-export.zip"',
            "Cache-Control": "no-store",
        },
    )
