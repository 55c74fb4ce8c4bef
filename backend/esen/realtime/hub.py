import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from esen.realtime.broadcast import Broadcast

MAX_QUEUED_FRAMES = 1000

# A None item ends the subscription.
FrameQueue = asyncio.Queue[str | None]


class SocketHub:
    """Routes broadcasts to the sockets of this process."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._queues: defaultdict[UUID, set[FrameQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, recipient_ids: Sequence[UUID]) -> Iterator[FrameQueue]:
        queue = FrameQueue()
        for recipient_id in recipient_ids:
            self._queues[recipient_id].add(queue)
        try:
            yield queue
        finally:
            for recipient_id in recipient_ids:
                self._queues[recipient_id].discard(queue)
                if not self._queues[recipient_id]:
                    del self._queues[recipient_id]

    def deliver(self, broadcast: Broadcast) -> None:
        for queue in self._queues.get(broadcast.recipient_id, ()):
            # A client that stopped reading is disconnected, and refetches when it reconnects.
            queue.put_nowait(broadcast.frame if queue.qsize() < MAX_QUEUED_FRAMES else None)

    def disconnect_all(self) -> None:
        for queue in set().union(*self._queues.values()):
            queue.put_nowait(None)
