from fastapi import APIRouter

from esen.routes.dependencies import (
    CallerDep,
    ClientIpDep,
    DatabaseDep,
    PatientDep,
    RuntimeDep,
    TransactionDep,
)
from esen.schemas.users import (
    ConsentGrant,
    InviteAcceptance,
    PatientOnboarding,
    ProfileUpdate,
    PushRegistration,
    UserProfile,
)
from esen.services import invites, users

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(caller: CallerDep, database: DatabaseDep) -> UserProfile:
    return await users.get_user_profile(database, caller.id)


@router.patch("/me")
async def update_me(
    body: ProfileUpdate, caller: CallerDep, transaction: TransactionDep
) -> UserProfile:
    await users.update_profile(transaction, caller.id, body)
    return await users.get_user_profile(transaction, caller.id)


@router.post("/me/onboarding")
async def onboard_patient(
    body: PatientOnboarding, caller: CallerDep, transaction: TransactionDep
) -> UserProfile:
    await users.onboard_patient(transaction, caller.id, body)
    return await users.get_user_profile(transaction, caller.id)


@router.post("/me/invite")
async def accept_invite(
    body: InviteAcceptance, caller: CallerDep, transaction: TransactionDep, client_ip: ClientIpDep
) -> UserProfile:
    await invites.accept_invite(transaction, caller.id, body, client_ip)
    return await users.get_user_profile(transaction, caller.id)


@router.put("/me/consent")
async def grant_consent(
    body: ConsentGrant, patient: PatientDep, transaction: TransactionDep
) -> UserProfile:
    await users.grant_consent(transaction, patient.id, body.consent_version)
    return await users.get_user_profile(transaction, patient.id)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushRegistration, caller: CallerDep, runtime: RuntimeDep
) -> None:
    await runtime.gateways.push.register(caller.id, body.token)
