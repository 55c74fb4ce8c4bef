"""Statuses as of `now`. Expiry applies on read, before the job has stored it."""

from datetime import datetime

from sqlalchemy import and_, case, literal
from sqlmodel import col

from esen.errors import ConflictError, ErrorCode
from esen.models.base import has_status
from esen.models.requests import Offer, OfferStatus, QuoteRequest, RequestStatus
from esen.services.queries import NOW

ACTIVE_REQUEST_STATUSES = (RequestStatus.OPEN, RequestStatus.OFFERED)

HAS_ACTIVE_STATUS = has_status(QuoteRequest, *ACTIVE_REQUEST_STATUSES)
IS_REQUEST_NOT_ENDED = has_status(QuoteRequest, *ACTIVE_REQUEST_STATUSES, RequestStatus.ACCEPTED)
IS_REQUEST_ACTIVE = and_(HAS_ACTIVE_STATUS, col(QuoteRequest.expires_at) > NOW)
IS_REQUEST_OVERDUE = and_(HAS_ACTIVE_STATUS, col(QuoteRequest.expires_at) <= NOW)
IS_OFFER_ACTIVE = and_(col(Offer.status) == OfferStatus.ACTIVE, col(Offer.expires_at) > NOW)
IS_OFFER_OVERDUE = and_(col(Offer.status) == OfferStatus.ACTIVE, col(Offer.expires_at) <= NOW)

CURRENT_REQUEST_STATUS = case(
    (IS_REQUEST_OVERDUE, literal(RequestStatus.EXPIRED.value)), else_=QuoteRequest.status
)
CURRENT_OFFER_STATUS = case(
    (IS_OFFER_OVERDUE, literal(OfferStatus.EXPIRED.value)), else_=Offer.status
)


def is_request_active(request: QuoteRequest, now: datetime) -> bool:
    return request.status in ACTIVE_REQUEST_STATUSES and request.expires_at > now


def require_active_request(request: QuoteRequest, now: datetime) -> None:
    if not is_request_active(request, now):
        raise ConflictError(f"Request {request.id} is not active", ErrorCode.REQUEST_NOT_ACTIVE)
