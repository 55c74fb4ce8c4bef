from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from esen.errors import NotFoundError
from esen.models.centres import Centre
from esen.models.messages import Message
from esen.models.reports import Report, ReportTargetKind
from esen.models.reviews import Review
from esen.schemas.reports import ReportCreation
from esen.services.rate_limits import enforce_hourly_limit
from esen.services.sessions import Caller
from esen.services.thread_access import IS_MESSAGE_VISIBLE, get_viewer_parameters
from esen.services.transaction import Transaction

REPORTS_PER_HOUR = 30

TARGET_ID = bindparam("target_id", type_=Uuid())
VISIBLE_TARGETS = {
    ReportTargetKind.MESSAGE: select(col(Message.id)).where(
        col(Message.id) == TARGET_ID, IS_MESSAGE_VISIBLE
    ),
    ReportTargetKind.REVIEW: select(col(Review.id)).where(col(Review.id) == TARGET_ID),
    ReportTargetKind.CENTRE: select(col(Centre.id)).where(col(Centre.id) == TARGET_ID),
}


async def create_report(transaction: Transaction, caller: Caller, creation: ReportCreation) -> None:
    """Reporting the same target again replaces and reopens the caller's earlier report."""
    database = transaction.runtime.database
    await enforce_hourly_limit(database, "report", str(caller.id), REPORTS_PER_HOUR)
    target = await transaction.fetch_one(
        VISIBLE_TARGETS[creation.target_kind],
        target_id=creation.target_id,
        **get_viewer_parameters(caller),
    )
    if target is None:
        raise NotFoundError(f"The {creation.target_kind} {creation.target_id} does not exist")
    report = Report(reporter_id=caller.id, **creation.model_dump(by_alias=False))
    await transaction.session.exec(
        insert(Report)
        .values(report.model_dump())
        .on_conflict_do_update(
            index_elements=["reporter_id", "target_kind", "target_id"],
            set_=report.model_dump(include={"reason", "text", "resolved_at"}),
        )
    )
