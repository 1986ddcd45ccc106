"""Object storage in a local directory, with the semantics of S3."""

import hashlib
import shutil
from collections.abc import Iterable, Iterator, Mapping
from functools import partial
from pathlib import Path
from typing import IO
from uuid import uuid4

from vereda.storage.base import CHUNK_SIZE, MultipartUploadLostError, ObjectNotFoundError


class DirectoryStorage:
    """Implements `ObjectStorage`."""

    def __init__(self, directory: Path) -> None:
        self.objects_directory = directory / "objects"
        self.multipart_directory = directory / "multipart"

    def write_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        write_atomically(self.objects_directory / key, iter(partial(source.read, CHUNK_SIZE), b""))

    def read_object(self, key: str, start: int = 0, stop: int | None = None) -> Iterator[bytes]:
        size = self.get_size(key)
        return read_range(self.objects_directory / key, start, size if stop is None else stop)

    def get_size(self, key: str) -> int:
        try:
            return (self.objects_directory / key).stat().st_size
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error

    def delete_object(self, key: str) -> None:
        (self.objects_directory / key).unlink(missing_ok=True)

    def create_multipart_upload(self, key: str) -> str:
        multipart_id = uuid4().hex
        (self.multipart_directory / multipart_id).mkdir(parents=True)
        return multipart_id

    def upload_part(self, key: str, multipart_id: str, part_number: int, content: bytes) -> str:
        directory = self.multipart_directory / multipart_id
        if not directory.is_dir():
            raise MultipartUploadLostError(key)
        etag = hashlib.sha256(content).hexdigest()
        write_atomically(directory / etag, [content])
        return etag

    def complete_multipart_upload(
        self, key: str, multipart_id: str, etags: Mapping[int, str]
    ) -> None:
        directory = self.multipart_directory / multipart_id
        part_paths = [directory / etag for _, etag in sorted(etags.items())]
        if not all(path.is_file() for path in part_paths):
            raise MultipartUploadLostError(key)
        write_atomically(self.objects_directory / key, (path.read_bytes() for path in part_paths))
        shutil.rmtree(directory)

    def abort_multipart_upload(self, key: str, multipart_id: str) -> None:
        shutil.rmtree(self.multipart_directory / multipart_id, ignore_errors=True)


def write_atomically(path: Path, chunks: Iterable[bytes]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid4().hex}")
    with temporary_path.open("wb") as file:
        file.writelines(chunks)
    temporary_path.replace(path)


def read_range(path: Path, start: int, stop: int) -> Iterator[bytes]:
    with path.open("rb") as file:
        file.seek(start)
        while chunk := file.read(min(CHUNK_SIZE, stop - file.tell())):
            yield chunk
