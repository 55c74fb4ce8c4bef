import os
from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, delete, make_url
from sqlmodel import Session

from dev.application import create_dev_gateways
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.keyword_matcher import KeywordMatcher
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from esen.models.areas import TreatmentArea
from esen.models.base import Table
from esen.models.encrypted import register_key_ring
from esen.security.encryption import KeyRing
from esen.services.schema_upgrade import migrate_database
from tests.support.factory import Factory
from tests.support.server import run_server

# Collected only when named on the command line: `npm run test:faults`.
collect_ignore = ["faults"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = replace_database_name(server_url, f"esen_test_{uuid4().hex[:12]}")
    create_database_if_missing(database_url)
    file_directory = str(tmp_path_factory.mktemp("files"))
    yield create_dev_settings(database_url).model_copy(update={"file_storage_url": file_directory})
    drop_database(database_url)


@pytest.fixture(scope="session")
def session_server(settings):
    gateways = replace(create_dev_gateways(settings), matcher=KeywordMatcher())
    with run_server(settings, gateways) as server:
        server.run(migrate_database(server.runtime))
        yield server


@pytest.fixture(scope="session")
def engine(settings):
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    engine = create_engine(url, pool_pre_ping=True)
    register_key_ring(engine.dialect, KeyRing(settings.encryption_keys.get_secret_value()))
    yield engine
    engine.dispose()


@pytest.fixture
def server(session_server, engine):
    """The running server. Its tables and fakes are emptied after each test."""
    yield session_server
    session_server.wait_for_background_tasks()
    for fake in (session_server.mailer, session_server.push):
        fake.sent.clear()
        fake.is_failing = False
    with engine.begin() as connection:
        for table in reversed(Table.metadata.sorted_tables):
            if table is not TreatmentArea.__table__:
                connection.execute(delete(table))


@pytest.fixture
def db(server, engine):
    """A synchronous autocommit session, to arrange rows and to inspect what is stored."""
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    with Session(autocommit_engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def factory(server, db, settings):
    return Factory(db, settings, server.create_client)


@pytest.fixture
def anonymous(server):
    return server.create_client()


@pytest.fixture
def patient(factory):
    return factory.create_patient()


@pytest.fixture
def staff(factory):
    """A staff member of a listed dental centre, with `centre` and `service` attributes."""
    return factory.create_staff()


@pytest.fixture
def clock():
    """Starts on Monday 2027-03-01 at 09:00 in Istanbul. Use `shift` and `move_to`."""
    with time_machine.travel(datetime(2027, 3, 1, 6, tzinfo=UTC)) as traveller:
        yield traveller
