import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from esen.clock import get_utc_now
from esen.models.users import Language, Role
from esen.schemas.base import Schema, constrain_text


def normalize_email(value: str) -> str:
    # A Turkish keyboard capitalises "i" to "İ", whose default lower case is two code points.
    address = value.replace("İ", "i").lower()
    # `test_environment` skips the DNS look-up and accepts reserved domains.
    return validate_email(address, allow_smtputf8=False, test_environment=True).normalized


def normalize_sign_in_code(value: str) -> str:
    code = re.sub(r"[\s-]", "", value)
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("code must have 6 digits")
    return code


def reject_future_year(year: int) -> int:
    if year > get_utc_now().year:
        raise ValueError("birthYear is in the future")
    return year


Email = Annotated[str, constrain_text(3, 254), AfterValidator(normalize_email)]
DisplayName = Annotated[str, constrain_text(2, 60)]
City = Annotated[str, constrain_text(2, 80)]
BirthYear = Annotated[int, Field(ge=1900), AfterValidator(reject_future_year)]
ConsentVersion = Literal["1"]


class CodeRequest(Schema):
    email: Email


class CodeSent(Schema):
    resend_after_seconds: int


class CodeVerification(Schema):
    email: Email
    code: Annotated[str, constrain_text(6, 20), AfterValidator(normalize_sign_in_code)]


class UserProfile(Schema):
    id: UUID
    email: str
    role: Role | None
    display_name: str
    birth_year: int | None
    city: str
    language: Language
    consent_at: datetime | None
    centre_id: UUID | None
    centre_name: str | None
    water_goal_ml: int
    marketplace_notifications_enabled: bool
    medication_reminders_enabled: bool
    reminder_drug_names_enabled: bool
    created_at: datetime


class SignInResult(Schema):
    token: str
    user: UserProfile


class PatientOnboarding(Schema):
    display_name: DisplayName
    birth_year: BirthYear | None = None
    city: City
    consent_version: ConsentVersion | None = Field(
        default=None, description="Version of the consent text that the patient ticked, if any."
    )


class ProfileUpdate(Schema):
    """An omitted field keeps its value. Only `birthYear` accepts null."""

    display_name: DisplayName = Field(default_factory=str)
    birth_year: BirthYear | None = None
    city: City = Field(default_factory=str)
    language: Language = Field(default_factory=lambda: Language.TR)
    water_goal_ml: int = Field(default_factory=int, ge=500, le=5000)
    marketplace_notifications_enabled: bool = Field(default_factory=bool)
    medication_reminders_enabled: bool = Field(default_factory=bool)
    reminder_drug_names_enabled: bool = Field(default_factory=bool)


class InviteAcceptance(Schema):
    display_name: DisplayName
    invite_code: Annotated[str, constrain_text(1, 40)]


class ConsentGrant(Schema):
    consent_version: ConsentVersion


class PushRegistration(Schema):
    token: Annotated[str, constrain_text(1, 512)]
