import io
import tempfile
from datetime import timedelta
from pathlib import Path

import pytest
from PIL import ExifTags, Image
from sqlmodel import select

from dev.sample_files import create_silent_m4a, encode_image
from esen.models.attachments import Attachment
from esen.services.attachments import purge_unattached
from esen.services.media import MAX_FILE_BYTES
from tests.support.requests import (
    JPEG,
    PDF,
    create_attachment,
    create_request,
    download_attachment,
    get_link,
    post_attachment,
    post_request,
)


def upload_and_open_image(patient, content):
    response = download_attachment(patient, create_attachment(patient, content))
    return Image.open(io.BytesIO(response.content))


@pytest.fixture
def rotated_gps_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 1.0, 2.0)}
    return encode_image(Image.new("RGB", (40, 20)), exif=exif)


@pytest.fixture
def get_stored_path(db, settings):
    return lambda: Path(settings.file_storage_url, db.exec(select(Attachment.storage_key)).one())


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_image_named_jpg_is_stored_as_jpeg(patient, image_format):
    content = encode_image(Image.new("RGB", (64, 64)), image_format)

    assert upload_and_open_image(patient, content).format == "JPEG"


def test_rotated_photo_is_stored_upright(patient, rotated_gps_photo):
    assert upload_and_open_image(patient, rotated_gps_photo).size == (20, 40)


def test_photo_is_stored_without_exif(patient, rotated_gps_photo):
    assert dict(upload_and_open_image(patient, rotated_gps_photo).getexif()) == {}


def test_16_bit_image_keeps_its_grey_level(patient):
    content = encode_image(Image.new("I;16", (8, 8), 128 * 256), "PNG")

    assert upload_and_open_image(patient, content).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("content", [b"plain text", b"", JPEG[:-40]], ids=["text", "empty", "cut"])
def test_unreadable_file_named_pdf_is_unsupported(patient, content):
    assert post_attachment(patient, content, "report.pdf").status_code == 415


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Diş Röntgeni.pdf", "Diş Röntgeni.pdf"),
        ("Tahlil 12.01.2027", "Tahlil 12.01.2027.pdf"),
        ("../scans/a\r\nb.PDF", "ab.pdf"),
    ],
)
def test_file_name_is_kept_as_text(patient, file_name, expected):
    assert create_attachment(patient, PDF, file_name)["fileName"] == expected


@pytest.mark.parametrize(("excess", "expected_status_code"), [(0, 201), (1, 413)])
def test_size_limit_is_10_mib(patient, excess, expected_status_code):
    content = PDF.ljust(MAX_FILE_BYTES + excess)

    assert post_attachment(patient, content).status_code == expected_status_code


def test_large_upload_creates_no_temporary_file(patient, monkeypatch):
    monkeypatch.delattr(tempfile, "TemporaryFile")

    assert post_attachment(patient, PDF.ljust(MAX_FILE_BYTES)).status_code == 201


def test_image_with_too_many_pixels_is_refused(patient):
    content = encode_image(Image.new("1", (9000, 9000)), "PNG")

    assert post_attachment(patient, content).status_code == 413


def test_audio_length_is_measured(patient):
    assert create_attachment(patient, create_silent_m4a(30))["durationSec"] == 30


def test_audio_over_two_minutes_is_refused(patient):
    assert post_attachment(patient, create_silent_m4a(123)).json()["code"] == "audio_too_long"


def test_audio_cannot_be_attached_to_a_request(patient, staff):
    audio = create_attachment(patient, create_silent_m4a(1))

    assert post_request(patient, staff, attachmentIds=[audio["id"]]).status_code == 415


def test_upload_needs_consent(factory):
    response = post_attachment(factory.create_patient(consent_at=None))

    assert response.json()["code"] == "consent_required"


def test_stored_file_is_encrypted(patient, get_stored_path):
    create_attachment(patient, PDF)

    assert b"%PDF" not in get_stored_path().read_bytes()


def test_targeted_centre_downloads_the_file(patient, staff):
    attachment = create_attachment(patient, PDF)
    create_request(patient, staff, attachmentIds=[attachment["id"]])

    assert download_attachment(staff, attachment).content == PDF


def test_unattached_file_is_hidden_from_others(patient, staff):
    assert get_link(staff, create_attachment(patient)).status_code == 404


def test_only_the_uploader_can_attach_a_file(factory, patient, staff):
    attachment = create_attachment(factory.create_patient())

    response = post_request(patient, staff, attachmentIds=[attachment["id"]])

    assert response.json()["code"] == "attachment_unavailable"


def test_after_six_minutes_only_a_new_link_works(clock, patient):
    attachment = create_attachment(patient)
    old_url = get_link(patient, attachment).json()["url"]
    clock.shift(timedelta(minutes=6))

    responses = (patient.get(old_url), download_attachment(patient, attachment))
    assert [response.status_code for response in responses] == [403, 200]


def test_range_returns_plaintext_bytes_and_size(patient):
    audio = create_silent_m4a(1)
    attachment = create_attachment(patient, audio)

    response = download_attachment(patient, attachment, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, audio[:2])
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(audio)}"


@pytest.mark.parametrize(
    ("byte_range", "expected"), [("-5", PDF[-5:]), ("7-", PDF[7:]), ("99999-", b"")], ids=range(3)
)
def test_open_ended_range_returns_the_available_bytes(patient, byte_range, expected):
    headers = {"Range": f"bytes={byte_range}"}

    response = download_attachment(patient, create_attachment(patient, PDF), headers=headers)

    assert response.content == expected


def test_unattached_file_is_purged_after_24_hours(server, clock, patient, get_stored_path):
    create_attachment(patient)
    stored_path = get_stored_path()
    clock.shift(timedelta(hours=24, seconds=1))

    server.run_in_transaction(purge_unattached)
    server.wait_for_background_tasks()

    assert not stored_path.exists()
