"""Dependencies are `async` and one level deep: FastAPI resolves each one on every request."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from esen.errors import ForbiddenError
from esen.gateways.database import Database
from esen.models.users import Language, Role
from esen.services.queries import PageRequest
from esen.services.runtime import Runtime
from esen.services.sessions import Caller, authenticate_token, require_consent
from esen.services.transaction import Transaction, open_transaction

Credentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


@dataclass(frozen=True)
class StaffCaller(Caller):
    centre_id: UUID


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_database(request: Request) -> Database:
    return (await get_runtime(request)).database


async def get_transaction(request: Request) -> AsyncIterator[Transaction]:
    async with open_transaction(await get_runtime(request)) as transaction:
        yield transaction


async def get_caller(request: Request, credentials: Credentials) -> Caller:
    return await authenticate_token(await get_runtime(request), credentials.credentials)


async def get_patient(request: Request, credentials: Credentials) -> Caller:
    caller = await get_caller(request, credentials)
    if caller.role != Role.PATIENT:
        raise ForbiddenError("This endpoint requires the role patient")
    return caller


async def get_consenting_patient(request: Request, credentials: Credentials) -> Caller:
    patient = await get_patient(request, credentials)
    require_consent(patient)
    return patient


async def get_staff(request: Request, credentials: Credentials) -> StaffCaller:
    caller = await get_caller(request, credentials)
    if caller.centre_id is None:
        raise ForbiddenError("This endpoint requires the role centre_staff")
    return StaffCaller(**vars(caller))


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


async def get_language(request: Request) -> Language:
    is_english = request.headers.get("accept-language", "").lower().startswith("en")
    return Language.EN if is_english else Language.TR


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]
DatabaseDep = Annotated[Database, Depends(get_database)]
# The function scope commits before the response is sent, so a failed commit is reported.
TransactionDep = Annotated[Transaction, Depends(get_transaction, scope="function")]
CallerDep = Annotated[Caller, Depends(get_caller)]
PatientDep = Annotated[Caller, Depends(get_patient)]
ConsentingPatientDep = Annotated[Caller, Depends(get_consenting_patient)]
StaffDep = Annotated[StaffCaller, Depends(get_staff)]
PageDep = Annotated[PageRequest, Depends(get_page_request)]
LanguageDep = Annotated[Language, Depends(get_language)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
