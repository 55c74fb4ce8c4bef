import pytest
from websockets import ConnectionClosed

from tests.appointments.helpers import get_error
from tests.faults.traffic import run_traffic
from tests.support.messages import create_message, get_thread, list_bodies, open_thread
from tests.support.processes import wait_until

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def thread(patient, staff):
    return open_thread(patient, staff)


def assert_each_write_is_stored_once(traffic, staff, thread):
    assert traffic.unexpected_responses == []
    assert sorted(list_bodies(staff, thread)) == sorted(traffic.acknowledged_bodies)
    assert get_thread(staff, thread)["unreadCount"] == len(traffic.acknowledged_bodies)


def test_killed_process_loses_no_acknowledged_write(processes, patient, staff, thread):
    with run_traffic(processes, patient.token, thread) as traffic:
        processes[0].process.kill()
        traffic.wait_for_failures()

    assert_each_write_is_stored_once(traffic, staff, thread)


def test_database_crash_loses_no_acknowledged_write(cluster, processes, patient, staff, thread):
    with run_traffic(processes, patient.token, thread) as traffic:
        cluster.crash()
        traffic.wait_for_failures()
        cluster.start()

    assert_each_write_is_stored_once(traffic, staff, thread)


def test_outage_is_reported_as_unavailable(cluster, processes, patient):
    cluster.crash()
    wait_until(lambda: not processes[1].is_ready())

    assert get_error(patient.get("/health")) == UNAVAILABLE
    assert get_error(patient.get("/me")) == UNAVAILABLE
    # 1013 tells the app to reconnect, whereas 4401 would sign it out.
    with pytest.raises(ConnectionClosed, match="1013"), patient.open_socket():
        pass


def test_events_resume_after_a_database_restart(cluster, processes, patient, staff, thread):
    subscriber = processes[0].create_client(staff.token)
    with subscriber.open_socket() as socket:
        cluster.crash()
        cluster.start()
        # The closure makes the app reconnect, and refetch whatever it missed.
        with pytest.raises(ConnectionClosed, match="1012"):
            socket.receive()
    wait_until(processes[0].is_ready)

    with subscriber.open_socket() as socket:
        message = create_message(patient, thread)

        assert socket.wait_for_event("message.new")["messageId"] == message["id"]
