import asyncio
from collections.abc import Coroutine, Iterable
from typing import TYPE_CHECKING, Any, Protocol, TypeVar

from sqlalchemy import literal_column, select
from sqlmodel import col

from esen.gateways.classifier.area_match import AreaMatch
from esen.gateways.database import Database, Row
from esen.models.areas import TreatmentArea

if TYPE_CHECKING:
    from esen.gateways.classifier.model import AreaClassifier

Result = TypeVar("Result")

AREA_IDS = select(col(TreatmentArea.id)).order_by(col(TreatmentArea.id))
# PostgreSQL changes `xmin` on every write to a row, so an edit in plain SQL is detected too.
AREA_VERSIONS = AREA_IDS.add_columns(literal_column("xmin::text").label("version"))
AREA_TEXTS = AREA_IDS.add_columns(
    col(TreatmentArea.name_tr),
    col(TreatmentArea.name_en),
    col(TreatmentArea.terms),
    col(TreatmentArea.examples),
)


class Matcher(Protocol):
    def start(self) -> None:
        """Starts slow set-up in the background, with no timeout, ahead of the first `match`."""

    async def wait_until_ready(self) -> None:
        """Returns once `match` can answer without waiting for set-up."""

    async def close(self) -> None:
        """Cancels background work and waits until it has stopped."""

    async def match(self, text: str) -> list[AreaMatch]:
        """Returns the areas that fit `text`, best first, or none for off-topic text."""


class ClassifierMatcher:
    """Trains on the `treatment_area` rows, and trains again after any of them changes.

    Each call compares row versions, so processes need no signal from each other.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._area_versions: list[Row] | None = None
        self._training: asyncio.Task[AreaClassifier] | None = None
        self._tasks: set[asyncio.Task[Any]] = set()

    def start(self) -> None:
        self._create_task(self._ensure_training())

    async def wait_until_ready(self) -> None:
        await self._get_classifier()

    async def close(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def match(self, text: str) -> list[AreaMatch]:
        classifier = await self._get_classifier()
        return await asyncio.to_thread(classifier.classify, text)

    async def _get_classifier(self) -> "AreaClassifier":
        # Concurrent callers share one training run, which outlives a caller's timeout.
        return await asyncio.shield(await self._ensure_training())

    async def _ensure_training(self) -> "asyncio.Task[AreaClassifier]":
        """Returns the training run for the current rows, and starts it if there is none."""
        area_versions = await self._database.fetch_all(AREA_VERSIONS)
        if self._training is None or area_versions != self._area_versions:
            self._area_versions = area_versions
            self._training = self._create_task(self._train())
        return self._training

    def _create_task(self, coroutine: Coroutine[Any, Any, Result]) -> asyncio.Task[Result]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return task

    async def _train(self) -> "AreaClassifier":
        try:
            area_rows = await self._database.fetch_all(AREA_TEXTS)
            return await asyncio.to_thread(train_classifier, area_rows)
        except Exception:
            # The next call starts a new run.
            self._training = None
            raise


def train_classifier(area_rows: Iterable[Row]) -> "AreaClassifier":
    # Importing scikit-learn takes about a second, which start-up and the CLI should not wait for.
    from esen.gateways.classifier.model import AreaClassifier

    return AreaClassifier(
        {
            row["id"]: [row["name_tr"], row["name_en"], *row["terms"], *row["examples"]]
            for row in area_rows
        }
    )
