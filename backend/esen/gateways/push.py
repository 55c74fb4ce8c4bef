from typing import Protocol
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col

from esen.gateways.database import Database
from esen.models.users import User
from esen.realtime.broadcast import NOTIFY, Broadcast
from esen.schemas.events import NotificationLink, PushNewEvent


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None: ...

    async def send(self, user_id: UUID, title: str, body: str, link: NotificationLink) -> None: ...


class SocketPushGateway:
    """Delivers a push to the user's open sockets. A closed app receives nothing."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def register(self, user_id: UUID, token: str) -> None:
        # A token identifies a phone, so it is taken from any account that used the phone before.
        for condition, value in (
            (col(User.push_token) == token, None),
            (col(User.id) == user_id, token),
        ):
            statement = update(User).where(condition).values(push_token=value)
            await self._database.fetch_all(statement.returning(col(User.id)))

    async def send(self, user_id: UUID, title: str, body: str, link: NotificationLink) -> None:
        event = PushNewEvent(title=title, body=body, link=link)
        broadcast = Broadcast(recipient_id=user_id, frame=event.model_dump_json())
        await self._database.fetch_all(NOTIFY, payloads=[broadcast.model_dump_json()])
