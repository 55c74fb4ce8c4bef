from datetime import datetime
from uuid import UUID

from pydantic import Field

from esen.models.notifications import NotificationKind
from esen.schemas.base import Schema


class NotificationItem(Schema):
    id: UUID
    kind: NotificationKind
    target_id: UUID
    title: str
    body: str
    area_id: str | None = Field(description="The area of a target request.")
    target_name: str | None = Field(
        description="The service of a target appointment, or the centre of a patient's thread."
    )
    created_at: datetime
    read_at: datetime | None


class UnreadNotifications(Schema):
    count: int = Field(description="Capped at 100.")


class NotificationSelection(Schema):
    target_id: UUID | None = Field(default=None, description="Omit it to select every target.")
