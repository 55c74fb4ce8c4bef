import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlmodel import insert, select

from dev.application import create_dev_gateways
from esen.clock import get_utc_now
from esen.jobs.scheduler import run_scheduler
from esen.models.notifications import Notification, NotificationKind
from esen.models.users import RateLimitCounter, User
from esen.services.runtime import Runtime
from tests.support.processes import wait_until

JOB_TIMEOUT_SECONDS = 75


@pytest.fixture
def assert_job_runs_once(db, patient, emails):
    """Uses the email job: it locks no row, so a second runner would send a second email."""

    def run_assertion():
        user_id, created_at = patient.user.id, get_utc_now() - timedelta(minutes=11)
        kind = NotificationKind.THREAD_MESSAGE
        db.add(Notification(user_id=user_id, kind=kind, target_id=uuid4(), created_at=created_at))
        db.commit()
        emailed_at = select(User.notification_emailed_at).where(User.id == user_id)
        wait_until(lambda: db.exec(emailed_at).one(), JOB_TIMEOUT_SECONDS)
        assert [email["To"] for email in emails] == [patient.user.email]

    return run_assertion


def test_job_runs_once_after_a_database_restart(cluster, assert_job_runs_once):
    cluster.crash()
    cluster.start()

    assert_job_runs_once()


def test_job_runs_once_after_the_leader_is_killed(processes, assert_job_runs_once):
    processes[0].process.kill()

    assert_job_runs_once()


def test_hourly_job_runs_in_a_process_that_is_seconds_old(environment, settings, engine):
    hour_start = datetime(2027, 3, 1, 7, tzinfo=UTC)
    counter = {"key_hash": "expired", "hit_count": 1, "window_ends_at": hour_start}
    with engine.begin() as connection:
        connection.execute(insert(RateLimitCounter), counter)

    def is_counter_deleted():
        with engine.connect() as connection:
            return not connection.scalar(select(RateLimitCounter).filter_by(**counter))

    async def run_until_counter_is_deleted():
        runtime = Runtime(settings, create_dev_gateways(settings))
        async with run_scheduler(runtime):
            await asyncio.to_thread(wait_until, is_counter_deleted, 20)
        await runtime.close()

    with time_machine.travel(hour_start - timedelta(seconds=3)):
        asyncio.run(run_until_counter_is_deleted())

    assert is_counter_deleted()
