from uuid import UUID

from sqlalchemy import Date, bindparam, cast, func
from sqlmodel import col

from esen.errors import ConflictError, NotFoundError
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


async def list_reviews(
    database: Queryable, centre_id: UUID, page: PageRequest
) -> Page[CentreReview]:
    return Page[CentreReview].model_validate(
        await REVIEWS.fetch_page(database, page, centre_id=centre_id)
    )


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
