"""The patient's view of their requests."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.appointments import Appointment, AppointmentStatus
from esen.models.centres import Centre
from esen.models.requests import Offer, OfferStatus, QuoteRequest, RequestStatus, RequestTarget
from esen.schemas.base import Page
from esen.schemas.offers import OfferDetail
from esen.schemas.requests import (
    MAX_CENTRES_PER_REQUEST,
    RequestAction,
    RequestCounts,
    RequestDetail,
    RequestSummary,
    TargetCentre,
)
from esen.services.attachments import list_request_attachments
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.request_access import IS_OWN_REQUEST
from esen.services.request_status import (
    ACTIVE_REQUEST_STATUSES,
    CURRENT_OFFER_STATUS,
    CURRENT_REQUEST_STATUS,
    IS_OFFER_ACTIVE,
    IS_REQUEST_ACTIVE,
)

OWN_REQUESTS = select_fields(RequestSummary, QuoteRequest, status=CURRENT_REQUEST_STATUS).where(
    IS_OWN_REQUEST
)
REQUESTS = PagedQuery(OWN_REQUESTS, QuoteRequest.created_at, QuoteRequest.id)

HAS_VISIT = exists().where(
    col(Offer.request_id) == QuoteRequest.id,
    col(Appointment.offer_id) == Offer.id,
    col(Appointment.status).in_(
        [AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED]
    ),
)
REQUEST = OWN_REQUESTS.add_columns(
    col(QuoteRequest.suggested_areas), HAS_VISIT.label("has_visit")
).where(col(QuoteRequest.id) == bindparam("request_id"))

TARGET_CENTRES = (
    select_fields(
        TargetCentre,
        Centre,
        status=RequestTarget.status,
        seen_at=RequestTarget.seen_at,
        revoked_at=RequestTarget.revoked_at,
    )
    .join(RequestTarget)
    .where(col(RequestTarget.request_id) == bindparam("request_id"))
    .order_by(col(RequestTarget.created_at), col(Centre.name))
)

OFFER_FIELDS = select_fields(OfferDetail, Offer, status=CURRENT_OFFER_STATUS)
CURRENT_OFFERS = (
    OFFER_FIELDS.join(RequestTarget, col(RequestTarget.latest_offer_id) == Offer.id)
    .where(
        col(RequestTarget.request_id) == bindparam("request_id"),
        col(Offer.status) != OfferStatus.WITHDRAWN,
    )
    .order_by(col(Offer.created_at))
)

REQUEST_COUNTS = select(func.count().label("offered_count")).where(
    IS_OWN_REQUEST,
    IS_REQUEST_ACTIVE,
    exists().where(col(Offer.request_id) == QuoteRequest.id, IS_OFFER_ACTIVE),
)


async def list_requests(
    database: Queryable, patient_id: UUID, page: PageRequest
) -> Page[RequestSummary]:
    rows = await REQUESTS.fetch_page(database, page, patient_id=patient_id, now=get_utc_now())
    return Page[RequestSummary].model_validate(rows)


async def count_requests(database: Queryable, patient_id: UUID) -> RequestCounts:
    row = await database.fetch_one(REQUEST_COUNTS, patient_id=patient_id, now=get_utc_now())
    return RequestCounts.model_validate(row)


async def get_request(database: Queryable, patient_id: UUID, request_id: UUID) -> RequestDetail:
    now = get_utc_now()
    row = await database.fetch_one(REQUEST, patient_id=patient_id, request_id=request_id, now=now)
    if row is None:
        raise NotFoundError(f"Request {request_id} does not exist")
    offers = await database.fetch_all(CURRENT_OFFERS, request_id=request_id, now=now)
    for offer in offers:
        offer["allowed_actions"] = ["accept"] if offer["status"] == OfferStatus.ACTIVE else []
    related_fields = {
        "attachments": await list_request_attachments(database, request_id),
        "centres": await database.fetch_all(TARGET_CENTRES, request_id=request_id),
        "offers": offers,
        "allowed_actions": _get_allowed_actions(row),
    }
    return RequestDetail.model_validate(row | related_fields)


def _get_allowed_actions(request: Row) -> list[RequestAction]:
    if request["status"] in ACTIVE_REQUEST_STATUSES:
        is_full = request["centre_count"] >= MAX_CENTRES_PER_REQUEST
        return ["cancel"] if is_full else ["add_centres", "cancel"]
    if request["status"] == RequestStatus.ACCEPTED and not request["has_visit"]:
        return ["book", "cancel", "request_again"]
    return ["request_again"]
