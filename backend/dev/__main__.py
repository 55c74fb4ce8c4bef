"""The dev server. Reads HOST, PORT and DATABASE_URL; `--reset` drops the database first."""

import argparse
import asyncio
import logging
import os
import shutil
import sys

import psycopg

from dev.application import create_dev_app, create_dev_gateways
from dev.databases import create_database_if_missing, drop_database
from dev.seed.run import seed_empty_database
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from esen.config import Settings
from esen.server import create_server
from esen.services.runtime import Runtime
from esen.services.schema_upgrade import migrate_database


async def prepare_database(settings: Settings) -> None:
    runtime = Runtime(settings, create_dev_gateways(settings))
    await migrate_database(runtime)
    await seed_empty_database(runtime)
    await runtime.close()


async def serve_app(settings: Settings, host: str, port: int) -> None:
    gateways = create_dev_gateways(settings)
    # The port opens after training, so that a first match cannot time out on a slow machine.
    await gateways.matcher.wait_until_ready()
    await create_server(create_dev_app(settings, gateways), host, port).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true")
    settings = create_dev_settings(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    try:
        if parser.parse_args().reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.file_storage_url, ignore_errors=True)
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable: start it or set DATABASE_URL ({cause})")
    asyncio.run(prepare_database(settings))
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    asyncio.run(serve_app(settings, host, port))


main()
