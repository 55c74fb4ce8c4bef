from esen.models.areas import AreaTone
from esen.schemas.base import Schema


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
