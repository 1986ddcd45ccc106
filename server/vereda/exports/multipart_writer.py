"""A write-only stream into a multipart upload, so that no export is held in memory or on disk."""

from io import RawIOBase
from typing import Any

from vereda.storage.base import get_storage

BASE_PART_SIZE = 8 * 1024 * 1024
# S3 allows 10,000 parts. Growing them after each 1,000 raises the limit from 78 GiB to 430 GiB.
PARTS_PER_SIZE = 1_000


class MultipartWriter(RawIOBase):
    def __init__(self, key: str, multipart_id: str) -> None:
        self.key = key
        self.multipart_id = multipart_id
        self.buffer = bytearray()
        self.etags: dict[int, str] = {}
        self.size = 0

    def writable(self) -> bool:
        return True

    def write(self, content: Any) -> int:
        self.buffer += content
        self.size += len(content)
        if len(self.buffer) >= BASE_PART_SIZE * (1 + len(self.etags) // PARTS_PER_SIZE):
            self.upload_part()
        return len(content)

    def upload_part(self) -> None:
        content, self.buffer = bytes(self.buffer), bytearray()
        number = len(self.etags) + 1
        self.etags[number] = get_storage().upload_part(self.key, self.multipart_id, number, content)

    def complete_upload(self) -> None:
        if self.buffer:
            self.upload_part()
        get_storage().complete_multipart_upload(self.key, self.multipart_id, self.etags)
