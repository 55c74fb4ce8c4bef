"""Writers that behave as the app's outbox: each retries a message until it is acknowledged."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle
from uuid import uuid4

import httpx

from tests.support.messages import post_message
from tests.support.processes import wait_until

WRITER_COUNT = 4
MESSAGES_PER_PHASE = 40


class Traffic:
    def __init__(self, processes, token, thread):
        self.acknowledged_bodies = []
        self.failure_count = 0
        self.unexpected_responses = []
        self.should_stop = threading.Event()
        self._clients = [process.create_client(token) for process in processes]
        self._thread = thread

    def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_bodies) + MESSAGES_PER_PHASE
        wait_until(lambda: len(self.acknowledged_bodies) >= expected_count)

    def wait_for_failures(self):
        wait_until(lambda: self.failure_count >= MESSAGES_PER_PHASE)

    def run_writer(self):
        clients = cycle(self._clients)
        while not self.should_stop.is_set():
            self._deliver_message(clients, str(uuid4()))

    def _deliver_message(self, clients, client_id):
        wait_until(lambda: self._try_post(next(clients), client_id))
        self.acknowledged_bodies.append(client_id)

    def _try_post(self, client, client_id):
        try:
            response = post_message(client, self._thread, client_id, clientId=client_id)
        except httpx.TransportError:
            self.failure_count += 1
            return False
        self.failure_count += not response.is_success
        if response.status_code not in (201, 503):
            self.unexpected_responses.append(response.text)
        return response.is_success


@contextmanager
def run_traffic(processes, token, thread):
    traffic = Traffic(processes, token, thread)
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(traffic.run_writer) for _ in range(WRITER_COUNT)]
        try:
            traffic.wait_for_acknowledgements()
            yield traffic
            traffic.wait_for_acknowledgements()
        finally:
            traffic.should_stop.set()
    for writer in writers:
        writer.result()
