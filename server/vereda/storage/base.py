"""The interface of the private bucket that holds media and exports."""

from collections.abc import Iterator, Mapping
from typing import IO, Protocol

from flask import current_app

CHUNK_SIZE = 256 * 1024


class ObjectNotFoundError(Exception):
    """The key names no object."""


class MultipartUploadLostError(Exception):
    """The multipart upload has ended or expired, or no longer holds the parts given."""


class StorageUnavailableError(Exception):
    """The storage service did not answer, or failed."""


class ObjectStorage(Protocol):
    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        """Store `source` from its current position, atomically and in constant memory."""

    def read_object(self, key: str, start: int = 0, stop: int | None = None) -> Iterator[bytes]:
        """Return the chunks of the byte range `start` to `stop`, with `stop` excluded."""

    def get_size(self, key: str) -> int: ...

    def delete_object(self, key: str) -> None:
        """Delete the object if it exists."""

    def create_multipart_upload(self, key: str) -> str:
        """Return the id of a new multipart upload."""

    def upload_part(self, key: str, multipart_id: str, part_number: int, content: bytes) -> str:
        """Return the ETag of the stored part."""

    def complete_multipart_upload(
        self, key: str, multipart_id: str, etags: Mapping[int, str]
    ) -> None:
        """Join the parts in `etags`, which maps part numbers to ETags, into the object `key`."""

    def abort_multipart_upload(self, key: str, multipart_id: str) -> None:
        """Discard the multipart upload if it exists."""


def get_storage() -> ObjectStorage:
    storage: ObjectStorage = current_app.extensions["storage"]
    return storage
