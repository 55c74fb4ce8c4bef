"""Re-encrypts stored data. Each ciphertext names its key, so a run needs no saved position."""

from collections.abc import AsyncIterator, Awaitable, Callable
from functools import partial
from typing import Any, NamedTuple

from sqlalchemy import (
    Column,
    ColumnElement,
    LargeBinary,
    bindparam,
    func,
    select,
    true,
    tuple_,
    type_coerce,
    update,
)

from esen.gateways.database import Row
from esen.models.attachments import Attachment
from esen.models.base import Table
from esen.models.centres import CentrePhoto
from esen.models.encrypted import EncryptedJson, EncryptedText
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction, open_transaction

COLUMN_BATCH_SIZE = 1000
FILE_BATCH_SIZE = 20

BatchHandler = Callable[[Transaction, list[Row]], Awaitable[None]]


class RotationProgress(NamedTuple):
    source: str
    done_count: int
    total_count: int


def list_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in Table.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedText | EncryptedJson)
    ]


async def rotate_keys(runtime: Runtime) -> AsyncIterator[RotationProgress]:
    """Yields after each committed batch. Servers can keep running."""
    prefix = runtime.gateways.key_ring.active_prefix
    for column in list_encrypted_columns():
        has_old_key = func.substr(type_coerce(column, LargeBinary), 1, len(prefix)) != prefix
        handler = partial(_rewrite_column, column)
        async for progress in _process_rows(
            runtime, column, has_old_key, COLUMN_BATCH_SIZE, handler
        ):
            yield progress
    for model in (Attachment, CentrePhoto):
        column = Table.metadata.tables[str(model.__tablename__)].c.storage_key
        async for progress in _process_rows(
            runtime, column, true(), FILE_BATCH_SIZE, _rewrite_files
        ):
            yield progress


async def _process_rows(
    runtime: Runtime,
    column: Column[Any],
    condition: ColumnElement[bool],
    batch_size: int,
    handle_batch: BatchHandler,
) -> AsyncIterator[RotationProgress]:
    """Locks the matching rows in key order. Each row has its key columns and `stored_value`."""
    keys = list(column.table.primary_key)
    count = select(func.count().label("count")).select_from(column.table).where(condition)
    [total] = await runtime.database.fetch_all(count)
    first_batch = (
        select(*(key.label(f"key_{key.name}") for key in keys), column.label("stored_value"))
        .where(condition)
        .order_by(*keys)
        .limit(batch_size)
        .with_for_update(key_share=True)
    )
    batch, done_count = first_batch, 0
    while True:
        async with open_transaction(runtime) as transaction:
            rows = await transaction.fetch_all(batch)
            if not rows:
                return
            await handle_batch(transaction, rows)
        done_count += len(rows)
        yield RotationProgress(str(column), done_count, total["count"])
        last_key = tuple(rows[-1][f"key_{key.name}"] for key in keys)
        batch = first_batch.where(tuple_(*keys) > last_key)


async def _rewrite_column(column: Column[Any], transaction: Transaction, rows: list[Row]) -> None:
    # The column type decrypted `stored_value` on read, and encrypts it with the active key here.
    statement = (
        update(column.table)
        .where(*(key == bindparam(f"key_{key.name}") for key in column.table.primary_key))
        .values({column: bindparam("stored_value")})
    )
    await (await transaction.session.connection()).execute(statement, rows)


async def _rewrite_files(transaction: Transaction, rows: list[Row]) -> None:
    for row in rows:
        await transaction.runtime.gateways.file_storage.reencrypt(row["stored_value"])
