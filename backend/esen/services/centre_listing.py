from sqlalchemy import and_, exists
from sqlmodel import col

from esen.models.centres import Centre, Service
from esen.models.users import User

# Only a listed centre appears in search, receives requests and bookings, and sends offers.
IS_LISTED = and_(
    col(Centre.suspended_at).is_(None),
    col(Centre.hours) != {},
    exists().where(col(User.centre_id) == Centre.id).correlate(Centre),
    exists()
    .where(col(Service.centre_id) == Centre.id, col(Service.archived_at).is_(None))
    .correlate(Centre),
)
