from sqlmodel import select

from dev.factories import build_patient
from esen.models.users import User
from esen.services.transaction import Transaction

PATIENT_EMAIL = "patient@esen.test"
NEW_PATIENT_EMAIL = "new@esen.test"
# Staff of three dental centres.
STAFF_EMAILS = ("staff@esen.test", "staff2@esen.test", "staff3@esen.test")


async def seed_patient_logins(transaction: Transaction) -> None:
    await transaction.insert(
        build_patient(email=PATIENT_EMAIL),
        build_patient(email=NEW_PATIENT_EMAIL, display_name="Can Demir", birth_year=None),
    )


async def get_user_by_email(transaction: Transaction, email: str) -> User:
    return (await transaction.session.exec(select(User).where(User.email == email))).one()
