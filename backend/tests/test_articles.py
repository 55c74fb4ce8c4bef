from uuid import uuid4

import av
import pytest

from dev.render_video import OUTPUT_PATH
from dev.seed.articles import seed_articles
from esen.errors import InvalidInputError, NotFoundError
from esen.models.users import Language
from esen.services.article_publishing import parse_article, publish_article, unpublish_article

FRONT_MATTER = {
    "slug": "implants",
    "language": "en",
    "title": "Implants",
    "summary": "What to ask.",
    "author": "Esen",
}


def build_file(body="## Before\n\nAsk first.", **overrides):
    lines = [f"{key}: {value}" for key, value in (FRONT_MATTER | overrides).items() if value]
    return "\n".join(["---", *lines, "---", body]).encode()


@pytest.fixture
def publish(server):
    def publish_file(**overrides):
        return server.run_in_transaction(publish_article, parse_article(build_file(**overrides)))

    return publish_file


def list_articles(client, **parameters):
    response = client.get("/articles", params={"language": "en"} | parameters)
    return response.raise_for_status().json()["items"]


def list_titles(client, **parameters):
    return [article["title"] for article in list_articles(client, **parameters)]


def test_list_has_only_the_requested_language(patient, publish):
    publish(title="Implants")
    publish(title="İmplantlar", language="tr")
    assert list_titles(patient, language="tr") == ["İmplantlar"]


def test_list_pages_from_newest_to_oldest(patient, publish):
    publish(slug="old", title="Old", published_on="2025-01-01")
    publish(slug="new", title="New", published_on="2025-02-01")
    first_page = patient.get("/articles?language=en&limit=1").json()
    assert first_page["items"][0]["title"] == "New"
    assert list_titles(patient, cursor=first_page["nextCursor"]) == ["Old"]


def test_list_filters_by_area(patient, publish):
    publish(slug="teeth", title="Teeth", area="dental")
    publish(slug="eyes", title="Eyes", area="eye")
    assert list_titles(patient, areaId="eye") == ["Eyes"]


def test_filter_areas_are_those_with_an_article_in_the_language(patient, publish):
    publish(area="dental")
    publish(area="eye", language="tr")
    assert patient.get("/articles/areas?language=en").json() == {"areaIds": ["dental"]}


def test_detail_has_the_author_and_the_markdown_body(patient, publish):
    article = patient.get(f"/articles/{publish()}").json()
    assert (article["author"], article["body"]) == ("Esen", "## Before\n\nAsk first.")


def test_unknown_article_is_not_found(patient):
    assert patient.get(f"/articles/{uuid4()}").status_code == 404


def test_scheduled_article_is_hidden_until_its_date(clock, patient, publish):
    article_id = publish(published_on="2027-03-02")
    assert list_titles(patient) == []
    assert patient.get(f"/articles/{article_id}").status_code == 404
    clock.shift(24 * 60 * 60)
    assert list_titles(patient) == ["Implants"]


def test_reading_time_rounds_up(patient, publish):
    publish(body="word " * 200)
    assert list_articles(patient)[0]["durationMinutes"] == 2


def test_video_duration_replaces_the_reading_time(patient, publish):
    publish(video_url="https://media.example/a.mp4", video_minutes=7)
    assert list_articles(patient)[0]["durationMinutes"] == 7


def test_republishing_keeps_the_id_and_the_date(patient, publish):
    publish(published_on="2025-01-01")
    [original] = list_articles(patient)
    publish(title="Corrected")
    assert list_articles(patient) == [original | {"title": "Corrected"}]


def test_publishing_to_an_unknown_area_is_refused(publish):
    with pytest.raises(InvalidInputError, match="astrology"):
        publish(area="astrology")


def test_unpublishing_removes_every_language(server, publish):
    publish()
    publish(language="tr")
    assert server.run_in_transaction(unpublish_article, "implants") == 2


def test_unpublishing_one_language_keeps_the_other(server, patient, publish):
    publish()
    publish(language="tr")
    server.run_in_transaction(unpublish_article, "implants", Language.EN)
    assert (list_titles(patient), list_titles(patient, language="tr")) == ([], ["Implants"])


def test_unpublishing_an_unknown_slug_is_refused(server):
    with pytest.raises(NotFoundError, match="missing"):
        server.run_in_transaction(unpublish_article, "missing")


def test_file_saved_on_windows_parses_the_same():
    windows_file = b"\xef\xbb\xbf" + build_file().replace(b"\n", b"\r\n")
    assert parse_article(windows_file) == parse_article(build_file())


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"# Only a body", "must start with YAML front matter"),
        (build_file(title="Implants: a guide"), "line 4"),
        (build_file(title="Diş").decode().encode("cp1254"), "not UTF-8"),
        (build_file(author=None), "author: Field required"),
        (build_file(autor="Esen"), "autor"),
        (build_file(body=""), "body"),
        (build_file(published_on="2025-13-01"), "month"),
        (build_file(video_url="http://media.example/a.mp4", video_minutes=1), "video_url"),
        (build_file(video_url="https://media.example/a.mp4"), "video_minutes"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        parse_article(content)


def test_samples_exist_in_both_languages(server, patient):
    server.run_in_transaction(seed_articles)
    assert len(list_titles(patient)) == len(list_titles(patient, language="tr")) == 12


def test_sample_video_is_served_in_ranges(server, patient):
    server.run_in_transaction(seed_articles)
    [video_url] = [item["videoUrl"] for item in list_articles(patient) if item["videoUrl"]]
    assert patient.get(video_url, headers={"Range": "bytes=0-1"}).status_code == 206


def test_sample_video_uses_a_codec_that_phones_play():
    with av.open(OUTPUT_PATH) as container:
        assert container.streams.video[0].codec_context.name == "h264"
