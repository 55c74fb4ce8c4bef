"""A centre's answer to a request, and the patient's acceptance of it."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, update
from sqlmodel import col, select

from esen.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from esen.models.centres import Centre
from esen.models.notifications import NotificationKind
from esen.models.requests import (
    Offer,
    OfferStatus,
    QuoteRequest,
    RequestStatus,
    RequestTarget,
    TargetStatus,
)
from esen.schemas.events import OfferNewEvent, RequestStatusEvent
from esen.schemas.offers import OfferCreation
from esen.services.areas import get_area
from esen.services.centre_listing import IS_LISTED
from esen.services.notifier import notify_users
from esen.services.request_access import (
    end_centre_access,
    extend_accepted_access,
    lock_own_request,
    lock_targeted_request,
)
from esen.services.request_status import IS_OFFER_OVERDUE, is_request_active, require_active_request
from esen.services.transaction import Transaction


async def send_offer(
    transaction: Transaction, centre_id: UUID, request_id: UUID, creation: OfferCreation
) -> None:
    """A repeated `client_id` changes nothing."""
    request, target = await lock_targeted_request(transaction, centre_id, request_id)
    is_repeated = (Offer.centre_id == centre_id, Offer.client_id == creation.client_id)
    if await transaction.fetch_one(select(Offer.id).where(*is_repeated)):
        return
    await _require_answerable(transaction, request, target)
    offer = await _build_offer(transaction, request, centre_id, creation)
    await transaction.insert(offer)
    if target.status == TargetStatus.SENT:
        request.offer_count += 1
    request.status = RequestStatus.OFFERED
    target.status = TargetStatus.OFFERED
    target.latest_offer_id = offer.id
    target.responded_at = target.responded_at or transaction.now
    transaction.publish(OfferNewEvent(request_id=request_id, offer_id=offer.id), request.patient_id)
    transaction.publish(RequestStatusEvent(request_id=request_id), request.patient_id, centre_id)
    await notify_users(
        transaction, NotificationKind.REQUEST_OFFERED, request_id, request.patient_id
    )


async def decline_request(transaction: Transaction, centre_id: UUID, request_id: UUID) -> None:
    request, target = await lock_targeted_request(transaction, centre_id, request_id)
    if target.status == TargetStatus.DECLINED:
        return
    await _require_answerable(transaction, request, target)
    target.status = TargetStatus.DECLINED
    target.responded_at = target.responded_at or transaction.now
    await end_centre_access(transaction, request_id, col(RequestTarget.centre_id) == centre_id)
    transaction.publish(RequestStatusEvent(request_id=request_id), request.patient_id)
    kind = NotificationKind.REQUEST_DECLINED
    await notify_users(transaction, kind, request_id, request.patient_id)


async def withdraw_offer(transaction: Transaction, centre_id: UUID, offer_id: UUID) -> UUID:
    """Returns the id of the offer's request."""
    offer = await transaction.session.get(Offer, offer_id)
    if offer is None or offer.centre_id != centre_id:
        raise NotFoundError(f"Offer {offer_id} does not exist")
    request, target = await lock_targeted_request(transaction, centre_id, offer.request_id)
    await transaction.session.refresh(offer)
    if offer.status != OfferStatus.WITHDRAWN:
        _require_active_offer(offer, transaction.now)
        await withdraw_active_offer(transaction, request, target)
    return request.id


async def withdraw_active_offer(
    transaction: Transaction, request: QuoteRequest, target: RequestTarget
) -> None:
    """The caller holds the request's lock. Does nothing when the target has no active offer."""
    is_own_offer = col(Offer.centre_id) == target.centre_id
    if await _end_active_offers(transaction, request.id, OfferStatus.WITHDRAWN, is_own_offer):
        request.offer_count -= 1
        target.status = TargetStatus.SENT
        event = RequestStatusEvent(request_id=request.id)
        transaction.publish(event, request.patient_id, target.centre_id)


async def withdraw_centre_offers(transaction: Transaction, centre_id: UUID) -> None:
    request_ids = await transaction.session.exec(
        select(Offer.request_id)
        .where(Offer.centre_id == centre_id, Offer.status == OfferStatus.ACTIVE)
        .order_by(col(Offer.request_id))
    )
    for request_id in request_ids.all():
        request, target = await lock_targeted_request(transaction, centre_id, request_id)
        await withdraw_active_offer(transaction, request, target)


async def accept_offer(transaction: Transaction, patient_id: UUID, offer_id: UUID) -> UUID:
    """Returns the id of the offer's request. Accepting the same offer again changes nothing."""
    offer = (
        await transaction.session.exec(
            select(Offer)
            .join(QuoteRequest)
            .where(Offer.id == offer_id, QuoteRequest.patient_id == patient_id)
        )
    ).first()
    if offer is None:
        raise NotFoundError(f"Offer {offer_id} does not exist")
    request = await lock_own_request(transaction, patient_id, offer.request_id)
    await transaction.session.refresh(offer)
    if offer.status == OfferStatus.ACCEPTED and request.status == RequestStatus.ACCEPTED:
        return request.id
    require_active_request(request, transaction.now)
    _require_active_offer(offer, transaction.now)
    offer.status = OfferStatus.ACCEPTED
    request.status = RequestStatus.ACCEPTED
    await expire_active_offers(transaction, request.id)
    await end_centre_access(
        transaction, request.id, col(RequestTarget.centre_id) != offer.centre_id
    )
    await extend_accepted_access(transaction, offer_id, transaction.now)
    transaction.publish(RequestStatusEvent(request_id=request.id), patient_id, offer.centre_id)
    await notify_users(transaction, NotificationKind.REQUEST_ACCEPTED, request.id, offer.centre_id)
    return request.id


async def expire_active_offers(transaction: Transaction, request_id: UUID) -> None:
    await _end_active_offers(transaction, request_id, OfferStatus.EXPIRED)


async def expire_offers(transaction: Transaction) -> None:
    offers = await transaction.fetch_all(
        update(Offer)
        .where(IS_OFFER_OVERDUE, col(QuoteRequest.id) == Offer.request_id)
        .values(status=OfferStatus.EXPIRED)
        .returning(col(Offer.request_id), col(Offer.centre_id), col(QuoteRequest.patient_id)),
        now=transaction.now,
    )
    for offer in offers:
        event = RequestStatusEvent(request_id=offer["request_id"])
        transaction.publish(event, offer["patient_id"], offer["centre_id"])


async def _end_active_offers(
    transaction: Transaction, request_id: UUID, status: OfferStatus, *filters: ColumnElement[bool]
) -> bool:
    offers = await transaction.fetch_all(
        update(Offer)
        .where(col(Offer.request_id) == request_id, col(Offer.status) == OfferStatus.ACTIVE)
        .where(*filters)
        .values(status=status)
        .returning(col(Offer.id))
    )
    return bool(offers)


def _require_active_offer(offer: Offer, now: datetime) -> None:
    if offer.status != OfferStatus.ACTIVE or offer.expires_at <= now:
        raise ConflictError(f"Offer {offer.id} is not active", ErrorCode.OFFER_NOT_ACTIVE)


async def _require_answerable(
    transaction: Transaction, request: QuoteRequest, target: RequestTarget
) -> None:
    """A centre answers an active request to which it has access and has no active offer."""
    now = transaction.now
    if not is_request_active(request, now) or target.access_ends_at <= now:
        raise ConflictError(f"Request {request.id} is not active", ErrorCode.REQUEST_NOT_ACTIVE)
    if target.latest_offer_id is None:
        return
    offer = await transaction.session.get_one(Offer, target.latest_offer_id)
    if offer.status == OfferStatus.ACTIVE:
        if offer.expires_at > now:
            raise ConflictError(f"Offer {offer.id} is still active", ErrorCode.OFFER_EXISTS)
        offer.status = OfferStatus.EXPIRED


async def _build_offer(
    transaction: Transaction, request: QuoteRequest, centre_id: UUID, creation: OfferCreation
) -> Offer:
    # The share lock makes a concurrent suspension wait, and then withdraw this offer too.
    centre = await transaction.fetch_one(
        select(Centre.time_zone).where(Centre.id == centre_id, IS_LISTED).with_for_update(read=True)
    )
    if centre is None:
        raise ConflictError(f"Centre {centre_id} is not listed", ErrorCode.CENTRE_UNAVAILABLE)
    area = await get_area(transaction, request.area_id)
    if unknown_ids := set(creation.inclusion_ids) - {item.id for item in area.inclusions}:
        message = f"inclusionIds has {len(unknown_ids)} ids that area {area.id} does not list"
        raise InvalidInputError(message, fields={"inclusionIds": "unknown"})
    zone = ZoneInfo(centre["time_zone"])
    valid_until = min(
        transaction.now.astimezone(zone).date() + timedelta(days=creation.days_valid),
        request.expires_at.astimezone(zone).date(),
    )
    end_of_day = datetime.combine(valid_until + timedelta(days=1), time(), zone)
    return Offer(
        **creation.model_dump(by_alias=False, exclude={"days_valid"}),
        request_id=request.id,
        centre_id=centre_id,
        created_at=transaction.now,
        valid_until=valid_until,
        expires_at=min(end_of_day, request.expires_at),
    )
