from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from esen.clock import get_utc_now
from esen.models.base import Entity, Table, create_enum_type


class Role(StrEnum):
    PATIENT = "patient"
    CENTRE_STAFF = "centre_staff"


class Language(StrEnum):
    TR = "tr"
    EN = "en"


class User(Entity, table=True):
    __table_args__ = (CheckConstraint("water_goal_ml BETWEEN 500 AND 5000", "water_goal"),)

    email: str = Field(unique=True)
    # None until the user completes onboarding or accepts an invite.
    role: Role | None = Field(default=None, sa_type=create_enum_type(Role))
    display_name: str = ""
    birth_year: int | None = None
    city: str = ""
    language: Language = Field(default=Language.TR, sa_type=create_enum_type(Language))
    consent_at: datetime | None = None
    consent_version: str | None = None
    centre_id: UUID | None = Field(default=None, foreign_key="centre.id", index=True)
    push_token: str | None = Field(default=None, index=True)
    water_goal_ml: int = 2000
    marketplace_notifications_enabled: bool = True
    medication_reminders_enabled: bool = True
    reminder_drug_names_enabled: bool = False
    notification_emailed_at: datetime | None = None


class UserSession(Entity, table=True):
    user_id: UUID = Field(foreign_key="user.id", ondelete="CASCADE", index=True)
    last_used_at: datetime = Field(default_factory=get_utc_now)


class SignInCode(Table, table=True):
    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    created_at: datetime


class RateLimitCounter(Table, table=True):
    key_hash: str = Field(primary_key=True)
    hit_count: int
    window_ends_at: datetime


class StaffInvite(Entity, table=True):
    centre_id: UUID = Field(foreign_key="centre.id", ondelete="CASCADE", index=True)
    code_hash: str = Field(unique=True)
    expires_at: datetime
