import tomllib
from importlib.resources import files
from typing import Annotated

from pydantic import Field
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.errors import InvalidInputError
from esen.gateways.database import Queryable
from esen.models.areas import TreatmentArea
from esen.schemas.areas import Area, AreaFile
from esen.schemas.base import AreaId, Page
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.transaction import Transaction

AREA_FIELDS = select_fields(Area, TreatmentArea)
AREAS = PagedQuery(
    AREA_FIELDS,
    TreatmentArea.position,
    TreatmentArea.id,
    descending=False,
    cursor_type=tuple[Annotated[int, Field(ge=-(2**31), lt=2**31)], AreaId],
)


async def list_areas(database: Queryable, page: PageRequest) -> Page[Area]:
    return Page[Area].model_validate(await AREAS.fetch_page(database, page))


async def get_area(database: Queryable, area_id: str) -> Area:
    row = await database.fetch_one(AREA_FIELDS.where(col(TreatmentArea.id) == area_id))
    if row is None:
        raise InvalidInputError(f"areaId {area_id!r} is unknown", fields={"areaId": "unknown"})
    return Area.model_validate(row)


def parse_area_file(area_id: str, toml_text: str) -> TreatmentArea:
    area_file = AreaFile.model_validate(tomllib.loads(toml_text) | {"id": area_id})
    values = area_file.model_dump(by_alias=False)
    for name in ("terms", "examples"):
        values[name] += values.pop(f"{name}_tr") + values.pop(f"{name}_en")
    return TreatmentArea(**values)


def load_bundled_areas() -> list[TreatmentArea]:
    paths = sorted(files("esen").joinpath("data", "areas").iterdir(), key=lambda path: path.name)
    return [
        parse_area_file(path.name.removesuffix(".toml"), path.read_text(encoding="utf-8"))
        for path in paths
    ]


async def install_bundled_areas(transaction: Transaction) -> None:
    """Inserts the bundled areas that are missing, and keeps an operator's edits."""
    for area in load_bundled_areas():
        await transaction.session.exec(
            insert(TreatmentArea).values(area.model_dump()).on_conflict_do_nothing()
        )
