"""Answers the frames that a client sends after it has authenticated."""

import logging
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from esen.errors import ErrorCode, EsenError
from esen.schemas.base import Schema
from esen.schemas.events import (
    ClientFrame,
    FrameErrorEvent,
    MessageAckEvent,
    MessageSendFrame,
    PongEvent,
    ServerEvent,
)
from esen.services.messages import create_message
from esen.services.runtime import Runtime
from esen.services.sessions import authenticate_token
from esen.services.transaction import open_transaction

CLIENT_FRAME: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)

logger = logging.getLogger(__name__)


class _FrameEnvelope(Schema):
    client_id: UUID


async def answer_frame(runtime: Runtime, token: str, text: str) -> ServerEvent:
    try:
        frame = CLIENT_FRAME.validate_json(text)
    except ValidationError as error:
        # `str(error)` would echo the input, which can be health text.
        message = "; ".join(item["msg"] for item in error.errors(include_input=False))
        return FrameErrorEvent(
            client_id=_find_client_id(text), code=ErrorCode.INVALID_INPUT, message=message
        )
    if isinstance(frame, MessageSendFrame):
        return await _answer_message_send(runtime, token, frame)
    return PongEvent()


async def _answer_message_send(
    runtime: Runtime, token: str, frame: MessageSendFrame
) -> ServerEvent:
    try:
        # Consent or the session may have ended since the socket opened.
        caller = await authenticate_token(runtime, token)
        async with open_transaction(runtime) as transaction:
            message = await create_message(transaction, caller, frame.thread_id, frame)
    except EsenError as error:
        return FrameErrorEvent(client_id=frame.client_id, code=error.code, message=error.message)
    except Exception:
        logger.exception("message.send failed")
        return FrameErrorEvent(
            client_id=frame.client_id,
            code=ErrorCode.INTERNAL_ERROR,
            message="Unhandled server error",
        )
    return MessageAckEvent(client_id=frame.client_id, message=message)


def _find_client_id(text: str) -> UUID | None:
    try:
        return _FrameEnvelope.model_validate_json(text).client_id
    except ValidationError:
        return None
