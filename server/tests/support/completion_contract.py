"""Tests of upload completion that run on directory storage and on S3."""

import os
import tracemalloc
from unittest.mock import Mock

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.support.media_files import read_object
from tests.support.phone import Upload, get_error
from vereda.database import db
from vereda.media.models import PART_SIZE, MediaFile, MediaUpload
from vereda.storage.base import ObjectNotFoundError, StorageUnavailableError

CONTENT = os.urandom(2 * PART_SIZE)


def wrap_with_storage_failure(function):
    def call_and_fail(*args):
        function(*args)
        raise StorageUnavailableError

    return call_and_fail


def expire_multipart_upload(storage, upload):
    row = db.session.get_one(MediaUpload, upload.id)
    storage.abort_multipart_upload(row.encrypted_key, row.multipart_id)


def assert_is_stored(response, upload, storage):
    assert response.json == {"serverId": str(upload.id)}
    media_file = db.session.query(MediaFile).one()
    assert read_object(storage, media_file.original_key) == CONTENT


class CompletionContract:
    @pytest.fixture
    def upload(self, phone, interview):
        """An upload whose three parts have arrived."""
        upload = Upload(interview.id, CONTENT)
        phone.send_parts(upload)
        return upload

    def test_completion_stores_the_plaintext(self, phone, upload, storage):
        assert_is_stored(phone.complete_upload(upload), upload, storage)

    def test_completion_erases_the_key_and_the_encrypted_object(self, phone, upload, storage):
        phone.complete_upload(upload)

        assert count_rows(MediaUpload) == 0
        with pytest.raises(ObjectNotFoundError):
            storage.get_size(db.session.get_one(MediaFile, upload.id).encrypted_key)

    def test_every_call_can_be_repeated_after_completion(self, phone, upload, storage):
        phone.complete_upload(upload)

        assert phone.start_upload(upload).json == {"uploadId": str(upload.id)}
        assert phone.get(upload.path).json == {"partsDone": [1, 2, 3]}
        assert phone.put_part(upload, 3).json == {"partNumber": 3}
        assert_is_stored(phone.complete_upload(upload), upload, storage)

    def test_concurrent_calls_store_one_file(self, phone, upload, storage):
        responses = run_concurrently(
            *[lambda: phone.complete_upload(upload)] * 3,
            lambda: phone.start_upload(upload),
            lambda: phone.put_part(upload, 3),
        )

        assert {response.status_code for response in responses} == {200}
        assert_is_stored(responses[0], upload, storage)
        assert count_rows(MediaUpload) == 0

    def test_completion_with_a_missing_part_keeps_the_other_parts(self, phone, interview):
        upload = Upload(interview.id, CONTENT)
        phone.start_upload(upload)
        phone.put_part(upload, 3)

        assert get_error(phone.complete_upload(upload)) == (409, "parts_missing")
        assert phone.get(upload.path).json == {"partsDone": [3]}

    def test_completion_with_an_altered_part_clears_the_parts(self, phone, upload):
        phone.put_part(upload, 2, bytes(PART_SIZE))

        assert get_error(phone.complete_upload(upload)) == (422, "file_damaged")
        assert phone.get(upload.path).json == {"partsDone": []}
        assert count_rows(MediaFile) == 0

    def test_retry_succeeds_after_an_altered_part(self, phone, upload, storage):
        phone.put_part(upload, 2, bytes(PART_SIZE))
        phone.complete_upload(upload)

        assert_is_stored(phone.send_file(upload), upload, storage)

    @pytest.mark.parametrize("step", ["complete_multipart_upload", "read_object", "write_object"])
    def test_retry_succeeds_after_a_failure_in_storage(
        self, phone, upload, storage, monkeypatch, step
    ):
        with monkeypatch.context() as patch:
            patch.setattr(storage, step, wrap_with_storage_failure(getattr(storage, step)))
            assert get_error(phone.complete_upload(upload)) == (503, "unavailable")

        assert_is_stored(phone.complete_upload(upload), upload, storage)

    def test_retry_succeeds_after_a_crash_before_the_commit(
        self, phone, upload, storage, monkeypatch
    ):
        with monkeypatch.context() as patch:
            patch.setattr(db.session, "commit", Mock(side_effect=RuntimeError))
            with pytest.raises(RuntimeError):
                phone.complete_upload(upload)

        assert_is_stored(phone.complete_upload(upload), upload, storage)

    def test_completion_asks_for_every_part_when_storage_expired_them(self, phone, upload, storage):
        expire_multipart_upload(storage, upload)

        assert get_error(phone.complete_upload(upload)) == (409, "parts_missing")
        assert phone.get(upload.path).json == {"partsDone": []}

    def test_part_restarts_the_upload_when_storage_expired_it(self, phone, upload, storage):
        expire_multipart_upload(storage, upload)

        phone.put_part(upload, 3)

        assert phone.get(upload.path).json == {"partsDone": [3]}

    @pytest.mark.parametrize(
        ("start", "stop"), [(0, 1), (1_000, 600_000), (len(CONTENT) - 5, None)]
    )
    def test_stored_file_can_be_read_by_range(self, phone, upload, storage, start, stop):
        phone.complete_upload(upload)

        key = db.session.get_one(MediaFile, upload.id).original_key
        assert b"".join(storage.read_object(key, start, stop)) == CONTENT[start:stop]

    def test_completion_holds_only_a_fraction_of_the_file_in_memory(self, phone, interview):
        file_size = 12 * PART_SIZE
        upload = Upload(interview.id, bytes(file_size))
        phone.send_parts(upload)

        tracemalloc.start()
        response = phone.complete_upload(upload)
        _, peak_size = tracemalloc.get_traced_memory()
        tracemalloc.stop()

        assert response.status_code == 200
        assert peak_size < file_size / 2
