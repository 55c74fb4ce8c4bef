import asyncio

from esen.errors import ServiceUnavailableError
from esen.gateways.matcher import AREA_IDS
from esen.models.users import Language
from esen.schemas.requests import SuggestedArea
from esen.services.runtime import Runtime

MATCH_TIMEOUT_SECONDS = 8

# A reason contains only the patient's words and these sentences, so it names no diagnosis.
REASON_TEMPLATES = {
    Language.TR: "Şikâyetinizde {quotes} geçiyor.",
    Language.EN: "You mentioned {quotes}.",
}
CONJUNCTIONS = {Language.TR: " ve ", Language.EN: " and "}


async def suggest_areas(runtime: Runtime, text: str, language: Language) -> list[SuggestedArea]:
    try:
        async with asyncio.timeout(MATCH_TIMEOUT_SECONDS):
            matches = await runtime.gateways.matcher.match(text)
    except TimeoutError as error:
        message = f"Matching exceeded the timeout of {MATCH_TIMEOUT_SECONDS} seconds"
        raise ServiceUnavailableError(message) from error
    current_area_ids = {row["id"] for row in await runtime.database.fetch_all(AREA_IDS)}
    return [
        SuggestedArea(area_id=match.area_id, reason=format_reason(match.quotes, language))
        for match in matches
        if match.area_id in current_area_ids
    ]


def format_reason(quotes: list[str], language: Language) -> str:
    joined_quotes = CONJUNCTIONS[language].join(f"“{quote}”" for quote in quotes)
    return REASON_TEMPLATES[language].format(quotes=joined_quotes)
