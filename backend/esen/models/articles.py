from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from esen.models.base import Entity, create_enum_type
from esen.models.users import Language


class Article(Entity, table=True):
    """One language version of an article. Translations share a `slug`."""

    __table_args__ = (
        UniqueConstraint("slug", "language"),
        Index(None, "language", "published_at", "id"),
        Index(None, "area_id", "language", "published_at", "id"),
    )

    slug: str
    language: Language = Field(sa_type=create_enum_type(Language))
    area_id: str | None = Field(default=None, foreign_key="treatment_area.id", ondelete="SET NULL")
    title: str
    summary: str
    body: str
    video_url: str | None = None
    # Playing time for a video, otherwise reading time.
    duration_minutes: int
    author: str
    published_at: datetime
