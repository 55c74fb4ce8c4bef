from functools import partial
from uuid import UUID

from sqlalchemy import or_, select
from sqlmodel import col

from esen.models.notifications import Notification, NotificationKind
from esen.models.users import User
from esen.schemas.events import NotificationLink
from esen.services.notification_texts import NOTIFICATION_TEXTS
from esen.services.transaction import Transaction


async def notify_users(
    transaction: Transaction, kind: NotificationKind, target_id: UUID, *recipient_ids: UUID
) -> None:
    """Stores a notification and pushes it after commit. A centre id stands for all its staff."""
    users = await transaction.fetch_all(
        select(col(User.id), col(User.language), col(User.marketplace_notifications_enabled)).where(
            or_(col(User.id).in_(recipient_ids), col(User.centre_id).in_(recipient_ids))
        )
    )
    push = transaction.runtime.gateways.push
    for user in users:
        notification = Notification(
            user_id=user["id"], kind=kind, target_id=target_id, created_at=transaction.now
        )
        transaction.session.add(notification)
        if user["marketplace_notifications_enabled"]:
            title, body = NOTIFICATION_TEXTS[kind][user["language"]]
            link = NotificationLink(notification_id=notification.id, kind=kind, target_id=target_id)
            transaction.run_after_commit(partial(push.send, user["id"], title, body, link))
