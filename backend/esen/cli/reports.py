from typing import Annotated
from uuid import UUID

import typer

from esen.cli.context import print_rows, run_in_transaction
from esen.services import moderation

app = typer.Typer(name="reports", help="List and resolve users' reports.")


@app.command("list")
def list_reports() -> None:
    """List the open reports, oldest first. The output can contain health information."""
    print_rows(run_in_transaction(moderation.list_open_reports))


@app.command("resolve")
def resolve_report(
    report_id: UUID,
    should_hide_review: Annotated[
        bool, typer.Option("--hide-review-text", help="Erase the review's text; its stars stay.")
    ] = False,
) -> None:
    """Close a report."""
    run_in_transaction(moderation.resolve_report, report_id, should_hide_review)
    typer.echo(f"Resolved {report_id}.")
