from uuid import UUID

from fastapi import APIRouter, Response

from esen.routes.dependencies import CallerDep, DatabaseDep, PageDep, RuntimeDep
from esen.schemas.base import Page
from esen.schemas.centres import CentreCard, CentreProfile, CentreReview, CentreSearch
from esen.services import centre_photos, centre_profiles, centre_reviews, centre_search

# A photo's content never changes. The age bounds how long a deleted one stays in a cache.
PHOTO_HEADERS = {"Cache-Control": "public, max-age=86400, immutable"}

router = APIRouter(tags=["centres"])


@router.post("/centres/search")
async def search_centres(
    body: CentreSearch, caller: CallerDep, runtime: RuntimeDep
) -> Page[CentreCard]:
    return await centre_search.search_centres(runtime, caller.id, body)


@router.get("/centres/{centre_id}")
async def get_centre(centre_id: UUID, _caller: CallerDep, database: DatabaseDep) -> CentreProfile:
    return await centre_profiles.get_centre_profile(database, centre_id)


@router.get("/centres/{centre_id}/reviews")
async def list_centre_reviews(
    centre_id: UUID, _caller: CallerDep, database: DatabaseDep, page: PageDep
) -> Page[CentreReview]:
    return await centre_reviews.list_reviews(database, centre_id, page)


@router.get(
    "/centre-photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def download_centre_photo(photo_id: UUID, runtime: RuntimeDep) -> Response:
    content = await centre_photos.read_photo(runtime, photo_id)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
