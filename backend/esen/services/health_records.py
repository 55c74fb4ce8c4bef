"""Sync of water logs, medications and dose logs. Of two edits to a record, the later wins."""

from collections.abc import Sequence
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, case, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from esen.gateways.database import Queryable, Row
from esen.models.health_records import (
    DoseLog,
    HealthRecordKey,
    HealthRecordVersion,
    Medication,
    WaterLog,
)
from esen.models.users import User
from esen.schemas.base import Page
from esen.schemas.health_records import (
    ChangeNumber,
    HealthRecord,
    HealthRecordChange,
    TombstoneRecord,
)
from esen.services.queries import ColumnSelect, PagedQuery, PageRequest
from esen.services.transaction import Transaction

TABLES_BY_KIND: dict[str, type[HealthRecordKey]] = {
    "water_log": WaterLog,
    "medication": Medication,
    "dose_log": DoseLog,
}
USER_ID = bindparam("user_id", type_=Uuid)
RECORD_IDS = any_(bindparam("record_ids", type_=ARRAY(Uuid)))

VERSIONS = select(col(HealthRecordVersion.id), col(HealthRecordVersion.updated_at)).where(
    col(HealthRecordVersion.user_id) == USER_ID
)


def join_records(statement: ColumnSelect, table: type[HealthRecordKey]) -> ColumnSelect:
    return statement.outerjoin(
        table, and_(col(table.user_id) == USER_ID, col(table.id) == col(HealthRecordVersion.id))
    )


def select_changes() -> ColumnSelect:
    """One statement reads all kinds, so a concurrent commit cannot leave a gap in the feed."""
    kind = case(
        *((col(table.id).is_not(None), kind) for kind, table in TABLES_BY_KIND.items()),
        else_="tombstone",
    )
    statement = VERSIONS.add_columns(
        col(HealthRecordVersion.change_number),
        kind.label("kind"),
        func.coalesce(WaterLog.local_date, DoseLog.local_date).label("local_date"),
    )
    for table in TABLES_BY_KIND.values():
        names = [name for name in table.model_fields if name not in ("user_id", "id", "local_date")]
        statement = join_records(statement, table).add_columns(
            *(getattr(table, name) for name in names)
        )
    return statement.where(col(HealthRecordVersion.change_number) > bindparam("after"))


CHANGES = PagedQuery(
    select_changes(),
    col(HealthRecordVersion.change_number),
    descending=False,
    cursor_type=tuple[ChangeNumber],
)
LOCK_USER = select(col(User.id)).where(col(User.id) == USER_ID).with_for_update(key_share=True)
STORED_VERSIONS = VERSIONS.where(col(HealthRecordVersion.id) == RECORD_IDS)
DOSE_LOG_VERSIONS = join_records(VERSIONS, DoseLog).where(col(DoseLog.medication_id) == RECORD_IDS)
LAST_CHANGE_NUMBER = select(
    func.coalesce(func.max(HealthRecordVersion.change_number), 0).label("change_number")
).where(col(HealthRecordVersion.user_id) == USER_ID)


async def list_changes(
    database: Queryable, user_id: UUID, after: int, page: PageRequest
) -> Page[HealthRecordChange]:
    result = await CHANGES.fetch_page(database, page, user_id=user_id, after=after)
    items = [{"change_number": row["change_number"], "record": row} for row in result["items"]]
    return Page[HealthRecordChange].model_validate(result | {"items": items})


async def upsert_records(
    transaction: Transaction, user_id: UUID, records: Sequence[HealthRecord]
) -> None:
    # The lock makes one user's change numbers visible in increasing order.
    await transaction.fetch_all(LOCK_USER, user_id=user_id)
    newer_records = await filter_newer_records(transaction, user_id, records)
    await replace_records(transaction, user_id, newer_records)
    deleted_ids = [record.id for record in newer_records if record.kind == "tombstone"]
    if deleted_ids:
        await delete_dose_logs(transaction, user_id, deleted_ids)


async def filter_newer_records(
    transaction: Transaction, user_id: UUID, records: Sequence[HealthRecord]
) -> list[HealthRecord]:
    """A tie keeps the stored record, which makes a retry a no-op."""
    latest_by_id = {record.id: record for record in sorted(records, key=attrgetter("updated_at"))}
    rows = await transaction.fetch_all(
        STORED_VERSIONS, user_id=user_id, record_ids=list(latest_by_id)
    )
    for row in rows:
        if row["updated_at"] >= latest_by_id[row["id"]].updated_at:
            del latest_by_id[row["id"]]
    return list(latest_by_id.values())


async def delete_dose_logs(
    transaction: Transaction, user_id: UUID, medication_ids: list[UUID]
) -> None:
    rows = await transaction.fetch_all(
        DOSE_LOG_VERSIONS, user_id=user_id, record_ids=medication_ids
    )
    tombstones = [TombstoneRecord(kind="tombstone", **row) for row in rows]
    await replace_records(transaction, user_id, tombstones)


async def get_next_change_number(transaction: Transaction, user_id: UUID) -> int:
    """Follows the clock, so numbers issued after a database restore exceed every phone's."""
    [row] = await transaction.fetch_all(LAST_CHANGE_NUMBER, user_id=user_id)
    return max(int(row["change_number"]) + 1, int(transaction.now.timestamp() * 1000))


async def replace_records(
    transaction: Transaction, user_id: UUID, records: Sequence[HealthRecord]
) -> None:
    if not records:
        return
    first_change_number = await get_next_change_number(transaction, user_id)
    connection = await transaction.session.connection()
    record_keys = {"user_id": user_id, "record_ids": [record.id for record in records]}
    tables: list[type[HealthRecordKey]] = [HealthRecordVersion, *TABLES_BY_KIND.values()]
    for table in tables:
        statement = delete(table).where(col(table.user_id) == USER_ID, col(table.id) == RECORD_IDS)
        await connection.execute(statement, record_keys)

    rows = [
        record.model_dump(by_alias=False) | {"user_id": user_id, "change_number": change_number}
        for change_number, record in enumerate(records, first_change_number)
    ]
    await insert_rows(connection, HealthRecordVersion, rows)
    for kind, table in TABLES_BY_KIND.items():
        await insert_rows(connection, table, [row for row in rows if row["kind"] == kind])


async def insert_rows(
    connection: AsyncConnection, table: type[HealthRecordKey], rows: list[Row]
) -> None:
    if rows:
        values = [{name: row[name] for name in table.model_fields} for row in rows]
        await connection.execute(insert(table), values)
