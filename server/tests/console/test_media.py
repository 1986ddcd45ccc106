import io

import pytest

from tests.support.browser import build_project_path
from tests.support.factories import create_media_file, create_plant

CONTENT = b"0123456789"


@pytest.fixture
def plant(project, researcher):
    return create_plant(project, researcher)


def build_media_path(media_file, variant="original"):
    return build_project_path(media_file.plant.project, f"media/{media_file.id}/{variant}")


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_range"),
    [("2-4", b"234", "2-4"), ("7-", b"789", "7-9"), ("-2", b"89", "8-9"), ("8-99", b"89", "8-9")],
)
def test_range_request_gets_those_bytes(
    browser, plant, byte_range, expected_content, expected_range
):
    path = build_media_path(create_media_file(plant, CONTENT))

    response = browser.get(path, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.data) == (206, expected_content)
    assert response.headers["Content-Range"] == f"bytes {expected_range}/10"


def test_range_past_the_end_is_refused_with_the_size(browser, plant):
    path = build_media_path(create_media_file(plant, CONTENT))

    response = browser.get(path, headers={"Range": "bytes=10-"})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */10")


def test_original_recording_downloads_as_a_wav_file(browser, plant):
    recording = create_media_file(plant, CONTENT, kind="voiceNote")

    response = browser.get(build_media_path(recording))

    assert response.data == CONTENT
    assert response.headers["Content-Disposition"] == f"attachment; filename={recording.id}.wav"


def test_preview_is_the_thumbnail_once_it_exists(browser, plant, storage):
    photo = create_media_file(plant, CONTENT, preview_size=5)
    storage.write_object(photo.preview_key, io.BytesIO(b"small"), "image/jpeg")

    assert browser.get(build_media_path(photo, "preview")).data == b"small"


def test_preview_is_the_photo_before_processing(browser, plant):
    photo = create_media_file(plant, CONTENT)

    assert browser.get(build_media_path(photo, "preview")).data == CONTENT


def test_cached_copy_is_confirmed_only_after_the_access_check(browser, client, plant):
    path = build_media_path(create_media_file(plant))
    headers = {"If-None-Match": browser.get(path).headers["ETag"]}

    assert browser.get(path, headers=headers).status_code == 304
    assert client.get(path, headers=headers).status_code == 302


def test_missing_object_is_not_found(browser, plant, storage):
    photo = create_media_file(plant)
    storage.delete_object(photo.original_key)

    assert browser.get(build_media_path(photo)).status_code == 404
