"""What every command needs: settings, a runtime, error reporting and table output."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from typing import Concatenate, NoReturn, ParamSpec, TypeVar

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from tabulate import tabulate

from esen.config import Settings
from esen.errors import EsenError, ServiceUnavailableError
from esen.gateways.container import create_gateways
from esen.gateways.database import Row
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction, open_transaction

Arguments = ParamSpec("Arguments")
ResultT = TypeVar("ResultT")


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()  # type: ignore[call-arg]  # The fields come from the environment.
    except ValidationError as error:
        exit_with_error(
            *(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


@contextmanager
def report_errors() -> Iterator[None]:
    """Prints an expected failure without a traceback, and exits with status 1."""
    try:
        yield
    except ServiceUnavailableError as error:
        exit_with_error(f"{error.__cause__} (check DATABASE_URL and FILE_STORAGE_URL)")
    except EsenError as error:
        exit_with_error(*error.message.splitlines())
    except ValidationError as error:
        exit_with_error(
            *(": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        )
    except DBAPIError as error:
        exit_with_error(f"PostgreSQL: {error.orig} (check DATABASE_URL; run `esen migrate`)")
    except (OSError, asyncpg.PostgresError) as error:
        exit_with_error(f"{error} (check DATABASE_URL and FILE_STORAGE_URL)")


def run_with_runtime(action: Callable[[Runtime], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings()

    async def run_and_close() -> ResultT:
        runtime = Runtime(settings, create_gateways(settings))
        try:
            return await action(runtime)
        finally:
            await runtime.close()

    with report_errors():
        return asyncio.run(run_and_close())


def run_in_transaction(
    action: Callable[Concatenate[Transaction, Arguments], Awaitable[ResultT]],
    *arguments: Arguments.args,
    **keywords: Arguments.kwargs,
) -> ResultT:
    async def run_and_commit(runtime: Runtime) -> ResultT:
        async with open_transaction(runtime) as transaction:
            return await action(transaction, *arguments, **keywords)

    return run_with_runtime(run_and_commit)


def print_rows(rows: Sequence[Row]) -> None:
    cells = [{name: _format_cell(value) for name, value in row.items()} for row in rows]
    typer.echo(tabulate(cells, headers="keys", disable_numparse=True) if rows else "No rows.")


def _format_cell(value: object) -> str:
    """Users' text can contain terminal escape sequences, so control characters are blanked."""
    text = "" if value is None else str(value)
    return "".join(character if character.isprintable() else " " for character in text)
