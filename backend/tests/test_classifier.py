"""The real classifier through HTTP, on a second server that shares the database."""

import asyncio
import re
import threading
import unicodedata

import pytest
from sqlalchemy import delete, text
from sqlmodel import col

from dev.application import create_dev_gateways
from esen.gateways import matcher
from esen.models.areas import TreatmentArea
from tests.support.server import TIMEOUT_SECONDS, run_server

SPEECH_COMPLAINT = "My nephew stutters and has a lisp as well"


@pytest.fixture(scope="module")
def classifier_server(settings, session_server):
    with run_server(settings, create_dev_gateways(settings)) as server:
        yield server


@pytest.fixture
def match(classifier_server, patient):
    client = classifier_server.create_client(patient.token)

    def post_match(complaint):
        # Training on a slow machine can exceed the endpoint's timeout.
        classifier_server.run(classifier_server.runtime.gateways.matcher.wait_until_ready())
        return client.post("/match", json={"text": complaint}).raise_for_status().json()

    return post_match


@pytest.fixture
def speech_area(factory, db):
    yield factory.save(
        TreatmentArea(
            id="speech",
            position=99,
            name_tr="Konuşma Terapisi",
            name_en="Speech therapy",
            terms=["stutter", "lisp", "kekemelik"],
        )
    )
    db.exec(delete(TreatmentArea).where(col(TreatmentArea.id) == "speech"))


def get_area_ids(suggestions):
    return [suggestion["areaId"] for suggestion in suggestions]


def get_quotes(suggestion):
    return re.findall("“(.+?)”", suggestion["reason"])


@pytest.mark.parametrize(
    "complaint",
    [
        "Azı dişimde çürük var, dolgu lazım",
        "AZI DİŞİMDE ÇÜRÜK VAR, DOLGU LAZIM",
        "azi disimde curuk var dolgu lazim",
        unicodedata.normalize("NFD", "Azı dişimde çürük var, dolgu lazım"),
        "I have a cavity in my molar and need a filling",
        "terible toothake and bleding gums",
    ],
)
def test_clear_complaint_gets_one_area_however_it_is_typed(match, complaint):
    assert get_area_ids(match(complaint)) == ["dental"]


def test_complaint_about_two_areas_gets_both(match):
    assert set(get_area_ids(match("I have both eczema and migraine"))) == {
        "dermatology",
        "neurology",
    }


@pytest.mark.parametrize(
    "complaint",
    [
        "I have eczema, and no headaches or seizures",
        "I have eczema, and my thyroid hormones are normal",
        "Egzamam var, tiroid hormonlarım normal",
    ],
)
def test_finding_that_was_ruled_out_does_not_come_first(match, complaint):
    assert get_area_ids(match(complaint))[0] == "dermatology"


def test_question_whether_something_is_normal_rules_nothing_out(match):
    assert get_area_ids(match("I have a rash. My gums bleed is it normal"))[0] == "dental"


def test_passing_remarks_do_not_hide_the_complaint_in_a_long_text(match):
    remarks = "We moved house in spring and I have been busy at the office ever since. " * 6
    complaint = f"{remarks}The scan shows a torn meniscus in my knee. {remarks}"
    assert get_area_ids(match(complaint))[0] == "orthopaedics"


def test_at_most_three_areas_are_returned(match):
    assert len(match("eczema, migraine, asthma, cataract, gallstones, tinnitus")) == 3


@pytest.mark.parametrize(
    "complaint",
    [
        "Which football team won the league last season?",
        "Buzdolabım bozuldu, tamirci arıyorum",
        "qzxv wjkq zzzz xqqj vvvv kkkk",
        "12345 67890 12345 67890",
        "🙂" * 20,
    ],
)
def test_off_topic_text_gets_no_area(match, complaint):
    assert match(complaint) == []


def test_reason_quotes_the_words_as_they_were_typed(match):
    [suggestion] = match("Merhaba, iki haftadır KULAĞIM ÇINLIYOR, ne yapmalıyım?")
    assert get_quotes(suggestion) == ["KULAĞIM ÇINLIYOR"]


def test_each_reason_quotes_the_words_for_its_own_area(match):
    suggestions = match("I have both eczema and migraine")
    assert {item["areaId"]: get_quotes(item) for item in suggestions} == {
        "dermatology": ["eczema"],
        "neurology": ["migraine"],
    }


def test_reason_stays_short_for_a_very_long_word(match):
    [suggestion] = match("I have " + "toothache" * 100)
    assert len(suggestion["reason"]) < 100


def test_added_area_is_matched_without_a_restart(match, request):
    match(SPEECH_COMPLAINT)
    request.getfixturevalue("speech_area")
    assert get_area_ids(match(SPEECH_COMPLAINT))[0] == "speech"


def test_term_added_in_plain_sql_is_matched_without_a_restart(match, speech_area, db):
    complaint = "I have been told it is dysarthria"
    assert "speech" not in get_area_ids(match(complaint))
    db.exec(text("UPDATE treatment_area SET terms = terms || '{dysarthria}' WHERE id = 'speech'"))
    assert get_area_ids(match(complaint))[0] == "speech"


def test_removed_area_is_no_longer_matched(match, speech_area, db):
    assert "speech" in get_area_ids(match(SPEECH_COMPLAINT))
    db.delete(speech_area)
    db.commit()
    assert "speech" not in get_area_ids(match(SPEECH_COMPLAINT))


def test_shutdown_during_training_leaves_no_pending_task(settings, session_server, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def block_training(area_rows):
        has_started.set()
        may_finish.wait(TIMEOUT_SECONDS)

    async def get_training_tasks():
        return [task for task in asyncio.all_tasks() if task.get_coro().__name__ == "_train"]

    monkeypatch.setattr(matcher, "train_classifier", block_training)
    with run_server(settings, create_dev_gateways(settings)) as server:
        assert has_started.wait(TIMEOUT_SECONDS)
        [training_task] = server.run(get_training_tasks())
    may_finish.set()
    assert training_task.cancelled()
