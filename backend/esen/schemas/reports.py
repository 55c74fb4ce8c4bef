from typing import Annotated
from uuid import UUID

from esen.models.reports import ReportReason, ReportTargetKind
from esen.schemas.base import Schema, constrain_text


class ReportCreation(Schema):
    target_kind: ReportTargetKind
    target_id: UUID
    reason: ReportReason
    text: Annotated[str, constrain_text(0, 500)] = ""
