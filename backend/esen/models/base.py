import re
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Enum, literal_column
from sqlalchemy.orm import declared_attr
from sqlmodel import Field, SQLModel

from esen.clock import get_utc_now

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Table(SQLModel):
    """Base of every table. The table name is the class name in snake case."""

    # A logged validation error would otherwise contain health text.
    model_config = {"hide_input_in_errors": True}

    @declared_attr.directive
    def __tablename__(cls) -> str:  # noqa: N805
        return re.sub(r"(?<!^)(?=[A-Z])", "_", cls.__name__).lower()


class Entity(Table):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_utc_now)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Stores member values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def has_status(table: Any, *statuses: StrEnum) -> ColumnElement[bool]:
    """Inlines `statuses`: a generic plan cannot match a bound parameter to a partial index."""
    condition: ColumnElement[bool] = table.status.in_(
        [literal_column(f"'{status}'") for status in statuses]
    )
    return condition
