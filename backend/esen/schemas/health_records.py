from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from esen.models.health_records import DoseStatus
from esen.schemas.base import Instant, Schema, constrain_text

MAX_BATCH_SIZE = 100


def sort_distinct_times(times: list[str]) -> list[str]:
    if len(set(times)) != len(times):
        raise ValueError("times contains a duplicate")
    return sorted(times)


ChangeNumber = Annotated[int, Field(ge=0, lt=2**53)]
LocalDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class VersionedRecord(Schema):
    id: UUID
    updated_at: Instant


class WaterLogRecord(VersionedRecord):
    kind: Literal["water_log"]
    amount_ml: int = Field(ge=1, le=2000)
    logged_at: Instant
    local_date: LocalDate


class MedicationRecord(VersionedRecord):
    kind: Literal["medication"]
    name: Annotated[str, constrain_text(1, 120)]
    rxcui: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,10}$")] | None
    dose: Annotated[str, constrain_text(0, 60)]
    times: Annotated[
        list[LocalTime], Field(min_length=1, max_length=6), AfterValidator(sort_distinct_times)
    ]
    start_date: LocalDate
    end_date: LocalDate | None
    active: bool

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date is not None and self.end_date < self.start_date:
            raise ValueError("endDate is before startDate")
        return self


class DoseLogRecord(VersionedRecord):
    kind: Literal["dose_log"]
    medication_id: UUID
    local_date: LocalDate
    time: LocalTime
    status: DoseStatus


class TombstoneRecord(VersionedRecord):
    kind: Literal["tombstone"]


HealthRecord = Annotated[
    WaterLogRecord | MedicationRecord | DoseLogRecord | TombstoneRecord, Field(discriminator="kind")
]


class HealthRecordBatch(Schema):
    records: list[HealthRecord] = Field(max_length=MAX_BATCH_SIZE)


class HealthRecordChange(Schema):
    change_number: int
    record: HealthRecord
