from datetime import timedelta
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from dev.appointment_factory import build_appointment
from esen.clock import get_utc_now
from tests.support.requests import create_offer, create_request, get_request

CENTRE_OPTIONS = ["--city", "izmir", "--address", "Kordon 1", "--lat", "38,42", "--lng", "27.14"]


@pytest.fixture
def centre_id(run_cli):
    return run_cli(
        "centres", "create", "Ege Diş", *CENTRE_OPTIONS, "--area", "dental"
    ).stdout.strip()


def accept_last_code(factory, output):
    body = {"displayName": "Derya", "inviteCode": output.split()[-1]}
    return factory.create_patient(role=None).post("/me/invite", json=body)


def test_new_centre_is_shown_as_unlisted(run_cli, centre_id):
    row = run_cli("centres", "list").stdout.splitlines()[-1]

    assert row.split()[:5] == [centre_id, "Ege", "Diş", "İzmir", "unlisted"]


def test_unknown_area_is_named(run_cli):
    assert "astro" in run_cli("centres", "create", "Ege", *CENTRE_OPTIONS, "--area", "astro").stderr


def test_unknown_centre_is_reported(run_cli):
    assert "does not exist" in run_cli("centres", "suspend", uuid4()).stderr


def test_issued_invite_joins_the_centre(run_cli, factory, centre_id):
    output = run_cli("invites", "issue", centre_id).stdout

    assert accept_last_code(factory, output).json()["centreId"] == centre_id


def test_unstaffed_option_skips_centres_with_an_account(run_cli, staff, centre_id):
    rows = run_cli("invites", "issue", "--unstaffed").stdout.splitlines()[2:]

    assert [row.split("  ")[0] for row in rows] == ["Ege Diş"]


def test_revoked_invite_is_refused(run_cli, factory, centre_id):
    output = run_cli("invites", "issue", centre_id).stdout
    run_cli("invites", "revoke", centre_id)

    assert accept_last_code(factory, output).json()["code"] == "invite_invalid"


def test_suspension_withdraws_offers(run_cli, patient, staff):
    request = create_request(patient, staff)
    create_offer(staff, request)

    run_cli("centres", "suspend", staff.centre.id)

    assert get_request(patient, request)["offers"] == []


def test_suspension_cancels_upcoming_visits_with_a_notice(run_cli, factory, patient, staff):
    factory.save(build_appointment(patient.user, staff.service, get_utc_now() + timedelta(days=2)))

    with patient.open_socket() as socket:
        run_cli("centres", "suspend", staff.centre.id)

        assert socket.wait_for_event("push.new")["link"]["kind"] == "appointment_cancelled"


def test_suspension_signs_staff_out(run_cli, staff):
    run_cli("centres", "suspend", staff.centre.id)

    assert staff.get("/me").status_code == 401


def test_suspended_staff_cannot_sign_in(run_cli, server, anonymous, staff):
    run_cli("centres", "suspend", staff.centre.id)
    anonymous.post("/auth/code", json={"email": staff.user.email})

    body = {"email": staff.user.email, "code": server.mailer.find_latest_code(staff.user.email)}

    assert anonymous.post("/auth/verify", json=body).json()["code"] == "centre_unavailable"


def test_restored_centre_is_listed_again(run_cli, staff):
    for command in ("suspend", "restore"):
        run_cli("centres", command, staff.centre.id)

    assert " listed " in run_cli("centres", "list").stdout


def test_staff_list_shows_the_email(run_cli, staff):
    assert staff.user.email in run_cli("staff", "list", staff.centre.id).stdout


def test_removing_staff_closes_their_socket(run_cli, staff):
    with staff.open_socket() as socket:
        run_cli("staff", "remove", staff.user.email.upper())

        with pytest.raises(ConnectionClosed):
            socket.receive()


def test_staff_removal_refuses_a_patient(run_cli, patient):
    assert "No staff account" in run_cli("staff", "remove", patient.user.email).stderr
