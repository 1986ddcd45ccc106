"""Fixtures on the Redis server at REDIS_URL and the S3 server at S3_ENDPOINT_URL."""

import pytest

from tests.support.buckets import create_temporary_bucket


@pytest.fixture
def storage():
    with create_temporary_bucket() as storage:
        yield storage
