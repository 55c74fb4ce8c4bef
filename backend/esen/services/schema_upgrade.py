import asyncio
from importlib.resources import files

from alembic import command
from alembic.config import Config

from esen.services.areas import install_bundled_areas
from esen.services.runtime import Runtime
from esen.services.transaction import open_transaction


async def migrate_database(runtime: Runtime) -> None:
    """Applies pending migrations, then installs the bundled treatment areas."""
    config = Config(attributes={"database_url": runtime.settings.database_url})
    config.set_main_option("script_location", str(files("migrations")))
    await asyncio.to_thread(command.upgrade, config, "head")
    async with open_transaction(runtime) as transaction:
        await install_bundled_areas(transaction)
