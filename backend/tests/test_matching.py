"""The endpoint's own rules, with the keyword fake in place of the classifier."""

import pytest

from esen.services import matching

TOOTHACHE = "My back tooth has been aching for about two weeks."


@pytest.fixture
def matcher(server):
    matcher = server.runtime.gateways.matcher
    yield matcher
    matcher.reset()


def post_match(client, text=TOOTHACHE, language="en"):
    return client.post("/match", json={"text": text}, headers={"Accept-Language": language})


def test_returns_each_area_with_a_reason(patient):
    assert post_match(patient).json() == [{"areaId": "dental", "reason": "You mentioned “tooth”."}]


def test_reason_follows_the_language_of_the_app(patient):
    [suggestion] = post_match(patient, language="tr").json()
    assert suggestion["reason"] == "Şikâyetinizde “tooth” geçiyor."


def test_area_that_is_not_in_the_list_is_discarded(patient, matcher):
    matcher.area_id_by_keyword["aching"] = "astrology"
    assert [item["areaId"] for item in post_match(patient).json()] == ["dental"]


@pytest.mark.parametrize("text", ["a" * 20, "a" * 1000, "🦷" * 1000, f"  {'a' * 1000}\n"])
def test_accepts_20_to_1000_code_points(patient, text):
    assert post_match(patient, text).status_code == 200


@pytest.mark.parametrize("text", ["a" * 19, "a" * 1001, "🦷" * 10, f"{'a' * 19}   ", "a\0" * 20])
def test_rejects_other_text(patient, text):
    response = post_match(patient, text)
    assert (response.status_code, list(response.json()["fields"])) == (422, ["text"])


def test_requires_consent(factory):
    response = post_match(factory.create_patient(consent_at=None, consent_version=None))
    assert (response.status_code, response.json()["code"]) == (403, "consent_required")


def test_staff_cannot_match(staff):
    assert post_match(staff).status_code == 403


def test_requires_a_session(anonymous):
    assert post_match(anonymous).status_code == 401


def test_unresponsive_matcher_times_out(patient, matcher, monkeypatch):
    monkeypatch.setattr(matching, "MATCH_TIMEOUT_SECONDS", 0.01)
    matcher.is_unresponsive = True
    response = post_match(patient)
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_matcher_failure_is_an_error_and_not_an_empty_result(patient, matcher):
    matcher.is_failing = True
    response = post_match(patient)
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
