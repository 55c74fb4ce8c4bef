from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import NotFoundError
from esen.gateways.database import Queryable
from esen.models.areas import TreatmentArea
from esen.models.articles import Article
from esen.models.users import Language
from esen.schemas.articles import ArticleAreas, ArticleDetail, ArticlePreview
from esen.schemas.base import Page
from esen.services.queries import NOW, PagedQuery, PageRequest, select_fields

IS_PUBLISHED = col(Article.published_at) <= NOW
IS_LISTED = IS_PUBLISHED & (col(Article.language) == bindparam("language"))

PREVIEWS = select_fields(ArticlePreview, Article).where(IS_LISTED)
ARTICLES = PagedQuery(PREVIEWS, Article.published_at, Article.id)
ARTICLES_IN_AREA = PagedQuery(
    PREVIEWS.where(col(Article.area_id) == bindparam("area_id")), Article.published_at, Article.id
)
ARTICLE = select_fields(ArticleDetail, Article).where(
    IS_PUBLISHED, col(Article.id) == bindparam("article_id")
)
AREAS_WITH_ARTICLES = (
    select(col(TreatmentArea.id))
    .where(exists().where(IS_LISTED, col(Article.area_id) == TreatmentArea.id))
    .order_by(col(TreatmentArea.position))
)


async def list_articles(
    database: Queryable, language: Language, area_id: str | None, page: PageRequest
) -> Page[ArticlePreview]:
    query = ARTICLES if area_id is None else ARTICLES_IN_AREA
    return Page[ArticlePreview].model_validate(
        await query.fetch_page(
            database, page, language=language, area_id=area_id, now=get_utc_now()
        )
    )


async def list_article_areas(database: Queryable, language: Language) -> ArticleAreas:
    rows = await database.fetch_all(AREAS_WITH_ARTICLES, language=language, now=get_utc_now())
    return ArticleAreas(area_ids=[row["id"] for row in rows])


async def get_article(database: Queryable, article_id: UUID) -> ArticleDetail:
    row = await database.fetch_one(ARTICLE, article_id=article_id, now=get_utc_now())
    if row is None:
        raise NotFoundError(f"Article {article_id} does not exist")
    return ArticleDetail.model_validate(row)
