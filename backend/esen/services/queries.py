"""The read pattern: a module-level column select with bound parameters, paged by keyset.

A statement that is built once is compiled and prepared once, and its rows skip the ORM.
"""

import base64
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, Integer, Select, bindparam, select, tuple_
from sqlmodel import SQLModel

from esen.errors import InvalidInputError
from esen.gateways.database import Queryable, Row
from esen.schemas.base import Schema

# The application's clock, passed as the `now` parameter.
NOW = bindparam("now", type_=DateTime(timezone=True))

ColumnSelect = Select[*tuple[Any, ...]]


def select_fields(schema: type[Schema], table: type[SQLModel], **expressions: Any) -> ColumnSelect:
    """Selects the columns of `table` that `schema` names, and `expressions` under their keys."""
    columns = {
        name: getattr(table, name) for name in schema.model_fields if name in table.model_fields
    }
    labelled = (column.label(name) for name, column in (columns | expressions).items())
    return select(*labelled).select_from(table)


@dataclass(frozen=True)
class PageRequest:
    limit: int = 20
    cursor: str | None = None


class PagedQuery:
    """Pages `statement` by `sort_keys`, which must be unique together and match an index."""

    def __init__(
        self,
        statement: ColumnSelect,
        *sort_keys: Any,
        descending: bool = True,
        cursor_type: Any = tuple[AwareDatetime, UUID],
    ) -> None:
        self._key_names = [f"sort_key_{index}" for index in range(len(sort_keys))]
        self._cursor_adapter = TypeAdapter(cursor_type)
        named_keys = list(zip(self._key_names, sort_keys, strict=True))
        self._first_page = (
            statement.add_columns(*(key.label(name) for name, key in named_keys))
            .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
            .limit(bindparam("row_limit", type_=Integer))
        )
        position = tuple_(*sort_keys)
        cursor = tuple_(*(bindparam(name, type_=key.type) for name, key in named_keys))
        self._next_page = self._first_page.where(
            position < cursor if descending else position > cursor
        )

    async def fetch_page(self, database: Queryable, page: PageRequest, **parameters: Any) -> Row:
        """Returns `items` and `next_cursor`, ready for `Page[...].model_validate`."""
        statement = self._first_page
        if page.cursor is not None:
            statement = self._next_page
            parameters |= self._decode_cursor(page.cursor)
        rows = await database.fetch_all(statement, row_limit=page.limit + 1, **parameters)
        items = rows[: page.limit]
        next_cursor = self._encode_cursor(items[-1]) if len(rows) > page.limit else None
        return {"items": items, "next_cursor": next_cursor}

    def _encode_cursor(self, row: Row) -> str:
        keys = tuple(row[name] for name in self._key_names)
        return base64.urlsafe_b64encode(self._cursor_adapter.dump_json(keys)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            keys = self._cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("cursor is malformed", fields={"cursor": "invalid"}) from error
        return dict(zip(self._key_names, keys, strict=True))
