from typing import Annotated
from uuid import UUID

import typer

from esen.cli.context import exit_with_error, print_rows, run_in_transaction
from esen.services import staff_administration

app = typer.Typer(name="invites", help="Issue and revoke staff invite codes.")


@app.command("issue")
def issue_invites(
    centre_id: Annotated[UUID | None, typer.Argument()] = None,
    is_for_unstaffed: Annotated[
        bool, typer.Option("--unstaffed", help="One code for each centre without a staff account.")
    ] = False,
) -> None:
    """Print single-use codes that last 7 days. They cannot be shown again."""
    if (centre_id is None) != is_for_unstaffed:
        exit_with_error("Pass either CENTRE_ID or --unstaffed")
    print_rows(run_in_transaction(staff_administration.issue_invites, centre_id))


@app.command("revoke")
def revoke_invites(centre_id: UUID) -> None:
    """Revoke all unused codes of a centre."""
    invite_count = run_in_transaction(staff_administration.revoke_invites, centre_id)
    typer.echo(f"Revoked invites: {invite_count}")
