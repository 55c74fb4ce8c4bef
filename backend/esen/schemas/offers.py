from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from esen.models.centres import Currency
from esen.models.requests import OfferStatus
from esen.schemas.base import Price, Schema, constrain_text

OfferAction = Literal["accept", "withdraw"]


class OfferCreation(Schema):
    client_id: UUID
    price_min: Annotated[Price, Field(gt=0)]
    price_max: Price
    currency: Currency
    days_valid: int = Field(ge=1, le=14, description="Capped at the request's expiry.")
    note: Annotated[str, constrain_text(0, 500)] = ""
    inclusion_ids: list[Annotated[str, constrain_text(1, 60)]] = Field(default=[], max_length=30)

    @field_validator("price_max")
    @classmethod
    def check_price_order(cls, price_max: Decimal, info: ValidationInfo) -> Decimal:
        if price_max < info.data.get("price_min", 0):
            raise ValueError("priceMax is less than priceMin")
        return price_max


class OfferDetail(Schema):
    id: UUID
    request_id: UUID
    centre_id: UUID
    price_min: Decimal
    price_max: Decimal
    currency: Currency
    valid_until: date
    note: str
    inclusion_ids: list[str]
    status: OfferStatus
    created_at: datetime
    allowed_actions: list[OfferAction]
