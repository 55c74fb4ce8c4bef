from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from esen.models.requests import RequestStatus, TargetStatus
from esen.schemas.attachments import AttachmentSummary
from esen.schemas.base import AreaId, Schema, constrain_text
from esen.schemas.offers import OfferDetail

MAX_CENTRES_PER_REQUEST = 10

Complaint = Annotated[str, constrain_text(20, 1000)]
CentreIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_CENTRES_PER_REQUEST)]
RequestAction = Literal["cancel", "add_centres", "book", "request_again"]


class SuggestedArea(Schema):
    area_id: AreaId
    reason: Annotated[str, constrain_text(0, 300)]


class RequestCreation(Schema):
    client_id: UUID
    complaint: Complaint
    area_id: AreaId
    suggested_areas: list[SuggestedArea] = Field(default=[], max_length=3)
    attachment_ids: list[UUID] = Field(default=[], max_length=5)
    centre_ids: CentreIds


class CentreAddition(Schema):
    centre_ids: CentreIds


class RequestSummary(Schema):
    id: UUID
    complaint: str
    area_id: str
    status: RequestStatus
    created_at: datetime
    expires_at: datetime
    centre_count: int
    offer_count: int


class RequestCounts(Schema):
    offered_count: int = Field(description="Active requests with an offer that can be accepted.")


class TargetCentre(Schema):
    """A centre that received the request, and its answer so far."""

    id: UUID
    name: str
    city: str
    district: str
    lat: float
    lng: float
    rating_avg: float | None
    review_count: int
    status: TargetStatus
    seen_at: datetime | None
    revoked_at: datetime | None


class RequestDetail(RequestSummary):
    suggested_areas: list[SuggestedArea]
    attachments: list[AttachmentSummary]
    centres: list[TargetCentre]
    offers: list[OfferDetail] = Field(description="Each centre's latest offer, unless withdrawn.")
    allowed_actions: list[RequestAction]
