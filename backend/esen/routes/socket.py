import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from esen.errors import ServiceUnavailableError, UnauthorizedError
from esen.realtime.hub import MAX_QUEUED_FRAMES, FrameQueue, SocketHub
from esen.routes.dependencies import RuntimeDep
from esen.routes.socket_frames import answer_frame
from esen.schemas.events import AuthFrame, ReadyEvent
from esen.services.runtime import Runtime
from esen.services.sessions import Caller, authenticate_token

AUTH_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(socket: WebSocket, runtime: RuntimeDep) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(socket)
            caller = await authenticate_token(runtime, token)
        except UnauthorizedError:
            await socket.close(CLOSE_UNAUTHORIZED)
        except ServiceUnavailableError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
        except (TimeoutError, ValidationError):
            await socket.close(status.WS_1008_POLICY_VIOLATION)
        else:
            await _exchange_frames(socket, runtime, caller, token)


async def _receive_token(socket: WebSocket) -> str:
    text = await asyncio.wait_for(_receive_text(socket), AUTH_TIMEOUT_SECONDS)
    return AuthFrame.model_validate_json(text).token


async def _exchange_frames(socket: WebSocket, runtime: Runtime, caller: Caller, token: str) -> None:
    hub: SocketHub = socket.app.state.hub
    recipient_ids = [id_ for id_ in (caller.session_id, caller.id, caller.centre_id) if id_]
    with hub.subscribe(recipient_ids) as queue:
        queue.put_nowait(ReadyEvent().model_dump_json() if hub.is_listening.is_set() else None)
        sender = asyncio.create_task(_send_frames(socket, queue))
        try:
            # One frame at a time, so that a socket's messages are stored in the order sent.
            while not sender.done() and queue.qsize() < MAX_QUEUED_FRAMES:
                answer = await answer_frame(runtime, token, await _receive_text(socket))
                queue.put_nowait(answer.model_dump_json())
        finally:
            sender.cancel()


async def _send_frames(socket: WebSocket, queue: FrameQueue) -> None:
    with suppress(WebSocketDisconnect):
        while (frame := await queue.get()) is not None:
            await socket.send_text(frame)
        await socket.close(status.WS_1012_SERVICE_RESTART)


async def _receive_text(socket: WebSocket) -> str:
    """A binary frame is returned as empty text, which fails validation."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
