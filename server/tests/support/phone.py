"""A client that makes the phone's requests, and builders of their bodies."""

from base64 import b64encode
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.media_files import FILE_KEY, encrypt_file
from vereda.accounts.tokens import refresh_session, start_session
from vereda.media.models import PART_SIZE

CODE_VERIFIER = "v" * 43
CODE_CHALLENGE = create_s256_code_challenge(CODE_VERIFIER)
PHONE_TIME = "2026-03-14T10:30:00-05:00"


def create_access_token(user):
    refresh_token = start_session(user, CODE_CHALLENGE, "Test phone").refresh_token
    return refresh_session(refresh_token, CODE_VERIFIER).access_token


def create_phone(app, user):
    return Phone(app.test_client(), create_access_token(user))


def get_error(response):
    return response.status_code, response.json["code"]


def build_interview(form, **fields):
    return {
        "id": str(uuid4()),
        "projectId": str(form.project_id),
        "formId": str(form.id),
        "formVersion": form.current_version,
        "startedAt": PHONE_TIME,
        "updatedAt": PHONE_TIME,
        "lat": -3.7437,
        "lon": -73.2516,
        "accuracyM": 8,
        **fields,
    }


def build_answer(question_id, value, **fields):
    answer = {"id": str(uuid4()), "questionId": question_id, "value": value}
    return {**answer, "updatedAt": PHONE_TIME, **fields}


def build_plant(project, **fields):
    return {
        "id": str(uuid4()),
        "projectId": str(project.id),
        "interviewId": None,
        "localName": "uña de gato",
        "notes": "",
        "collected": False,
        "permitNumber": "",
        "lat": None,
        "lon": None,
        "accuracyM": None,
        "createdAt": PHONE_TIME,
        **fields,
    }


class Upload:
    """An encrypted file and the body that announces it."""

    def __init__(self, owner_id, plaintext, kind="photo", owner_type="interview"):
        self.id = uuid4()
        self.path = f"/media/uploads/{self.id}"
        content = encrypt_file(plaintext, self.id)
        self.parts = [content[i : i + PART_SIZE] for i in range(0, len(content), PART_SIZE)]
        self.body = {
            "id": str(self.id),
            "ownerType": owner_type,
            "ownerId": str(owner_id),
            "kind": kind,
            "mime": "image/jpeg" if kind == "photo" else "audio/x-ima-adpcm",
            "bytes": len(content),
            "fileKey": b64encode(FILE_KEY).decode(),
        }


class Phone:
    def __init__(self, client, access_token):
        self.client = client
        self.headers = {"Authorization": f"Bearer {access_token}"}

    def get(self, path):
        return self.client.get(path, headers=self.headers)

    def post(self, path, body=None, **options):
        if body is not None:
            options["json"] = body
        return self.client.post(path, headers=self.headers, **options)

    def post_answers(self, interview_id, *answers):
        return self.post(f"/interviews/{interview_id}/answers", {"answers": answers})

    def start_upload(self, upload, **fields):
        return self.post("/media/uploads", {**upload.body, **fields})

    def put_part(self, upload, part_number, content=None):
        content = upload.parts[part_number - 1] if content is None else content
        headers = {**self.headers, "Content-Type": "application/octet-stream"}
        return self.client.put(f"{upload.path}/parts/{part_number}", data=content, headers=headers)

    def send_parts(self, upload):
        self.start_upload(upload)
        for part_number in range(1, len(upload.parts) + 1):
            self.put_part(upload, part_number)

    def complete_upload(self, upload):
        return self.post(f"{upload.path}/complete")

    def send_file(self, upload):
        self.send_parts(upload)
        return self.complete_upload(upload)
