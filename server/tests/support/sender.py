"""Sends one interview step by step, and never repeats a step that the server has confirmed."""

import os
from functools import partial
from uuid import UUID

from sqlalchemy import select

from tests.support.media_files import ADPCM_BLOCKS, create_jpeg, read_object
from tests.support.phone import Upload, build_answer, build_interview, build_plant
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.media.models import PART_SIZE, MediaFile
from vereda.media.wav import build_header

ANSWER_VALUES = {"code": "INF-07", "age": 63, "remarks": "ka'a he'ẽ 🌿"}


class Sender:
    def __init__(self, phone, form):
        interview = build_interview(form)
        answers = [build_answer(*item) for item in ANSWER_VALUES.items()]
        plant = build_plant(form.project, interviewId=interview["id"])
        # The photo has three parts. A recording of that size would occupy the worker for long.
        jpeg = create_jpeg() + os.urandom(2 * PART_SIZE)
        wav = build_header(len(ADPCM_BLOCKS)) + ADPCM_BLOCKS
        self.photo = Upload(plant["id"], jpeg, owner_type="plant")
        self.recording = Upload(interview["id"], ADPCM_BLOCKS, "audio")
        self.interview_id = UUID(interview["id"])
        self.expected_data = {
            "answers": ANSWER_VALUES,
            "plants": [(plant["id"], plant["localName"])],
            "media": {self.photo.id: jpeg, self.recording.id: wav},
        }
        self.pending_steps = {
            "interview": partial(phone.post, "/interviews", interview),
            "answers": partial(phone.post_answers, interview["id"], *answers),
            "plant": partial(phone.post, "/plants", plant),
            **build_upload_steps(phone, "recording", self.recording),
            **build_upload_steps(phone, "photo", self.photo),
        }

    def send_steps(self, stop_before=None):
        """Return False at the first 5xx response. A refusal fails the test."""
        for name, send_request in list(self.pending_steps.items()):
            if name == stop_before:
                break
            response = send_request()
            if response.status_code >= 500:
                return False
            assert response.status_code == 200, f"Step {name!r} was refused: {response.text}"
            del self.pending_steps[name]
        return True

    def read_stored_data(self, storage):
        """Return what the server holds for the interview, in the format of `expected_data`."""
        interview = db.session.get_one(Interview, self.interview_id)
        media_files = db.session.scalars(select(MediaFile).filter_by(author_id=interview.author_id))
        return {
            "answers": {answer.question_id: answer.value for answer in interview.answers},
            "plants": [(str(plant.id), plant.local_name) for plant in interview.plants],
            "media": {item.id: read_object(storage, item.original_key) for item in media_files},
        }


def build_upload_steps(phone, name, upload):
    part_numbers = range(1, len(upload.parts) + 1)
    return {
        f"{name} start": partial(phone.start_upload, upload),
        **{f"{name} part {n}": partial(phone.put_part, upload, n) for n in part_numbers},
        f"{name} completion": partial(phone.complete_upload, upload),
    }
