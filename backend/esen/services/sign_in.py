from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from esen.clock import get_utc_now
from esen.errors import (
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    RateLimitedError,
    ServiceUnavailableError,
)
from esen.gateways.database import Queryable
from esen.models.centres import Centre
from esen.models.users import Language, SignInCode, User
from esen.schemas.users import SignInResult
from esen.security.codes import generate_sign_in_code, hash_sign_in_code, verify_sign_in_code
from esen.services.rate_limits import enforce_hourly_limit
from esen.services.runtime import Runtime
from esen.services.sessions import create_session
from esen.services.transaction import Transaction, open_transaction
from esen.services.users import get_user_profile

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5

CODE_EMAILS = {
    Language.EN: (
        "Your Esen sign-in code",
        "Your sign-in code is {code}.\n\n"
        "It works once, for 10 minutes. If you did not ask for it, you can ignore this email.\n",
    ),
    Language.TR: (
        "Esen giriş kodunuz",
        "Giriş kodunuz: {code}\n\n"
        "Kod tek kullanımlıktır ve 10 dakika geçerlidir. "
        "Bu kodu siz istemediyseniz e-postayı yok sayabilirsiniz.\n",
    ),
}


async def send_sign_in_code(
    runtime: Runtime, email: str, language: Language, client_ip: str
) -> None:
    """Behaves the same for known and unknown addresses."""
    settings, database = runtime.settings, runtime.database
    await enforce_hourly_limit(database, "code_ip", client_ip, settings.codes_per_ip_per_hour)
    await enforce_hourly_limit(database, "code_email", email, settings.codes_per_email_per_hour)
    code = generate_sign_in_code()
    code_hash = await hash_sign_in_code(code, settings.code_hash_rounds)
    await _store_code(runtime, email, code_hash)
    subject, body = CODE_EMAILS[language]
    try:
        await runtime.gateways.mailer.send(email, subject, body.format(code=code))
    except ServiceUnavailableError:
        # An undelivered code must not start the resend interval.
        await _delete_code(database, email, code_hash)
        raise


async def sign_in_with_code(
    runtime: Runtime, email: str, code: str, language: Language
) -> SignInResult:
    code_hash = await _count_attempt(runtime, email)
    if not await verify_sign_in_code(code, code_hash):
        raise InvalidInputError("code does not match", ErrorCode.CODE_INVALID)
    async with open_transaction(runtime) as transaction:
        if not await _delete_code(transaction, email, code_hash):
            raise InvalidInputError("code was used concurrently", ErrorCode.CODE_EXPIRED)
        user = await _get_or_create_user(transaction, email)
        user.language = language
        token = await create_session(transaction, user.id)
        return SignInResult(token=token, user=await get_user_profile(transaction, user.id))


async def _store_code(runtime: Runtime, email: str, code_hash: str) -> None:
    now = get_utc_now()
    resend_seconds = runtime.settings.code_resend_seconds
    values = {"code_hash": code_hash, "attempt_count": 0, "created_at": now}
    stored = await runtime.database.fetch_one(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=["email"],
            set_=values,
            where=col(SignInCode.created_at) <= now - timedelta(seconds=resend_seconds),
        )
        .returning(col(SignInCode.email))
    )
    if stored is None:
        raise RateLimitedError(f"A code was sent less than {resend_seconds} seconds ago")


async def _count_attempt(runtime: Runtime, email: str) -> str:
    """Returns the code's hash. The count commits first, so parallel guesses share the limit."""
    row = await runtime.database.fetch_one(
        update(SignInCode)
        .where(
            col(SignInCode.email) == email,
            col(SignInCode.attempt_count) < MAX_CODE_ATTEMPTS,
            col(SignInCode.created_at) > get_utc_now() - CODE_LIFETIME,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(col(SignInCode.code_hash))
    )
    if row is None:
        raise InvalidInputError("code is expired, used or out of attempts", ErrorCode.CODE_EXPIRED)
    return str(row["code_hash"])


async def _delete_code(database: Queryable, email: str, code_hash: str) -> bool:
    deleted = await database.fetch_one(
        delete(SignInCode)
        .where(col(SignInCode.email) == email, col(SignInCode.code_hash) == code_hash)
        .returning(col(SignInCode.email))
    )
    return deleted is not None


async def _get_or_create_user(transaction: Transaction, email: str) -> User:
    session = transaction.session
    user = (await session.exec(select(User).where(User.email == email))).first()
    if user is None:
        user = User(email=email)
        await transaction.insert(user)
    elif user.centre_id and (await session.get_one(Centre, user.centre_id)).suspended_at:
        raise ForbiddenError("The user's centre is suspended", ErrorCode.CENTRE_UNAVAILABLE)
    return user
