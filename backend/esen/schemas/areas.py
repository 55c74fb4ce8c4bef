from typing import Annotated

from pydantic import ConfigDict, Field

from esen.models.areas import AreaTone
from esen.schemas.base import AreaId, Schema, constrain_text


class Inclusion(Schema):
    id: str
    name_tr: str
    name_en: str


class Area(Schema):
    id: str
    name_tr: str
    name_en: str
    icon: str
    tone: AreaTone
    inclusions: list[Inclusion]


Phrases = Annotated[list[Annotated[str, constrain_text(1, 2000)]], Field(default_factory=list)]


class AreaFile(Schema):
    """An area's TOML file. The matcher trains on the terms and examples of all languages."""

    model_config = ConfigDict(extra="forbid", alias_generator=None)

    id: AreaId
    position: int = Field(default=1000, ge=0, le=100_000)
    name_tr: Annotated[str, constrain_text(2, 60)]
    name_en: Annotated[str, constrain_text(2, 60)]
    icon: Annotated[str, constrain_text(1, 60)] = "medical-bag"
    tone: AreaTone = AreaTone.ACCENT
    inclusions: list[Inclusion] = Field(default_factory=list)
    terms: Phrases
    terms_tr: Phrases
    terms_en: Phrases
    examples: Phrases
    examples_tr: Phrases
    examples_en: Phrases
