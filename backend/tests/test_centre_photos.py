import io
from pathlib import Path

from PIL import Image

from dev.sample_files import encode_image
from esen.clock import get_utc_now

EXIF_CAMERA_MODEL = 0x0110


def upload_file(staff, content):
    return staff.post("/me/centre/photos", files={"file": ("photo.jpg", content)})


def upload_photo(staff, width=40, **options):
    return upload_file(staff, encode_image(Image.new("RGB", (width, 30)), **options))


def test_photo_is_public_and_has_no_metadata(anonymous, staff):
    exif = Image.Exif()
    exif[EXIF_CAMERA_MODEL] = "Phone"
    (url,) = upload_photo(staff, exif=exif).json()["photoUrls"]

    image = Image.open(io.BytesIO(anonymous.get(url).content))

    assert (image.size, dict(image.getexif())) == ((40, 30), {})


def test_repeated_upload_adds_one_photo(staff):
    upload_photo(staff)

    assert len(upload_photo(staff).json()["photos"]) == 1


def test_pdf_is_rejected(staff):
    assert upload_file(staff, b"%PDF-1.7").status_code == 415


def test_eleventh_photo_is_rejected(staff):
    for width in range(1, 11):
        upload_photo(staff, width).raise_for_status()

    assert upload_photo(staff, 11).json()["code"] == "centre_limit_reached"


def test_chosen_cover_appears_in_search(patient, staff):
    upload_photo(staff, 40)
    second_photo = upload_photo(staff, 50).json()["photos"][1]

    staff.post(f"/me/centre/photos/{second_photo['id']}/cover")

    (card,) = patient.post("/centres/search", json={}).json()["items"]
    assert card["coverPhotoUrl"] == second_photo["url"]


def test_deleting_a_photo_removes_its_stored_file(server, settings, staff):
    file_directory = Path(settings.file_storage_url)
    files_before = set(file_directory.iterdir())
    (photo,) = upload_photo(staff).json()["photos"]

    staff.delete(f"/me/centre/photos/{photo['id']}")

    server.wait_for_background_tasks()
    assert set(file_directory.iterdir()) == files_before


def test_photo_of_another_centre_cannot_be_deleted(factory, staff):
    (photo,) = upload_photo(staff).json()["photos"]

    assert factory.create_staff().delete(f"/me/centre/photos/{photo['id']}").status_code == 404


def test_photo_of_a_suspended_centre_is_not_served(factory, anonymous, staff):
    (url,) = upload_photo(staff).json()["photoUrls"]
    staff.centre.suspended_at = get_utc_now()
    factory.save(staff.centre)

    assert anonymous.get(url).status_code == 404
