import pytest

from benchmarks.match_accuracy import (
    InvalidFileError,
    LabelledText,
    Prediction,
    format_report,
    parse_rows,
    score_file,
)

VALID_LINE = b'{"text": "I have a cavity in my molar", "area_id": "dental", "language": "en"}'


def predict(expected_area_id, area_ids):
    return Prediction(LabelledText(text="text", area_id=expected_area_id, language="tr"), area_ids)


def test_scores_a_file_with_the_bundled_areas(tmp_path, capsys):
    path = tmp_path / "labels.jsonl"
    path.write_bytes(VALID_LINE)
    score_file(path)
    assert "en: right area first: 1/1 (100.0%)" in capsys.readouterr().out


def test_report_counts_first_returned_and_off_topic_separately():
    predictions = [
        predict("eye", ["eye"]),
        predict("eye", ["ent", "eye"]),
        predict("eye", []),
        predict(None, []),
        predict(None, ["eye"]),
    ]
    assert format_report(predictions).splitlines() == [
        "tr: right area first: 1/3 (33.3%)",
        "tr: right area among those returned: 2/3 (66.7%)",
        "tr: mean number of areas: 1.00",
        "off-topic text with no suggestion: 1/2 (50.0%)",
    ]


def test_reads_a_byte_order_mark_crlf_and_empty_lines():
    content = b"\xef\xbb\xbf" + VALID_LINE + b"\r\n\r\n" + VALID_LINE
    assert list(parse_rows(content, {"dental"})) == [1, 3]


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (b"text,area_id", "line 2: expected one UTF-8 JSON object"),
        ('{"text": "diş", "area_id": null}'.encode("cp1254"), "line 2: expected one UTF-8"),
        (b'{"text": "tooth", "area": "dental"}', "line 2: area_id: Field required"),
        (b'{"text": " ", "area_id": null}', "line 2: text: String should have at least 1"),
        (b'{"text": "tooth", "area_id": "teeth"}', "line 2: area_id 'teeth' is unknown"),
    ],
)
def test_invalid_line_is_named_with_its_cause(line, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_rows(VALID_LINE + b"\n" + line, {"dental"})


def test_empty_file_is_an_error():
    with pytest.raises(InvalidFileError, match="no rows"):
        parse_rows(b"\n", {"dental"})
