from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import ErrorCode, ForbiddenError, UnauthorizedError
from esen.models.users import Role, User, UserSession
from esen.security.tokens import decode_session_token, encode_session_token
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Limits the writes that keep a session alive.
SESSION_RENEWAL_INTERVAL = timedelta(hours=12)

SESSION_USER = (
    select(
        col(User.id),
        col(User.role),
        col(User.centre_id),
        col(User.consent_at),
        col(UserSession.last_used_at),
    )
    .join_from(UserSession, User)
    .where(col(UserSession.id) == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    """The authenticated user of a request or socket."""

    id: UUID
    session_id: UUID
    role: Role | None
    centre_id: UUID | None
    has_consent: bool


async def create_session(transaction: Transaction, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id)
    await transaction.insert(user_session)
    return encode_session_token(user_session.id, transaction.runtime.secret_key)


async def authenticate_token(runtime: Runtime, token: str) -> Caller:
    session_id = decode_session_token(token, runtime.secret_key)
    row = await runtime.database.fetch_one(SESSION_USER, session_id=session_id)
    now = get_utc_now()
    if row is None or now - row["last_used_at"] >= SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("The session is revoked or expired")
    if now - row["last_used_at"] >= SESSION_RENEWAL_INTERVAL:
        await runtime.database.fetch_all(
            update(UserSession)
            .where(col(UserSession.id) == session_id)
            .values(last_used_at=now)
            .returning(col(UserSession.id))
        )
    has_consent = row["consent_at"] is not None
    return Caller(row["id"], session_id, row["role"], row["centre_id"], has_consent)


def require_consent(caller: Caller) -> None:
    """Guards every action that sends health data. Staff need no consent."""
    if caller.role != Role.CENTRE_STAFF and not caller.has_consent:
        raise ForbiddenError("The user has not given consent", ErrorCode.CONSENT_REQUIRED)


async def end_session(transaction: Transaction, caller: Caller) -> None:
    session = transaction.session
    await session.exec(delete(UserSession).where(col(UserSession.id) == caller.session_id))
    await session.exec(update(User).where(col(User.id) == caller.id).values(push_token=None))
    transaction.disconnect_sockets(caller.session_id)
