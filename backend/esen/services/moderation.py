"""The operator's handling of reports."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlmodel import col

from esen.errors import InvalidInputError, NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.centres import Centre
from esen.models.messages import Message, Thread
from esen.models.reports import Report, ReportTargetKind
from esen.models.reviews import Review
from esen.models.users import User
from esen.services.queries import ColumnSelect
from esen.services.transaction import Transaction

OPEN_REPORTS: ColumnSelect = (
    select(
        col(Report.id),
        func.date(Report.created_at).label("date"),
        col(User.email).label("reporter"),
        col(Report.target_kind).label("target"),
        col(Report.reason),
        col(Centre.name).label("centre"),
        col(Centre.id).label("centre_id"),
        col(Report.text).label("comment"),
        col(Message.body).label("message"),
        col(Review.text).label("review"),
    )
    .join_from(Report, User)
    .outerjoin(Message, col(Message.id) == Report.target_id)
    .outerjoin(Thread, col(Thread.id) == Message.thread_id)
    .outerjoin(Review, col(Review.id) == Report.target_id)
    .outerjoin(
        Centre,
        col(Centre.id) == func.coalesce(Thread.centre_id, Review.centre_id, Report.target_id),
    )
    .where(col(Report.resolved_at).is_(None))
    .order_by(col(Report.created_at))
)


async def list_open_reports(database: Queryable) -> list[Row]:
    return await database.fetch_all(OPEN_REPORTS)


async def resolve_report(
    transaction: Transaction, report_id: UUID, should_hide_review: bool
) -> None:
    report = await transaction.session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    if should_hide_review:
        if report.target_kind != ReportTargetKind.REVIEW:
            raise InvalidInputError(f"Report {report_id} is about a {report.target_kind}")
        statement = update(Review).where(col(Review.id) == report.target_id).values(text="")
        await transaction.session.exec(statement)
    report.resolved_at = transaction.now
