from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from esen.models.base import Table


def test_migrations_match_the_models(db):
    assert compare_metadata(MigrationContext.configure(db.connection()), Table.metadata) == []


def test_overlap_exclusion_constraint_exists(db):
    names = db.scalars(text("SELECT conname FROM pg_constraint WHERE contype = 'x'")).all()

    assert "ex_appointment_confirmed_overlap" in names


def test_migration_installs_the_treatment_areas(patient):
    areas = patient.get("/areas", params={"limit": 100}).json()["items"]

    assert (len(areas), areas[0]["id"]) == (20, "dental")
