"""WebSocket frames. Published events carry ids and statuses, never health text."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from esen.errors import ErrorCode
from esen.models.appointments import AppointmentStatus
from esen.models.notifications import NotificationKind
from esen.schemas.base import Schema
from esen.schemas.messages import MessageCreation, ThreadMessage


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


class MessageSendFrame(MessageCreation):
    type: Literal["message.send"]
    thread_id: UUID


class MessageAckEvent(Schema):
    """The answer to `MessageSendFrame`. It goes to the sending socket and is never published."""

    type: Literal["message.ack"] = "message.ack"
    client_id: UUID
    message: ThreadMessage


class FrameErrorEvent(Schema):
    """The answer to a rejected frame, with the code that REST would give."""

    type: Literal["error"] = "error"
    client_id: UUID | None
    code: ErrorCode
    message: str


class MessageNewEvent(Schema):
    type: Literal["message.new"] = "message.new"
    thread_id: UUID
    message_id: UUID


class MessageReadEvent(Schema):
    type: Literal["message.read"] = "message.read"
    thread_id: UUID


class ThreadStatusEvent(Schema):
    """The thread was blocked or unblocked."""

    type: Literal["thread.status"] = "thread.status"
    thread_id: UUID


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
    | MessageAckEvent
    | FrameErrorEvent
    | MessageNewEvent
    | MessageReadEvent
    | ThreadStatusEvent
    | PushNewEvent,
    Field(discriminator="type"),
]
ClientFrame = Annotated[AuthFrame | PingFrame | MessageSendFrame, Field(discriminator="type")]
