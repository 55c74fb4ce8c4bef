from uuid import UUID

import typer

from esen.cli.context import print_rows, report_errors, run_in_transaction
from esen.schemas.users import CodeRequest
from esen.services import staff_administration

app = typer.Typer(name="staff", help="List and remove staff accounts.")


@app.command("list")
def list_staff(centre_id: UUID) -> None:
    """List a centre's staff accounts."""
    print_rows(run_in_transaction(staff_administration.list_staff_accounts, centre_id))


@app.command("remove")
def remove_staff(email: str) -> None:
    """Delete a staff account and sign it out. Its messages stay, without an author."""
    with report_errors():
        address = CodeRequest(email=email).email
    run_in_transaction(staff_administration.remove_staff_account, address)
    typer.echo(f"Removed {address}.")
