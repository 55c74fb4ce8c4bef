from sqlalchemy import ColumnElement, and_, literal_column, select
from sqlmodel import col

from esen.models.centres import Centre, Service
from esen.models.users import User
from esen.services.queries import ColumnSelect


def _has_row(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Unlike EXISTS, never becomes a join with the whole table, so a page stops at its limit."""
    first_row: ColumnSelect = (
        select(literal_column("1")).where(*conditions).limit(literal_column("1"))
    )
    return first_row.correlate(Centre).scalar_subquery().is_not(None)


# Only a listed centre appears in search, receives requests and bookings, and sends offers.
IS_LISTED = and_(
    col(Centre.suspended_at).is_(None),
    col(Centre.hours) != {},
    _has_row(col(User.centre_id) == Centre.id),
    _has_row(col(Service.centre_id) == Centre.id, col(Service.archived_at).is_(None)),
)
