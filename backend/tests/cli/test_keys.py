from unittest.mock import Mock

import pytest
import typer
from pydantic import SecretStr

from dev.application import create_dev_gateways
from esen.security.encryption import generate_key_entry
from esen.services import key_rotation
from tests.support.requests import (
    COMPLAINT,
    PDF,
    create_attachment,
    create_request,
    download_attachment,
    get_request,
)
from tests.support.server import run_server

NEW_KEY = generate_key_entry()


@pytest.fixture
def rotate_keys(run_cli, settings):
    both_keys = f"{NEW_KEY},{settings.encryption_keys.get_secret_value()}"
    return lambda: run_cli("keys", "rotate", ENCRYPTION_KEYS=both_keys)


@pytest.fixture
def quote_request(patient, staff):
    return create_request(patient, staff, attachmentIds=[create_attachment(patient, PDF)["id"]])


@pytest.fixture
def new_key_client(settings, patient):
    """The patient, on a server that has only the new key."""
    new_settings = settings.model_copy(update={"encryption_keys": SecretStr(NEW_KEY)})
    with run_server(new_settings, create_dev_gateways(new_settings)) as new_server:
        yield new_server.create_client(patient.token)


def test_generated_secrets_are_accepted(run_cli):
    variables = dict(line.split("=", 1) for line in run_cli("keys", "generate").stdout.split())

    assert run_cli("migrate", **variables).exit_code == 0


def test_rotated_rows_need_only_the_new_key(quote_request, rotate_keys, new_key_client):
    rotate_keys()

    assert get_request(new_key_client, quote_request)["complaint"] == COMPLAINT


def test_rotated_files_need_only_the_new_key(quote_request, rotate_keys, new_key_client):
    rotate_keys()

    assert download_attachment(new_key_client, quote_request["attachments"][0]).content == PDF


def test_interrupted_rotation_resumes_with_the_remaining_rows(
    monkeypatch, patient, staff, rotate_keys
):
    for _ in range(3):
        create_request(patient, staff)
    monkeypatch.setattr(key_rotation, "COLUMN_BATCH_SIZE", 1)
    with monkeypatch.context() as interruption:
        # Progress is reported after a batch commits, so this stops the run after the first row.
        interruption.setattr(key_rotation, "RotationProgress", Mock(side_effect=typer.Abort))
        rotate_keys()

    assert rotate_keys().stdout.splitlines()[:2] == [
        "quote_request.complaint: 1/2",
        "quote_request.complaint: 2/2",
    ]


def test_rotation_without_the_old_key_names_it(run_cli, quote_request):
    assert "no key with id 'dev'" in run_cli("keys", "rotate", ENCRYPTION_KEYS=NEW_KEY).stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "short"),
        ("SECRET_KEY", "changeme" * 8),
        ("ENCRYPTION_KEYS", None),
        ("ENCRYPTION_KEYS", "k1:secret"),
        ("ENCRYPTION_KEYS", "k1:" + "A" * 43 + "="),
        ("FILE_STORAGE_URL", ""),
        ("DATABASE_URL", None),
    ],
)
def test_missing_or_weak_setting_stops_start_up_and_is_named(run_cli, name, value):
    result = run_cli("serve", **{name: value})

    assert (result.exit_code, name in result.stderr) == (1, True)
