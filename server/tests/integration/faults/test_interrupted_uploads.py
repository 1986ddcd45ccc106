"""A process is killed while a request has written to the bucket and has not yet committed."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from tests.support.concurrency import wait_until
from vereda.database import db

pytestmark = pytest.mark.integration

# The table that each step writes after its work in the bucket.
TABLE_BY_STEP = {"photo part 2": "media_uploads", "photo completion": "media_files"}
# The Celery worker can wait for the same lock, but only a request has read device_sessions.
COUNT_BLOCKED_REQUESTS = text(
    "SELECT count(*) FROM pg_locks AS waiting JOIN pg_locks AS held USING (pid)"
    " WHERE NOT waiting.granted AND held.relation = 'device_sessions'::regclass"
)


@contextmanager
def block_writes(table_name):
    """Yield a function that returns whether a phone's request is waiting to write to the table."""
    with db.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        try:
            yield lambda: connection.scalar(COUNT_BLOCKED_REQUESTS) > 0
        finally:
            # Unlike a rollback, this also works after PostgreSQL was killed.
            connection.invalidate()


def send_during_kill(sender, step_name, service):
    """Kill `service` during the step, and return whether the remaining steps were confirmed."""
    assert sender.send_steps(stop_before=step_name)
    db.session.rollback()
    with ThreadPoolExecutor(1) as executor, block_writes(TABLE_BY_STEP[step_name]) as is_blocked:
        attempt = executor.submit(sender.send_steps)
        wait_until(is_blocked)
        service.kill()
    return attempt.result()


@pytest.mark.parametrize(
    ("service_name", "step_name", "is_finished_during_outage"),
    [
        ("server", "photo part 2", False),
        ("server", "photo completion", False),
        ("postgres", "photo part 2", False),
        ("postgres", "photo completion", False),
        ("minio", "photo part 2", False),
        ("minio", "photo completion", True),
        ("redis", "photo part 2", True),
        ("redis", "photo completion", True),
    ],
)
def test_interview_arrives_byte_identical_after_a_kill(
    services, sender, storage, service_name, step_name, is_finished_during_outage
):
    service = services[service_name]

    assert send_during_kill(sender, step_name, service) == is_finished_during_outage
    service.start()
    wait_until(sender.send_steps)

    assert sender.read_stored_data(storage) == sender.expected_data


@pytest.mark.parametrize("service_name", ["postgres", "minio"])
def test_completion_is_not_confirmed_during_an_outage(services, sender, phone, service_name):
    sender.send_steps(stop_before="photo completion")
    db.session.rollback()
    services[service_name].kill()

    response = phone.complete_upload(sender.photo)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
