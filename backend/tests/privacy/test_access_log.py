from tests.support.requests import create_request, get_link


def test_the_log_names_the_centre_and_what_it_opened(patient, staff, history):
    get_link(staff, history.request_file).raise_for_status()

    entries = patient.get("/me/access-log").json()["items"]

    assert [(entry["centreName"], entry["kind"]) for entry in entries[:2]] == [
        (staff.centre.name, "file"),
        (staff.centre.name, "request"),
    ]


def test_another_patient_sees_neither_the_log_nor_the_grants(factory, history):
    other_patient = factory.create_patient()

    assert other_patient.get("/me/access-log").json()["items"] == []
    assert other_patient.get("/me/access-grants").json()["items"] == []


def test_revoking_removes_only_that_centres_grant(factory, patient, staff):
    other_staff = factory.create_staff()
    request = create_request(patient, staff, other_staff)

    patient.post(f"/requests/{request['id']}/centres/{staff.centre.id}/revoke")

    grants = patient.get("/me/access-grants").json()["items"]
    assert [grant["centreId"] for grant in grants] == [str(other_staff.centre.id)]


def test_grants_of_one_request_continue_across_pages(factory, patient, staff):
    create_request(patient, staff, factory.create_staff())

    first_page = patient.get("/me/access-grants", params={"limit": 1}).json()
    last_page = patient.get("/me/access-grants", params={"cursor": first_page["nextCursor"]}).json()

    assert len({grant["id"] for grant in first_page["items"] + last_page["items"]}) == 2
