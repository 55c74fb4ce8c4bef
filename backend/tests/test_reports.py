from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlmodel import select

from esen.models.reports import Report
from tests.support.messages import create_message, open_thread


def post_report(client, target_kind, target_id, **fields):
    report = {"targetKind": target_kind, "targetId": str(target_id), "reason": "spam"}
    return client.post("/reports", json=report | fields)


def test_a_participant_reports_a_message(patient, staff, db):
    message = create_message(staff, open_thread(patient, staff))

    post_report(patient, "message", message["id"], text="Adverts").raise_for_status()

    report = db.exec(select(Report)).one()
    assert (str(report.target_id), report.text) == (message["id"], "Adverts")


def test_an_outsider_cannot_report_a_message(patient, staff, factory):
    message = create_message(staff, open_thread(patient, staff))

    assert post_report(factory.create_patient(), "message", message["id"]).status_code == 404


@pytest.mark.parametrize("target_kind", ["message", "review", "centre"])
def test_a_missing_target_is_refused(patient, target_kind):
    assert post_report(patient, target_kind, uuid4()).status_code == 404


def test_a_second_report_of_one_target_replaces_the_first(patient, staff, db):
    post_report(patient, "centre", staff.centre.id)

    post_report(patient, "centre", staff.centre.id, reason="misleading")

    assert db.exec(select(Report.reason)).all() == ["misleading"]


def test_the_text_is_stored_encrypted(patient, staff, db):
    for _ in range(2):
        post_report(patient, "centre", staff.centre.id, text="toothache")

    assert b"toothache" not in db.scalar(text("SELECT text FROM report"))
