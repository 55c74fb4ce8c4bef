import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import Executable
from sqlmodel.ext.asyncio.session import AsyncSession

from esen.clock import get_utc_now
from esen.gateways.database import Queryable, Row, read_rows
from esen.gateways.database_errors import translate_transient_errors
from esen.realtime.broadcast import NOTIFY, Broadcast
from esen.schemas.events import ServerEvent
from esen.services.runtime import Runtime

logger = logging.getLogger(__name__)


class Transaction(Queryable):
    """A unit of work. Its events and side effects take place only after it commits."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.now = get_utc_now()
        self._broadcasts: list[Broadcast] = []
        self._side_effects: list[Callable[[], Awaitable[object]]] = []

    async def fetch_all(self, statement: Executable, /, **parameters: Any) -> list[Row]:
        await self.session.flush()
        connection = await self.session.connection()
        return read_rows(await connection.execute(statement, parameters))

    async def insert(self, *rows: object) -> None:
        """Flushes at once: tables declare no relationships, so call order is insert order."""
        self.session.add_all(rows)
        await self.session.flush()

    def publish(self, event: ServerEvent, *recipient_ids: UUID) -> None:
        """Each recipient is a user id, or a centre id for all of that centre's staff."""
        frame = event.model_dump_json()
        self._broadcasts += [Broadcast(recipient_id=id_, frame=frame) for id_ in recipient_ids]

    def disconnect_sockets(self, recipient_id: UUID) -> None:
        """`recipient_id` is a session, user or centre id."""
        self._broadcasts.append(Broadcast(recipient_id=recipient_id, frame=None))

    def run_after_commit(self, side_effect: Callable[[], Awaitable[object]]) -> None:
        self._side_effects.append(side_effect)

    async def commit(self) -> None:
        await self.session.commit()
        if self._broadcasts:
            payloads = [broadcast.model_dump_json() for broadcast in self._broadcasts]
            try:
                await self.runtime.database.fetch_all(NOTIFY, payloads=payloads)
            except Exception:
                logger.exception("NOTIFY failed after commit")
        for side_effect in self._side_effects:
            self.runtime.run_in_background(side_effect)


@asynccontextmanager
async def open_transaction(runtime: Runtime) -> AsyncIterator[Transaction]:
    """Commits on exit, or rolls back when the body raises."""
    with translate_transient_errors():
        async with runtime.database.create_session() as session:
            transaction = Transaction(runtime, session)
            yield transaction
            await transaction.commit()
