from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlmodel import col

from esen.gateways.database import Queryable
from esen.models.appointments import Appointment
from esen.models.centres import Centre, Service
from esen.models.messages import Thread
from esen.models.notifications import Notification
from esen.models.requests import QuoteRequest
from esen.models.users import Language
from esen.schemas.base import Page
from esen.schemas.notifications import NotificationItem, UnreadNotifications
from esen.services.notification_texts import NOTIFICATION_TEXTS
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.transaction import Transaction

MAX_UNREAD_COUNT = 100

IS_OWNED = col(Notification.user_id) == bindparam("recipient_id")
IS_UNREAD = col(Notification.read_at).is_(None)

REQUEST_AREA_ID = (
    select(col(QuoteRequest.area_id))
    .where(col(QuoteRequest.id) == Notification.target_id)
    .scalar_subquery()
)
APPOINTMENT_SERVICE_NAME = (
    select(col(Service.name))
    .join(Appointment)
    .where(col(Appointment.id) == Notification.target_id)
    .scalar_subquery()
)
THREAD_CENTRE_NAME = (
    select(col(Centre.name))
    .join(Thread)
    .where(col(Thread.id) == Notification.target_id, col(Thread.patient_id) == Notification.user_id)
    .scalar_subquery()
)

NOTIFICATIONS = PagedQuery(
    select_fields(
        NotificationItem,
        Notification,
        area_id=REQUEST_AREA_ID,
        target_name=func.coalesce(APPOINTMENT_SERVICE_NAME, THREAD_CENTRE_NAME),
    ).where(IS_OWNED),
    col(Notification.created_at),
    col(Notification.id),
)
UNREAD_COUNT = select(func.count().label("count")).select_from(
    select(col(Notification.user_id)).where(IS_OWNED, IS_UNREAD).limit(MAX_UNREAD_COUNT).subquery()
)


async def list_notifications(
    database: Queryable, user_id: UUID, language: Language, page: PageRequest
) -> Page[NotificationItem]:
    result = await NOTIFICATIONS.fetch_page(database, page, recipient_id=user_id)
    for row in result["items"]:
        row["title"], row["body"] = NOTIFICATION_TEXTS[row["kind"]][language]
    return Page[NotificationItem].model_validate(result)


async def count_unread_notifications(database: Queryable, user_id: UUID) -> UnreadNotifications:
    row = await database.fetch_one(UNREAD_COUNT, recipient_id=user_id)
    return UnreadNotifications.model_validate(row)


async def mark_notifications_read(
    transaction: Transaction, user_id: UUID, target_id: UUID | None
) -> None:
    statement = update(Notification).where(col(Notification.user_id) == user_id, IS_UNREAD)
    if target_id is not None:
        statement = statement.where(col(Notification.target_id) == target_id)
    await transaction.session.exec(statement.values(read_at=transaction.now))
