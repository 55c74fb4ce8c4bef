"""The operator's actions on treatment areas, which are edited as TOML files."""

import tomllib

import tomli_w
from sqlalchemy import func, select
from sqlmodel import col

from esen.errors import InvalidInputError, NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.areas import TreatmentArea
from esen.services.areas import parse_area_file
from esen.services.transaction import Transaction

AREA_SUMMARIES = select(
    col(TreatmentArea.id),
    col(TreatmentArea.position),
    col(TreatmentArea.name_tr),
    col(TreatmentArea.name_en),
    func.cardinality(TreatmentArea.terms).label("terms"),
    func.cardinality(TreatmentArea.examples).label("examples"),
).order_by(col(TreatmentArea.position), col(TreatmentArea.id))


async def list_area_summaries(database: Queryable) -> list[Row]:
    return await database.fetch_all(AREA_SUMMARIES)


async def export_area(transaction: Transaction, area_id: str) -> str:
    area = await transaction.session.get(TreatmentArea, area_id)
    if area is None:
        raise NotFoundError(f"Area {area_id!r} does not exist")
    return tomli_w.dumps(area.model_dump(mode="json", exclude={"id", "updated_at"}))


async def save_area(transaction: Transaction, area_id: str, toml_content: bytes) -> None:
    try:
        area = parse_area_file(area_id, toml_content.decode("utf-8-sig"))
    except (UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise InvalidInputError(f"The area file is not UTF-8 TOML: {error}") from error
    await transaction.session.merge(area)
