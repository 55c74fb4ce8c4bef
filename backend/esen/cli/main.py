from typing import Annotated

import typer

from esen.cli import areas, articles, centres, invites, keys, reports, staff
from esen.cli.context import load_settings, run_with_runtime
from esen.gateways.container import create_gateways
from esen.logs import configure_json_logging
from esen.services.schema_upgrade import migrate_database, require_current_schema

app = typer.Typer(
    help="Operates an Esen server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    # A rich traceback can print local variables, which hold secrets and health text.
    pretty_exceptions_enable=False,
)
for group in (areas, articles, centres, invites, keys, reports, staff):
    app.add_typer(group.app, no_args_is_help=True)


@app.command("migrate")
def migrate() -> None:
    """Create or upgrade the database schema, and install the bundled treatment areas."""
    run_with_runtime(migrate_database)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
) -> None:
    """Run one server process. Run any number of them against one database."""
    # Imported here: the routes take most of a second to load, and only this command needs them.
    from esen.main import create_app
    from esen.server import create_server

    run_with_runtime(require_current_schema)
    configure_json_logging()
    settings = load_settings()
    create_server(create_app(settings, create_gateways(settings)), host, port).run()
