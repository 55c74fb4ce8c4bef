from contextlib import suppress
from uuid import UUID

from sqlalchemy import Date, bindparam, cast, func, select
from sqlmodel import col

from esen.errors import ConflictError, InvalidInputError, NotFoundError
from esen.gateways.database import Queryable
from esen.models.centres import Centre
from esen.models.reviews import Review
from esen.schemas.base import Page
from esen.schemas.centres import CentreReview
from esen.services.centre_profiles import IS_VISIBLE
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.transaction import Transaction

LOCAL_MONTH = cast(
    func.date_trunc("month", func.timezone(Centre.time_zone, Review.created_at)), Date
)
REVIEWS = PagedQuery(
    select_fields(CentreReview, Review, month=LOCAL_MONTH)
    .join(Centre)
    .where(col(Review.centre_id) == bindparam("centre_id"), IS_VISIBLE),
    Review.created_at,
    Review.id,
)
REVIEW_SORT_KEYS = select(col(Review.created_at), col(Review.id)).where(
    col(Review.id) == bindparam("review_id")
)


async def list_reviews(
    database: Queryable, centre_id: UUID, page: PageRequest
) -> Page[CentreReview]:
    """The cursor is a review's id, because a keyset cursor would reveal its exact time."""
    if page.cursor is not None:
        page = PageRequest(page.limit, await _resolve_cursor(database, page.cursor))
    result = await REVIEWS.fetch_page(database, page, centre_id=centre_id)
    if result["next_cursor"] is not None:
        result["next_cursor"] = str(result["items"][-1]["id"])
    return Page[CentreReview].model_validate(result)


async def reply_to_review(
    transaction: Transaction, centre_id: UUID, review_id: UUID, text: str
) -> None:
    """A review has one reply. Sending the same text again succeeds, so that a retry is safe."""
    review = await transaction.session.get(Review, review_id, with_for_update=True)
    if review is None or review.centre_id != centre_id:
        raise NotFoundError(f"Review {review_id} not found")
    if review.reply is None:
        review.reply, review.replied_at = text, transaction.now
    elif review.reply != text:
        raise ConflictError(f"Review {review_id} already has a reply")


async def _resolve_cursor(database: Queryable, review_id: str) -> str:
    with suppress(ValueError):
        if review := await database.fetch_one(REVIEW_SORT_KEYS, review_id=UUID(review_id)):
            return REVIEWS.encode_cursor(review["created_at"], review["id"])
    raise InvalidInputError("cursor names no review", fields={"cursor": "invalid"})
