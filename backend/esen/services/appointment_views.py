"""Reads appointments: who may see one, what they see of it, and what they may do with it."""

from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam, case, exists, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from esen.clock import get_utc_now
from esen.errors import NotFoundError
from esen.gateways.database import Queryable, Row
from esen.models.appointments import Appointment, AppointmentStatus, ClosureCause
from esen.models.base import has_status
from esen.models.centres import Centre, Service
from esen.models.requests import Offer, OfferStatus, QuoteRequest, RequestStatus
from esen.models.reviews import Review
from esen.models.users import User
from esen.schemas.appointments import AppointmentAction, AppointmentSegment, AppointmentView
from esen.schemas.base import Page
from esen.services.availability import MAX_DURATION, overlaps_period
from esen.services.queries import NOW, PagedQuery, PageRequest, select_fields
from esen.services.sessions import Caller

IS_OF_PATIENT = col(Appointment.patient_id) == bindparam("user_id")
IS_OF_CENTRE = col(Appointment.centre_id) == bindparam("centre_id")
IS_VISIBLE = or_(IS_OF_PATIENT, IS_OF_CENTRE)


def is_upcoming(appointment: Any) -> ColumnElement[bool]:
    """Active and not yet started at the `now` parameter."""
    is_active = has_status(appointment, AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED)
    return and_(is_active, appointment.starts_at > NOW)


Replaced = aliased(Appointment, name="replaced")
Replacement = aliased(Appointment, name="replacement")
Competitor = aliased(Appointment, name="competitor")
OfferHolder = aliased(Appointment, name="offer_holder")

IS_OFFER_BOOKED = exists().where(
    col(OfferHolder.offer_id) == Offer.id,
    is_upcoming(OfferHolder)
    | has_status(OfferHolder, AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED),
)
IS_REQUEST_ACCEPTED = exists().where(
    col(QuoteRequest.id) == Offer.request_id, col(QuoteRequest.status) == RequestStatus.ACCEPTED
)
IS_OFFER_OPEN = and_(
    col(Offer.status) == OfferStatus.ACCEPTED, IS_REQUEST_ACCEPTED, ~IS_OFFER_BOOKED
)

IS_SLOT_TAKEN = exists().where(
    col(Competitor.service_id) == Appointment.service_id,
    has_status(Competitor, AppointmentStatus.CONFIRMED),
    overlaps_period(Competitor, Appointment.starts_at, Appointment.ends_at),
    # Only an upcoming appointment can be cancelled in favour of its replacement.
    or_(
        col(Competitor.id).is_distinct_from(Appointment.replaces_appointment_id),
        col(Competitor.starts_at) <= NOW,
    ),
)
IS_REPLACED = and_(
    col(Replaced.id) == Appointment.replaces_appointment_id,
    is_upcoming(Appointment),
    is_upcoming(Replaced),
)
# At most one row matches: RESCHEDULE is not allowed while one does.
IS_REPLACEMENT = and_(
    col(Replacement.replaces_appointment_id) == Appointment.id,
    or_(
        and_(is_upcoming(Appointment), is_upcoming(Replacement)),
        and_(
            col(Appointment.closure_cause) == ClosureCause.RESCHEDULED,
            col(Replacement.confirmed_at).is_not(None),
        ),
    ),
)
IS_OWN_REVIEW = col(Review.appointment_id) == Appointment.id


def _select_scalar(column: Any, condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Stands in for an outer join: planning time grows exponentially with the joined tables."""
    return select(column).where(condition).scalar_subquery()


APPOINTMENTS = (
    select_fields(
        AppointmentView,
        Appointment,
        is_slot_taken=case(
            (has_status(Appointment, AppointmentStatus.REQUESTED), IS_SLOT_TAKEN), else_=False
        ),
        time_zone=Centre.time_zone,
        centre_name=Centre.name,
        centre_city=Centre.city,
        centre_district=Centre.district,
        centre_address=Centre.address,
        centre_lat=Centre.lat,
        centre_lng=Centre.lng,
        patient_name=User.display_name,
        patient_birth_year=User.birth_year,
        patient_city=User.city,
        patient_consent_at=User.consent_at,
        service_name=Service.name,
        service_archived_at=Service.archived_at,
        area_id=Service.area_id,
        open_offer_id=case((IS_OFFER_OPEN, Offer.id)),
        price_min=func.coalesce(Offer.price_min, Service.price_min),
        price_max=func.coalesce(Offer.price_max, Service.price_max),
        currency=func.coalesce(Offer.currency, Service.currency),
        replaced_id=_select_scalar(Replaced.id, IS_REPLACED),
        replaced_starts_at=_select_scalar(Replaced.starts_at, IS_REPLACED),
        replacement_id=_select_scalar(Replacement.id, IS_REPLACEMENT),
        replacement_starts_at=_select_scalar(Replacement.starts_at, IS_REPLACEMENT),
        review_rating=_select_scalar(Review.rating, IS_OWN_REVIEW),
        review_text=_select_scalar(Review.text, IS_OWN_REVIEW),
    )
    .join(Centre, col(Centre.id) == Appointment.centre_id)
    .join(Service, col(Service.id) == Appointment.service_id)
    .join(User, col(User.id) == Appointment.patient_id)
    .outerjoin(Offer, col(Offer.id) == Appointment.offer_id)
)
APPOINTMENT_BY_ID = APPOINTMENTS.where(
    IS_VISIBLE, col(Appointment.id) == bindparam("appointment_id")
)

START_ORDER = (col(Appointment.starts_at), col(Appointment.id))
# A visit in progress stays under Upcoming, where its patient looks for the address.
IS_IN_UPCOMING_SEGMENT = or_(
    is_upcoming(Appointment),
    and_(has_status(Appointment, AppointmentStatus.CONFIRMED), col(Appointment.ends_at) > NOW),
)
PATIENT_SEGMENTS = {
    AppointmentSegment.UPCOMING: PagedQuery(
        # The lower bound lets the index scan skip the patient's history.
        APPOINTMENTS.where(
            IS_OF_PATIENT, IS_IN_UPCOMING_SEGMENT, col(Appointment.starts_at) > NOW - MAX_DURATION
        ),
        *START_ORDER,
        descending=False,
    ),
    AppointmentSegment.PAST: PagedQuery(
        APPOINTMENTS.where(IS_OF_PATIENT, ~IS_IN_UPCOMING_SEGMENT), *START_ORDER
    ),
}


async def get_appointment(
    database: Queryable, caller: Caller, appointment_id: UUID
) -> AppointmentView:
    now = get_utc_now()
    row = await database.fetch_one(
        APPOINTMENT_BY_ID,
        appointment_id=appointment_id,
        user_id=caller.id,
        centre_id=caller.centre_id,
        now=now,
    )
    if row is None:
        raise NotFoundError(f"Appointment {appointment_id} was not found")
    return _build_view(row, caller, now)


async def list_patient_appointments(
    database: Queryable, patient: Caller, segment: AppointmentSegment, page: PageRequest
) -> Page[AppointmentView]:
    return await fetch_appointment_page(database, patient, PATIENT_SEGMENTS[segment], page)


async def fetch_appointment_page(
    database: Queryable, caller: Caller, query: PagedQuery, page: PageRequest, **parameters: Any
) -> Page[AppointmentView]:
    """`query` must narrow `APPOINTMENTS` by `IS_OF_PATIENT` or `IS_OF_CENTRE`."""
    now = get_utc_now()
    result = await query.fetch_page(
        database, page, user_id=caller.id, centre_id=caller.centre_id, now=now, **parameters
    )
    items = [_build_view(row, caller, now) for row in result["items"]]
    return Page[AppointmentView](items=items, next_cursor=result["next_cursor"])


def _build_view(row: Row, caller: Caller, now: datetime) -> AppointmentView:
    if row["status"] == AppointmentStatus.REQUESTED and row["starts_at"] <= now:
        # The job stores the same values on its next run.
        row["status"] = AppointmentStatus.DECLINED
        row["closure_cause"] = ClosureCause.UNANSWERED
        row["closed_at"] = row["starts_at"]
    time_zone = ZoneInfo(row["time_zone"])
    birth_year = row["patient_birth_year"]
    row |= _format_local_start(row["starts_at"], time_zone)
    row["local_end_time"] = row["ends_at"].astimezone(time_zone).time().isoformat("minutes")
    row["patient_age"] = None if birth_year is None else now.year - birth_year
    row["replaces"] = _build_link(row["replaced_id"], row["replaced_starts_at"], time_zone)
    row["replacement"] = _build_link(row["replacement_id"], row["replacement_starts_at"], time_zone)
    if caller.id == row["patient_id"]:
        row["allowed_actions"] = _list_patient_actions(row, now)
    else:
        row["allowed_actions"] = _list_staff_actions(row, now)
        _redact_for_staff(row)
    return AppointmentView.model_validate(row)


def _format_local_start(starts_at: datetime, time_zone: ZoneInfo) -> Row:
    local_start = starts_at.astimezone(time_zone)
    return {"local_date": local_start.date(), "local_time": local_start.time().isoformat("minutes")}


def _build_link(linked_id: UUID | None, starts_at: datetime, time_zone: ZoneInfo) -> Row | None:
    if linked_id is None:
        return None
    return {"id": linked_id, **_format_local_start(starts_at, time_zone)}


def _redact_for_staff(row: Row) -> None:
    # Reviews are anonymous, so a centre must not learn which visit one belongs to.
    row.update(review_rating=None, review_text=None)
    row.update(calendar_event_id=None, calendar_installation_id=None)
    if row["patient_consent_at"] is None:
        row.update(note="", patient_age=None, patient_city="")
        if row["closure_cause"] == ClosureCause.PATIENT:
            row["cancel_reason"] = None


def _list_patient_actions(row: Row, now: datetime) -> list[AppointmentAction]:
    status = row["status"]
    if status == AppointmentStatus.COMPLETED and row["review_rating"] is None:
        return [AppointmentAction.REVIEW]
    is_active = status in (AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED)
    if not is_active or row["starts_at"] <= now:
        return []
    actions = [AppointmentAction.CANCEL]
    is_being_rescheduled = row["replaces"] is not None or row["replacement"] is not None
    if not is_being_rescheduled and row["service_archived_at"] is None:
        actions.append(AppointmentAction.RESCHEDULE)
    if status == AppointmentStatus.CONFIRMED:
        actions.append(AppointmentAction.ADD_TO_CALENDAR)
    return actions


def _list_staff_actions(row: Row, now: datetime) -> list[AppointmentAction]:
    if row["status"] == AppointmentStatus.REQUESTED:
        if row["is_slot_taken"]:
            return [AppointmentAction.DECLINE]
        return [AppointmentAction.CONFIRM, AppointmentAction.DECLINE]
    if row["status"] == AppointmentStatus.CONFIRMED:
        if row["starts_at"] > now:
            return [AppointmentAction.CANCEL]
        return [AppointmentAction.COMPLETE, AppointmentAction.MARK_NO_SHOW]
    return []
