import asyncio
import os
from typing import Any, Literal

import asyncpg
from alembic import context
from sqlalchemy import Connection, Enum, TypeDecorator
from sqlalchemy.ext.asyncio import create_async_engine

from esen.models.base import Table


def render_item(item_type: str, item: Any, _context: object) -> str | Literal[False]:
    """Renders storage types, so that a migration never imports application code."""
    if item_type == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Table.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_async_engine(
        "postgresql+asyncpg://", async_creator=lambda: asyncpg.connect(database_url)
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    connect_and_migrate(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
