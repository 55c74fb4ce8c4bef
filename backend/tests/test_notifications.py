from datetime import timedelta
from uuid import uuid4

import pytest

from esen.models.notifications import Notification, NotificationKind
from esen.services.notification_emails import email_unread_notifications
from tests.support.messages import create_message, open_thread
from tests.support.requests import create_request


@pytest.fixture
def notify(factory):
    def create_notification(client):
        kind = NotificationKind.REQUEST_OFFERED
        return factory.save(Notification(user_id=client.user.id, kind=kind, target_id=uuid4()))

    return create_notification


@pytest.fixture
def run_email_job(server, clock):
    def run_after(**elapsed):
        clock.shift(timedelta(**elapsed))
        server.run_in_transaction(email_unread_notifications)
        return [email.recipient for email in server.mailer.sent]

    return run_after


def get_unread_count(client):
    return client.get("/notifications/unread").json()["count"]


def test_the_list_has_only_the_callers_notifications_newest_first(patient, staff, notify):
    older, _, newer = notify(patient), notify(staff), notify(patient)

    items = patient.get("/notifications").json()["items"]

    assert [item["id"] for item in items] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize(("language", "title"), [("en", "New offer"), ("tr", "Yeni teklif")])
def test_texts_follow_the_accept_language_header(patient, notify, language, title):
    notify(patient)

    [item] = patient.get("/notifications", headers={"Accept-Language": language}).json()["items"]

    assert item["title"] == title


def test_a_request_notification_names_the_area(patient, staff):
    create_request(patient, staff)

    [item] = staff.get("/notifications").json()["items"]

    assert item["areaId"] == "dental"


def test_a_patients_message_notification_names_the_centre(patient, staff):
    thread = open_thread(patient, staff)
    create_message(patient, thread)
    create_message(staff, thread)

    [item] = patient.get("/notifications").json()["items"]

    assert item["targetName"] == staff.centre.name


def test_reading_a_target_leaves_other_targets_unread(patient, notify):
    notification, _ = notify(patient), notify(patient)

    patient.post("/notifications/read", json={"targetId": str(notification.target_id)})

    assert get_unread_count(patient) == 1


def test_reading_everything_affects_only_the_caller(patient, staff, notify):
    notify(patient), notify(patient), notify(staff)

    patient.post("/notifications/read", json={})

    assert (get_unread_count(patient), get_unread_count(staff)) == (0, 1)


def test_an_email_is_sent_after_ten_unread_minutes(run_email_job, patient, notify):
    notify(patient), notify(patient)

    assert run_email_job(minutes=9) == []
    assert run_email_job(minutes=1) == [patient.user.email]


def test_a_read_notification_causes_no_email(run_email_job, patient, notify):
    notify(patient)
    patient.post("/notifications/read", json={})

    assert run_email_job(minutes=10) == []


def test_a_notification_is_emailed_only_once(run_email_job, patient, notify):
    notify(patient)
    run_email_job(minutes=10)

    assert len(run_email_job(hours=2)) == 1


def test_a_second_email_waits_for_an_hour(run_email_job, patient, notify):
    notify(patient)
    run_email_job(minutes=10)
    notify(patient)

    assert len(run_email_job(minutes=59)) == 1
    assert len(run_email_job(minutes=1)) == 2


def test_turning_notifications_off_stops_the_email(run_email_job, patient, notify):
    notify(patient)
    patient.patch("/me", json={"marketplaceNotificationsEnabled": False})

    assert run_email_job(minutes=10) == []


def test_a_failed_email_is_retried(run_email_job, server, patient, notify):
    notify(patient)
    server.mailer.is_failing = True
    run_email_job(minutes=10)
    server.mailer.is_failing = False

    assert run_email_job(minutes=1) == [patient.user.email]


def test_the_email_does_not_name_the_kind_of_notification(run_email_job, server, patient, notify):
    notify(patient)
    run_email_job(minutes=10)

    [email] = server.mailer.sent

    assert "offer" not in f"{email.subject} {email.body.splitlines()[0]}".lower()
