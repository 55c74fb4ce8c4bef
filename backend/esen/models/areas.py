from datetime import datetime
from enum import StrEnum

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from esen.clock import get_utc_now
from esen.models.base import Table, create_enum_type


class AreaTone(StrEnum):
    ACCENT = "accent"
    VIOLET = "violet"
    ROSE = "rose"
    TEAL = "teal"
    SUCCESS = "success"
    WARNING = "warning"


class TreatmentArea(Table, table=True):
    id: str = Field(primary_key=True)
    position: int
    name_tr: str
    name_en: str
    icon: str = "medical-bag"
    tone: AreaTone = Field(default=AreaTone.ACCENT, sa_type=create_enum_type(AreaTone))
    # Each item has `id`, `name_tr` and `name_en`.
    inclusions: list[dict[str, str]] = Field(default_factory=list, sa_type=JSONB)
    terms: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    examples: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    updated_at: datetime = Field(default_factory=get_utc_now)
