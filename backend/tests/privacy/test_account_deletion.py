from pathlib import Path

import pytest
from sqlalchemy import select
from websockets.exceptions import ConnectionClosed

from esen.models.base import Table
from esen.models.centres import Centre
from esen.services.owned_rows import build_cascade_filter
from tests.support.messages import list_messages
from tests.support.requests import PDF, download_attachment

# Its rows are hashes that name nobody, and they expire within an hour.
ANONYMOUS_TABLE = "rate_limit_counter"


@pytest.fixture
def take_snapshot(server, db, settings):
    """Returns a function that lists the primary key of every row, and every stored file."""

    def list_rows_and_files():
        server.wait_for_background_tasks()
        rows = {
            (table.name, *key)
            for table in Table.metadata.sorted_tables
            if table.name != ANONYMOUS_TABLE
            for key in db.exec(select(*table.primary_key))
        }
        return rows | {("file", path.name) for path in Path(settings.file_storage_url).rglob("*")}

    return list_rows_and_files


def test_the_history_fixture_covers_every_table_of_patient_data(db, patient, history):
    empty_tables = [
        table.name
        for table in Table.metadata.sorted_tables
        if (row_filter := build_cascade_filter(table, patient.user.id)) is not None
        and db.exec(select(table).where(row_filter)).first() is None
    ]

    assert empty_tables == []


def test_deletion_leaves_only_the_centres_cancellation_notice(
    factory, create_history, take_snapshot
):
    create_history(factory.create_patient())
    before = take_snapshot()
    patient = factory.create_patient()
    create_history(patient)

    patient.delete("/me").raise_for_status()

    assert [table_name for table_name, *_ in take_snapshot() ^ before] == ["notification"]


def test_the_centre_is_told_of_the_cancelled_appointment(patient, staff, history):
    patient.delete("/me")

    notifications = staff.get("/notifications").json()["items"]

    assert [item["kind"] for item in notifications] == ["appointment_cancelled"]


def test_the_rating_is_recomputed_without_the_review(db, factory, patient, staff, create_history):
    create_history(factory.create_patient(), rating=5)
    create_history(patient, rating=1)

    patient.delete("/me")

    centre = db.get(Centre, staff.centre.id, populate_existing=True)
    assert (centre.rating_avg, centre.review_count) == (5, 1)


def test_deletion_revokes_the_token(patient):
    patient.delete("/me")

    assert patient.get("/me").status_code == 401


def test_deletion_closes_open_sockets(patient):
    with patient.open_socket() as socket:
        patient.delete("/me")

        with pytest.raises(ConnectionClosed):
            socket.receive()


def test_a_deleted_staff_members_message_stays_without_an_author(patient, staff, history):
    staff.delete("/me").raise_for_status()

    reply = list_messages(patient, history.thread)[-1]

    assert reply["body"] == "Here is the plan."
    assert staff.user.display_name not in str(reply)


def test_a_deleted_staff_members_file_stays_in_its_thread(patient, staff, history):
    staff.delete("/me").raise_for_status()

    assert download_attachment(patient, history.centre_file).content == PDF
