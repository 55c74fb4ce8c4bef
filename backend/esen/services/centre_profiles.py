from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, extract, func, select
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import NotFoundError
from esen.gateways.database import Queryable
from esen.models.centres import Centre, CentrePhoto, Service, Staff
from esen.models.requests import RequestTarget
from esen.schemas.centres import (
    CentreOpenState,
    CentreProfile,
    CentreService,
    CentreStaff,
    CentreTime,
    ListingRequirement,
    ManagedCentre,
    ManagedPhoto,
)
from esen.services.centre_listing import IS_LISTED
from esen.services.centre_photos import get_photo_url
from esen.services.opening_hours import OpeningHours
from esen.services.queries import select_fields

REPLY_SAMPLE_SIZE = 30
MIN_REPLY_SAMPLE_SIZE = 3

CENTRE_ID = bindparam("centre_id", type_=Uuid)
REPLY_DELAY = col(RequestTarget.responded_at) - col(RequestTarget.created_at)
RECENT_REPLIES = (
    select((extract("epoch", REPLY_DELAY) / 60).label("minutes"))
    .where(col(RequestTarget.centre_id) == Centre.id, col(RequestTarget.responded_at).is_not(None))
    .order_by(col(RequestTarget.responded_at).desc())
    .limit(REPLY_SAMPLE_SIZE)
    .correlate(Centre)
    .subquery()
)
MEDIAN_REPLY_MINUTES = func.ceil(func.percentile_disc(0.5).within_group(RECENT_REPLIES.c.minutes))
# A column for any select from `Centre`.
REPLY_TIME_MINUTES = select(
    case((func.count() >= MIN_REPLY_SAMPLE_SIZE, MEDIAN_REPLY_MINUTES))
).scalar_subquery()

# An unlisted centre stays visible, because an earlier offer or appointment can lead to it.
IS_VISIBLE = col(Centre.suspended_at).is_(None)
CENTRE = select_fields(
    CentreProfile, Centre, is_listed=IS_LISTED, reply_time_minutes=REPLY_TIME_MINUTES
).where(col(Centre.id) == CENTRE_ID, IS_VISIBLE)
SERVICES = (
    select_fields(CentreService, Service)
    .where(col(Service.centre_id) == CENTRE_ID)
    .order_by(col(Service.created_at), col(Service.id))
)
ACTIVE_SERVICES = SERVICES.where(col(Service.archived_at).is_(None))
ARCHIVED_SERVICES = SERVICES.where(col(Service.archived_at).is_not(None))
STAFF = (
    select_fields(CentreStaff, Staff)
    .where(col(Staff.centre_id) == CENTRE_ID)
    .order_by(col(Staff.created_at), col(Staff.id))
)
PHOTOS = (
    select(col(CentrePhoto.id))
    .where(col(CentrePhoto.centre_id) == CENTRE_ID)
    .order_by(col(CentrePhoto.position))
)


async def get_centre_profile(database: Queryable, centre_id: UUID) -> CentreProfile:
    return CentreProfile.model_validate(await _fetch_profile_fields(database, centre_id))


async def get_managed_centre(database: Queryable, centre_id: UUID) -> ManagedCentre:
    fields = await _fetch_profile_fields(database, centre_id)
    requirements = {
        ListingRequirement.HOURS: fields["hours"],
        ListingRequirement.SERVICE: fields["services"],
    }
    archived_services = await database.fetch_all(ARCHIVED_SERVICES, centre_id=centre_id)
    return ManagedCentre(
        **fields,
        missing_requirements=[name for name, value in requirements.items() if not value],
        archived_services=[CentreService.model_validate(row) for row in archived_services],
    )


async def _fetch_profile_fields(database: Queryable, centre_id: UUID) -> dict[str, Any]:
    centre = await database.fetch_one(CENTRE, centre_id=centre_id)
    if centre is None:
        raise NotFoundError(f"Centre {centre_id} not found")
    now = get_utc_now()
    opening_hours = OpeningHours.from_row(centre)
    today = opening_hours.get_local_date(now)
    is_open, changes_at = opening_hours.get_open_state(now)
    photo_rows = await database.fetch_all(PHOTOS, centre_id=centre_id)
    photos = [ManagedPhoto(id=row["id"], url=get_photo_url(row["id"])) for row in photo_rows]
    return centre | {
        "today": today,
        "closed_dates": sorted(day for day in opening_hours.closed_dates if day >= today),
        "open_state": CentreOpenState(
            is_open=is_open,
            changes_at=CentreTime.from_datetime(changes_at, now) if changes_at else None,
        ),
        "photos": photos,
        "photo_urls": [photo.url for photo in photos],
        "services": await database.fetch_all(ACTIVE_SERVICES, centre_id=centre_id),
        "staff": await database.fetch_all(STAFF, centre_id=centre_id),
    }
