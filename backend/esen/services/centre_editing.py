"""Changes to a centre's listing. None of them cancels or moves an appointment."""

from collections.abc import Collection
from typing import Any, TypeVar
from uuid import UUID

from sqlmodel import col, func, select

from esen.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from esen.models.areas import TreatmentArea
from esen.models.centres import Centre, CentrePhoto, Service, Staff
from esen.schemas.centre_editing import (
    CentreLocation,
    ClosedDatesUpdate,
    HoursUpdate,
    ServiceInput,
    StaffInput,
)
from esen.services.transaction import Transaction

MAX_ROW_COUNTS = {Service: 200, Staff: 100, CentrePhoto: 10}

RowT = TypeVar("RowT", Service, Staff, CentrePhoto)


async def lock_centre(transaction: Transaction, centre_id: UUID) -> Centre:
    """Serialises the edits of one centre. FOR NO KEY UPDATE does not block new bookings."""
    return await transaction.session.get_one(Centre, centre_id, with_for_update={"key_share": True})


async def get_own_row(
    transaction: Transaction, centre_id: UUID, table: type[RowT], row_id: UUID
) -> RowT:
    row = await transaction.session.get(table, row_id)
    if row is None or row.centre_id != centre_id:
        raise NotFoundError(f"{table.__name__} {row_id} not found")
    return row


async def require_capacity(transaction: Transaction, centre_id: UUID, table: type[RowT]) -> None:
    row_counts = await transaction.session.exec(
        select(func.count()).where(col(table.centre_id) == centre_id)
    )
    if row_counts.one() >= MAX_ROW_COUNTS[table]:
        message = f"A centre has at most {MAX_ROW_COUNTS[table]} {table.__name__} rows"
        raise ConflictError(message, ErrorCode.CENTRE_LIMIT_REACHED)


async def require_known_areas(transaction: Transaction, area_ids: Collection[str]) -> None:
    known_ids = set(await transaction.session.exec(select(col(TreatmentArea.id))))
    if unknown_ids := sorted(set(area_ids) - known_ids):
        raise InvalidInputError(f"areaIds {unknown_ids} are unknown", fields={"areaIds": "unknown"})


async def update_centre(
    transaction: Transaction,
    centre_id: UUID,
    update: CentreLocation | HoursUpdate | ClosedDatesUpdate,
) -> None:
    centre = await lock_centre(transaction, centre_id)
    centre.sqlmodel_update(update.model_dump(by_alias=False))


async def update_areas(transaction: Transaction, centre_id: UUID, area_ids: list[str]) -> None:
    centre = await lock_centre(transaction, centre_id)
    await require_known_areas(transaction, area_ids)
    service_area_ids = await transaction.session.exec(
        select(col(Service.area_id)).where(
            col(Service.centre_id) == centre_id, col(Service.archived_at).is_(None)
        )
    )
    if omitted_ids := sorted(set(service_area_ids) - set(area_ids)):
        message = f"areaIds omits {omitted_ids}, which have active services"
        raise InvalidInputError(message, fields={"areaIds": "has_services"})
    centre.area_ids = area_ids


async def save_service(
    transaction: Transaction, centre_id: UUID, service_id: UUID, values: ServiceInput
) -> None:
    centre = await lock_centre(transaction, centre_id)
    if values.area_id not in centre.area_ids:
        message = f"areaId {values.area_id!r} is not one of the centre's areas"
        raise InvalidInputError(message, fields={"areaId": "unknown"})
    await _save_row(transaction, centre_id, Service, service_id, values.model_dump(by_alias=False))


async def archive_service(transaction: Transaction, centre_id: UUID, service_id: UUID) -> None:
    await lock_centre(transaction, centre_id)
    service = await get_own_row(transaction, centre_id, Service, service_id)
    service.archived_at = service.archived_at or transaction.now


async def restore_service(transaction: Transaction, centre_id: UUID, service_id: UUID) -> None:
    """Also restores the service's area, if it was removed in the meantime."""
    centre = await lock_centre(transaction, centre_id)
    service = await get_own_row(transaction, centre_id, Service, service_id)
    service.archived_at = None
    if service.area_id not in centre.area_ids:
        centre.area_ids = [*centre.area_ids, service.area_id]


async def save_staff(
    transaction: Transaction, centre_id: UUID, staff_id: UUID, values: StaffInput
) -> None:
    await lock_centre(transaction, centre_id)
    await _save_row(transaction, centre_id, Staff, staff_id, values.model_dump(by_alias=False))


async def delete_staff(transaction: Transaction, centre_id: UUID, staff_id: UUID) -> None:
    await lock_centre(transaction, centre_id)
    await transaction.session.delete(await get_own_row(transaction, centre_id, Staff, staff_id))


async def _save_row(
    transaction: Transaction,
    centre_id: UUID,
    table: type[RowT],
    row_id: UUID,
    values: dict[str, Any],
) -> None:
    """The client chooses `row_id`, so a repeated call updates the row instead of adding one."""
    if await transaction.session.get(table, row_id) is None:
        await require_capacity(transaction, centre_id, table)
        await transaction.insert(table(id=row_id, centre_id=centre_id, **values))
    else:
        (await get_own_row(transaction, centre_id, table, row_id)).sqlmodel_update(values)
