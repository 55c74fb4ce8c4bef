"""The patient's changes to a request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from esen.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from esen.models.attachments import AttachmentKind
from esen.models.centres import Centre
from esen.models.notifications import NotificationKind
from esen.models.requests import QuoteRequest, RequestStatus, RequestTarget
from esen.schemas.events import RequestNewEvent, RequestStatusEvent
from esen.schemas.requests import MAX_CENTRES_PER_REQUEST, RequestCreation
from esen.services.areas import get_area
from esen.services.attachments import lock_unattached
from esen.services.centre_listing import IS_LISTED
from esen.services.notifier import notify_users
from esen.services.offers import expire_active_offers, withdraw_active_offer
from esen.services.request_access import IS_OWN_REQUEST, end_centre_access, lock_own_request
from esen.services.request_queries import get_request
from esen.services.request_status import (
    IS_REQUEST_ACTIVE,
    IS_REQUEST_OVERDUE,
    require_active_request,
)
from esen.services.transaction import Transaction
from esen.services.users import lock_user

REQUEST_LIFETIME = timedelta(days=14)
MAX_ACTIVE_REQUESTS = 10
EXPIRY_BATCH_SIZE = 500
REQUEST_FILE_KINDS = (AttachmentKind.IMAGE, AttachmentKind.DOCUMENT)


async def create_request(
    transaction: Transaction, patient_id: UUID, creation: RequestCreation
) -> UUID:
    """A repeated `client_id` returns the id of the first request."""
    if (await lock_user(transaction, patient_id)).consent_at is None:
        raise ForbiddenError("Consent was withdrawn concurrently", ErrorCode.CONSENT_REQUIRED)
    existing = await transaction.fetch_one(
        select(QuoteRequest.id).where(IS_OWN_REQUEST, QuoteRequest.client_id == creation.client_id),
        patient_id=patient_id,
    )
    if existing is not None:
        return UUID(str(existing["id"]))
    await _require_request_capacity(transaction, patient_id)
    area = await get_area(transaction, creation.area_id)
    attachments = await lock_unattached(
        transaction, patient_id, creation.attachment_ids, REQUEST_FILE_KINDS
    )
    request = QuoteRequest(
        client_id=creation.client_id,
        patient_id=patient_id,
        complaint=creation.complaint,
        suggested_areas=[suggestion.model_dump() for suggestion in creation.suggested_areas],
        area_id=area.id,
        created_at=transaction.now,
        expires_at=transaction.now + REQUEST_LIFETIME,
        attachment_count=len(attachments),
    )
    await transaction.insert(request)
    for attachment in attachments:
        attachment.request_id = request.id
    await _add_targets(transaction, request, set(creation.centre_ids))
    return request.id


async def add_centres(
    transaction: Transaction, patient_id: UUID, request_id: UUID, centre_ids: list[UUID]
) -> None:
    """Centres that already have the request are ignored, so a retry changes nothing."""
    request = await lock_own_request(transaction, patient_id, request_id)
    require_active_request(request, transaction.now)
    targeted_ids = await transaction.session.exec(
        select(RequestTarget.centre_id).where(RequestTarget.request_id == request_id)
    )
    await _add_targets(transaction, request, set(centre_ids) - set(targeted_ids))


async def cancel_request(transaction: Transaction, patient_id: UUID, request_id: UUID) -> None:
    request = await lock_own_request(transaction, patient_id, request_id)
    if request.status == RequestStatus.CLOSED:
        return
    if "cancel" not in (await get_request(transaction, patient_id, request_id)).allowed_actions:
        raise ConflictError(f"Request {request_id} is expired or has an appointment")
    await _end_request(transaction, request, RequestStatus.CLOSED)


async def revoke_centre_access(
    transaction: Transaction, patient_id: UUID, request_id: UUID, centre_id: UUID
) -> None:
    request = await lock_own_request(transaction, patient_id, request_id)
    target = await transaction.session.get(RequestTarget, (request_id, centre_id))
    if target is None:
        raise NotFoundError(f"Request {request_id} was not sent to centre {centre_id}")
    target.revoked_at = target.revoked_at or transaction.now
    await withdraw_active_offer(transaction, request, target)
    await end_centre_access(transaction, request_id, col(RequestTarget.centre_id) == centre_id)
    transaction.publish(RequestStatusEvent(request_id=request_id), patient_id)


async def end_all_request_access(transaction: Transaction, patient_id: UUID) -> None:
    """Closes the patient's active requests, and ends the access of accepted centres."""
    requests = await transaction.session.exec(
        select(QuoteRequest)
        .where(IS_OWN_REQUEST, IS_REQUEST_ACTIVE | (QuoteRequest.status == RequestStatus.ACCEPTED))
        .with_for_update(key_share=True),
        params={"patient_id": patient_id, "now": transaction.now},
    )
    for request in requests.all():
        if request.status == RequestStatus.ACCEPTED:
            await end_centre_access(transaction, request.id)
        else:
            await _end_request(transaction, request, RequestStatus.CLOSED)


async def expire_requests(transaction: Transaction) -> None:
    requests = await transaction.session.exec(
        select(QuoteRequest)
        .where(IS_REQUEST_OVERDUE)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True),
        params={"now": transaction.now},
    )
    for request in requests.all():
        await _end_request(transaction, request, RequestStatus.EXPIRED)
        kind = NotificationKind.REQUEST_EXPIRED
        await notify_users(transaction, kind, request.id, request.patient_id)


async def _end_request(
    transaction: Transaction, request: QuoteRequest, status: RequestStatus
) -> None:
    request.status = status
    await expire_active_offers(transaction, request.id)
    await end_centre_access(transaction, request.id)
    transaction.publish(RequestStatusEvent(request_id=request.id), request.patient_id)


async def _require_request_capacity(transaction: Transaction, patient_id: UUID) -> None:
    result = await transaction.session.exec(
        select(func.count()).where(IS_OWN_REQUEST, IS_REQUEST_ACTIVE),
        params={"patient_id": patient_id, "now": transaction.now},
    )
    if result.one() >= MAX_ACTIVE_REQUESTS:
        message = f"The patient already has {MAX_ACTIVE_REQUESTS} active requests"
        raise ConflictError(message, ErrorCode.TOO_MANY_REQUESTS_ACTIVE)


async def _add_targets(
    transaction: Transaction, request: QuoteRequest, centre_ids: set[UUID]
) -> None:
    request.centre_count += len(centre_ids)
    if request.centre_count > MAX_CENTRES_PER_REQUEST:
        message = f"A request has at most {MAX_CENTRES_PER_REQUEST} centres"
        raise ConflictError(message, ErrorCode.TOO_MANY_CENTRES)
    listed_ids = await transaction.session.exec(
        select(Centre.id).where(
            col(Centre.id).in_(centre_ids),
            col(Centre.area_ids).contains([request.area_id]),
            IS_LISTED,
        )
    )
    if unavailable_ids := centre_ids - set(listed_ids):
        raise ConflictError(
            f"centreIds contains centres that are not listed for area {request.area_id}",
            ErrorCode.CENTRE_UNAVAILABLE,
            fields={f"centreIds.{centre_id}": "unavailable" for centre_id in unavailable_ids},
        )
    transaction.session.add_all(
        RequestTarget(
            request_id=request.id,
            centre_id=centre_id,
            created_at=transaction.now,
            access_ends_at=request.expires_at,
        )
        for centre_id in centre_ids
    )
    transaction.publish(RequestNewEvent(request_id=request.id), *centre_ids)
    transaction.publish(RequestStatusEvent(request_id=request.id), request.patient_id)
    await notify_users(transaction, NotificationKind.REQUEST_RECEIVED, request.id, *centre_ids)
