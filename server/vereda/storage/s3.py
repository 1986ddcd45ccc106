"""Object storage on an S3-compatible service."""

from collections.abc import Iterator, Mapping
from contextlib import closing, contextmanager, suppress
from typing import IO

import boto3
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from vereda.storage.base import (
    CHUNK_SIZE,
    MultipartUploadLostError,
    ObjectNotFoundError,
    StorageUnavailableError,
)

CLIENT_CONFIG = Config(
    connect_timeout=5,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible services reject the optional checksum headers.
    request_checksum_calculation="when_required",
)
# Without threads, boto3 holds one part in memory at a time.
TRANSFER_CONFIG = TransferConfig(use_threads=False)


class S3Storage:
    """Implements `ObjectStorage`."""

    def __init__(
        self,
        *,
        endpoint_url: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
        region: str,
    ) -> None:
        self.bucket = bucket
        self.client = boto3.Session().client(
            "s3",
            endpoint_url=endpoint_url,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            region_name=region,
            config=CLIENT_CONFIG,
        )

    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        with translate_errors(key):
            self.client.upload_fileobj(
                source, self.bucket, key, {"ContentType": content_type}, Config=TRANSFER_CONFIG
            )

    def read_object(self, key: str, start: int = 0, stop: int | None = None) -> Iterator[bytes]:
        with translate_errors(key):
            if start == 0 and stop is None:
                response = self.client.get_object(Bucket=self.bucket, Key=key)
            else:
                byte_range = f"bytes={start}-{'' if stop is None else stop - 1}"
                response = self.client.get_object(Bucket=self.bucket, Key=key, Range=byte_range)
        return read_chunks(key, response["Body"])

    def get_size(self, key: str) -> int:
        with translate_errors(key):
            return self.client.head_object(Bucket=self.bucket, Key=key)["ContentLength"]

    def delete_object(self, key: str) -> None:
        with translate_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def create_multipart_upload(self, key: str) -> str:
        with translate_errors(key):
            return self.client.create_multipart_upload(Bucket=self.bucket, Key=key)["UploadId"]

    def upload_part(self, key: str, multipart_id: str, part_number: int, content: bytes) -> str:
        with translate_errors(key):
            response = self.client.upload_part(
                Bucket=self.bucket,
                Key=key,
                UploadId=multipart_id,
                PartNumber=part_number,
                Body=content,
            )
        return response["ETag"]

    def complete_multipart_upload(
        self, key: str, multipart_id: str, etags: Mapping[int, str]
    ) -> None:
        with translate_errors(key):
            self.client.complete_multipart_upload(
                Bucket=self.bucket,
                Key=key,
                UploadId=multipart_id,
                MultipartUpload={
                    "Parts": [
                        {"PartNumber": part_number, "ETag": etag}
                        for part_number, etag in sorted(etags.items())
                    ]
                },
            )

    def abort_multipart_upload(self, key: str, multipart_id: str) -> None:
        with suppress(MultipartUploadLostError), translate_errors(key):
            self.client.abort_multipart_upload(Bucket=self.bucket, Key=key, UploadId=multipart_id)


def read_chunks(key: str, body: StreamingBody) -> Iterator[bytes]:
    with translate_errors(key), closing(body):
        yield from body.iter_chunks(CHUNK_SIZE)


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        error_code = error.response.get("Error", {}).get("Code")
        if error_code in ("NoSuchKey", "404"):
            raise ObjectNotFoundError(key) from error
        if error_code in ("NoSuchUpload", "InvalidPart"):
            raise MultipartUploadLostError(key) from error
        raise StorageUnavailableError(f"key {key}: {error}") from error
    except BotoCoreError as error:
        raise StorageUnavailableError(f"key {key}: {error}") from error
