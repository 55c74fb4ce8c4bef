from decimal import Decimal
from pathlib import Path

import pytest
from sqlmodel import select

from esen.models.centres import Centre, Service

EXAMPLE = (Path(__file__).parents[3] / "docs/examples/centres.csv").read_text("utf-8")
HEADER, BODY = EXAMPLE.split("\n", 1)


@pytest.fixture
def import_text(run_cli, tmp_path):
    def run_import(text, *options, encoding="utf-8"):
        path = tmp_path / "centres.csv"
        path.write_bytes(text.encode(encoding))
        return run_cli("centres", "import", path, *options)

    return run_import


def test_import_stores_the_centres_hours(db, import_text):
    import_text(EXAMPLE)

    hours = db.exec(select(Centre.hours).where(Centre.name == "Işık Diş")).one()
    assert hours["5"] == [{"open": "09:00", "close": "12:30"}, {"open": "13:30", "close": "18:00"}]


def test_import_reads_turkish_prices(db, import_text):
    import_text(EXAMPLE)

    prices = db.exec(select(Service.price_max, Service.currency).order_by(Service.price_max)).all()
    assert prices == [(0, "TRY"), (1600, "EUR"), (Decimal("13000.50"), "TRY")]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeff" + EXAMPLE.replace("\n", "\r\n"), id="bom and crlf"),
        pytest.param(f"Merkez listesi;;\n;;\n{HEADER}\n\n{BODY};;;\n", id="title and empty rows"),
        pytest.param(f"{HEADER.upper()}\n{BODY}", id="upper-case header"),
        pytest.param(EXAMPLE.replace(";", "\t"), id="tabs"),
        pytest.param(EXAMPLE.replace("13.000,50", "₺13,000.50"), id="english price"),
        pytest.param(EXAMPLE.replace("09:00-18:00", "9.00 – 18"), id="typed hours"),
        pytest.param(EXAMPLE.replace("İstanbul", "ISTANBUL").replace(";eye;", ";GÖZ;"), id="case"),
    ],
)
def test_saved_variant_equals_the_clean_file(import_text, text):
    assert import_text(text, "--dry-run").output == import_text(EXAMPLE, "--dry-run").output


def test_dry_run_stores_nothing(db, import_text):
    result = import_text(EXAMPLE, "--dry-run")

    assert (result.exit_code, db.exec(select(Centre)).all()) == (0, [])


def test_one_invalid_row_stores_nothing(db, import_text):
    result = import_text(EXAMPLE.replace("İzmir", "Atlantis"))

    assert (result.exit_code, db.exec(select(Centre)).all()) == (1, [])


@pytest.mark.parametrize(
    ("valid", "invalid", "expected_location"),
    [
        ("13.000,50", "1,2,3", "row 2, column 'En yüksek fiyat'"),
        ("1.600", "900", "row 4, column 'En yüksek fiyat'"),
        ("1.200", "$1.200", "row 4, column 'En düşük fiyat'"),
        ("41,0602", "410602", "row 2, column 'Enlem'"),
        ("13:30-18:00", "12:00-18:00", "row 2, column 'Cuma'"),
        ("10:00-14:00", "10:00-25:00", "row 2, column 'Cumartesi'"),
        (";eye;", ";astrology;", "row 4, column 'Alan'"),
        (";Muayene;", ";;", "row 3, column 'Hizmet'"),
        (";Muayene;", ";zirkonyum kaplama;", "row 3, column 'Hizmet'"),
        ("Ege Göz;", ";", "row 4, column 'İl'"),
        ("Para birimi", "Döviz", "row 1: the header needs exactly one column 'currency'"),
    ],
)
def test_error_names_the_row_and_column(import_text, valid, invalid, expected_location):
    assert expected_location in import_text(EXAMPLE.replace(valid, invalid)).stderr


def test_all_errors_are_reported_together(import_text):
    result = import_text(EXAMPLE.replace("41,0602", "x").replace(";45;", ";x;"))

    assert len(result.stderr.splitlines()) == 2


def test_second_import_of_a_centre_is_refused(import_text):
    import_text(EXAMPLE)

    assert "already exists" in import_text(EXAMPLE).stderr


def test_decoding_error_names_the_encoding_option(import_text):
    assert "--encoding" in import_text(EXAMPLE, encoding="cp1254").stderr


def test_encoding_option_reads_windows_turkish(import_text):
    assert "Işık Diş" in import_text(EXAMPLE, "--encoding", "cp1254", encoding="cp1254").stdout
