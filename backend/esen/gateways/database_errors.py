"""Separates the database failures that a retry can cure from defects."""

from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from sqlalchemy import exc

from esen.errors import ServiceUnavailableError

TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # Connection exception.
    "23503",  # Foreign key violation: ids are checked first, so the row was deleted concurrently.
    "40",  # Deadlock or serialization failure.
    "53",  # Insufficient resources, such as connections.
    "57",  # Operator intervention: start-up, shutdown or cancellation.
)


@contextmanager
def translate_transient_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, exc.TimeoutError) as error:
        raise _create_error(type(error).__name__) from error
    except (exc.DBAPIError, asyncpg.PostgresError) as error:
        sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None) or ""
        if sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
            raise _create_error(f"SQLSTATE {sqlstate}") from error
        if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
            raise _create_error("the connection was closed") from error
        raise


def _create_error(cause: str) -> ServiceUnavailableError:
    return ServiceUnavailableError(f"PostgreSQL could not complete the operation: {cause}")
