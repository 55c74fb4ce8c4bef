from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col

from esen.models.centres import Centre
from esen.models.reviews import Review
from esen.services.transaction import Transaction


async def recompute_centre_rating(transaction: Transaction, centre_id: UUID) -> None:
    """Call after inserting or deleting reviews. `rating_avg` is None without reviews."""
    is_centre = col(Centre.id) == centre_id
    # The lock is a separate statement, so that the aggregates see concurrently committed reviews.
    # FOR NO KEY UPDATE does not conflict with the lock that a review's foreign key holds.
    await transaction.fetch_all(
        select(col(Centre.id)).where(is_centre).with_for_update(key_share=True)
    )
    is_own_review = col(Review.centre_id) == centre_id
    star_counts = [func.count().filter(col(Review.rating) == stars) for stars in range(1, 6)]
    await transaction.session.exec(
        update(Centre)
        .where(is_centre)
        .values(
            rating_avg=select(func.avg(Review.rating)).where(is_own_review).scalar_subquery(),
            review_count=select(func.count()).where(is_own_review).scalar_subquery(),
            rating_counts=select(array(star_counts)).where(is_own_review).scalar_subquery(),
        )
    )
