from pathlib import Path

from esen.services.article_publishing import parse_article, publish_article
from esen.services.transaction import Transaction

ARTICLE_DIRECTORY = Path(__file__).parent.parent / "articles"


async def seed_articles(transaction: Transaction) -> None:
    for path in sorted(ARTICLE_DIRECTORY.glob("*.md")):
        await publish_article(transaction, parse_article(path.read_bytes()))
