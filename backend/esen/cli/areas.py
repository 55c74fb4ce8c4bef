from pathlib import Path
from typing import Annotated

import typer

from esen.cli.context import print_rows, run_in_transaction
from esen.services import area_administration

app = typer.Typer(name="areas", help="List, add and edit treatment areas.")


@app.command("list")
def list_areas() -> None:
    """List the treatment areas in the order that the app shows."""
    print_rows(run_in_transaction(area_administration.list_area_summaries))


@app.command("export")
def export_area(area_id: str) -> None:
    """Print an area as TOML, to edit and save."""
    typer.echo(run_in_transaction(area_administration.export_area, area_id), nl=False)


@app.command("save")
def save_area(toml_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add or replace the area whose id is the file's name. Matching uses it at once."""
    run_in_transaction(area_administration.save_area, toml_path.stem, toml_path.read_bytes())
    typer.echo(f"Saved {toml_path.stem}.")
