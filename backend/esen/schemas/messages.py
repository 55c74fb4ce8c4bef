from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from esen.models.attachments import AttachmentKind
from esen.schemas.attachments import AttachmentSummary
from esen.schemas.base import Schema, constrain_text

MAX_BODY_LENGTH = 4000

ThreadAction = Literal["send", "block", "unblock"]


class ThreadOpening(Schema):
    """A patient names a centre. Staff name a request or an appointment of the patient."""

    centre_id: UUID | None = None
    request_id: UUID | None = None
    appointment_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_id(self) -> Self:
        if [self.centre_id, self.request_id, self.appointment_id].count(None) != 2:
            raise ValueError("exactly one of centreId, requestId and appointmentId is required")
        return self


class MessagePreview(Schema):
    body: str | None
    attachment_kind: AttachmentKind | None
    is_from_patient: bool
    sent_at: datetime
    read_at: datetime | None


class ThreadSummary(Schema):
    id: UUID
    centre_id: UUID
    title: str = Field(description="The name of the other party.")
    city: str = Field(description="The city of the other party.")
    last_message_at: datetime | None
    last_message: MessagePreview | None
    unread_count: int
    allowed_actions: list[ThreadAction]


class UnreadThreads(Schema):
    count: int


class MessageCreation(Schema):
    client_id: UUID
    body: Annotated[str, constrain_text(1, MAX_BODY_LENGTH)] | None = None
    attachment_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.body is None and self.attachment_id is None:
            raise ValueError("body or attachmentId is required")
        return self


class ThreadMessage(Schema):
    id: UUID
    client_id: UUID
    thread_id: UUID
    sender_id: UUID | None
    sender_name: str | None = Field(description="Null after a staff account is deleted.")
    is_from_patient: bool
    body: str | None
    attachment_id: UUID | None
    attachment: AttachmentSummary | None
    sent_at: datetime
    read_at: datetime | None


class ReadPosition(Schema):
    message_id: UUID = Field(description="The newest message that the reader has seen.")
