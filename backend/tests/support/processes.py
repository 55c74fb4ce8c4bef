"""The production entry point, `esen serve`, as a separate process on a loopback port."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.support.server import TIMEOUT_SECONDS, ApiClient

ESEN_EXECUTABLE = Path(sys.executable).parent / "esen"
POLL_INTERVAL_SECONDS = 0.05


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "ENCRYPTION_KEYS": settings.encryption_keys.get_secret_value(),
        "FILE_STORAGE_URL": settings.file_storage_url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": settings.mail_sender,
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, timeout_seconds=TIMEOUT_SECONDS * 2):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__name__} was false for {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ServerProcess:
    process: subprocess.Popen
    url: str
    log_path: Path

    def create_client(self, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        client = ApiClient(base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS)
        client.token = token
        return client

    def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with suppress(httpx.TransportError):
            return httpx.get(f"{self.url}/health").is_success


@contextmanager
def run_server_process(environment, log_directory, executable=ESEN_EXECUTABLE):
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            # Poetry can write a relative interpreter path into the script, which `cwd` would break.
            [executable.with_name("python"), executable, "serve", "--port", str(port)],
            env=os.environ | environment,
            cwd=log_directory,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        server = ServerProcess(process, f"http://127.0.0.1:{port}", log_path)
        wait_until(server.is_ready)
        yield server
    finally:
        process.kill()
        process.wait()
