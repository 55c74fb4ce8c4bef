from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col

from esen.errors import ConflictError, UnauthorizedError
from esen.gateways.database import Queryable
from esen.models.centres import Centre
from esen.models.users import Role, User
from esen.schemas.base import get_field_values
from esen.schemas.users import PatientOnboarding, ProfileUpdate, UserProfile
from esen.services.queries import select_fields
from esen.services.transaction import Transaction

USER_PROFILE = (
    select_fields(UserProfile, User, centre_name=Centre.name)
    .outerjoin(Centre)
    .where(col(User.id) == bindparam("user_id"))
)


async def get_user_profile(database: Queryable, user_id: UUID) -> UserProfile:
    return UserProfile.model_validate(await database.fetch_one(USER_PROFILE, user_id=user_id))


async def lock_user(transaction: Transaction, user_id: UUID) -> User:
    """Serialises one user's writes. Rows that reference the user can still be inserted."""
    user = await transaction.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(f"User {user_id} is deleted")
    return user


async def onboard_patient(
    transaction: Transaction, user_id: UUID, onboarding: PatientOnboarding
) -> None:
    user = await lock_user(transaction, user_id)
    if user.role == Role.CENTRE_STAFF:
        raise ConflictError("The user's role is already centre_staff")
    user.role = Role.PATIENT
    user.display_name = onboarding.display_name
    user.birth_year = onboarding.birth_year
    user.city = onboarding.city
    if onboarding.consent_version is not None:
        await grant_consent(transaction, user_id, onboarding.consent_version)


async def update_profile(transaction: Transaction, user_id: UUID, update: ProfileUpdate) -> None:
    user = await lock_user(transaction, user_id)
    user.sqlmodel_update(get_field_values(update))


async def grant_consent(transaction: Transaction, user_id: UUID, consent_version: str) -> None:
    user = await lock_user(transaction, user_id)
    user.consent_at = transaction.now
    user.consent_version = consent_version
