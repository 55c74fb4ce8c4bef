from datetime import timedelta

import pytest
from sqlmodel import select
from websockets.exceptions import ConnectionClosed

from esen.models.users import User


def test_missing_token_is_unauthorized(anonymous):
    response = anonymous.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_malformed_token_is_unauthorized(server):
    assert server.create_client("not-a-token").get("/me").status_code == 401


def test_sign_out_revokes_the_token(patient):
    patient.post("/auth/sign-out")

    assert patient.get("/me").status_code == 401


def test_sign_out_closes_the_socket(patient):
    with patient.open_socket() as socket:
        patient.post("/auth/sign-out")

        with pytest.raises(ConnectionClosed):
            socket.receive()


def test_socket_with_a_revoked_token_closes_with_4401(patient):
    patient.post("/auth/sign-out")

    with pytest.raises(ConnectionClosed, match="4401"), patient.open_socket():
        pass


def test_session_expires_after_90_idle_days(clock, patient):
    clock.shift(timedelta(days=90))

    assert patient.get("/me").status_code == 401


def test_use_renews_the_session(clock, patient):
    clock.shift(timedelta(days=89))
    patient.get("/me")
    clock.shift(timedelta(days=89))

    assert patient.get("/me").status_code == 200


def test_sign_out_clears_the_push_token(db, patient):
    patient.put("/me/push-token", json={"token": "phone"}).raise_for_status()
    patient.post("/auth/sign-out")

    assert db.exec(select(User.push_token)).all() == [None]


def test_push_token_moves_to_the_latest_account(db, factory, patient):
    next_patient = factory.create_patient()
    for client in (patient, next_patient):
        client.put("/me/push-token", json={"token": "phone"})

    owner_ids = db.exec(select(User.id).where(User.push_token == "phone")).all()
    assert owner_ids == [next_patient.user.id]
