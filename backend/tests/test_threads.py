import pytest

from dev.factories import build_staff_user
from esen.clock import get_utc_now
from tests.support.messages import (
    create_message,
    get_thread,
    list_messages,
    list_threads,
    mark_read,
    open_thread,
    post_message,
)
from tests.support.requests import create_attachment, create_request, get_link
from tests.support.server import run_concurrently


@pytest.fixture
def thread(patient, staff):
    return open_thread(patient, staff)


def test_a_patient_and_a_centre_have_one_thread(patient, staff):
    threads = run_concurrently(*[lambda: open_thread(patient, staff)] * 4)

    assert len({thread["id"] for thread in threads}) == 1


def test_a_thread_without_messages_is_not_listed(patient, staff, thread):
    assert list_threads(patient) == list_threads(staff) == []


def test_each_side_sees_the_name_of_the_other(patient, staff, thread):
    create_message(patient, thread)

    titles = [list_threads(client)[0]["title"] for client in (patient, staff)]

    assert titles == ["Boğaz Dental", "Elif Yılmaz"]


def test_threads_are_listed_by_their_last_message(patient, thread, factory):
    other_thread = open_thread(patient, factory.create_staff())
    for target, body in ((thread, "first"), (other_thread, "second"), (thread, "third")):
        create_message(patient, target, body)

    previews = [item["lastMessage"]["body"] for item in list_threads(patient)]

    assert previews == ["third", "second"]


def test_staff_open_a_thread_from_a_request(patient, staff):
    request = create_request(patient, staff)

    response = staff.post("/threads", json={"requestId": request["id"]})

    assert response.json()["id"] == open_thread(patient, staff)["id"]


def test_staff_cannot_open_a_thread_from_a_request_sent_elsewhere(patient, staff, factory):
    request = create_request(patient, factory.create_staff())

    assert staff.post("/threads", json={"requestId": request["id"]}).status_code == 404


def test_staff_cannot_open_a_thread_after_their_access_has_ended(patient, staff):
    request = create_request(patient, staff)
    patient.post(f"/requests/{request['id']}/cancel").raise_for_status()

    assert staff.post("/threads", json={"requestId": request["id"]}).status_code == 404


def test_opening_a_thread_requires_consent(factory, staff):
    patient = factory.create_patient(consent_at=None)

    response = patient.post("/threads", json={"centreId": str(staff.centre.id)})

    assert response.json()["code"] == "consent_required"


@pytest.mark.parametrize("create_outsider", ["create_patient", "create_staff"])
def test_an_outsider_finds_nothing_of_a_thread(patient, thread, factory, create_outsider):
    attachment = create_attachment(patient)
    message = create_message(patient, thread, attachmentId=attachment["id"])
    outsider = getattr(factory, create_outsider)()
    path = f"/threads/{thread['id']}"

    responses = [
        outsider.get(path),
        outsider.get(f"{path}/messages"),
        outsider.put(f"{path}/block"),
        outsider.post(f"{path}/read", json={"messageId": message["id"]}),
        post_message(outsider, thread),
        get_link(outsider, attachment),
    ]

    assert {response.status_code for response in responses} == {404}


def test_a_centre_loses_the_thread_and_its_files_without_consent(patient, staff, thread, factory):
    attachment = create_attachment(staff)
    create_message(staff, thread, attachmentId=attachment["id"])

    patient.user.consent_at = None
    factory.save(patient.user)

    assert list_threads(staff) == []
    assert staff.get(f"/threads/{thread['id']}/messages").status_code == 404
    assert get_link(staff, attachment).status_code == 404


def test_unread_counts_belong_to_the_recipient(patient, staff, thread):
    create_message(patient, thread)
    create_message(patient, thread)

    counts = [get_thread(client, thread)["unreadCount"] for client in (patient, staff)]

    assert counts == [0, 2]
    assert staff.get("/threads/unread-count").json() == {"count": 1}


def test_reading_stops_at_the_given_message(patient, staff, thread):
    first_message = create_message(patient, thread)
    create_message(patient, thread)

    mark_read(staff, first_message)

    assert [bool(item["readAt"]) for item in list_messages(patient, thread)] == [True, False]
    assert get_thread(staff, thread)["unreadCount"] == 1


def test_a_sender_does_not_mark_their_own_message_read(patient, thread):
    mark_read(patient, create_message(patient, thread))

    assert list_messages(patient, thread)[0]["readAt"] is None


def test_two_staff_reading_at_once_count_a_message_once(patient, staff, thread, factory):
    colleague = factory.sign_in(factory.save(build_staff_user(staff.centre)))
    message = create_message(patient, thread)

    run_concurrently(lambda: mark_read(staff, message), lambda: mark_read(colleague, message))

    assert get_thread(staff, thread)["unreadCount"] == 0


def test_a_block_stops_both_sides(patient, staff, thread):
    patient.put(f"/threads/{thread['id']}/block").raise_for_status()

    codes = [post_message(client, thread).json()["code"] for client in (patient, staff)]

    assert codes == ["thread_blocked", "thread_blocked"]


def test_only_the_blocking_side_can_unblock(patient, staff, thread):
    path = f"/threads/{thread['id']}/block"
    patient.put(path).raise_for_status()

    assert staff.delete(path).json()["allowedActions"] == ["block"]
    assert patient.delete(path).json()["allowedActions"] == ["send", "block"]


def test_a_suspended_centre_receives_no_messages(patient, staff, thread, factory):
    staff.centre.suspended_at = get_utc_now()
    factory.save(staff.centre)

    assert post_message(patient, thread).json()["code"] == "centre_unavailable"
