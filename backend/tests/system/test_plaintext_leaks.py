import base64
import subprocess
from dataclasses import replace
from datetime import timedelta
from pathlib import Path

from sqlalchemy import update

from esen.gateways.mail import SmtpMailer
from esen.models.notifications import Notification
from esen.services.notification_emails import email_unread_notifications
from tests.support.messages import build_send_frame
from tests.support.processes import build_environment, run_server_process, wait_until
from tests.support.smtp import run_smtp_server
from tests.system.calls import list_closing_calls, list_journey_calls, run_as_owners
from tests.system.scenario import COMPLAINT, MARKER


def list_marker_encodings():
    marker = MARKER.encode()
    # pg_dump writes bytea as hexadecimal. Base64 depends on the offset modulo 3.
    base64_forms = [base64.b64encode(marker[offset : offset + 6]) for offset in range(3)]
    return [marker, marker.hex().encode(), *base64_forms]


def wait_for_matcher_training(patient):
    wait_until(lambda: patient.post("/match", json={"text": COMPLAINT}).is_success)


def send_socket_messages(patient, thread):
    with patient.open_socket() as socket:
        socket.send(build_send_frame(thread, MARKER))
        socket.wait_for_event("message.ack")
        socket.send(build_send_frame(thread, MARKER, attachmentId=MARKER))
        socket.wait_for_event("error")


def send_invalid_requests(patient):
    assert patient.post("/requests", json={"complaint": MARKER}).status_code == 422
    assert patient.get(f"/{MARKER}", params={"query": MARKER}).status_code == 404


def send_notification_emails(server, db, monkeypatch, smtp_port):
    """Runs the job in the test process, because a server process runs it only once a minute."""
    smtp = {"smtp_host": "127.0.0.1", "smtp_port": int(smtp_port), "smtp_security": "none"}
    mailer = SmtpMailer(server.runtime.settings.model_copy(update=smtp))
    monkeypatch.setattr(server.runtime, "gateways", replace(server.runtime.gateways, mailer=mailer))
    db.exec(update(Notification).values(created_at=Notification.created_at - timedelta(hours=1)))
    server.run_in_transaction(email_unread_notifications)


def dump_database(settings):
    return subprocess.run(
        ["pg_dump", settings.database_url], capture_output=True, check=True
    ).stdout


def read_file_store(settings):
    paths = Path(settings.file_storage_url).iterdir()
    return b"".join(path.name.encode() + path.read_bytes() for path in paths)


def test_journey_leaves_no_plaintext(server, settings, scenario, db, monkeypatch, tmp_path):
    environment = build_environment(settings)
    with (
        run_smtp_server(environment["SMTP_PORT"]) as emails,
        run_server_process(environment, tmp_path) as process,
    ):
        clients = {name: process.create_client(c.token) for name, c in scenario.clients.items()}
        wait_for_matcher_training(clients["patient"])
        run_as_owners(list_journey_calls(scenario.ids), clients)
        send_socket_messages(clients["patient"], {"id": scenario.ids.thread})
        send_invalid_requests(clients["patient"])
        send_notification_emails(server, db, monkeypatch, environment["SMTP_PORT"])
        stores = {"database": dump_database(settings), "files": read_file_store(settings)}
        run_as_owners(list_closing_calls(), clients)
    stores["logs"] = process.log_path.read_bytes()
    stores["emails"] = "".join(f"{email.items()}{email.get_content()}" for email in emails).encode()

    # Each store must hold the journey's output, or the absence of the marker would prove nothing.
    assert scenario.ids.request.encode() in stores["database"]
    assert b"dev:" in stores["files"]
    assert b"/threads/{thread_id}/messages" in stores["logs"]
    assert b"unread notification" in stores["emails"]
    encodings = list_marker_encodings()
    assert [name for name, content in stores.items() if any(e in content for e in encodings)] == []
