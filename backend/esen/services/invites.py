from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col

from esen.errors import ConflictError, ErrorCode, InvalidInputError
from esen.models.centres import Centre
from esen.models.users import Role, StaffInvite
from esen.schemas.users import InviteAcceptance
from esen.security.codes import generate_invite_code, hash_invite_code
from esen.services.rate_limits import enforce_hourly_limit
from esen.services.transaction import Transaction
from esen.services.users import lock_user

INVITE_LIFETIME = timedelta(days=7)


async def issue_invite(transaction: Transaction, centre_id: UUID) -> str:
    """Returns the code, which is not recoverable from the stored hash."""
    code = generate_invite_code()
    expires_at = transaction.now + INVITE_LIFETIME
    await transaction.insert(
        StaffInvite(centre_id=centre_id, code_hash=hash_invite_code(code), expires_at=expires_at)
    )
    return code


async def accept_invite(
    transaction: Transaction, user_id: UUID, acceptance: InviteAcceptance, client_ip: str
) -> None:
    runtime = transaction.runtime
    limit = runtime.settings.invite_attempts_per_hour
    await enforce_hourly_limit(runtime.database, "invite_user", str(user_id), limit)
    # One centre's staff share an IP address, so that limit is higher.
    await enforce_hourly_limit(runtime.database, "invite_ip", client_ip, limit * 5)
    user = await lock_user(transaction, user_id)
    if user.role is not None:
        raise ConflictError(f"The user's role is already {user.role}")
    invite = await transaction.fetch_one(
        delete(StaffInvite)
        .where(
            col(StaffInvite.code_hash) == hash_invite_code(acceptance.invite_code),
            col(StaffInvite.expires_at) > transaction.now,
            col(StaffInvite.centre_id) == Centre.id,
            col(Centre.suspended_at).is_(None),
        )
        .returning(col(StaffInvite.centre_id))
    )
    if invite is None:
        raise InvalidInputError("inviteCode is unknown, used or expired", ErrorCode.INVITE_INVALID)
    user.role = Role.CENTRE_STAFF
    user.centre_id = invite["centre_id"]
    user.display_name = acceptance.display_name
    # A socket subscribes to its centre's events when it connects.
    transaction.disconnect_sockets(user_id)
