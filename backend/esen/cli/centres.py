from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from esen.cli.context import exit_with_error, print_rows, report_errors, run_in_transaction
from esen.schemas.centre_editing import CentreDetails
from esen.services import centre_administration
from esen.services.centre_import.importer import import_centres

app = typer.Typer(name="centres", help="Create, import, list and suspend centres.")


@app.command("create")
def create_centre(
    name: str,
    city: Annotated[str, typer.Option(help="One of the 81 provinces.")],
    address: Annotated[str, typer.Option()],
    lat: Annotated[str, typer.Option(metavar="DEGREES")],
    lng: Annotated[str, typer.Option(metavar="DEGREES")],
    area_ids: Annotated[list[str], typer.Option("--area", help="A treatment area id. Repeatable.")],
    district: str = "",
    time_zone: str = "Europe/Istanbul",
) -> None:
    """Create a centre and print its id. Its staff add hours and services in the app."""
    location = {"city": city, "district": district, "address": address, "time_zone": time_zone}
    coordinates = {"lat": lat.replace(",", "."), "lng": lng.replace(",", ".")}
    with report_errors():
        details = CentreDetails.model_validate(
            {"name": name, "area_ids": area_ids} | location | coordinates
        )
    typer.echo(run_in_transaction(centre_administration.create_centre, details).id)


@app.command("import")
def import_centre_file(
    csv_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    encoding: Annotated[str, typer.Option(help="cp1254 for Excel's plain CSV.")] = "utf-8-sig",
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Check and store nothing.")] = False,
) -> None:
    """Import centres with services and hours from a CSV file: all of them, or none."""
    try:
        csv_text = csv_path.read_text(encoding)
    except (UnicodeError, LookupError) as error:
        exit_with_error(
            f"{csv_path.name} cannot be read as {encoding} ({error}). "
            "Pass --encoding; Turkish Excel's plain CSV is cp1254."
        )
    rows = run_in_transaction(import_centres, csv_text, is_dry_run)
    print_rows(rows)
    outcome = "are valid; nothing was stored" if is_dry_run else "were imported"
    typer.echo(
        f"{len({row['centre'] for row in rows})} centres and {len(rows)} services {outcome}."
    )


@app.command("list")
def list_centres() -> None:
    """List every centre, and whether patients can find it."""
    print_rows(run_in_transaction(centre_administration.list_centres))


@app.command("suspend")
def suspend_centre(centre_id: UUID) -> None:
    """Hide a centre, withdraw its offers, cancel its upcoming visits and sign its staff out."""
    typer.echo(f"Suspended {run_in_transaction(centre_administration.suspend_centre, centre_id)}.")


@app.command("restore")
def restore_centre(centre_id: UUID) -> None:
    """End a suspension. Withdrawn offers and cancelled visits are not restored."""
    typer.echo(f"Restored {run_in_transaction(centre_administration.restore_centre, centre_id)}.")
