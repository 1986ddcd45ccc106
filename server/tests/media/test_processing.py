import io
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
import soundfile
from kombu.exceptions import OperationalError
from PIL import Image

from tests.support import factories
from tests.support.media_files import (
    ADPCM_BLOCKS,
    VECTOR,
    create_jpeg,
    list_stored_files,
    read_object,
)
from tests.support.phone import Upload, get_error
from vereda.database import db
from vereda.media.models import MediaFile, MediaUpload
from vereda.media.previews import PEAK_COUNT
from vereda.media.tasks import (
    UPLOAD_LIFETIME,
    process_media,
    process_pending_media,
    remove_abandoned_uploads,
)

SAMPLES = VECTOR["audio"]["decodedSamples"]


def send_file(phone, upload):
    assert phone.send_file(upload).json == {"serverId": str(upload.id)}
    return db.session.get_one(MediaFile, upload.id)


def open_object(storage, key):
    return io.BytesIO(read_object(storage, key))


@pytest.fixture
def recording(phone, interview):
    return send_file(phone, Upload(interview.id, ADPCM_BLOCKS * 100, "audio"))


@pytest.fixture
def abandoned_upload(phone, interview):
    upload = Upload(interview.id, create_jpeg())
    phone.send_parts(upload)
    row = db.session.get_one(MediaUpload, upload.id)
    row.last_activity_at = datetime.now(UTC) - UPLOAD_LIFETIME * 1.1
    db.session.commit()
    return upload


def test_stored_wav_decodes_to_the_recorded_samples(recording, storage):
    wav_file = open_object(storage, recording.original_key)

    samples, sample_rate = soundfile.read(wav_file, dtype="int16")

    assert (sample_rate, samples.tolist()) == (16_000, SAMPLES * 100)


def test_recording_gets_its_duration_from_its_samples(recording):
    assert recording.duration_s == len(SAMPLES) * 100 / 16_000


def test_recording_gets_an_mp3_of_the_same_duration(recording, storage):
    info = soundfile.info(open_object(storage, recording.preview_key))

    assert (info.format, info.duration) == ("MP3", pytest.approx(recording.duration_s, abs=0.2))


def test_recording_gets_waveform_peaks(recording):
    assert len(recording.peaks) == pytest.approx(PEAK_COUNT, abs=2)
    assert max(recording.peaks) == pytest.approx(max(map(abs, SAMPLES)) / 32_768, abs=0.001)


def test_photo_of_a_plant_gets_a_thumbnail(phone, project, researcher, storage):
    plant = factories.create_plant(project, researcher)

    photo = send_file(phone, Upload(plant.id, create_jpeg(1600, 1200), owner_type="plant"))

    assert plant.media_files == [photo]
    assert Image.open(open_object(storage, photo.preview_key)).size == (480, 360)


def test_undecodable_photo_is_kept_without_a_preview(phone, interview, storage):
    photo = send_file(phone, Upload(interview.id, b"not a JPEG"))

    assert (photo.processed_at is not None, photo.preview_size) == (True, None)
    assert read_object(storage, photo.original_key) == b"not a JPEG"


def test_audio_shorter_than_a_block_is_kept(phone, interview, storage):
    voice_note = send_file(phone, Upload(interview.id, b"abc", "voiceNote"))

    assert voice_note.processed_at is not None
    assert read_object(storage, voice_note.original_key).endswith(b"abc")


def test_periodic_task_processes_a_file_that_arrived_while_the_broker_was_down(
    phone, interview, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(process_media, "delay", Mock(side_effect=OperationalError))
        photo = send_file(phone, Upload(interview.id, create_jpeg()))
    assert photo.preview_size is None

    process_pending_media()

    db.session.refresh(photo)
    assert photo.preview_size > 0


def test_cleanup_removes_an_abandoned_upload_and_its_parts(phone, abandoned_upload, storage):
    remove_abandoned_uploads()

    assert get_error(phone.get(abandoned_upload.path)) == (404, "upload_not_found")
    assert list_stored_files(storage) == []


def test_cleanup_keeps_an_upload_that_was_resumed(phone, abandoned_upload):
    phone.start_upload(abandoned_upload)

    remove_abandoned_uploads()

    assert phone.get(abandoned_upload.path).json == {"partsDone": [1]}


def test_removed_upload_can_be_sent_again(phone, abandoned_upload):
    remove_abandoned_uploads()

    assert send_file(phone, abandoned_upload).preview_size > 0
