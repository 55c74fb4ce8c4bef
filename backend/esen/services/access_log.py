"""What a patient sees of the centres' access to their requests."""

from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col

from esen.clock import get_utc_now
from esen.gateways.database import Queryable
from esen.models.centres import Centre
from esen.models.requests import AccessLogEntry, QuoteRequest, RequestTarget
from esen.schemas.base import Instant, Page
from esen.schemas.privacy import AccessGrant, AccessLogItem
from esen.services.queries import PagedQuery, PageRequest, select_fields
from esen.services.request_access import HAS_ACCESS, IS_OWN_REQUEST
from esen.services.request_status import IS_REQUEST_NOT_ENDED

ACCESS_LOG = PagedQuery(
    select_fields(
        AccessLogItem, AccessLogEntry, area_id=QuoteRequest.area_id, centre_name=Centre.name
    )
    .join(QuoteRequest, col(QuoteRequest.id) == AccessLogEntry.request_id)
    .join(Centre, col(Centre.id) == AccessLogEntry.centre_id)
    .where(col(AccessLogEntry.patient_id) == bindparam("patient_id")),
    col(AccessLogEntry.created_at),
    col(AccessLogEntry.id),
)

ACCESS_GRANTS = PagedQuery(
    select_fields(
        AccessGrant,
        RequestTarget,
        id=func.concat(RequestTarget.request_id, ":", RequestTarget.centre_id),
        area_id=QuoteRequest.area_id,
        centre_name=Centre.name,
    )
    .join(QuoteRequest, col(QuoteRequest.id) == RequestTarget.request_id)
    .join(Centre, col(Centre.id) == RequestTarget.centre_id)
    .where(IS_OWN_REQUEST, IS_REQUEST_NOT_ENDED, HAS_ACCESS),
    col(QuoteRequest.created_at),
    col(QuoteRequest.id),
    col(RequestTarget.centre_id),
    cursor_type=tuple[Instant, UUID, UUID],
)


async def list_access_log(
    database: Queryable, patient_id: UUID, page: PageRequest
) -> Page[AccessLogItem]:
    result = await ACCESS_LOG.fetch_page(database, page, patient_id=patient_id)
    return Page[AccessLogItem].model_validate(result)


async def list_access_grants(
    database: Queryable, patient_id: UUID, page: PageRequest
) -> Page[AccessGrant]:
    result = await ACCESS_GRANTS.fetch_page(
        database, page, patient_id=patient_id, now=get_utc_now()
    )
    return Page[AccessGrant].model_validate(result)
