from fastapi import APIRouter

from esen.routes.dependencies import CallerDep, DatabaseDep, LanguageDep, PageDep, TransactionDep
from esen.schemas.base import Page
from esen.schemas.notifications import NotificationItem, NotificationSelection, UnreadNotifications
from esen.services import notifications

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    caller: CallerDep, database: DatabaseDep, language: LanguageDep, page: PageDep
) -> Page[NotificationItem]:
    return await notifications.list_notifications(database, caller.id, language, page)


@router.get("/notifications/unread")
async def count_unread_notifications(
    caller: CallerDep, database: DatabaseDep
) -> UnreadNotifications:
    return await notifications.count_unread_notifications(database, caller.id)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationSelection, caller: CallerDep, transaction: TransactionDep
) -> None:
    await notifications.mark_notifications_read(transaction, caller.id, body.target_id)
