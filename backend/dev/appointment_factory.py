from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from esen.clock import get_utc_now
from esen.models.appointments import Appointment, AppointmentStatus
from esen.models.centres import Service
from esen.models.users import User

ONCE_CONFIRMED = (
    AppointmentStatus.CONFIRMED,
    AppointmentStatus.COMPLETED,
    AppointmentStatus.NO_SHOW,
)


def build_appointment(
    patient: User,
    service: Service,
    starts_at: datetime,
    status: AppointmentStatus = AppointmentStatus.REQUESTED,
    **overrides: Any,
) -> Appointment:
    """Returns an unsaved row whose timestamps agree with `status`."""
    now = get_utc_now()
    ends_at = starts_at + timedelta(minutes=service.duration_min)
    created_at = min(now - timedelta(hours=5), starts_at - timedelta(days=4))
    is_active = status in (AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED)
    defaults: dict[str, Any] = {
        "client_id": uuid4(),
        "patient_id": patient.id,
        "centre_id": service.centre_id,
        "service_id": service.id,
        "starts_at": starts_at,
        "ends_at": ends_at,
        "status": status,
        "created_at": created_at,
        "confirmed_at": created_at + timedelta(minutes=47) if status in ONCE_CONFIRMED else None,
        "closed_at": None if is_active else min(now, ends_at),
    }
    return Appointment(**defaults | overrides)
