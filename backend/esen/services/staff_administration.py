"""The operator's actions on staff accounts and invites."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlmodel import col

from esen.errors import ConflictError, NotFoundError
from esen.gateways.database import Row
from esen.models.users import Role, StaffInvite, User
from esen.services.account_closure import delete_account
from esen.services.centre_administration import get_centre, list_centres
from esen.services.invites import issue_invite
from esen.services.transaction import Transaction


async def issue_invites(transaction: Transaction, centre_id: UUID | None) -> list[Row]:
    """Without `centre_id`, issues one invite for each active centre that has no staff account."""
    if centre_id is None:
        centre_ids = [
            centre["id"]
            for centre in await list_centres(transaction)
            if centre["accounts"] == 0 and centre["state"] != "suspended"
        ]
    else:
        centre_ids = [centre_id]
    return [await _issue_named_invite(transaction, centre_id) for centre_id in centre_ids]


async def revoke_invites(transaction: Transaction, centre_id: UUID) -> int:
    await get_centre(transaction, centre_id)
    statement = delete(StaffInvite).where(col(StaffInvite.centre_id) == centre_id)
    return (await transaction.session.exec(statement)).rowcount


async def list_staff_accounts(transaction: Transaction, centre_id: UUID) -> list[Row]:
    await get_centre(transaction, centre_id)
    return await transaction.fetch_all(
        select(col(User.email), col(User.display_name))
        .where(col(User.centre_id) == centre_id)
        .order_by(col(User.email))
    )


async def remove_staff_account(transaction: Transaction, email: str) -> None:
    user = await transaction.fetch_one(
        select(col(User.id)).where(col(User.email) == email, col(User.role) == Role.CENTRE_STAFF)
    )
    if user is None:
        raise NotFoundError(f"No staff account has the email {email}")
    await delete_account(transaction, user["id"])


async def _issue_named_invite(transaction: Transaction, centre_id: UUID) -> Row:
    centre = await get_centre(transaction, centre_id)
    if centre.suspended_at is not None:
        raise ConflictError(f"Centre {centre_id} is suspended")
    code = await issue_invite(transaction, centre_id)
    return {"centre": centre.name, "city": centre.city, "district": centre.district, "code": code}
