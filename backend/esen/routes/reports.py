from fastapi import APIRouter

from esen.routes.dependencies import CallerDep, TransactionDep
from esen.schemas.reports import ReportCreation
from esen.services import reports

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportCreation, caller: CallerDep, transaction: TransactionDep
) -> None:
    await reports.create_report(transaction, caller, body)
