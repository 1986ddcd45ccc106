"""Fixtures on the Redis server at REDIS_URL and the S3 server at S3_ENDPOINT_URL."""

import pytest

from tests.support.buckets import create_temporary_bucket
from tests.support.deployment import ServerSession


@pytest.fixture
def storage():
    with create_temporary_bucket() as storage:
        yield storage


@pytest.fixture
def session(deployment):
    """An HTTP session with the `deployment` that the test's module or directory defines."""
    with ServerSession(deployment) as session:
        yield session
