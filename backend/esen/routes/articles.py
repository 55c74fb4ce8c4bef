from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from esen.models.users import Language
from esen.routes.dependencies import CallerDep, DatabaseDep, PageDep
from esen.schemas.articles import ArticleAreas, ArticleDetail, ArticlePreview
from esen.schemas.base import AreaId, Page
from esen.services import articles

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
async def list_articles(
    _caller: CallerDep,
    database: DatabaseDep,
    page: PageDep,
    language: Language = Language.TR,
    area_id: Annotated[AreaId | None, Query(alias="areaId")] = None,
) -> Page[ArticlePreview]:
    return await articles.list_articles(database, language, area_id, page)


@router.get("/areas")
async def list_article_areas(
    _caller: CallerDep, database: DatabaseDep, language: Language = Language.TR
) -> ArticleAreas:
    """The treatment areas that have at least one article in `language`."""
    return await articles.list_article_areas(database, language)


@router.get("/{article_id}")
async def get_article(_caller: CallerDep, database: DatabaseDep, article_id: UUID) -> ArticleDetail:
    return await articles.get_article(database, article_id)
