"""The operator's actions on centres."""

from uuid import UUID

from sqlalchemy import case, delete, func, select, update
from sqlmodel import col

from esen.errors import NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.centres import Centre, Service
from esen.models.users import User, UserSession
from esen.schemas.centre_editing import CentreDetails
from esen.services.appointment_status import cancel_centre_appointments
from esen.services.centre_editing import require_known_areas
from esen.services.centre_listing import IS_LISTED
from esen.services.offers import withdraw_centre_offers
from esen.services.transaction import Transaction

CENTRE_OVERVIEW = select(
    col(Centre.id),
    col(Centre.name),
    col(Centre.city),
    case(
        (col(Centre.suspended_at).is_not(None), "suspended"),
        (IS_LISTED, "listed"),
        else_="unlisted",
    ).label("state"),
    select(func.count()).where(col(User.centre_id) == Centre.id).label("accounts"),
    select(func.count())
    .where(col(Service.centre_id) == Centre.id, col(Service.archived_at).is_(None))
    .label("services"),
    (col(Centre.hours) != {}).label("has_hours"),
).order_by(col(Centre.city), col(Centre.name))


async def get_centre(transaction: Transaction, centre_id: UUID) -> Centre:
    centre = await transaction.session.get(Centre, centre_id)
    if centre is None:
        raise NotFoundError(f"Centre {centre_id} does not exist")
    return centre


async def list_centres(database: Queryable) -> list[Row]:
    return await database.fetch_all(CENTRE_OVERVIEW)


async def create_centre(transaction: Transaction, details: CentreDetails) -> Centre:
    await require_known_areas(transaction, details.area_ids)
    centre = Centre(**details.model_dump(mode="json", by_alias=False))
    await transaction.insert(centre)
    return centre


async def suspend_centre(transaction: Transaction, centre_id: UUID) -> str:
    """Returns the centre's name."""
    centre = await get_centre(transaction, centre_id)
    centre.suspended_at = centre.suspended_at or transaction.now
    await transaction.session.flush()
    await withdraw_centre_offers(transaction, centre_id)
    await cancel_centre_appointments(transaction, centre_id)
    is_staff = col(User.centre_id) == centre_id
    staff_ids = select(col(User.id)).where(is_staff)
    await transaction.session.exec(
        delete(UserSession).where(col(UserSession.user_id).in_(staff_ids))
    )
    await transaction.session.exec(update(User).where(is_staff).values(push_token=None))
    transaction.disconnect_sockets(centre_id)
    return centre.name


async def restore_centre(transaction: Transaction, centre_id: UUID) -> str:
    """Returns the centre's name."""
    centre = await get_centre(transaction, centre_id)
    centre.suspended_at = None
    return centre.name
