"""Replaces the in-process server with two `esen serve` processes on a cluster of their own."""

import os
import subprocess

import pytest

from dev.settings import create_dev_settings
from tests.faults.cluster import run_cluster
from tests.support.processes import ESEN_EXECUTABLE, build_environment, run_server_process
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
def settings(cluster, tmp_path_factory):
    file_storage = {"file_storage_url": str(tmp_path_factory.mktemp("files"))}
    return create_dev_settings(cluster.database_url).model_copy(update=file_storage)


@pytest.fixture(scope="session")
def environment(settings):
    environment = build_environment(settings)
    subprocess.run([ESEN_EXECUTABLE, "migrate"], env=os.environ | environment, check=True)
    return environment


@pytest.fixture
def emails(environment):
    with run_smtp_server(environment["SMTP_PORT"]) as messages:
        yield messages


@pytest.fixture
def processes(cluster, environment, tmp_path):
    """The first process starts first, so it is the job leader."""
    with (
        run_server_process(environment, tmp_path) as first_process,
        run_server_process(environment, tmp_path) as second_process,
    ):
        yield first_process, second_process
    cluster.start()


@pytest.fixture
def server(processes):
    """The process that `patient` and `staff` use. No test kills it."""
    return processes[1]
