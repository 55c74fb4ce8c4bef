"""The read pattern: a module-level column select with bound parameters, paged by keyset.

A statement that is built once is compiled and prepared once, and its rows skip the ORM.
"""

import base64
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Select,
    bindparam,
    literal_column,
    select,
    tuple_,
)
from sqlmodel import SQLModel

from esen.errors import InvalidInputError
from esen.gateways.database import Queryable, Row
from esen.schemas.base import Instant, Schema

# The application's clock, passed as the `now` parameter.
NOW = bindparam("now", type_=DateTime(timezone=True))

STATEMENT_CACHE_SIZE = 8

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
        cursor_type: Any = tuple[Instant, UUID],
    ) -> None:
        self._key_names = [f"sort_key_{index}" for index in range(len(sort_keys))]
        self._cursor_adapter = TypeAdapter(cursor_type)
        named_keys = list(zip(self._key_names, sort_keys, strict=True))
        self._sort_order = [key.desc() if descending else key.asc() for key in sort_keys]
        self._statement = statement.add_columns(*(key.label(name) for name, key in named_keys))
        position = tuple_(*sort_keys)
        cursor = tuple_(*(bindparam(name, type_=key.type) for name, key in named_keys))
        self._is_after_cursor = position < cursor if descending else position > cursor
        self._get_statement = lru_cache(STATEMENT_CACHE_SIZE)(self._build_statement)

    async def fetch_page(self, database: Queryable, page: PageRequest, **parameters: Any) -> Row:
        """Returns `items` and `next_cursor`, ready for `Page[...].model_validate`."""
        statement = self._get_statement(page.limit + 1, page.cursor is not None)
        if page.cursor is not None:
            parameters |= self._decode_cursor(page.cursor)
        rows = await database.fetch_all(statement, **parameters)
        items = rows[: page.limit]
        if len(rows) <= page.limit:
            return {"items": items, "next_cursor": None}
        last_keys = (items[-1][name] for name in self._key_names)
        return {"items": items, "next_cursor": self.encode_cursor(*last_keys)}

    def encode_cursor(self, *sort_key_values: Any) -> str:
        return base64.urlsafe_b64encode(self._cursor_adapter.dump_json(sort_key_values)).decode()

    def _build_statement(self, row_limit: int, has_cursor: bool) -> ColumnSelect:
        statement = self._statement.where(self._is_after_cursor) if has_cursor else self._statement
        # With a bound LIMIT, PostgreSQL overestimates the generic plan and plans every execution.
        return self._sort_and_limit(statement, literal_column(f"{row_limit:d}", Integer))

    def _sort_and_limit(
        self, statement: ColumnSelect, row_limit: ColumnElement[int]
    ) -> ColumnSelect:
        return statement.order_by(*self._sort_order).limit(row_limit)

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            keys = self._cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("cursor is malformed", fields={"cursor": "invalid"}) from error
        return dict(zip(self._key_names, keys, strict=True))
