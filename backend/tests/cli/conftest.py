import pytest
from typer.testing import CliRunner

from esen.cli.main import app
from tests.support.processes import build_environment


@pytest.fixture
def run_cli(server, settings):
    """Runs `esen` against the test server's database. Keywords override environment variables."""

    def invoke_command(*arguments, **variables):
        environment = build_environment(settings) | variables
        return CliRunner().invoke(
            app, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return invoke_command
