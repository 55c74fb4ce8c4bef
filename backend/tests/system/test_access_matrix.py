import re
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed

from dev.factories import build_staff_user
from esen.schemas.events import PongEvent
from esen.services.staff_administration import remove_staff_account
from tests.system.access import OK, OUTSIDERS
from tests.system.calls import ROUTES, list_calls, run_as_owners
from tests.system.scenario import MARKER, replace_with_missing_ids

SIGNED_IN_OUTSIDERS = ("another_patient", "untargeted_centre", "revoked_centre")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# The client chooses these ids, so a missing one creates a row. Existing ones are public.
UPSERT_OPERATIONS = ("save_centre_service", "save_centre_staff")


@pytest.fixture
def create_outsider(server, factory, scenario):
    """Each call needs a new client, because some calls sign out or delete their caller."""

    def create_colleague(staff):
        return factory.sign_in(factory.save(build_staff_user(staff.centre)))

    def create_removed_staff():
        client = create_colleague(scenario.clients["staff"])
        server.run_in_transaction(remove_staff_account, client.user.email)
        return client

    untargeted_staff = factory.create_staff()
    constructors = {
        "anonymous": server.create_client,
        "another_patient": factory.create_patient,
        "untargeted_centre": lambda: create_colleague(untargeted_staff),
        "revoked_centre": lambda: create_colleague(scenario.revoked_staff),
        "removed_staff": create_removed_staff,
    }
    return lambda outsider: constructors[outsider]()


def get_outcome(response):
    return OK if response.is_success else response.status_code


def mask_ids(response):
    return response.status_code, UUID_PATTERN.sub("<id>", response.text)


def test_every_operation_has_a_matrix_entry(scenario):
    assert {call.operation_id for call in list_calls(scenario.ids)} == set(ROUTES)


def test_every_call_succeeds_for_its_owner(scenario):
    run_as_owners(list_calls(scenario.ids), scenario.clients)


@pytest.mark.parametrize("outsider", OUTSIDERS)
def test_outsider_gets_the_status_in_the_matrix(scenario, create_outsider, outsider):
    calls = list_calls(scenario.ids)

    actual = [
        (call.operation_id, get_outcome(call.send(create_outsider(outsider)))) for call in calls
    ]

    assert actual == [(call.operation_id, getattr(call.access, outsider)) for call in calls]


@pytest.mark.parametrize("outsider", SIGNED_IN_OUTSIDERS)
def test_outsider_reads_nothing_of_the_patient(scenario, create_outsider, outsider):
    user = scenario.clients["patient"].user
    private_values = (MARKER, str(user.id), user.email)
    reads = [
        call
        for call in list_calls(scenario.ids)
        if call.method == "GET" and call.operation_id != "download_file"
    ]
    client = create_outsider(outsider)

    bodies = [(call.operation_id, call.send(client).text) for call in reads]

    assert [name for name, body in bodies if any(value in body for value in private_values)] == []


@pytest.mark.parametrize("outsider", SIGNED_IN_OUTSIDERS)
def test_hidden_row_is_indistinguishable_from_a_missing_one(scenario, create_outsider, outsider):
    client = create_outsider(outsider)

    def send_refused_calls(ids):
        return [
            (call.operation_id, mask_ids(call.send(client)))
            for call in list_calls(ids)
            if getattr(call.access, outsider) == 404 and call.operation_id not in UPSERT_OPERATIONS
        ]

    missing_ids = replace_with_missing_ids(scenario.ids)
    assert send_refused_calls(scenario.ids) == send_refused_calls(missing_ids)


def test_outsiders_sockets_receive_no_event_of_the_journey(server, scenario, create_outsider):
    clients = [create_outsider(outsider) for outsider in SIGNED_IN_OUTSIDERS]

    async def publish_sentinel(transaction):
        transaction.publish(PongEvent(), *(client.user.id for client in clients))

    with ExitStack() as stack:
        sockets = [stack.enter_context(client.open_socket()) for client in clients]
        run_as_owners(list_calls(scenario.ids), scenario.clients)
        server.wait_for_background_tasks()
        # Events arrive in commit order, so a leaked one would precede the sentinel.
        server.run_in_transaction(publish_sentinel)

        assert [socket.receive() for socket in sockets] == [{"type": "pong"}] * len(sockets)


@pytest.mark.parametrize(("outsider", "close_code"), [("anonymous", 1008), ("removed_staff", 4401)])
def test_socket_without_a_session_is_closed(create_outsider, outsider, close_code):
    with pytest.raises(ConnectionClosed) as closure, create_outsider(outsider).open_socket():
        pass

    assert closure.value.rcvd.code == close_code
