from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime

from esen.models.centres import Currency
from esen.schemas.base import Schema, constrain_text


class BookableService(Schema):
    id: UUID
    area_id: str
    name: str
    duration_min: int
    price_min: Decimal | None
    price_max: Decimal | None
    currency: Currency


class BookableOffer(Schema):
    area_id: str
    price_min: Decimal
    price_max: Decimal
    currency: Currency


class BookingOptions(Schema):
    centre_name: str
    centre_city: str
    centre_address: str
    services: list[BookableService]
    offer: BookableOffer | None


class Slot(Schema):
    starts_at: datetime
    local_time: str


class SlotDay(Schema):
    """Dates and times are in the centre's time zone. A slot is listed on the date it starts."""

    local_date: date
    is_open: bool
    slots: list[Slot]


class SlotCalendar(Schema):
    days: list[SlotDay]


class AppointmentCreation(Schema):
    client_id: UUID
    service_id: UUID
    starts_at: AwareDatetime
    note: Annotated[str, constrain_text(0, 500)] = ""
    offer_id: UUID | None = None
    replaces_appointment_id: UUID | None = None
