from uuid import uuid4

from sqlalchemy import select
from sqlmodel import col

from esen.gateways.database import Row
from esen.models.centres import Centre
from esen.services.area_administration import list_area_summaries
from esen.services.centre_administration import create_centre
from esen.services.centre_editing import save_service, update_centre
from esen.services.centre_import.records import CentreRecord, RecordParser, get_centre_key
from esen.services.centre_import.sheet import fold_label, read_sheet
from esen.services.transaction import Transaction


async def import_centres(transaction: Transaction, csv_text: str, is_dry_run: bool) -> list[Row]:
    """Returns one row for each service, as it was understood. A dry run writes and rolls back."""
    records = await _parse_records(transaction, csv_text)
    for record in records:
        centre = await create_centre(transaction, record.details)
        await update_centre(transaction, centre.id, record.hours)
        for service in record.services:
            await save_service(transaction, centre.id, uuid4(), service)
    if is_dry_run:
        await transaction.session.rollback()
    return [row for record in records for row in _describe_services(record)]


async def _parse_records(transaction: Transaction, csv_text: str) -> list[CentreRecord]:
    area_ids_by_label = {
        fold_label(area[name]): area["id"]
        for area in await list_area_summaries(transaction)
        for name in ("id", "name_tr", "name_en")
    }
    centres = await transaction.fetch_all(
        select(col(Centre.name), col(Centre.city), col(Centre.district))
    )
    existing_keys = {get_centre_key(*centre.values()) for centre in centres}
    return RecordParser(read_sheet(csv_text), area_ids_by_label, existing_keys).parse_records()


def _describe_services(record: CentreRecord) -> list[Row]:
    details = record.details
    centre = {
        "centre": ", ".join(filter(None, (details.name, details.district, details.city))),
        "position": f"{details.lat} {details.lng}",
        "open_days": len(record.hours.hours),
    }
    return [centre | service.model_dump(by_alias=False) for service in record.services]
