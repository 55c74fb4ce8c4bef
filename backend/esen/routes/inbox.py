from uuid import UUID

from fastapi import APIRouter

from esen.routes.dependencies import DatabaseDep, PageDep, RuntimeDep, StaffDep, TransactionDep
from esen.schemas.base import Page
from esen.schemas.inbox import InboxCounts, InboxDetail, InboxItem, InboxSegment
from esen.schemas.offers import OfferCreation
from esen.services import inbox, offers

router = APIRouter(tags=["inbox"])


@router.get("/inbox")
async def list_inbox(
    staff: StaffDep, runtime: RuntimeDep, page: PageDep, segment: InboxSegment = InboxSegment.NEW
) -> Page[InboxItem]:
    return await inbox.list_inbox(runtime, staff.centre_id, segment, page)


@router.get("/inbox/counts")
async def count_inbox(staff: StaffDep, database: DatabaseDep) -> InboxCounts:
    return await inbox.count_inbox(database, staff.centre_id)


@router.get("/inbox/{request_id}")
async def get_inbox_request(
    request_id: UUID, staff: StaffDep, transaction: TransactionDep, refresh: bool = False
) -> InboxDetail:
    """`refresh` updates a request that is already on screen, without logging a second opening."""
    return await inbox.open_inbox_request(transaction, staff.centre_id, request_id, refresh)


@router.post("/inbox/{request_id}/offers", status_code=201)
async def send_offer(
    request_id: UUID, body: OfferCreation, staff: StaffDep, transaction: TransactionDep
) -> InboxDetail:
    await offers.send_offer(transaction, staff.centre_id, request_id, body)
    return await inbox.get_inbox_request(transaction, staff.centre_id, request_id)


@router.post("/inbox/{request_id}/decline")
async def decline_request(
    request_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> InboxDetail:
    await offers.decline_request(transaction, staff.centre_id, request_id)
    return await inbox.get_inbox_request(transaction, staff.centre_id, request_id)


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(
    offer_id: UUID, staff: StaffDep, transaction: TransactionDep
) -> InboxDetail:
    request_id = await offers.withdraw_offer(transaction, staff.centre_id, offer_id)
    return await inbox.get_inbox_request(transaction, staff.centre_id, request_id)
