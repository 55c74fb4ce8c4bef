from sqlalchemy import delete
from sqlmodel import col

from esen.models.users import RateLimitCounter, SignInCode, StaffInvite, UserSession
from esen.services.sessions import SESSION_IDLE_TIMEOUT
from esen.services.sign_in import CODE_LIFETIME
from esen.services.transaction import Transaction


async def delete_expired_credentials(transaction: Transaction) -> None:
    now = transaction.now
    for statement in (
        delete(SignInCode).where(col(SignInCode.created_at) <= now - CODE_LIFETIME),
        delete(UserSession).where(col(UserSession.last_used_at) <= now - SESSION_IDLE_TIMEOUT),
        delete(StaffInvite).where(col(StaffInvite.expires_at) <= now),
        delete(RateLimitCounter).where(col(RateLimitCounter.window_ends_at) <= now),
    ):
        await transaction.session.exec(statement)
