import pytest


def test_an_update_changes_only_the_fields_that_it_names(patient):
    before = patient.get("/me").json()

    patient.patch("/me", json={"waterGoalMl": 2500})

    assert patient.get("/me").json() == before | {"waterGoalMl": 2500}


def test_the_birth_year_can_be_cleared(patient):
    assert patient.patch("/me", json={"birthYear": None}).json()["birthYear"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("waterGoalMl", 499), ("waterGoalMl", 5001), ("displayName", " "), ("city", None)],
)
def test_an_invalid_value_is_refused_by_field_name(patient, field, value):
    response = patient.patch("/me", json={field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_an_update_cannot_change_the_role(patient):
    assert patient.patch("/me", json={"role": "centre_staff"}).json()["role"] == "patient"
