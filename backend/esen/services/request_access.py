"""Who may read a request, and when a centre's access ends."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, update
from sqlmodel import col, select

from esen.errors import NotFoundError
from esen.models.requests import AccessKind, AccessLogEntry, Offer, QuoteRequest, RequestTarget
from esen.schemas.events import RequestStatusEvent
from esen.services.queries import NOW
from esen.services.transaction import Transaction

ACCEPTED_ACCESS_PERIOD = timedelta(days=90)

IS_OWN_REQUEST = col(QuoteRequest.patient_id) == bindparam("patient_id")
IS_OWN_TARGET = col(RequestTarget.centre_id) == bindparam("centre_id")
# A target without access is still visible to its centre, but without the patient's content.
HAS_ACCESS = col(RequestTarget.access_ends_at) > NOW

# Every change to a request, its targets or its offers locks the request's row first.
LOCKED_REQUEST = (
    select(QuoteRequest)
    .where(col(QuoteRequest.id) == bindparam("request_id"))
    .with_for_update(of=QuoteRequest, key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_own_request(
    transaction: Transaction, patient_id: UUID, request_id: UUID
) -> QuoteRequest:
    parameters = {"request_id": request_id, "patient_id": patient_id}
    result = await transaction.session.exec(LOCKED_REQUEST.where(IS_OWN_REQUEST), params=parameters)
    request = result.first()
    if request is None:
        raise NotFoundError(f"Request {request_id} does not exist")
    return request


async def lock_targeted_request(
    transaction: Transaction, centre_id: UUID, request_id: UUID
) -> tuple[QuoteRequest, RequestTarget]:
    session = transaction.session
    statement = LOCKED_REQUEST.join(RequestTarget).where(IS_OWN_TARGET)
    parameters = {"request_id": request_id, "centre_id": centre_id}
    request = (await session.exec(statement, params=parameters)).first()
    if request is None:
        raise NotFoundError(f"Request {request_id} does not exist")
    target = await session.get_one(RequestTarget, (request_id, centre_id), populate_existing=True)
    return request, target


async def end_centre_access(
    transaction: Transaction, request_id: UUID, *target_filters: ColumnElement[bool]
) -> None:
    """Ends the access of the request's matching targets, and tells those centres."""
    targets = await transaction.fetch_all(
        update(RequestTarget)
        .where(col(RequestTarget.request_id) == request_id, HAS_ACCESS, *target_filters)
        .values(access_ends_at=transaction.now)
        .returning(col(RequestTarget.centre_id)),
        now=transaction.now,
    )
    centre_ids = [target["centre_id"] for target in targets]
    transaction.publish(RequestStatusEvent(request_id=request_id), *centre_ids)


async def extend_accepted_access(transaction: Transaction, offer_id: UUID, since: datetime) -> None:
    """Keeps the offer's centre's access for 90 days from `since`. Ended access stays ended."""
    await transaction.session.exec(
        update(RequestTarget)
        .where(
            col(Offer.id) == offer_id,
            col(RequestTarget.request_id) == Offer.request_id,
            col(RequestTarget.centre_id) == Offer.centre_id,
            HAS_ACCESS,
        )
        .values(
            access_ends_at=func.greatest(
                RequestTarget.access_ends_at, since + ACCEPTED_ACCESS_PERIOD
            )
        )
        .execution_options(synchronize_session=False),
        params={"now": transaction.now},
    )


def record_access(
    transaction: Transaction, kind: AccessKind, centre_id: UUID, patient_id: UUID, request_id: UUID
) -> None:
    transaction.session.add(
        AccessLogEntry(
            kind=kind,
            centre_id=centre_id,
            patient_id=patient_id,
            request_id=request_id,
            created_at=transaction.now,
        )
    )
