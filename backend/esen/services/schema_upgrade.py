import asyncio
from importlib.resources import files

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import text

from esen.errors import ConfigurationError
from esen.services.areas import install_bundled_areas
from esen.services.runtime import Runtime
from esen.services.transaction import open_transaction


async def migrate_database(runtime: Runtime) -> None:
    """Applies pending migrations, then installs the bundled treatment areas."""
    await asyncio.to_thread(command.upgrade, _create_alembic_config(runtime), "head")
    async with open_transaction(runtime) as transaction:
        await install_bundled_areas(transaction)


async def require_current_schema(runtime: Runtime) -> None:
    expected = ScriptDirectory.from_config(_create_alembic_config(runtime)).get_current_head()
    [row] = await runtime.database.fetch_all(text("SELECT version_num FROM alembic_version"))
    if row["version_num"] != expected:
        message = f"The schema is at {row['version_num']}, not {expected}; run `esen migrate`"
        raise ConfigurationError(message)


def _create_alembic_config(runtime: Runtime) -> Config:
    config = Config(attributes={"database_url": runtime.settings.database_url})
    config.set_main_option("script_location", str(files("migrations")))
    return config
