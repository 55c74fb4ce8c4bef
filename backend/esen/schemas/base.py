from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from esen.errors import ErrorCode

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """Base of every wire type: camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        # A logged validation error would otherwise contain health text.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Lengths count code points after trimming. PostgreSQL text cannot contain NUL."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


AreaId = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]{0,39}$")]
# The bounds keep conversion to UTC inside the range of `datetime`.
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
Price = Annotated[Decimal, Field(ge=0, max_digits=12, decimal_places=2)]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = Field(
        default=None, description="Dotted path of each invalid field, mapped to the violated rule."
    )


def get_field_values(schema: Schema) -> dict[str, Any]:
    """Returns the fields that the client sent, keyed by column name."""
    return schema.model_dump(by_alias=False, exclude_unset=True)
