from pathlib import Path

import pytest
from sqlalchemy import delete
from sqlmodel import select

from esen.models.areas import TreatmentArea
from esen.models.reports import Report

ARTICLE_PATH = min((Path(__file__).parents[2] / "dev/articles").rglob("*.md"))
PODIATRY = 'name_tr = "Podoloji"\nname_en = "Podiatry"\nterms = ["ingrown toenail"]\n'


@pytest.fixture
def save_area(run_cli, db, tmp_path):
    def save_podiatry(toml_text):
        path = tmp_path / "podiatry.toml"
        path.write_text(toml_text, "utf-8")
        return run_cli("areas", "save", path)

    yield save_podiatry
    db.exec(delete(TreatmentArea).where(TreatmentArea.id == "podiatry"))


@pytest.fixture
def report_id(db, patient, staff):
    report = {"targetKind": "centre", "targetId": str(staff.centre.id), "reason": "other"}
    patient.post("/reports", json=report | {"text": "Wrong\x1b[2J address"}).raise_for_status()
    return db.exec(select(Report.id)).one()


def list_last_area(patient):
    return patient.get("/areas", params={"limit": 100}).json()["items"][-1]


def count_articles(patient):
    pages = (patient.get("/articles", params={"language": code}).json() for code in ("tr", "en"))
    return sum(len(page["items"]) for page in pages)


def test_new_area_has_a_default_icon_and_no_inclusions(save_area, patient):
    save_area(PODIATRY)

    area = list_last_area(patient)
    assert (area["id"], area["icon"], area["inclusions"]) == ("podiatry", "medical-bag", [])


def test_exported_area_can_be_edited_and_saved(run_cli, save_area, patient):
    save_area(PODIATRY)

    save_area(run_cli("areas", "export", "podiatry").stdout.replace("Podiatry", "Foot care"))

    assert list_last_area(patient)["nameEn"] == "Foot care"


def test_misspelt_area_key_is_named(save_area):
    assert "exmaples" in save_area(PODIATRY + "exmaples = []").stderr


def test_published_article_is_listed(run_cli, patient):
    run_cli("articles", "publish", ARTICLE_PATH)

    assert count_articles(patient) == 1


def test_unpublished_article_is_not_listed(run_cli, patient):
    slug = run_cli("articles", "publish", ARTICLE_PATH).stdout.split()[1]

    run_cli("articles", "unpublish", slug)

    assert count_articles(patient) == 0


def test_invalid_article_names_its_file(run_cli, tmp_path):
    path = tmp_path / "draft.md"
    path.write_text("No front matter")

    assert "draft.md" in run_cli("articles", "publish", ARTICLE_PATH, path).stderr


def test_report_text_is_listed_without_control_characters(run_cli, report_id):
    assert "Wrong [2J address" in run_cli("reports", "list").stdout


def test_resolved_report_is_not_listed(run_cli, report_id):
    run_cli("reports", "resolve", report_id)

    assert run_cli("reports", "list").stdout == "No rows.\n"
