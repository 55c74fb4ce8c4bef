import re

import pytest

from esen.gateways.container import create_gateways
from tests.support.processes import find_free_port
from tests.support.server import run_server
from tests.support.smtp import run_smtp_server


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def received_messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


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
