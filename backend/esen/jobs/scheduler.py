from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from esen.jobs.leader import LeaderLock
from esen.services.appointment_status import decline_unanswered_appointments
from esen.services.attachments import purge_unattached
from esen.services.credential_cleanup import delete_expired_credentials
from esen.services.file_deletion import delete_pending_files
from esen.services.notification_emails import email_unread_notifications
from esen.services.offers import expire_offers
from esen.services.requests import expire_requests
from esen.services.runtime import Runtime
from esen.services.transaction import Transaction, open_transaction

Job = Callable[[Transaction], Awaitable[None]]

# Intervals count from this instant, not from start-up, so a restart does not postpone a job.
SCHEDULE_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)

# Each job is idempotent and runs in one transaction, in the leader process only.
JOB_INTERVALS: dict[Job, timedelta] = {
    decline_unanswered_appointments: timedelta(minutes=1),
    delete_expired_credentials: timedelta(hours=1),
    delete_pending_files: timedelta(minutes=5),
    expire_offers: timedelta(minutes=1),
    expire_requests: timedelta(minutes=1),
    purge_unattached: timedelta(minutes=10),
    email_unread_notifications: timedelta(minutes=1),
}


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[None]:
    leader_lock = LeaderLock(runtime.settings.database_url)

    async def run_as_leader(job: Job) -> None:
        if await leader_lock.try_acquire():
            async with open_transaction(runtime) as transaction:
                await job(transaction)

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_as_leader,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            start_date=SCHEDULE_ORIGIN,
        )
    await leader_lock.try_acquire()
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        leader_lock.release()
