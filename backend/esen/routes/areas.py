from fastapi import APIRouter

from esen.routes.dependencies import CallerDep, DatabaseDep, PageDep
from esen.schemas.areas import Area
from esen.schemas.base import Page
from esen.services import areas

router = APIRouter(tags=["areas"])


@router.get("/areas")
async def list_areas(_caller: CallerDep, database: DatabaseDep, page: PageDep) -> Page[Area]:
    return await areas.list_areas(database, page)
