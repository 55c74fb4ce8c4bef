"""Unsaved rows with valid defaults, for the seed, tests and benchmarks."""

from decimal import Decimal
from typing import Any
from uuid import uuid4

from esen.clock import get_utc_now
from esen.models.centres import Centre, Service
from esen.models.users import Language, Role, User

MONDAY_TO_SATURDAY = {str(day): [{"open": "09:00", "close": "18:00"}] for day in range(1, 7)}


def build_patient(**overrides: Any) -> User:
    defaults: dict[str, Any] = {
        "email": f"patient-{uuid4().hex}@esen.test",
        "role": Role.PATIENT,
        "display_name": "Elif Yılmaz",
        "birth_year": 1992,
        "city": "İstanbul",
        "language": Language.EN,
        "consent_at": get_utc_now(),
        "consent_version": "1",
    }
    return User(**defaults | overrides)


def build_staff_user(centre: Centre, **overrides: Any) -> User:
    defaults: dict[str, Any] = {
        "email": f"staff-{uuid4().hex}@esen.test",
        "role": Role.CENTRE_STAFF,
        "display_name": "Derya Aksoy",
        "language": Language.EN,
        "centre_id": centre.id,
    }
    return User(**defaults | overrides)


def build_centre(**overrides: Any) -> Centre:
    defaults: dict[str, Any] = {
        "name": "Boğaz Dental",
        "city": "İstanbul",
        "district": "Kadıköy",
        "address": "Bağdat Caddesi 120",
        "lat": 40.98,
        "lng": 29.04,
        "area_ids": ["dental"],
        "hours": MONDAY_TO_SATURDAY,
    }
    return Centre(**defaults | overrides)


def build_service(centre: Centre, **overrides: Any) -> Service:
    defaults: dict[str, Any] = {
        "centre_id": centre.id,
        "area_id": centre.area_ids[0],
        "name": "Zirconia crown",
        "price_min": Decimal(9000),
        "price_max": Decimal(13000),
        "duration_min": 60,
    }
    return Service(**defaults | overrides)
