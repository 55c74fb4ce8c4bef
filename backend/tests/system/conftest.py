import pytest

from tests.system.scenario import create_scenario


@pytest.fixture
def scenario(server, factory):
    return create_scenario(server, factory)
