"""Tells users by email that something is unread. The email says nothing about what it is."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import and_, func, or_, select, update
from sqlmodel import col

from esen.errors import ServiceUnavailableError
from esen.gateways.database import Row
from esen.gateways.mail import Mailer
from esen.models.notifications import Notification
from esen.models.users import Language, User
from esen.services.notifications import IS_UNREAD
from esen.services.transaction import Transaction

UNREAD_DELAY = timedelta(minutes=10)
MIN_EMAIL_INTERVAL = timedelta(hours=1)
# Bounds the scan, and the retries for an address that keeps failing.
MAX_NOTIFICATION_AGE = timedelta(days=1)
BATCH_SIZE = 200
MAX_CONNECTIONS = 10

UNREAD_EMAILS = {
    Language.EN: (
        "You have an update in Esen",
        "You have an unread notification. Open the Esen app to see it.\n\n"
        "To stop these emails, turn off “Offers, bookings and messages” in your profile.\n",
    ),
    Language.TR: (
        "Esen'de yeni bildiriminiz var",
        "Okunmamış bir bildiriminiz var. Görmek için Esen uygulamasını açın.\n\n"
        "Bu e-postaları almak istemiyorsanız profilinizden "
        "“Teklifler, randevular ve mesajlar” seçeneğini kapatın.\n",
    ),
}

logger = logging.getLogger(__name__)


async def email_unread_notifications(transaction: Transaction) -> None:
    """A failed email is retried by the next run. A notification causes at most one email."""
    mailer = transaction.runtime.gateways.mailer
    connections = asyncio.Semaphore(MAX_CONNECTIONS)
    users = await _fetch_recipients(transaction)
    results = await asyncio.gather(*(_try_send_email(mailer, connections, user) for user in users))
    emailed_ids = [user["id"] for user, is_sent in zip(users, results, strict=True) if is_sent]
    await transaction.session.exec(
        update(User)
        .where(col(User.id).in_(emailed_ids))
        .values(notification_emailed_at=transaction.now)
    )


async def _fetch_recipients(transaction: Transaction) -> list[Row]:
    now = transaction.now
    created_at, emailed_at = col(Notification.created_at), col(User.notification_emailed_at)
    return await transaction.fetch_all(
        select(col(User.id), col(User.email), col(User.language))
        .join_from(User, Notification)
        .where(
            IS_UNREAD,
            col(User.marketplace_notifications_enabled),
            created_at.between(now - MAX_NOTIFICATION_AGE, now - UNREAD_DELAY),
            or_(
                emailed_at.is_(None),
                and_(emailed_at <= now - MIN_EMAIL_INTERVAL, emailed_at < created_at),
            ),
        )
        .group_by(col(User.id))
        # A fixed order would let failing addresses fill every batch.
        .order_by(func.random())
        .limit(BATCH_SIZE)
    )


async def _try_send_email(mailer: Mailer, connections: asyncio.Semaphore, user: Row) -> bool:
    try:
        async with connections:
            await mailer.send(user["email"], *UNREAD_EMAILS[user["language"]])
    except ServiceUnavailableError as error:
        logger.warning("Notification email to user %s failed: %s", user["id"], error.message)
        return False
    return True
