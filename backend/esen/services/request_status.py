"""Statuses as of `now`. Expiry applies on read, before the job has stored it."""

from datetime import datetime

from sqlalchemy import and_, case, literal
from sqlmodel import col

from esen.errors import ConflictError, ErrorCode
from esen.models.requests import Offer, OfferStatus, QuoteRequest, RequestStatus
from esen.services.queries import NOW

ACTIVE_REQUEST_STATUSES = (RequestStatus.OPEN, RequestStatus.OFFERED)

# One comparison per status: an IN list would be expanded again on every execution.
HAS_ACTIVE_STATUS = (col(QuoteRequest.status) == RequestStatus.OPEN) | (
    col(QuoteRequest.status) == RequestStatus.OFFERED
)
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
