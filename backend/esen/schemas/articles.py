from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from esen.models.users import Language
from esen.schemas.base import AreaId, Schema, constrain_text


class ArticlePreview(Schema):
    id: UUID
    area_id: str | None
    title: str
    summary: str
    video_url: str | None = Field(description="An HTTPS URL, or a path on the API's origin.")
    duration_minutes: int
    published_at: datetime


class ArticleDetail(ArticlePreview):
    author: str
    body: str = Field(description="Markdown.")


class ArticleAreas(Schema):
    area_ids: list[str]


class ArticleDocument(Schema):
    """The front matter and body of an article file."""

    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    slug: Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=100)]
    language: Language
    title: Annotated[str, constrain_text(1, 120)]
    summary: Annotated[str, constrain_text(1, 300)]
    author: Annotated[str, constrain_text(1, 120)]
    body: Annotated[str, constrain_text(1, 50_000)]
    area: AreaId | None = None
    published_on: date | None = None
    video_url: Annotated[str, Field(pattern=r"^(https://|/)[^/\s]\S*$")] | None = None
    video_minutes: Annotated[int, Field(ge=1, le=600)] | None = None

    @model_validator(mode="after")
    def validate_video_fields(self) -> Self:
        if (self.video_url is None) != (self.video_minutes is None):
            raise ValueError("video_url and video_minutes must be given together")
        return self
