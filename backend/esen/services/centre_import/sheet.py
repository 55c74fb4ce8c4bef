"""Finds the table in a CSV file as a spreadsheet saves it."""

import csv
import io
import re
import unicodedata
from dataclasses import dataclass

from esen.errors import InvalidInputError
from esen.text import fold_text

DELIMITERS = ";,\t"

# Each field's accepted headers: English, then Turkish. Weekday fields are their numbers.
HEADERS = {
    "name": ("centre", "merkez"),
    "city": ("city", "il", "şehir"),
    "district": ("district", "ilçe"),
    "address": ("address", "adres"),
    "lat": ("latitude", "enlem"),
    "lng": ("longitude", "boylam"),
    "1": ("monday", "pazartesi"),
    "2": ("tuesday", "salı"),
    "3": ("wednesday", "çarşamba"),
    "4": ("thursday", "perşembe"),
    "5": ("friday", "cuma"),
    "6": ("saturday", "cumartesi"),
    "0": ("sunday", "pazar"),
    "area_id": ("area", "alan"),
    "service": ("service", "hizmet"),
    "duration_min": ("minutes", "dakika"),
    "price_min": ("min price", "en düşük fiyat"),
    "price_max": ("max price", "en yüksek fiyat"),
    "currency": ("currency", "para birimi"),
}


def fold_label(text: str) -> str:
    """Ignores case, diacritics, spaces and punctuation."""
    return re.sub(r"[\W_]", "", fold_text(text))


FIELDS_BY_HEADER = {fold_label(name): field for field, names in HEADERS.items() for name in names}


@dataclass(frozen=True)
class SheetRow:
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: dict[str, str]


@dataclass(frozen=True)
class Sheet:
    # The header text of each field, as the file spells it.
    headers: dict[str, str]
    rows: list[SheetRow]


def read_sheet(csv_text: str) -> Sheet:
    """Skips title rows above the header, empty rows, repeated headers and unknown columns."""
    composed_text = unicodedata.normalize("NFC", csv_text)
    tables = [_split_rows(composed_text, delimiter) for delimiter in DELIMITERS]
    candidates = [(table, index) for table in tables for index in range(len(table))]
    if not candidates:
        raise InvalidInputError("The file is empty")
    table, header_index = max(candidates, key=lambda item: _count_headers(item[0][item[1]]))
    header = table[header_index]
    indexes = _find_column_indexes(header, header_index + 1)
    rows = []
    for number, cells in enumerate(table[header_index + 1 :], start=header_index + 2):
        if any(cells[len(header) :]):
            raise InvalidInputError(f"row {number}: it has more cells than the header")
        if any(cells) and cells != header:
            padded = cells + [""] * len(header)
            rows.append(
                SheetRow(number, {field: padded[index] for field, index in indexes.items()})
            )
    if not rows:
        raise InvalidInputError(f"The file has no rows below the header in row {header_index + 1}")
    return Sheet({field: header[index] for field, index in indexes.items()}, rows)


def _split_rows(csv_text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(io.StringIO(csv_text), delimiter=delimiter, skipinitialspace=True)
    try:
        return [[" ".join(cell.split()) for cell in cells] for cells in reader]
    except csv.Error as error:
        raise InvalidInputError(f"line {reader.line_num}: {error}") from error


def _count_headers(cells: list[str]) -> int:
    return sum(fold_label(cell) in FIELDS_BY_HEADER for cell in cells)


def _find_column_indexes(header: list[str], row_number: int) -> dict[str, int]:
    """Every column is required: a misspelt optional one would lose its values silently."""
    fields = [FIELDS_BY_HEADER.get(fold_label(cell)) for cell in header]
    problems = [
        f"row {row_number}: the header needs exactly one column {' or '.join(map(repr, names))}"
        for field, names in HEADERS.items()
        if fields.count(field) != 1
    ]
    if problems:
        raise InvalidInputError("\n".join(problems))
    return {field: fields.index(field) for field in HEADERS}
