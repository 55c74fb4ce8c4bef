import email
import email.policy
import re
import socket

import pytest
from aiosmtpd.controller import Controller

from esen.gateways.container import create_gateways
from tests.support.server import run_server


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def received_messages(smtp_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler.messages
    controller.stop()


@pytest.fixture
def client(server, settings, smtp_port):
    smtp_settings = settings.model_copy(
        update={"smtp_host": "127.0.0.1", "smtp_port": smtp_port, "smtp_security": "none"}
    )
    with run_server(smtp_settings, create_gateways(smtp_settings)) as smtp_server:
        yield smtp_server.create_client()


def test_code_delivered_by_smtp_signs_in(client, received_messages):
    client.post("/auth/code", json={"email": "elif@example.com"})
    code = re.search(r"\d{6}", received_messages[0].get_content())[0]

    response = client.post("/auth/verify", json={"email": "elif@example.com", "code": code})

    assert response.status_code == 200


def test_email_uses_the_requested_language(client, received_messages):
    for language in ("tr-TR", "en-GB"):
        headers = {"Accept-Language": language}
        client.post("/auth/code", json={"email": "elif@example.com"}, headers=headers)

    subjects = [message["Subject"] for message in received_messages]
    assert subjects == ["Esen giriş kodunuz", "Your Esen sign-in code"]


def test_stopped_smtp_server_is_reported(client):
    response = client.post("/auth/code", json={"email": "elif@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
