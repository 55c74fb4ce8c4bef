"""Turns sheet rows into validated centres, and collects every problem by row and column."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from esen.errors import InvalidInputError
from esen.models.centres import Currency
from esen.schemas.base import Schema
from esen.schemas.centre_editing import CentreDetails, HoursUpdate, ServiceInput
from esen.services.centre_import import cells
from esen.services.centre_import.sheet import Sheet, SheetRow, fold_label

SchemaT = TypeVar("SchemaT", bound=Schema)
CentreKey = tuple[str, ...]

WEEKDAYS = tuple("1234560")
KEY_FIELDS = ("name", "city", "district")
CENTRE_PARSERS: dict[str, Callable[[str], Any]] = {
    **dict.fromkeys(("name", "city", "district", "address"), str),
    "lat": partial(cells.parse_degrees, bounds=cells.LATITUDE_RANGE),
    "lng": partial(cells.parse_degrees, bounds=cells.LONGITUDE_RANGE),
    **dict.fromkeys(WEEKDAYS, cells.parse_intervals),
}


@dataclass(frozen=True)
class CentreRecord:
    details: CentreDetails
    hours: HoursUpdate
    services: list[ServiceInput]


def get_centre_key(*name_city_district: str) -> CentreKey:
    return tuple(map(fold_label, name_city_district))


@dataclass
class RecordParser:
    sheet: Sheet
    area_ids_by_label: dict[str, str]
    existing_keys: set[CentreKey]
    # Keyed by row number and field, so that a cell reports only its first problem.
    _problems: dict[tuple[int, str], str] = field(default_factory=dict)

    def parse_records(self) -> list[CentreRecord]:
        records = [self._parse_centre(rows) for rows in self._group_rows()]
        if self._problems:
            ordered = sorted(self._problems.items(), key=lambda item: item[0][0])
            raise InvalidInputError("\n".join(message for _, message in ordered))
        return [record for record in records if record is not None]

    def _group_rows(self) -> list[list[SheetRow]]:
        """A row without a centre name continues the row above, as merged cells are saved."""
        groups: dict[CentreKey, list[SheetRow]] = {}
        key: CentreKey = ()
        for row in self.sheet.rows:
            row_key = get_centre_key(*(row.cells[name] for name in KEY_FIELDS))
            repeats_name_only = row_key[:1] == key[:1] and not any(row_key[1:])
            if row.cells["name"] and not repeats_name_only:
                key = row_key
            if key in self.existing_keys and key not in groups:
                self._report(row, "name", "this centre already exists in this city and district")
            groups.setdefault(key, []).append(row)
        return list(groups.values())

    def _parse_centre(self, rows: list[SheetRow]) -> CentreRecord | None:
        first_row = rows[0]
        values = {
            name: self._parse(first_row, name, parse) for name, parse in CENTRE_PARSERS.items()
        }
        for row in rows[1:]:
            self._check_repeated_cells(row, first_row, values)
        services = self._parse_services(rows)
        # A placeholder area keeps an invalid service from being reported twice.
        area_ids = [service.area_id for service in services] or ["unknown"]
        details = self._validate(first_row, CentreDetails, values | {"area_ids": area_ids})
        week = {day: values[day] or [] for day in WEEKDAYS}
        hours = self._validate(first_row, HoursUpdate, {"hours": week})
        return CentreRecord(details, hours, services) if details and hours else None

    def _check_repeated_cells(
        self, row: SheetRow, first_row: SheetRow, values: dict[str, Any]
    ) -> None:
        for name, parse in CENTRE_PARSERS.items():
            label = fold_label(row.cells[name])
            is_repeated = label in ("", fold_label(first_row.cells[name]))
            if not is_repeated and self._parse(row, name, parse) != values[name]:
                self._report(row, name, f"differs from this centre's row {first_row.number}")

    def _parse_services(self, rows: list[SheetRow]) -> list[ServiceInput]:
        services: dict[tuple[str, str], ServiceInput] = {}
        for row in rows:
            currency = self._parse(row, "currency", cells.parse_currency) or Currency.TRY
            parse_price = partial(cells.parse_price, currency=currency)
            values = {
                "name": row.cells["service"],
                "area_id": self._parse(row, "area_id", self._find_area_id),
                "duration_min": self._parse(row, "duration_min", cells.parse_minutes),
                "price_min": self._parse(row, "price_min", parse_price),
                "price_max": self._parse(row, "price_max", parse_price),
                "currency": currency,
            }
            if service := self._validate(row, ServiceInput, values):
                key = (service.area_id, fold_label(service.name))
                if services.setdefault(key, service) is not service:
                    self._report(row, "service", "this centre already has this service")
        return list(services.values())

    def _find_area_id(self, text: str) -> str:
        if fold_label(text) not in self.area_ids_by_label:
            raise ValueError("expected an id or name from `esen areas list`")
        return self.area_ids_by_label[fold_label(text)]

    def _parse(self, row: SheetRow, name: str, parse: Callable[[str], Any]) -> Any:
        try:
            return parse(row.cells[name])
        except ValidationError:
            self._report(row, name, "expected two different times from 00:00 to 24:00")
        except ValueError as error:
            self._report(row, name, str(error))
        return None

    def _validate(self, row: SheetRow, schema: type[SchemaT], values: Any) -> SchemaT | None:
        try:
            return schema.model_validate(values)
        except ValidationError as error:
            for item in error.errors():
                name = to_snake(str(item["loc"][-1]))
                if name == "hours":
                    name = str(item["ctx"]["weekday"])
                elif name == "name" and schema is ServiceInput:
                    name = "service"
                self._report(row, name if name in row.cells else "area_id", item["msg"])
            return None

    def _report(self, row: SheetRow, name: str, message: str) -> None:
        location = f"row {row.number}, column {self.sheet.headers[name]!r}"
        self._problems.setdefault((row.number, name), f"{location}: {row.cells[name]!r}: {message}")
