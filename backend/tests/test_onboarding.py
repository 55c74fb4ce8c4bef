from datetime import timedelta

import pytest

from esen.services.invites import issue_invite

ONBOARDING = {"displayName": " Işık Öz ", "city": "İzmir"}


@pytest.fixture
def new_user(factory):
    return factory.create_patient(role=None, consent_at=None)


@pytest.fixture
def invite_code(server, staff):
    return server.run_in_transaction(issue_invite, staff.centre.id)


def accept_invite(client, invite_code):
    return client.post("/me/invite", json={"displayName": "Derya", "inviteCode": invite_code})


def test_onboarding_makes_the_user_a_patient(new_user):
    user = new_user.post("/me/onboarding", json=ONBOARDING).json()

    assert (user["role"], user["displayName"]) == ("patient", "Işık Öz")


def test_consent_is_not_implied_by_onboarding(new_user):
    assert new_user.post("/me/onboarding", json=ONBOARDING).json()["consentAt"] is None


def test_ticked_consent_is_stored(new_user):
    user = new_user.post("/me/onboarding", json=ONBOARDING | {"consentVersion": "1"}).json()

    assert user["consentAt"] is not None


def test_future_birth_year_names_the_field(new_user):
    response = new_user.post("/me/onboarding", json=ONBOARDING | {"birthYear": 2999})

    assert list(response.json()["fields"]) == ["birthYear"]


def test_staff_cannot_become_a_patient(staff):
    assert staff.post("/me/onboarding", json=ONBOARDING).status_code == 409


def test_invite_ignores_case_and_spaces(new_user, staff, invite_code):
    user = accept_invite(new_user, invite_code.lower().replace("-", " ")).json()

    assert (user["role"], user["centreId"]) == ("centre_staff", str(staff.centre.id))


def test_wrong_invite_leaves_the_role_unset(new_user):
    response = accept_invite(new_user, "AAAA-BBBB-CCCC")

    assert (response.json()["code"], new_user.get("/me").json()["role"]) == ("invite_invalid", None)


def test_invite_works_once(factory, new_user, invite_code):
    accept_invite(new_user, invite_code)

    assert accept_invite(factory.create_patient(role=None), invite_code).status_code == 422


def test_invite_expires_after_seven_days(clock, new_user, invite_code):
    clock.shift(timedelta(days=7))

    assert accept_invite(new_user, invite_code).json()["code"] == "invite_invalid"


def test_failed_invite_attempts_are_rate_limited(settings, monkeypatch, new_user, invite_code):
    monkeypatch.setattr(settings, "invite_attempts_per_hour", 1)
    accept_invite(new_user, "AAAA-BBBB-CCCC")

    assert accept_invite(new_user, invite_code).status_code == 429
