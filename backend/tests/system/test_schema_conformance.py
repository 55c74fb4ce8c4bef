"""Schemathesis sends valid and invalid input. The Hypothesis profile fixes the seed."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.system.calls import OPENAPI, list_journey_calls

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNTS = {GenerationMode.POSITIVE: 10, GenerationMode.NEGATIVE: 4}


def substitute_real_ids(case, call):
    """A generated id matches no row, so the handler would stop at its first look-up."""
    case.path_parameters = call.path_parameters
    if isinstance(case.body, dict):
        for name, value in call.options.get("json", {}).items():
            if name.endswith(("Id", "Ids")) and name != "clientId":
                case.body[name] = value


def fuzz_operation(server, client, call, mode):
    operation = SCHEMA[call.path][call.method]

    # Shrinking would replay calls against rows that the first attempt has changed.
    @settings(
        max_examples=EXAMPLE_COUNTS[mode],
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        substitute_real_ids(case, call)
        headers = {"Authorization": f"Bearer {client.token}"}
        case.call_and_validate(base_url=server.url, headers=headers, checks=CHECKS)

    check_case()


def has_input(call):
    definition = OPENAPI["paths"][call.path][call.method.lower()]
    locations = {parameter["in"] for parameter in definition.get("parameters", [])}
    return "requestBody" in definition or "query" in locations


@pytest.mark.timeout(300)
@pytest.mark.parametrize(
    ("role", "outsider"), [("patient", "another_patient"), ("staff", "untargeted_centre")]
)
def test_responses_conform_to_the_schema(server, scenario, subtests, role, outsider):
    for call in list_journey_calls(scenario.ids):
        is_role_refused = getattr(call.access, outsider) == 403
        for mode in GenerationMode:
            if not is_role_refused and (mode == GenerationMode.POSITIVE or has_input(call)):
                with subtests.test(call.operation_id, mode=mode.value):
                    fuzz_operation(server, scenario.clients[role], call, mode)
