"""Delivery across server processes, dropped sockets and restarts."""

import random
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx

from dev.application import create_dev_gateways
from tests.support.messages import (
    build_send_frame,
    create_message,
    get_thread,
    list_bodies,
    open_thread,
)
from tests.support.server import TIMEOUT_SECONDS, ApiClient, run_server

MESSAGE_COUNT = 200
MESSAGES_PER_SERVER = 50

SERVE_INHERITED_SOCKET = """
import socket, sys
from dev.application import create_dev_app, create_dev_gateways
from dev.settings import create_dev_settings
from esen.server import create_server

settings = create_dev_settings(sys.argv[1])
listener = socket.socket(fileno=int(sys.argv[2]))
app = create_dev_app(settings, create_dev_gateways(settings))
create_server(app, *listener.getsockname()).run([listener])
"""


@contextmanager
def run_server_process(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = "http://{}:{}".format(*listener.getsockname())
        arguments = [SERVE_INHERITED_SOCKET, settings.database_url, str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-c", *arguments],
            cwd=Path(__file__).parent.parent,
            pass_fds=[listener.fileno()],
        )
    try:
        httpx.get(f"{url}/health", timeout=4 * TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait()


def test_a_message_crosses_between_two_server_processes(settings, patient, staff):
    thread = open_thread(patient, staff)
    with run_server_process(settings) as url, ApiClient(base_url=url) as remote_staff:
        remote_staff.token = staff.token
        with remote_staff.open_socket() as staff_socket, patient.open_socket() as patient_socket:
            staff_socket.send(build_send_frame(thread, "From the other process"))
            incoming = patient_socket.wait_for_event("message.new")
            sent_id = staff_socket.wait_for_event("message.ack")["message"]["id"]

    assert incoming["messageId"] == sent_id


def send_with_faults(client, thread, body, generator):
    """Abandons up to three sockets without reading the ack, then confirms by socket or REST."""
    frame = build_send_frame(thread, body)
    for _ in range(generator.choice([0, 0, 1, 3])):
        with client.open_socket() as event_socket:
            event_socket.send(frame)
    if generator.random() < 0.5:
        create_message(client, thread, body, clientId=frame["clientId"])
        return
    with client.open_socket() as event_socket:
        event_socket.send(frame)
        event_socket.wait_for_event("message.ack")


def test_200_messages_arrive_once_and_in_order_through_faults(settings, patient, staff):
    generator = random.Random(4)
    thread = open_thread(patient, staff)
    bodies = [f"Message {index}" for index in range(MESSAGE_COUNT)]

    for start in range(0, MESSAGE_COUNT, MESSAGES_PER_SERVER):
        with run_server(settings, create_dev_gateways(settings)) as restarted_server:
            client = restarted_server.create_client(patient.token)
            for body in bodies[start : start + MESSAGES_PER_SERVER]:
                send_with_faults(client, thread, body, generator)

    assert list_bodies(staff, thread) == bodies
    assert get_thread(staff, thread)["unreadCount"] == MESSAGE_COUNT
