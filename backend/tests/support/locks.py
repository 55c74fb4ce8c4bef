"""Forces an interleaving: a request is paused on a lock that the test's transaction holds."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from tests.support.processes import wait_until

BLOCKED_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


class LockHolder:
    def __init__(self, connection, executor):
        self._connection = connection
        self._executor = executor
        self._blocked_count = 0

    def execute(self, statement):
        self._connection.execute(statement)

    def start_blocked_call(self, call):
        """Returns the future of `call` once one more statement is waiting for a lock."""
        future = self._executor.submit(call)
        self._blocked_count += 1

        def is_blocked():
            assert not future.done(), f"call returned {future.result()} without waiting for a lock"
            with self._connection.engine.connect() as observer:
                return observer.scalar(BLOCKED_COUNT) >= self._blocked_count

        wait_until(is_blocked)
        return future


@contextmanager
def hold_locks(engine, statement):
    """Executes `statement` in a transaction that commits on exit."""
    with ThreadPoolExecutor() as executor, engine.begin() as connection:
        holder = LockHolder(connection, executor)
        holder.execute(statement)
        yield holder
