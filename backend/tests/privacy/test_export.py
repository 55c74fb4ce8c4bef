import json
from io import BytesIO
from zipfile import ZipFile

from tests.support.requests import COMPLAINT, PDF


def export_archive(client):
    return ZipFile(BytesIO(client.get("/me/export").raise_for_status().content))


def read_records(archive, table_name):
    return json.loads(archive.read(f"records/{table_name}.json"))


def test_encrypted_fields_are_exported_as_text(patient, history):
    archive = export_archive(patient)

    assert read_records(archive, "quote_request")[0]["complaint"] == COMPLAINT
    assert read_records(archive, "medication")[0]["name"] == "Amoksisilin"


def test_a_received_file_is_exported_under_its_name(patient, history):
    path = f"files/{history.centre_file['id']}/Tedavi Planı.pdf"

    assert export_archive(patient).read(path) == PDF


def test_every_attachment_record_has_its_file(patient, history):
    archive = export_archive(patient)

    paths = {record["path"] for record in read_records(archive, "attachment")}

    assert len(paths) == 4
    assert paths <= set(archive.namelist())


def test_another_patients_records_are_not_exported(factory, history):
    archive = export_archive(factory.create_patient())

    assert [name for name in archive.namelist() if archive.read(name) != b"[]"] == [
        "records/user.json"
    ]


def test_credentials_are_not_exported(factory):
    archive = export_archive(factory.create_patient(push_token="device-token"))

    assert "records/user_session.json" not in archive.namelist()
    assert b"device-token" not in archive.read("records/user.json")


def test_export_needs_no_consent(factory):
    assert factory.create_patient(consent_at=None).get("/me/export").status_code == 200


def test_staff_cannot_export(staff):
    assert staff.get("/me/export").status_code == 403
