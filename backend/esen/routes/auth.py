from fastapi import APIRouter

from esen.routes.dependencies import CallerDep, ClientIpDep, LanguageDep, RuntimeDep, TransactionDep
from esen.schemas.users import CodeRequest, CodeSent, CodeVerification, SignInResult
from esen.services import sessions, sign_in

router = APIRouter(tags=["auth"])


@router.post("/auth/code")
async def request_code(
    body: CodeRequest, runtime: RuntimeDep, language: LanguageDep, client_ip: ClientIpDep
) -> CodeSent:
    await sign_in.send_sign_in_code(runtime, body.email, language, client_ip)
    return CodeSent(resend_after_seconds=runtime.settings.code_resend_seconds)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, runtime: RuntimeDep, language: LanguageDep
) -> SignInResult:
    return await sign_in.sign_in_with_code(runtime, body.email, body.code, language)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: CallerDep, transaction: TransactionDep) -> None:
    await sessions.end_session(transaction, caller)
