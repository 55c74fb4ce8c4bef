"""What a patient can book: a centre's services, an accepted offer, and free slots."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import ConflictError, ErrorCode, NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.centres import Centre, Service
from esen.models.requests import Offer, OfferStatus, QuoteRequest, RequestStatus
from esen.schemas.booking import BookableOffer, BookableService, BookingOptions, SlotCalendar
from esen.services import availability
from esen.services.appointment_views import get_appointment
from esen.services.centre_listing import IS_LISTED
from esen.services.opening_hours import ONE_DAY, OpeningHours, Period
from esen.services.queries import ColumnSelect, select_fields
from esen.services.sessions import Caller

LISTED_CENTRE: ColumnSelect = select(
    col(Centre.name).label("centre_name"),
    col(Centre.city).label("centre_city"),
    col(Centre.address).label("centre_address"),
).where(col(Centre.id) == bindparam("centre_id"), IS_LISTED)
CENTRE_SERVICES = (
    select_fields(BookableService, Service)
    .where(col(Service.centre_id) == bindparam("centre_id"), col(Service.archived_at).is_(None))
    .order_by(col(Service.created_at), col(Service.id))
)
LISTED_SERVICE = availability.BOOKABLE_SERVICES.where(
    col(Service.id) == bindparam("service_id"), IS_LISTED
)
ACCEPTED_OFFER = (
    select_fields(BookableOffer, Offer, area_id=QuoteRequest.area_id)
    .join(QuoteRequest, col(QuoteRequest.id) == Offer.request_id)
    .where(
        col(Offer.id) == bindparam("offer_id"),
        col(Offer.centre_id) == bindparam("centre_id"),
        col(Offer.status) == OfferStatus.ACCEPTED,
        col(QuoteRequest.patient_id) == bindparam("patient_id"),
        col(QuoteRequest.status) == RequestStatus.ACCEPTED,
    )
)


async def get_booking_options(
    database: Queryable, patient_id: UUID, centre_id: UUID, offer_id: UUID | None
) -> BookingOptions:
    centre = await database.fetch_one(LISTED_CENTRE, centre_id=centre_id)
    if centre is None:
        raise NotFoundError(f"Centre {centre_id} is not listed", ErrorCode.CENTRE_UNAVAILABLE)
    services = await database.fetch_all(CENTRE_SERVICES, centre_id=centre_id)
    offer = None
    if offer_id is not None:
        offer = await database.fetch_one(
            ACCEPTED_OFFER, offer_id=offer_id, centre_id=centre_id, patient_id=patient_id
        )
        if offer is None:
            raise create_offer_error(offer_id)
    return BookingOptions.model_validate(centre | {"services": services, "offer": offer})


def create_offer_error(offer_id: UUID) -> ConflictError:
    message = f"Offer {offer_id} is not an offer of this centre that the caller has accepted"
    return ConflictError(message, ErrorCode.OFFER_NOT_ACTIVE)


def create_service_error(service_id: UUID) -> NotFoundError:
    message = f"Service {service_id} is archived, or its centre is not listed"
    return NotFoundError(message, ErrorCode.SERVICE_NOT_BOOKABLE)


async def list_slots(
    database: Queryable, patient: Caller, service_id: UUID, replaced_id: UUID | None
) -> SlotCalendar:
    """Returns every day of the booking window, without slots that the patient could not hold."""
    service = await database.fetch_one(LISTED_SERVICE, service_id=service_id)
    if service is None:
        raise create_service_error(service_id)
    replaced_start = None
    if replaced_id is not None:
        replaced_start = (await get_appointment(database, patient, replaced_id)).starts_at
    now = get_utc_now()
    window = availability.get_booking_window(now)
    busy_periods = await _fetch_busy_periods(database, patient.id, service_id, window, replaced_id)
    hours = OpeningHours.from_row(service)
    slots_by_date = defaultdict(list)
    for starts_at in availability.iterate_free_slots(service, window, busy_periods):
        if starts_at != replaced_start:
            local_start = starts_at.astimezone(hours.time_zone)
            slot = {"starts_at": starts_at, "local_time": local_start.time().isoformat("minutes")}
            slots_by_date[local_start.date()].append(slot)
    return _build_calendar(hours, Period(now, window.ends_at), slots_by_date)


async def _fetch_busy_periods(
    database: Queryable, patient_id: UUID, service_id: UUID, window: Period, ignored_id: UUID | None
) -> list[Period]:
    period = availability.extend_by_max_duration(window)
    service_periods = await availability.fetch_service_busy_periods(
        database, [service_id], period, ignored_id
    )
    patient_periods = await availability.fetch_patient_busy_periods(
        database, patient_id, period, ignored_id
    )
    return service_periods[service_id] + patient_periods


def _build_calendar(
    hours: OpeningHours, period: Period, slots_by_date: defaultdict[date, list[Row]]
) -> SlotCalendar:
    first_date = hours.get_local_date(period.starts_at)
    day_count = (hours.get_local_date(period.ends_at) - first_date).days + 1
    days = [
        {
            "local_date": day,
            "is_open": hours.is_open_on(day) or bool(slots_by_date[day]),
            "slots": slots_by_date[day],
        }
        for day in (first_date + index * ONE_DAY for index in range(day_count))
    ]
    return SlotCalendar.model_validate({"days": days})
