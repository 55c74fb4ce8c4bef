"""WebSocket frames. Published events carry ids and statuses, never health text."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from esen.models.appointments import AppointmentStatus
from esen.models.notifications import NotificationKind
from esen.schemas.base import Schema


class AuthFrame(Schema):
    """The client's first frame."""

    type: Literal["auth"]
    token: str


class ReadyEvent(Schema):
    """The answer to `AuthFrame`. Every event published after it is delivered."""

    type: Literal["ready"] = "ready"


class PingFrame(Schema):
    """Lets a client detect a dead connection: its WebSocket API does not expose protocol pings."""

    type: Literal["ping"]


class PongEvent(Schema):
    type: Literal["pong"] = "pong"


class RequestNewEvent(Schema):
    type: Literal["request.new"] = "request.new"
    request_id: UUID


class RequestStatusEvent(Schema):
    """The request, or one of its targets or offers, changed."""

    type: Literal["request.status"] = "request.status"
    request_id: UUID


class OfferNewEvent(Schema):
    type: Literal["offer.new"] = "offer.new"
    request_id: UUID
    offer_id: UUID


class AppointmentStatusEvent(Schema):
    type: Literal["appointment.status"] = "appointment.status"
    appointment_id: UUID
    status: AppointmentStatus


class NotificationLink(Schema):
    notification_id: UUID
    kind: NotificationKind
    target_id: UUID


class PushNewEvent(Schema):
    type: Literal["push.new"] = "push.new"
    title: str
    body: str
    link: NotificationLink


ServerEvent = Annotated[
    ReadyEvent
    | PongEvent
    | RequestNewEvent
    | RequestStatusEvent
    | OfferNewEvent
    | AppointmentStatusEvent
    | PushNewEvent,
    Field(discriminator="type"),
]
ClientFrame = Annotated[AuthFrame | PingFrame, Field(discriminator="type")]
