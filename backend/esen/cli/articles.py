from pathlib import Path
from typing import Annotated

import typer

from esen.cli.context import exit_with_error, run_in_transaction
from esen.errors import InvalidInputError
from esen.models.users import Language
from esen.schemas.articles import ArticleDocument
from esen.services import article_publishing
from esen.services.transaction import Transaction

app = typer.Typer(name="articles", help="Publish and unpublish articles.")


@app.command("publish")
def publish_articles(
    markdown_paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Publish Markdown files with front matter: all of them, or none."""
    documents = [_read_article(path) for path in markdown_paths]

    async def publish_documents(transaction: Transaction) -> None:
        for document in documents:
            await article_publishing.publish_article(transaction, document)

    run_in_transaction(publish_documents)
    for document in documents:
        typer.echo(f"Published {document.slug} ({document.language}).")


@app.command("unpublish")
def unpublish_article(slug: str, language: Language | None = None) -> None:
    """Remove an article in one language, or in all."""
    version_count = run_in_transaction(article_publishing.unpublish_article, slug, language)
    typer.echo(f"Unpublished versions: {version_count}")


def _read_article(path: Path) -> ArticleDocument:
    try:
        return article_publishing.parse_article(path.read_bytes())
    except InvalidInputError as error:
        exit_with_error(f"{path.name}: {error.message}")
