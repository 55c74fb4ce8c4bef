import hashlib
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import RateLimitedError
from esen.gateways.database import Database
from esen.models.users import RateLimitCounter

WINDOW = timedelta(hours=1)


async def enforce_hourly_limit(database: Database, scope: str, subject: str, limit: int) -> None:
    """Counts one hit outside the caller's transaction, so that a failed attempt also counts."""
    now = get_utc_now()
    key_hash = hashlib.sha256(f"{scope}:{subject}".encode()).hexdigest()
    window_ends_at = col(RateLimitCounter.window_ends_at)
    has_window_ended = window_ends_at <= now
    [counter] = await database.fetch_all(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, hit_count=1, window_ends_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "hit_count": case((has_window_ended, 1), else_=RateLimitCounter.hit_count + 1),
                "window_ends_at": case((has_window_ended, now + WINDOW), else_=window_ends_at),
            },
        )
        .returning(col(RateLimitCounter.hit_count))
    )
    if counter["hit_count"] > limit:
        raise RateLimitedError(f"{scope} exceeded the limit of {limit} per hour")
