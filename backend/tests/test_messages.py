from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.sample_files import create_silent_m4a
from tests.support.messages import (
    build_send_frame,
    create_message,
    list_bodies,
    list_messages,
    mark_read,
    open_thread,
    post_message,
)
from tests.support.requests import create_attachment, download_attachment
from tests.support.server import run_concurrently


@pytest.fixture
def thread(patient, staff):
    return open_thread(patient, staff)


def test_a_message_sent_by_socket_is_acknowledged(patient, thread):
    frame = build_send_frame(thread, "  Dişim ağrıyor 🦷 ")
    with patient.open_socket() as socket:
        socket.send(frame)
        ack = socket.wait_for_event("message.ack")

    assert ack["clientId"] == frame["clientId"]
    assert list_messages(patient, thread) == [ack["message"]]
    assert ack["message"]["body"] == "Dişim ağrıyor 🦷"


def test_the_recipient_gets_an_event_without_the_text(patient, staff, thread):
    with staff.open_socket() as socket:
        message = create_message(patient, thread)

        assert socket.wait_for_event("message.new") == {
            "type": "message.new",
            "threadId": thread["id"],
            "messageId": message["id"],
        }


def test_the_sender_learns_that_a_message_was_read(patient, staff, thread):
    message = create_message(patient, thread)
    with patient.open_socket() as socket:
        mark_read(staff, message)

        assert socket.wait_for_event("message.read")["threadId"] == thread["id"]


def test_a_lost_ack_followed_by_rest_makes_one_message(patient, staff, thread):
    frame = build_send_frame(thread)
    with staff.open_socket() as staff_socket, patient.open_socket() as socket:
        socket.send(frame)
        stored_id = staff_socket.wait_for_event("message.new")["messageId"]

    message = create_message(patient, thread, clientId=frame["clientId"])

    assert [item["id"] for item in list_messages(staff, thread)] == [stored_id] == [message["id"]]


def test_concurrent_retries_make_one_message_and_one_push(patient, thread, server):
    client_id = str(uuid4())

    run_concurrently(*[lambda: create_message(patient, thread, clientId=client_id)] * 4)
    server.wait_for_background_tasks()

    assert (len(list_messages(patient, thread)), len(server.push.sent)) == (1, 1)


def test_a_retry_with_an_attachment_returns_the_first_message(patient, thread):
    fields = {"clientId": str(uuid4()), "attachmentId": create_attachment(patient)["id"]}

    first, second = (create_message(patient, thread, None, **fields) for _ in range(2))

    assert first == second


def test_a_client_id_cannot_be_reused_in_another_thread(patient, thread, factory):
    client_id = create_message(patient, thread)["clientId"]
    other_thread = open_thread(patient, factory.create_staff())

    assert post_message(patient, other_thread, clientId=client_id).status_code == 409


def test_order_is_kept_when_the_clock_goes_back(clock, patient, thread):
    create_message(patient, thread, "first")
    clock.shift(timedelta(seconds=-5))
    create_message(patient, thread, "second")

    assert list_bodies(patient, thread) == ["first", "second"]


@pytest.mark.parametrize(
    "body", [None, "", " \n ", "x" * 4001, "a\x00b"], ids=lambda b: repr(b)[:8]
)
def test_an_invalid_body_is_refused_on_both_paths(patient, thread, body):
    frame = build_send_frame(thread, body)
    with patient.open_socket() as socket:
        socket.send(frame)
        error = socket.wait_for_event("error")

    assert (error["clientId"], error["code"]) == (frame["clientId"], "invalid_input")
    assert post_message(patient, thread, body).status_code == 422


def test_a_socket_stays_open_after_a_malformed_frame(patient):
    with patient.open_socket() as socket:
        socket.connection.send("not json")
        socket.send({"type": "ping"})

        assert [socket.receive()["type"] for _ in range(2)] == ["error", "pong"]


def test_an_open_socket_notices_withdrawn_consent(patient, thread, factory):
    with patient.open_socket() as socket:
        patient.user.consent_at = None
        factory.save(patient.user)
        socket.send(build_send_frame(thread))

        assert socket.wait_for_event("error")["code"] == "consent_required"


def test_a_centre_plays_a_voice_message_without_a_request(patient, staff, thread):
    audio = create_silent_m4a(30)
    create_message(
        patient, thread, None, attachmentId=create_attachment(patient, audio, "voice.m4a")["id"]
    )

    attachment = list_messages(staff, thread)[0]["attachment"]
    response = download_attachment(staff, attachment, headers={"Range": "bytes=0-1"})

    assert (attachment["kind"], attachment["durationSec"]) == ("audio", 30)
    assert (response.status_code, response.content) == (206, audio[:2])


def test_another_users_upload_cannot_be_sent(patient, staff, thread):
    response = post_message(staff, thread, attachmentId=create_attachment(patient)["id"])

    assert response.json()["code"] == "attachment_unavailable"
    assert list_messages(patient, thread) == []


def test_a_deleted_staff_account_leaves_its_messages_without_an_author(patient, staff, thread, db):
    create_message(staff, thread)

    db.delete(staff.user)
    db.commit()

    [message] = list_messages(patient, thread)
    assert (message["senderName"], message["isFromPatient"]) == (None, False)


def test_the_body_is_stored_encrypted(patient, thread, db):
    create_message(patient, thread, "toothache")

    assert b"toothache" not in db.scalar(text("SELECT body FROM message"))


def test_the_bell_lists_a_thread_once_for_several_messages(patient, staff, thread):
    create_message(staff, thread)
    create_message(staff, thread)

    notifications = patient.get("/notifications").json()["items"]

    assert [item["targetId"] for item in notifications] == [thread["id"]]


def test_a_failing_push_gateway_does_not_block_a_message(patient, staff, thread, server):
    server.push.is_failing = True

    create_message(patient, thread, "Hello")

    assert list_bodies(staff, thread) == ["Hello"]
