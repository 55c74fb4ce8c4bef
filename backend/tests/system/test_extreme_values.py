"""Values that pass a type check but are at the limits of Python's or PostgreSQL's types."""

import base64
import json
from uuid import uuid4

import pytest

from tests.system.calls import OPENAPI, list_journey_calls

INSTANTS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:30:00-14:00", "9999-12-31T23:30:00Z"]
DATES = ["0001-01-01", "9999-12-31"]
SCALARS = [*INSTANTS, *DATES, "a\x00b", "ab\ud800", 2**63, float("nan"), float("inf")]


def encode_cursor(keys):
    return base64.urlsafe_b64encode(json.dumps(keys).encode()).decode()


def list_cursors():
    row_id = str(uuid4())
    keys = [*INSTANTS, "a\x00b", 2**63]
    suffixes = [[], [row_id], [row_id, row_id], ["dental"]]
    return [encode_cursor([key, *suffix]) for key in keys for suffix in suffixes]


def is_paged(call):
    parameters = OPENAPI["paths"][call.path][call.method.lower()].get("parameters", [])
    return any(parameter["name"] == "cursor" for parameter in parameters)


def test_no_body_field_causes_a_server_error(scenario):
    failures = []
    for call in list_journey_calls(scenario.ids):
        body = call.options.get("json", {})
        for name in (name for name in body if not name.endswith("Id")):
            for value in SCALARS:
                field = [value] if isinstance(body[name], list) else value
                # httpx refuses to encode NaN and lone surrogates as `json`.
                content = json.dumps(body | {name: field})
                call.options = {"content": content, "headers": {"Content-Type": "application/json"}}
                if call.send(scenario.clients[call.access.owner]).is_server_error:
                    failures.append((call.operation_id, name, value))

    assert failures == []


def test_no_cursor_causes_a_server_error(scenario):
    failures = []
    for call in filter(is_paged, list_journey_calls(scenario.ids)):
        for cursor in list_cursors():
            call.options["params"] = call.options.get("params", {}) | {"cursor": cursor}
            if call.send(scenario.clients[call.access.owner]).is_server_error:
                failures.append((call.operation_id, base64.urlsafe_b64decode(cursor)))

    assert failures == []


@pytest.mark.parametrize("sort", ["distance", "city", "rating"])
def test_no_search_cursor_key_causes_a_server_error(factory, patient, sort):
    for _ in range(2):
        factory.create_staff()
    search = {"sort": sort, "origin": {"lat": 41, "lng": 29}, "limit": 1}
    cursor = patient.post("/centres/search", json=search).json()["nextCursor"]
    keys = json.loads(base64.urlsafe_b64decode(cursor))

    def is_server_error(changed_keys):
        body = search | {"cursor": encode_cursor(changed_keys)}
        return patient.post("/centres/search", json=body).is_server_error

    variants = [[*keys[:i], value, *keys[i + 1 :]] for i in range(len(keys)) for value in SCALARS]
    assert list(filter(is_server_error, variants)) == []
