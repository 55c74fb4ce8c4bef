"""Which rows belong to a patient. Export and deletion share these definitions."""

from uuid import UUID

from sqlalchemy import ColumnElement, Table, select, tuple_, union
from sqlmodel import col

from esen.models.attachments import Attachment
from esen.models.messages import Message, Thread
from esen.models.users import User


def build_cascade_filter(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    """Matches the rows that deleting the user cascades to; None if `table` can have none."""
    if table.name == User.__tablename__:
        return col(User.id) == user_id
    selections = [
        select(*table.primary_key).where(key.parent.in_(select(key.column).where(parent_filter)))
        for key in table.foreign_keys
        if key.ondelete == "CASCADE"
        and (parent_filter := build_cascade_filter(key.column.table, user_id)) is not None
    ]
    # Each branch of a UNION uses its own index, whereas an OR of subqueries scans the table.
    return tuple_(*table.primary_key).in_(union(*selections)) if selections else None


def build_attachment_filter(patient_id: UUID) -> ColumnElement[bool]:
    """Matches the patient's uploads, and the files that centres sent to the patient."""
    uploaded = select(col(Attachment.id)).where(col(Attachment.owner_id) == patient_id)
    received = (
        select(col(Attachment.id))
        .join(Message)
        .join(Thread)
        .where(col(Thread.patient_id) == patient_id)
    )
    return col(Attachment.id).in_(union(uploaded, received))
