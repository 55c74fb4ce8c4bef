"""Operator actions on articles, which are written as Markdown files with YAML front matter."""

import math
from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

import frontmatter
import yaml
from pydantic import ValidationError
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.errors import InvalidInputError, NotFoundError
from esen.models.articles import Article
from esen.models.users import Language
from esen.schemas.articles import ArticleDocument
from esen.services.areas import get_area
from esen.services.transaction import Transaction

READING_WORDS_PER_MINUTE = 180
PUBLICATION_TIME_ZONE = ZoneInfo("Europe/Istanbul")


def parse_article(content: bytes) -> ArticleDocument:
    """Parses a UTF-8 article file. The error message names each invalid key."""
    try:
        metadata, body = frontmatter.parse(content.decode("utf-8-sig"))
    except (ValueError, yaml.YAMLError) as error:
        raise InvalidInputError(f"Article is not UTF-8 with YAML front matter: {error}") from error
    if not metadata:
        raise InvalidInputError("Article must start with YAML front matter between two --- lines")
    try:
        return ArticleDocument.model_validate(metadata | {"body": body})
    except ValidationError as error:
        problems = (": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        raise InvalidInputError(f"Article is invalid: {'; '.join(problems)}") from error


async def publish_article(transaction: Transaction, document: ArticleDocument) -> UUID:
    """Inserts the article, or replaces the one with the same slug and language.

    A future `published_on` schedules it. Without one, a replacement keeps its original date.
    """
    if document.area is not None:
        await get_area(transaction, document.area)
    reading_minutes = math.ceil(len(document.body.split()) / READING_WORDS_PER_MINUTE)
    values = document.model_dump(
        by_alias=False, exclude={"area", "published_on", "video_minutes"}
    ) | {"area_id": document.area, "duration_minutes": document.video_minutes or reading_minutes}
    if document.published_on is not None:
        values["published_at"] = datetime.combine(
            document.published_on, time.min, PUBLICATION_TIME_ZONE
        )
    new_article = Article.model_validate({"published_at": transaction.now} | values)
    rows = await transaction.fetch_all(
        insert(Article)
        .values(new_article.model_dump())
        .on_conflict_do_update(index_elements=["slug", "language"], set_=values)
        .returning(col(Article.id))
    )
    article_id: UUID = rows[0]["id"]
    return article_id


async def unpublish_article(
    transaction: Transaction, slug: str, language: Language | None = None
) -> int:
    """Deletes one or all language versions and returns their count."""
    statement = delete(Article).where(col(Article.slug) == slug).returning(col(Article.id))
    if language is not None:
        statement = statement.where(col(Article.language) == language)
    rows = await transaction.fetch_all(statement)
    if not rows:
        raise NotFoundError(f"No article has slug {slug!r} and language {language or 'any'}")
    return len(rows)
