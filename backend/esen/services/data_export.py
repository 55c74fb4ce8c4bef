"""A patient's records and files as one ZIP archive, streamed so that no plaintext reaches disk."""

import asyncio
from collections.abc import AsyncIterator
from io import RawIOBase
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlmodel import SQLModel, col

from esen.gateways.database import Queryable, Row
from esen.gateways.file_storage import FileStorage
from esen.models.attachments import Attachment
from esen.models.centres import Centre, Service
from esen.services.owned_rows import build_attachment_filter, build_cascade_filter
from esen.services.rate_limits import enforce_hourly_limit
from esen.services.runtime import Runtime

EXPORTS_PER_HOUR = 10
INTERNAL_TABLES = {"user_session", "health_record_version"}
INTERNAL_COLUMNS = {"client_id", "push_token", "storage_key"}


class _ChunkBuffer(RawIOBase):
    """Unseekable, which makes `ZipFile` write each entry once and never rewind."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def drain(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def export_patient_data(runtime: Runtime, patient_id: UUID) -> AsyncIterator[bytes]:
    """Reads the rows before returning, so that a failure is still an error response."""
    await enforce_hourly_limit(runtime.database, "export", str(patient_id), EXPORTS_PER_HOUR)
    tables = await _fetch_tables(runtime.database, patient_id)
    return _stream_archive(runtime.gateways.file_storage, tables)


async def _fetch_tables(database: Queryable, patient_id: UUID) -> dict[str, list[Row]]:
    tables = {
        table.name: await database.fetch_all(select(table).where(row_filter))
        for table in SQLModel.metadata.sorted_tables
        if table.name not in INTERNAL_TABLES
        and (row_filter := build_cascade_filter(table, patient_id)) is not None
    }
    attachments = await database.fetch_all(
        select(Attachment).where(build_attachment_filter(patient_id))
    )
    tables["attachment"] = [
        row | {"path": f"files/{row['id']}/{row['file_name']}"} for row in attachments
    ]
    # The names behind the ids in the patient's rows.
    for name, model in (("centre", Centre), ("service", Service)):
        ids = {row.get(f"{name}_id") for rows in tables.values() for row in rows}
        tables[name] = await database.fetch_all(
            select(col(model.id), col(model.name)).where(col(model.id).in_(ids - {None}))
        )
    return tables


async def _stream_archive(
    file_storage: FileStorage, tables: dict[str, list[Row]]
) -> AsyncIterator[bytes]:
    buffer = _ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        await asyncio.to_thread(_write_records, archive, tables)
        yield buffer.drain()
        for attachment in tables["attachment"]:
            content = await file_storage.read(attachment["storage_key"])
            await asyncio.to_thread(archive.writestr, attachment["path"], content)
            yield buffer.drain()
    yield buffer.drain()


def _write_records(archive: ZipFile, tables: dict[str, list[Row]]) -> None:
    for name, rows in tables.items():
        records = [
            {to_camel(key): value for key, value in row.items() if key not in INTERNAL_COLUMNS}
            for row in rows
        ]
        archive.writestr(f"records/{name}.json", to_json(records, indent=2), ZIP_DEFLATED)
