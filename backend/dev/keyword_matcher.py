import asyncio

from esen.gateways.classifier.area_match import AreaMatch

AREA_ID_BY_KEYWORD = {"tooth": "dental", "diş": "dental", "eye": "eye", "knee": "orthopaedics"}


class KeywordMatcher:
    """A predictable matcher for tests, which can be made to fail or to never answer."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.area_id_by_keyword = dict(AREA_ID_BY_KEYWORD)
        self.is_failing = False
        self.is_unresponsive = False

    def start(self) -> None:
        return None

    async def wait_until_ready(self) -> None:
        return None

    async def close(self) -> None:
        return None

    async def match(self, text: str) -> list[AreaMatch]:
        if self.is_failing:
            raise RuntimeError("is_failing is set")
        if self.is_unresponsive:
            await asyncio.Event().wait()
        keyword_by_area_id = {
            area_id: keyword
            for keyword, area_id in self.area_id_by_keyword.items()
            if keyword in text.lower()
        }
        return [AreaMatch(area_id, [keyword]) for area_id, keyword in keyword_by_area_id.items()]
