import asyncio
import logging

import asyncpg

LEADER_LOCK_ID = 0x4553454E
QUERY_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class LeaderLock:
    """A session advisory lock on its own connection. PostgreSQL frees it when a process dies."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._connection: asyncpg.Connection[asyncpg.Record] | None = None
        # A connection runs one query at a time, and several jobs can be due together.
        self._connection_lock = asyncio.Lock()

    async def try_acquire(self) -> bool:
        """Also returns True while this process still holds the lock."""
        async with self._connection_lock:
            try:
                if self._connection is None or self._connection.is_closed():
                    self._connection = await asyncpg.connect(
                        self._database_url, command_timeout=QUERY_TIMEOUT_SECONDS
                    )
                query = "SELECT pg_try_advisory_lock($1)"
                return bool(await self._connection.fetchval(query, LEADER_LOCK_ID))
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("Leader lock connection failed: %r", error)
                self.release()
                return False

    def release(self) -> None:
        if self._connection is not None:
            self._connection.terminate()
            self._connection = None
