from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from esen.models.appointments import AppointmentStatus, ClosureCause
from esen.models.centres import Currency
from esen.schemas.base import Schema, constrain_text

Reason = Annotated[str, constrain_text(1, 300)]
InstallationId = Annotated[str, constrain_text(1, 100)]


class AppointmentAction(StrEnum):
    CONFIRM = "confirm"
    DECLINE = "decline"
    CANCEL = "cancel"
    COMPLETE = "complete"
    MARK_NO_SHOW = "mark_no_show"
    RESCHEDULE = "reschedule"
    ADD_TO_CALENDAR = "add_to_calendar"
    REVIEW = "review"


class AppointmentSegment(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class LinkedAppointment(Schema):
    id: UUID
    local_date: date
    local_time: str


class AppointmentView(Schema):
    """An appointment as its patient or its centre sees it. `local` means the centre's time zone."""

    id: UUID
    status: AppointmentStatus
    closure_cause: ClosureCause | None
    allowed_actions: list[AppointmentAction]
    is_slot_taken: bool = Field(description="A confirmed appointment overlaps this requested one.")

    starts_at: datetime
    ends_at: datetime
    local_date: date
    local_time: str
    local_end_time: str
    created_at: datetime
    confirmed_at: datetime | None
    closed_at: datetime | None

    note: str
    decline_reason: str | None
    cancel_reason: str | None

    centre_id: UUID
    centre_name: str
    centre_city: str
    centre_district: str
    centre_address: str
    centre_lat: float
    centre_lng: float

    patient_id: UUID
    patient_name: str
    patient_age: int | None
    patient_city: str

    service_id: UUID
    service_name: str
    area_id: str
    offer_id: UUID | None
    open_offer_id: UUID | None = Field(description="`offerId`, if it can be booked again.")
    price_min: Decimal | None = Field(description="From the offer if any, else from the service.")
    price_max: Decimal | None
    currency: Currency

    replaces: LinkedAppointment | None = Field(
        description="The upcoming appointment that confirming this one would cancel."
    )
    replacement: LinkedAppointment | None = Field(
        description="The appointment that has replaced this one, or awaits confirmation to."
    )

    review_rating: int | None
    review_text: str | None
    calendar_event_id: str | None
    calendar_installation_id: str | None


class AppointmentDecline(Schema):
    reason: Reason


class AppointmentCancellation(Schema):
    reason: Reason | None = Field(default=None, description="Required from staff.")


class CalendarEventLink(Schema):
    event_id: Annotated[str, constrain_text(1, 500)]
    installation_id: InstallationId


class ReviewCreation(Schema):
    rating: int = Field(ge=1, le=5)
    text: Annotated[str, constrain_text(0, 500)] = ""


class CalendarDay(Schema):
    local_date: date
    appointment_count: int
    pending_count: int = Field(description="Appointments that await an answer or an outcome.")


class CalendarWeek(Schema):
    today: date
    days: list[CalendarDay] = Field(description="Monday to Sunday.")


class AwaitingCount(Schema):
    count: int
