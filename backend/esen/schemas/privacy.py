from datetime import datetime
from uuid import UUID

from esen.models.requests import AccessKind
from esen.schemas.base import Schema


class SharedRequest(Schema):
    request_id: UUID
    area_id: str
    centre_id: UUID
    centre_name: str


class AccessLogItem(SharedRequest):
    id: UUID
    kind: AccessKind
    created_at: datetime


class AccessGrant(SharedRequest):
    """A centre's current permission to read one request."""

    id: str
    access_ends_at: datetime
