from fastapi import APIRouter

from esen.routes.dependencies import ConsentingPatientDep, LanguageDep, RuntimeDep
from esen.schemas.matching import MatchInput
from esen.schemas.requests import SuggestedArea
from esen.services import matching

router = APIRouter(tags=["matching"])


@router.post("/match")
async def match_complaint(
    body: MatchInput, _patient: ConsentingPatientDep, runtime: RuntimeDep, language: LanguageDep
) -> list[SuggestedArea]:
    """Returns up to three treatment areas, best first. Off-topic text gets an empty list."""
    return await matching.suggest_areas(runtime, body.text, language)
