import secrets

import typer

from esen.cli.context import run_with_runtime
from esen.security.encryption import generate_key_entry
from esen.services.key_rotation import rotate_keys
from esen.services.runtime import Runtime

app = typer.Typer(name="keys", help="Generate secrets and rotate encryption keys.")


@app.command("generate")
def generate_keys() -> None:
    """Print new values for SECRET_KEY and ENCRYPTION_KEYS."""
    typer.echo(f"SECRET_KEY={secrets.token_urlsafe(48)}")
    typer.echo(f"ENCRYPTION_KEYS={generate_key_entry()}")


@app.command("rotate")
def rotate_encryption_keys() -> None:
    """Re-encrypt all rows and files with the first key. Run it again to resume."""

    async def rotate_with_progress(runtime: Runtime) -> None:
        async for progress in rotate_keys(runtime):
            typer.echo(f"{progress.source}: {progress.done_count}/{progress.total_count}")

    run_with_runtime(rotate_with_progress)
    typer.echo("Everything is encrypted with the first key of ENCRYPTION_KEYS.")
