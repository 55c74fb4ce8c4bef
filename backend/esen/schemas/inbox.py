from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from esen.models.requests import OfferStatus, TargetStatus
from esen.schemas.attachments import AttachmentSummary
from esen.schemas.base import Schema
from esen.schemas.offers import OfferDetail

InboxAction = Literal["send_offer", "decline"]


class InboxSegment(StrEnum):
    NEW = "new"
    OFFERED = "offered"
    CLOSED = "closed"


class InboxItem(Schema):
    """A request as one centre sees it. The nullable patient fields are null once access ends."""

    id: UUID = Field(description="The request's id.")
    area_id: str
    status: TargetStatus
    offer_status: OfferStatus | None = Field(description="Status of this centre's latest offer.")
    created_at: datetime
    expires_at: datetime
    seen_at: datetime | None
    has_access: bool
    patient_id: UUID | None
    patient_name: str | None
    patient_age: int | None
    patient_city: str | None
    complaint: str | None
    attachment_count: int | None


class InboxCounts(Schema):
    new_count: int
    offered_count: int


class InboxDetail(InboxItem):
    attachments: list[AttachmentSummary]
    offer: OfferDetail | None
    centre_date: date = Field(description="Today in the centre's time zone; day 0 of daysValid.")
    max_valid_until: date
    allowed_actions: list[InboxAction]
