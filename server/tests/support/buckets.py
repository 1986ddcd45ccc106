import os
from contextlib import contextmanager
from uuid import uuid4

from vereda.storage.s3 import S3Storage


@contextmanager
def create_temporary_bucket():
    storage = S3Storage(
        endpoint_url=os.environ["S3_ENDPOINT_URL"],
        bucket=f"vereda-test-{uuid4().hex}",
        access_key_id=os.environ["S3_ACCESS_KEY_ID"],
        secret_access_key=os.environ["S3_SECRET_ACCESS_KEY"],
        region="us-east-1",
    )
    storage.client.create_bucket(Bucket=storage.bucket)
    try:
        yield storage
    finally:
        for key in list_keys(storage):
            storage.delete_object(key)
        storage.client.delete_bucket(Bucket=storage.bucket)


def list_keys(storage):
    pages = storage.client.get_paginator("list_objects_v2").paginate(Bucket=storage.bucket)
    return [item["Key"] for page in pages for item in page.get("Contents", [])]
