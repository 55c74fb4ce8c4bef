"""Reads the data files of the centre seed."""

import csv
import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).parent / "data"


class CentreRecord(BaseModel):
    name: str
    city: str
    district: str
    address: str
    lat: float
    lng: float
    areas: str
    language: str
    schedule: str
    price_factor: float
    rating: float
    review_count: int
    reply_minutes: int


def read_centre_records() -> list[CentreRecord]:
    with (DATA_DIRECTORY / "centres.csv").open(encoding="utf-8", newline="") as file:
        return [CentreRecord.model_validate(row) for row in csv.DictReader(file)]


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


CATALOGUE = read_toml("services.toml")
PEOPLE = read_toml("people.toml")
