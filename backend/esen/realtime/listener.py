import asyncio
import logging

import asyncpg

from esen.realtime.broadcast import CHANNEL, Broadcast
from esen.realtime.hub import SocketHub

HEARTBEAT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
QUERY_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


async def listen_for_broadcasts(database_url: str, hub: SocketHub) -> None:
    """Feeds `hub` from PostgreSQL until cancelled, reconnecting after each failure."""
    while True:
        try:
            await _listen_until_failure(database_url, hub)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
            logger.warning("LISTEN connection failed: %r", error)
        # NOTIFY is not durable, so clients must reconnect and refetch what they missed.
        hub.is_listening.clear()
        hub.disconnect_all()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_failure(database_url: str, hub: SocketHub) -> None:
    def deliver_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.deliver(Broadcast.model_validate_json(str(payload)))

    connection = await asyncpg.connect(database_url, command_timeout=QUERY_TIMEOUT_SECONDS)
    try:
        await connection.add_listener(CHANNEL, deliver_payload)
        hub.is_listening.set()
        while True:
            await asyncio.sleep(HEARTBEAT_SECONDS)
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()
