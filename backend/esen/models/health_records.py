"""Ids come from the phone, so each primary key includes the owner."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlmodel import Field

from esen.models.base import Table, create_enum_type
from esen.models.encrypted import EncryptedJson, EncryptedText


class DoseStatus(StrEnum):
    TAKEN = "taken"
    SKIPPED = "skipped"


class HealthRecordKey(Table):
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)


class HealthRecordVersion(HealthRecordKey, table=True):
    """The latest edit of a record. Without a row in one of the tables below, it is a tombstone."""

    __table_args__ = (Index(None, "user_id", "change_number", unique=True),)

    # From the editing phone's clock. It decides conflicts.
    updated_at: datetime
    # Increases in commit order for one user. It orders the change feed.
    change_number: int = Field(sa_type=BigInteger)


class WaterLog(HealthRecordKey, table=True):
    __table_args__ = (CheckConstraint("amount_ml BETWEEN 1 AND 2000", "amount"),)

    amount_ml: int
    logged_at: datetime
    local_date: date


class Medication(HealthRecordKey, table=True):
    __table_args__ = (CheckConstraint("end_date >= start_date", "date_order"),)

    name: str = Field(sa_type=EncryptedText)
    rxcui: str | None = Field(default=None, sa_type=EncryptedText)
    dose: str = Field(sa_type=EncryptedText)
    times: list[str] = Field(sa_type=EncryptedJson)
    start_date: date
    end_date: date | None = None
    active: bool


class DoseLog(HealthRecordKey, table=True):
    __table_args__ = (Index(None, "user_id", "medication_id"),)

    # Not a foreign key: a dose may arrive before its medication.
    medication_id: UUID
    local_date: date
    time: str = Field(sa_type=EncryptedText)
    status: DoseStatus = Field(sa_type=create_enum_type(DoseStatus))
