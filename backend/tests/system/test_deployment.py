"""Two `esen serve` processes on one database and one bucket of moto's S3 server."""

import json
import os
import subprocess
from contextlib import ExitStack

import boto3
import pytest
from moto.server import ThreadedMotoServer
from sqlmodel import select
from websockets import ConnectionClosed

from esen.models.attachments import Attachment
from esen.models.users import User
from esen.security.encryption import generate_key_entry
from tests.support.locks import hold_locks
from tests.support.processes import (
    ESEN_EXECUTABLE,
    build_environment,
    run_server_process,
    wait_until,
)
from tests.support.requests import PDF, create_attachment, create_request, download_attachment
from tests.support.server import TIMEOUT_SECONDS
from tests.support.smtp import run_smtp_server

NEW_KEY = generate_key_entry()
CODES_PER_IP = 2


@pytest.fixture(scope="module")
def bucket():
    """Also points this process and its children at moto, and at no other source of credentials."""
    s3_server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    s3_server.start()
    variables = {
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{s3_server.get_host_and_port()[1]}",
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
        "AWS_DEFAULT_REGION": "us-east-1",
        "AWS_EC2_METADATA_DISABLED": "true",
        "AWS_CONFIG_FILE": os.devnull,
        "AWS_SHARED_CREDENTIALS_FILE": os.devnull,
    }
    with pytest.MonkeyPatch.context() as patch:
        for name in [name for name in os.environ if name.startswith("AWS_")]:
            patch.delenv(name)
        for name, value in variables.items():
            patch.setenv(name, value)
        yield boto3.Session().resource("s3").create_bucket(Bucket="esen")
    s3_server.stop()


@pytest.fixture(scope="module")
def environment(session_server, settings, bucket):
    environment = build_environment(settings)
    with run_smtp_server(environment["SMTP_PORT"]):
        yield environment | {
            "FILE_STORAGE_URL": f"s3://{bucket.name}/files",
            "ENCRYPTION_KEYS": f"{environment['ENCRYPTION_KEYS']},{NEW_KEY}",
            "CODES_PER_IP_PER_HOUR": str(CODES_PER_IP),
        }


@pytest.fixture(scope="module")
def processes(environment, tmp_path_factory):
    """The test client's address is a trusted proxy of the first process only."""
    log_directory = tmp_path_factory.mktemp("logs")
    with ExitStack() as stack:
        yield [
            stack.enter_context(
                run_server_process(environment | {"TRUSTED_PROXIES": proxies}, log_directory)
            )
            for proxies in ("127.0.0.1", "127.0.0.2")
        ]


@pytest.fixture
def clients(processes, patient):
    return [process.create_client(patient.token) for process in processes]


def get_object_key(db, attachment):
    statement = select(Attachment.storage_key).where(Attachment.id == attachment["id"])
    return f"files/{db.exec(statement).one()}"


def request_codes(process, forwarded_addresses):
    client = process.create_client()
    return [
        client.post(
            "/auth/code",
            json={"email": f"visitor{index}@example.com"},
            headers={"X-Forwarded-For": address},
        ).status_code
        for index, address in enumerate(forwarded_addresses)
    ]


def test_file_uploaded_through_one_process_downloads_through_the_other(clients):
    attachment = create_attachment(clients[0], PDF)

    assert download_attachment(clients[1], attachment).content == PDF


def test_account_deletion_removes_the_object(clients, bucket, db):
    object_key = get_object_key(db, create_attachment(clients[0], PDF))
    assert list(bucket.objects.filter(Prefix=object_key))

    clients[1].delete("/me").raise_for_status()

    wait_until(lambda: not list(bucket.objects.filter(Prefix=object_key)))


def test_key_rotation_rewrites_objects_while_processes_serve(clients, environment, bucket, db):
    attachment = create_attachment(clients[0], PDF)
    download_attachment(clients[1], attachment).raise_for_status()
    new_key_first = ",".join(reversed(environment["ENCRYPTION_KEYS"].split(",")))

    variables = os.environ | environment | {"ENCRYPTION_KEYS": new_key_first}
    subprocess.run([ESEN_EXECUTABLE, "keys", "rotate"], env=variables, check=True)

    [stored_object] = bucket.objects.filter(Prefix=get_object_key(db, attachment))
    assert stored_object.get()["Body"].read().startswith(NEW_KEY.split(":")[0].encode())
    assert download_attachment(clients[1], attachment).content == PDF


def test_event_reaches_a_socket_on_the_other_process(processes, clients, staff):
    with processes[1].create_client(staff.token).open_socket() as socket:
        request = create_request(clients[0], staff)

        assert socket.wait_for_event("request.new")["requestId"] == request["id"]


def test_trusted_proxy_gives_each_client_its_own_limit(server, processes):
    addresses = ["192.0.2.1"] * (CODES_PER_IP + 1) + ["192.0.2.2"]

    assert request_codes(processes[0], addresses) == [200, 200, 429, 200]


def test_address_that_a_client_prepends_is_ignored(server, processes):
    addresses = [f"198.51.100.{index}, 192.0.2.1" for index in range(CODES_PER_IP + 1)]

    assert request_codes(processes[0], addresses) == [200, 200, 429]


def test_forwarded_address_from_an_untrusted_peer_is_ignored(server, processes):
    addresses = [f"192.0.2.{index}" for index in range(CODES_PER_IP + 1)]

    assert request_codes(processes[1], addresses) == [200, 200, 429]


def test_request_id_of_a_response_finds_its_log_entry(processes, clients):
    request_id = clients[0].get("/me").headers["X-Request-Id"]

    def find_log_lines():
        return [
            line for line in processes[0].log_path.read_text().splitlines() if request_id in line
        ]

    [entry] = map(json.loads, wait_until(find_log_lines))
    assert (entry["route"], entry["status"]) == ("/me", 200)


def test_sigterm_closes_sockets_and_finishes_the_request(environment, engine, patient, tmp_path):
    with run_server_process(environment, tmp_path) as server_process:
        client = server_process.create_client(patient.token)
        with (
            client.open_socket() as socket,
            hold_locks(engine, select(User).with_for_update()) as holder,
        ):
            update = holder.start_blocked_call(lambda: client.patch("/me", json={"city": "Bursa"}))

            server_process.process.terminate()

            with pytest.raises(ConnectionClosed, match="1012"):
                socket.receive()
        assert update.result().json()["city"] == "Bursa"
        server_process.process.wait(TIMEOUT_SECONDS)
