"""The real application on a loopback port, served from a thread of the test process."""

import asyncio
import json
import socket
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

from dev.application import create_dev_app
from esen.server import create_server
from esen.services.transaction import open_transaction

TIMEOUT_SECONDS = 30


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    def send(self, frame):
        self.connection.send(json.dumps(frame))

    def receive(self):
        return json.loads(self.connection.recv(TIMEOUT_SECONDS))

    def wait_for_event(self, event_type):
        while (event := self.receive())["type"] != event_type:
            pass
        return event


class ApiClient(httpx.Client):
    token = None

    @contextmanager
    def open_socket(self):
        with connect(str(self.base_url.copy_with(scheme="ws", path="/ws"))) as connection:
            event_socket = EventSocket(connection)
            event_socket.send({"type": "auth", "token": self.token})
            event_socket.wait_for_event("ready")
            yield event_socket


class RunningServer:
    def __init__(self, app, url, loop):
        self.app = app
        self.url = url
        self.runtime = app.state.runtime
        self.mailer = self.runtime.gateways.mailer
        self.push = self.runtime.gateways.push
        self.transport = httpx.HTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))
        self._loop = loop

    def create_client(self, token=None):
        client = ApiClient(base_url=self.url, transport=self.transport, timeout=TIMEOUT_SECONDS)
        if token:
            client.token = token
            client.headers["Authorization"] = f"Bearer {token}"
        return client

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    def run_in_transaction(self, service_function, *arguments):
        """Runs a job or another function whose first parameter is a transaction."""

        async def call_function():
            async with open_transaction(self.runtime) as transaction:
                return await service_function(transaction, *arguments)

        return self.run(call_function())

    def wait_for_background_tasks(self):
        self.run(self.runtime.wait_for_background_tasks())


@contextmanager
def run_server(settings, gateways):
    app = create_dev_app(settings, gateways)
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    host, port = listener.getsockname()
    uvicorn_server = create_server(app, host, port)
    loop = asyncio.new_event_loop()
    thread = threading.Thread(
        target=loop.run_until_complete, args=[uvicorn_server.serve([listener])], daemon=True
    )
    thread.start()
    server = RunningServer(app, f"http://{host}:{port}", loop)
    # The listening socket queues this request until start-up is complete.
    server.create_client().get("/health").raise_for_status()
    try:
        yield server
    finally:
        uvicorn_server.should_exit = True
        thread.join()
        loop.close()


def run_concurrently(*calls):
    barrier = threading.Barrier(len(calls))

    def call_after_barrier(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(call_after_barrier, calls))
