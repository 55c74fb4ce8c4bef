from datetime import timedelta

import pytest
from sqlmodel import select

from esen.models.users import SignInCode

EMAIL = "irem@example.com"


def request_code(server, email=EMAIL):
    return server.create_client().post("/auth/code", json={"email": email})


def verify_code(server, code, email=EMAIL):
    return server.create_client().post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def code(server):
    request_code(server).raise_for_status()
    return server.mailer.find_latest_code(EMAIL)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_returns_a_working_token(server, code):
    token = verify_code(server, code).json()["token"]

    assert server.create_client(token).get("/me").json()["email"] == EMAIL


def test_new_user_has_no_role(server, code):
    assert verify_code(server, code).json()["user"]["role"] is None


def test_only_a_bcrypt_hash_of_the_code_is_stored(db, code):
    assert db.exec(select(SignInCode)).one().code_hash.startswith("$2b$")


@pytest.mark.parametrize("typed_email", ["  IREM@Example.COM ", "İrem@example.com"])
def test_email_is_normalised(server, code, typed_email):
    assert verify_code(server, code, typed_email).json()["user"]["email"] == EMAIL


def test_pasted_code_with_a_space_is_accepted(server, code):
    assert verify_code(server, f"{code[:3]} {code[3:]}").status_code == 200


def test_wrong_code_is_rejected(server, wrong_code):
    assert verify_code(server, wrong_code).json()["code"] == "code_invalid"


def test_code_works_once(server, code):
    verify_code(server, code)

    assert verify_code(server, code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(server, clock, code):
    clock.shift(timedelta(minutes=10))

    assert verify_code(server, code).json()["code"] == "code_expired"


def test_code_allows_five_attempts(server, code, wrong_code):
    for _ in range(5):
        verify_code(server, wrong_code)

    assert verify_code(server, code).json()["code"] == "code_expired"


def test_known_and_unknown_addresses_get_the_same_response(server, patient):
    assert request_code(server, patient.user.email).text == request_code(server).text


@pytest.mark.parametrize("email", ["irem", "irem@example.com\nBcc: other@example.com"])
def test_malformed_email_names_the_field(server, email):
    assert list(request_code(server, email).json()["fields"]) == ["email"]


def test_resend_waits_for_the_interval(server, settings, monkeypatch, clock, code):
    monkeypatch.setattr(settings, "code_resend_seconds", 60)
    early_response = request_code(server)
    clock.shift(timedelta(seconds=60))

    assert (early_response.status_code, request_code(server).status_code) == (429, 200)


def test_mail_failure_does_not_start_the_resend_interval(server, settings, monkeypatch):
    monkeypatch.setattr(settings, "code_resend_seconds", 60)
    server.mailer.is_failing = True
    failed_response = request_code(server)
    server.mailer.is_failing = False

    assert (failed_response.status_code, request_code(server).status_code) == (503, 200)


def test_codes_are_limited_per_address(server, settings, monkeypatch, code):
    monkeypatch.setattr(settings, "codes_per_email_per_hour", 1)

    assert request_code(server).json()["code"] == "rate_limited"


def test_codes_are_limited_per_ip(server, settings, monkeypatch, code):
    monkeypatch.setattr(settings, "codes_per_ip_per_hour", 1)

    assert request_code(server, "other@example.com").json()["code"] == "rate_limited"


def test_rate_limit_resets_after_an_hour(server, settings, monkeypatch, clock, code):
    monkeypatch.setattr(settings, "codes_per_email_per_hour", 1)
    clock.shift(timedelta(hours=1))

    assert request_code(server).status_code == 200
