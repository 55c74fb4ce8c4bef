"""A centre's view of the requests that were sent to it."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, and_, bindparam, case, func, select, update
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.centres import Centre
from esen.models.requests import (
    AccessKind,
    AccessLogEntry,
    Offer,
    OfferStatus,
    QuoteRequest,
    RequestTarget,
    TargetStatus,
)
from esen.models.users import User
from esen.schemas.base import Page
from esen.schemas.events import RequestStatusEvent
from esen.schemas.inbox import InboxCounts, InboxDetail, InboxItem, InboxSegment
from esen.services.attachments import list_request_attachments
from esen.services.queries import NOW, PagedQuery, PageRequest, select_fields
from esen.services.request_access import (
    HAS_ACCESS,
    IS_OWN_TARGET,
    lock_targeted_request,
    record_access,
)
from esen.services.request_queries import OFFER_FIELDS
from esen.services.request_status import CURRENT_OFFER_STATUS, IS_REQUEST_ACTIVE
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction, open_transaction

PATIENT_CONTENT: dict[str, Any] = {
    "patient_id": User.id,
    "patient_name": User.display_name,
    "patient_age": func.extract("year", NOW).cast(Integer) - User.birth_year,
    "patient_city": User.city,
    "complaint": QuoteRequest.complaint,
    "attachment_count": QuoteRequest.attachment_count,
}
OWN_TARGETS = (
    select_fields(
        InboxItem,
        RequestTarget,
        id=RequestTarget.request_id,
        area_id=QuoteRequest.area_id,
        expires_at=QuoteRequest.expires_at,
        offer_status=select(CURRENT_OFFER_STATUS)
        .where(col(Offer.id) == RequestTarget.latest_offer_id)
        .scalar_subquery(),
        has_access=HAS_ACCESS,
        previewed_at=RequestTarget.previewed_at,
        **{name: case((HAS_ACCESS, column)) for name, column in PATIENT_CONTENT.items()},
    )
    .join(QuoteRequest)
    .join(User)
    .where(IS_OWN_TARGET)
)

SEGMENT_FILTERS = {
    InboxSegment.NEW: and_(HAS_ACCESS, col(RequestTarget.status) == TargetStatus.SENT),
    InboxSegment.OFFERED: and_(HAS_ACCESS, col(RequestTarget.status) == TargetStatus.OFFERED),
    InboxSegment.CLOSED: ~HAS_ACCESS,
}
# One index serves all segments: `access_ends_at` sorts open requests newest first, puts accepted
# ones before them, and sorts closed ones by when they closed.
SEGMENTS = {
    segment: PagedQuery(
        OWN_TARGETS.where(condition), RequestTarget.access_ends_at, RequestTarget.request_id
    )
    for segment, condition in SEGMENT_FILTERS.items()
}
INBOX_COUNTS = select(
    func.count().filter(SEGMENT_FILTERS[InboxSegment.NEW]).label("new_count"),
    func.count().filter(SEGMENT_FILTERS[InboxSegment.OFFERED]).label("offered_count"),
).where(IS_OWN_TARGET, HAS_ACCESS)
OWN_TARGET = (
    OWN_TARGETS.add_columns(
        col(RequestTarget.latest_offer_id),
        col(Centre.time_zone),
        IS_REQUEST_ACTIVE.label("is_request_active"),
    )
    .join(Centre, col(Centre.id) == RequestTarget.centre_id)
    .where(col(RequestTarget.request_id) == bindparam("request_id"))
)
OFFER = OFFER_FIELDS.where(col(Offer.id) == bindparam("offer_id"))

# A refresh is unlogged only this long after a logged opening, so it cannot hide an access.
REFRESH_PERIOD = timedelta(minutes=30)
RECENT_OPENING = (
    select(col(AccessLogEntry.id))
    .where(
        col(AccessLogEntry.request_id) == bindparam("request_id"),
        col(AccessLogEntry.centre_id) == bindparam("centre_id"),
        col(AccessLogEntry.kind) == AccessKind.REQUEST,
        col(AccessLogEntry.created_at) > bindparam("since"),
    )
    .limit(1)
)


async def list_inbox(
    runtime: Runtime, centre_id: UUID, segment: InboxSegment, page: PageRequest
) -> Page[InboxItem]:
    query = SEGMENTS[segment]
    rows = await query.fetch_page(runtime.database, page, centre_id=centre_id, now=get_utc_now())
    new_items = [item for item in rows["items"] if item["has_access"] and not item["previewed_at"]]
    if new_items:
        async with open_transaction(runtime) as transaction:
            await _record_first_previews(transaction, centre_id, new_items)
    return Page[InboxItem].model_validate(rows)


async def count_inbox(database: Queryable, centre_id: UUID) -> InboxCounts:
    row = await database.fetch_one(INBOX_COUNTS, centre_id=centre_id, now=get_utc_now())
    return InboxCounts.model_validate(row)


async def open_inbox_request(
    transaction: Transaction, centre_id: UUID, request_id: UUID, is_refresh: bool = False
) -> InboxDetail:
    """Returns the request and records the access for its patient."""
    _, target = await lock_targeted_request(transaction, centre_id, request_id)
    detail = await get_inbox_request(transaction, centre_id, request_id)
    if detail.patient_id is None:
        return detail
    if is_refresh and await transaction.fetch_one(
        RECENT_OPENING,
        centre_id=centre_id,
        request_id=request_id,
        since=transaction.now - REFRESH_PERIOD,
    ):
        return detail
    record_access(transaction, AccessKind.REQUEST, centre_id, detail.patient_id, request_id)
    if detail.seen_at is None:
        target.seen_at = detail.seen_at = transaction.now
        transaction.publish(RequestStatusEvent(request_id=request_id), detail.patient_id, centre_id)
    return detail


async def get_inbox_request(database: Queryable, centre_id: UUID, request_id: UUID) -> InboxDetail:
    now = get_utc_now()
    row = await database.fetch_one(OWN_TARGET, centre_id=centre_id, request_id=request_id, now=now)
    if row is None:
        raise NotFoundError(f"Request {request_id} does not exist")
    has_access = row["has_access"]
    can_answer = has_access and row["is_request_active"] and row["offer_status"] != "active"
    zone = ZoneInfo(row["time_zone"])
    related_fields = {
        "attachments": await list_request_attachments(database, request_id) if has_access else [],
        "offer": await _get_latest_offer(database, row, now),
        "centre_date": now.astimezone(zone).date(),
        "max_valid_until": row["expires_at"].astimezone(zone).date(),
        "allowed_actions": ["send_offer", "decline"] if can_answer else [],
    }
    return InboxDetail.model_validate(row | related_fields)


async def _get_latest_offer(database: Queryable, target: Row, now: datetime) -> Row | None:
    offer = await database.fetch_one(OFFER, offer_id=target["latest_offer_id"], now=now)
    if offer is None:
        return None
    return offer | {
        # The note can quote the complaint, so it is withheld with the patient's content.
        "note": offer["note"] if target["has_access"] else "",
        "allowed_actions": ["withdraw"] if offer["status"] == OfferStatus.ACTIVE else [],
    }


async def _record_first_previews(
    transaction: Transaction, centre_id: UUID, items: list[Row]
) -> None:
    patient_ids = {item["id"]: item["patient_id"] for item in items}
    # The IS NULL condition lets only one of two concurrent listings record a preview.
    targets = await transaction.fetch_all(
        update(RequestTarget)
        .where(
            col(RequestTarget.centre_id) == centre_id,
            col(RequestTarget.request_id).in_(patient_ids),
            col(RequestTarget.previewed_at).is_(None),
        )
        .values(previewed_at=transaction.now)
        .returning(col(RequestTarget.request_id))
    )
    for request_id in (target["request_id"] for target in targets):
        patient_id = patient_ids[request_id]
        record_access(transaction, AccessKind.PREVIEW, centre_id, patient_id, request_id)
