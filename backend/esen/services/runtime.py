import asyncio
import logging
from collections.abc import Awaitable, Callable

from esen.config import Settings
from esen.gateways.container import Gateways

BACKGROUND_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


class Runtime:
    """The settings, gateways and background tasks of one process."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.database = gateways.database
        self.secret_key = settings.secret_key.get_secret_value()
        self._tasks: set[asyncio.Task[None]] = set()

    def run_in_background(self, action: Callable[[], Awaitable[object]]) -> None:
        """For side effects whose failure or delay must not affect the caller."""
        task = asyncio.create_task(_run_and_log_failure(action))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    async def close(self) -> None:
        await self.wait_for_background_tasks()
        await self.database.close()


async def _run_and_log_failure(action: Callable[[], Awaitable[object]]) -> None:
    try:
        await asyncio.wait_for(action(), BACKGROUND_TIMEOUT_SECONDS)
    except Exception:
        logger.exception("Background task failed")
