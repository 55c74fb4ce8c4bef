from fastapi import APIRouter

from esen.routes.dependencies import ConsentingPatientDep, DatabaseDep, PageDep, TransactionDep
from esen.schemas.base import Page
from esen.schemas.health_records import ChangeNumber, HealthRecordBatch, HealthRecordChange
from esen.services import health_records

router = APIRouter(tags=["health records"])


@router.get("/health-records")
async def list_health_changes(
    patient: ConsentingPatientDep, database: DatabaseDep, page: PageDep, after: ChangeNumber = 0
) -> Page[HealthRecordChange]:
    """Lists the latest version of each record whose `changeNumber` is greater than `after`."""
    return await health_records.list_changes(database, patient.id, after, page)


@router.put("/health-records", status_code=204)
async def upsert_health_records(
    body: HealthRecordBatch, patient: ConsentingPatientDep, transaction: TransactionDep
) -> None:
    """Stores each record whose `updatedAt` is later than that of the stored version."""
    await health_records.upsert_records(transaction, patient.id, body.records)
