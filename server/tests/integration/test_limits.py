"""Input past each limit is refused by a server whose processes have a memory cap."""

import io
import json
from functools import partial
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.browser import build_project_path, read_text
from tests.support.buckets import create_temporary_bucket
from tests.support.certificates import HOST
from tests.support.concurrency import run_concurrently
from tests.support.deployment import (
    Deployment,
    build_storage_settings,
    find_free_port,
    read_csrf_token,
    submit_form,
)
from tests.support.factories import PASSWORD
from tests.support.phone import Phone, Upload, build_answer, build_plant, create_access_token
from tests.support.workbooks import build_row, build_xlsform
from vereda.api.blueprint import MAX_BODY_SIZE
from vereda.config import MEBIBYTE
from vereda.forms.definition import MAX_OPTION_COUNT, MAX_QUESTION_COUNT, MAX_TEXT_LENGTH
from vereda.media.models import MAX_MEDIA_SIZE
from vereda.spreadsheets.workbook import MAX_FILE_BYTES

pytestmark = pytest.mark.integration

MEMORY_CAP = 384 * MEBIBYTE
THREAD_COUNT = 4
LONG_TEXT = "ñ" * (MAX_TEXT_LENGTH + 1)


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, migrated_app, database_url):
    with create_temporary_bucket() as storage:
        settings = {
            **build_storage_settings(database_url, storage),
            "SECRET_KEY": migrated_app.secret_key,
            "SMTP_URL": f"smtp://{HOST}:{find_free_port()}",
            "WEB_CONCURRENCY": "1",
            # numpy reserves memory for each core, which would count towards the cap.
            "OPENBLAS_NUM_THREADS": "1",
        }
        with Deployment(tmp_path_factory.mktemp("limits"), **settings) as deployment:
            deployment.command_prefix = ["prlimit", f"--data={MEMORY_CAP}"]
            deployment.start_web()
            deployment.start_proxy()
            deployment.wait_for_path("/health")
            yield deployment


@pytest.fixture
def phone(session, researcher):
    return Phone(session, create_access_token(researcher))


@pytest.fixture
def browser(session, admin):
    submit_form(session, "/console/sign-in", email=admin.email, password=PASSWORD)
    token = read_csrf_token(session, "/console/account")
    session.headers.update({"X-CSRFToken": token, "Referer": session.base_url})
    return session


def build_question(index=0, option_count=0, label="Question"):
    options = [{"id": str(number), "label": {}} for number in range(option_count)]
    return {"id": str(index), "type": "single", "label": {"en": label}, "options": options}


def build_many_questions():
    return build_xlsform([build_row("text", f"q{i}") for i in range(MAX_QUESTION_COUNT + 1)])


def build_many_options():
    choices = [["parts", f"part{i}", "Part"] for i in range(MAX_OPTION_COUNT + 1)]
    header = ["list_name", "name", "label::English (en)"]
    return build_xlsform([build_row("select_one parts", "part")], [header, *choices])


def build_archive_larger_than_the_cap():
    stream = io.BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MEMORY_CAP))
    return stream.getvalue()


@pytest.mark.parametrize(
    ("questions", "limit"),
    [
        ([build_question(index) for index in range(MAX_QUESTION_COUNT + 1)], MAX_QUESTION_COUNT),
        ([build_question(option_count=MAX_OPTION_COUNT + 1)], MAX_OPTION_COUNT),
        ([build_question(label=LONG_TEXT)], MAX_TEXT_LENGTH),
    ],
    ids=["questions", "options", "text"],
)
def test_draft_past_a_limit_is_refused(browser, project, form, questions, limit):
    body = {"revision": form.draft_revision, "definition": {"title": {}, "questions": questions}}

    response = browser.put(build_project_path(project, f"forms/{form.id}/draft"), json=body)

    assert response.status_code == 422
    assert f"maximum length {limit}" in response.json()["reason"]


@pytest.mark.parametrize(
    ("build_file", "expected_message"),
    [
        (build_many_questions, "up to 1000 questions"),
        (build_many_options, "2000"),
        (partial(bytes, MAX_FILE_BYTES + 1), "larger than 10 MB"),
        (build_archive_larger_than_the_cap, "holds too much data"),
    ],
    ids=["questions", "options", "file size", "uncompressed size"],
)
def test_imported_file_past_a_limit_is_refused(browser, project, build_file, expected_message):
    path = build_project_path(project, "forms/import/report")

    response = browser.post(path, files={"file": ("survey.xlsx", build_file())})

    assert expected_message in read_text(response)


def test_answer_past_the_text_limit_is_refused(phone, interview):
    response = phone.post_answers(interview.id, build_answer("remarks", LONG_TEXT))

    assert response.json()["results"][0]["code"] == "invalid_value"


def test_plant_past_the_text_limit_is_refused(phone, project):
    response = phone.post("/plants", build_plant(project, notes=LONG_TEXT))

    assert f"notes: Longer than maximum length {MAX_TEXT_LENGTH}" in response.json()["reason"]


def test_media_past_the_size_limit_is_refused_before_any_part(phone, interview):
    response = phone.start_upload(Upload(interview.id, b"photo"), bytes=MAX_MEDIA_SIZE + 1)

    assert response.json()["code"] == "too_large"


def test_concurrent_bodies_past_the_json_limit_are_refused(phone):
    send_body = partial(phone.post, "/plants", data=bytes(MAX_BODY_SIZE + 1))

    responses = run_concurrently(*[send_body] * THREAD_COUNT)

    assert {response.json()["code"] for response in responses} == {"too_large"}


def test_anonymous_bodies_that_expand_when_parsed_are_refused(session):
    body = json.dumps([[{}]] * (MAX_BODY_SIZE // 6), separators=",:")
    send_body = partial(session.post, "/auth/refresh", body)

    responses = run_concurrently(*[send_body] * THREAD_COUNT)

    assert {response.json()["code"] for response in responses} == {"too_large"}
