"""A disposable PostgreSQL cluster on a free loopback port."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.processes import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._is_running = False
        self.database_url = f"postgresql://esen@127.0.0.1:{self._port}/postgres"

    def initialize(self):
        self._run(
            "initdb",
            "--username=esen",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )

    def start(self):
        if not self._is_running:
            options = f"-h 127.0.0.1 -p {self._port} -k ''"
            self._run("pg_ctl", "start", "--options", options, "--log", "postgres.log")
            self._is_running = True

    def crash(self):
        """Stops without a checkpoint, so the next start replays the write-ahead log."""
        if self._is_running:
            self._run("pg_ctl", "stop", "--mode", "immediate")
            self._is_running = False

    def _run(self, program, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(binary_directory, program), "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self._directory, user=SYSTEM_USER, check=True)


@contextmanager
def run_cluster():
    # Not under `tmp_path`, whose parent only the current user can enter.
    with TemporaryDirectory(prefix="esen-cluster-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = Cluster(directory)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
