from sqlmodel import select

from dev.seed.accounts import seed_patient_logins
from dev.seed.appointments import seed_appointments
from dev.seed.articles import seed_articles
from dev.seed.centres import seed_centres
from dev.seed.health_records import seed_health_records
from dev.seed.messages import seed_messages
from dev.seed.requests import seed_requests
from esen.models.users import User
from esen.services.runtime import Runtime
from esen.services.transaction import open_transaction

# A step may read the rows of earlier steps.
SEED_STEPS = (
    seed_patient_logins,
    seed_articles,
    seed_centres,
    seed_requests,
    seed_appointments,
    seed_messages,
    seed_health_records,
)


async def seed_empty_database(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        if await transaction.fetch_one(select(User.id).limit(1)) is None:
            for seed_step in SEED_STEPS:
                await seed_step(transaction)
