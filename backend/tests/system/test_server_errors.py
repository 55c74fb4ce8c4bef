from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import Mock

from sqlalchemy import delete, text
from sqlmodel import select

from dev.application import create_dev_gateways
from dev.keyword_matcher import KeywordMatcher
from esen.gateways import database
from esen.models.attachments import Attachment
from esen.models.users import User
from esen.services import users
from tests.appointments.helpers import get_error
from tests.support.locks import hold_locks
from tests.support.requests import create_attachment, post_attachment, post_request
from tests.support.server import run_server

UNAVAILABLE = (503, "service_unavailable")


@contextmanager
def open_client(patient, settings, **overrides):
    """Yields `patient`'s client for a second server, whose settings have `overrides`."""
    settings = settings.model_copy(update=overrides)
    gateways = replace(create_dev_gateways(settings), matcher=KeywordMatcher())
    with run_server(settings, gateways) as server:
        yield server.create_client(patient.token)


def test_deadlock_is_reported_as_unavailable(engine, patient, staff):
    attachment_ids = [create_attachment(patient)["id"]]

    with hold_locks(engine, select(Attachment).with_for_update()) as holder:
        # Locks the user and waits for the attachment. As the first to wait, it is the one aborted.
        creation = holder.start_blocked_call(
            lambda: post_request(patient, staff, attachmentIds=attachment_ids)
        )
        holder.execute(select(User).with_for_update())

    assert get_error(creation.result()) == UNAVAILABLE


def test_pool_timeout_is_reported_as_unavailable(monkeypatch, settings, engine, patient):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 1)

    with (
        open_client(patient, settings, database_pool_size=1) as client,
        hold_locks(engine, select(User).with_for_update()) as holder,
    ):
        holder.start_blocked_call(lambda: client.patch("/me", json={}))

        assert get_error(client.patch("/me", json={})) == UNAVAILABLE


def test_connection_lost_during_a_statement_is_reported_as_unavailable(engine, patient):
    with hold_locks(engine, select(User).with_for_update()) as holder:
        update = holder.start_blocked_call(lambda: patient.patch("/me", json={}))
        holder.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
        )

    assert get_error(update.result()) == UNAVAILABLE


def test_reference_to_a_concurrently_deleted_row_is_retryable(engine, patient, staff):
    with hold_locks(engine, delete(User).where(User.id == staff.user.id)) as removal:
        creation = removal.start_blocked_call(lambda: post_request(patient, staff))

    assert get_error(creation.result()) == UNAVAILABLE


def test_file_store_failure_is_reported_as_unavailable(settings, patient, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()

    with open_client(patient, settings, file_storage_url=str(regular_file / "store")) as client:
        assert get_error(post_attachment(client)) == UNAVAILABLE


def test_unhandled_error_response_has_a_request_id(monkeypatch, patient):
    monkeypatch.setattr(users, "get_user_profile", Mock(side_effect=RuntimeError))

    response = patient.get("/me")

    assert (response.status_code, "X-Request-Id" in response.headers) == (500, True)
