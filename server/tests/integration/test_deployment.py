"""The production arrangement: nginx with HTTPS, gunicorn, Socket.IO, Celery, S3 and SMTP."""

import io
import socket
from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import UUID

import numpy as np
import pytest
import socketio
import soundfile
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from PIL import Image
from sqlalchemy import select

from tests.support.buckets import create_temporary_bucket
from tests.support.certificates import HOST
from tests.support.concurrency import wait_until
from tests.support.deployment import (
    Deployment,
    ServerSession,
    build_storage_settings,
    find_free_port,
    submit_form,
)
from tests.support.factories import PASSWORD
from tests.support.media_files import ADPCM_BLOCKS, VECTOR, create_jpeg
from tests.support.phone import (
    CODE_CHALLENGE,
    CODE_VERIFIER,
    Phone,
    Upload,
    build_answer,
    build_interview,
)
from vereda.api.blueprint import MAX_BODY_SIZE
from vereda.config import APP_REDIRECT_URI
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.media.models import PART_SIZE, MediaFile

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def storage():
    with create_temporary_bucket() as storage:
        yield storage


@pytest.fixture(scope="module")
def smtp_server(tmp_path_factory):
    controller = Controller(
        Mailbox(tmp_path_factory.mktemp("smtp") / "mail"), HOST, find_free_port()
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def settings(migrated_app, database_url, storage, smtp_server):
    smtp_url = f"smtp://{HOST}:{smtp_server.port}"
    return {**build_storage_settings(database_url, storage), "SMTP_URL": smtp_url}


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, settings):
    with Deployment(tmp_path_factory.mktemp("deployment"), **settings) as deployment:
        deployment.start_web()
        deployment.start_live()
        deployment.start_worker()
        deployment.start_proxy()
        deployment.wait_for_path("/health")
        deployment.wait_for_path("/socket.io/?EIO=4&transport=polling")
        yield deployment


@pytest.fixture
def deployment_without_redis(tmp_path, settings):
    # A socket that is bound but not listening refuses every connection.
    with socket.socket() as unused_socket:
        unused_socket.bind((HOST, 0))
        redis_url = f"redis://{HOST}:{unused_socket.getsockname()[1]}"
        with Deployment(tmp_path, **settings, REDIS_URL=redis_url) as deployment:
            deployment.start_web()
            deployment.start_proxy()
            deployment.wait_for_path("/health")
            yield deployment


@pytest.fixture
def phone(deployment, researcher):
    with ServerSession(deployment) as session:
        yield sign_in_phone(session, researcher)


@pytest.fixture
def browser(deployment, admin):
    with ServerSession(deployment) as session:
        submit_form(session, "/console/sign-in", email=admin.email, password=PASSWORD)
        yield session


def sign_in_phone(session, user):
    query = {"state": "1", "codeChallenge": CODE_CHALLENGE, "redirectUri": APP_REDIRECT_URI}
    path = f"/auth/sign-in?{urlencode(query)}"
    response = submit_form(session, path, email=user.email, password=PASSWORD)
    link = dict(parse_qsl(urlsplit(response.headers["Location"]).query))
    body = {"refreshToken": link["refreshToken"], "codeVerifier": CODE_VERIFIER}
    return Phone(session, session.post("/auth/refresh", json=body).json()["accessToken"])


def get_media(browser, project, upload, variant):
    return browser.get(f"/console/projects/{project.id}/media/{upload.id}/{variant}")


def test_interview_with_a_recording_arrives(phone, browser, project, form):
    repeat_count = PART_SIZE // len(ADPCM_BLOCKS) + 1
    interview_id = phone.post("/interviews", build_interview(form)).json()["serverId"]
    phone.post_answers(interview_id, build_answer("code", "INF-07"))
    upload = Upload(interview_id, ADPCM_BLOCKS * repeat_count, "audio")

    assert phone.send_file(upload).json() == {"serverId": str(upload.id)}

    wav_file = io.BytesIO(get_media(browser, project, upload, "original").content)
    samples, _ = soundfile.read(wav_file, dtype="int16")
    assert np.array_equal(samples, np.tile(VECTOR["audio"]["decodedSamples"], repeat_count))
    assert db.session.get_one(Interview, UUID(interview_id)).informant_code == "INF-07"


def test_worker_makes_a_thumbnail(phone, browser, project, interview):
    upload = Upload(interview.id, create_jpeg())
    phone.send_file(upload)

    wait_until(lambda: db.session.scalar(select(MediaFile.preview_size).filter_by(id=upload.id)))

    thumbnail = Image.open(io.BytesIO(get_media(browser, project, upload, "preview").content))
    assert thumbnail.size == (480, 360)


def test_open_page_receives_an_arrival_event(deployment, phone, browser, project, form):
    with socketio.SimpleClient(http_session=browser) as page:
        page.connect(deployment.url, auth={"projectId": str(project.id)}, transports=["websocket"])

        phone.post("/interviews", build_interview(form))

        assert page.receive(timeout=60) == ["arrival"]


def test_worker_sends_mail_through_smtp(browser, admin, smtp_server):
    submit_form(browser, "/console/forgot-password", email=admin.email)

    [message] = wait_until(smtp_server.handler.mailbox.values)

    assert message["To"] == admin.email


def test_session_cookie_is_secure(browser):
    assert [cookie.secure for cookie in browser.cookies if cookie.name == "session"] == [True]


def test_oversized_body_gets_the_refusal_of_the_api(phone):
    assert phone.post("/plants", data=bytes(MAX_BODY_SIZE + 1)).json()["code"] == "too_large"


def test_sending_succeeds_while_redis_is_down(deployment_without_redis, researcher, form):
    with ServerSession(deployment_without_redis) as session:
        phone = sign_in_phone(session, researcher)
        interview_id = phone.post("/interviews", build_interview(form)).json()["serverId"]
        upload = Upload(interview_id, create_jpeg())

        assert phone.send_file(upload).json() == {"serverId": str(upload.id)}

    assert db.session.get_one(MediaFile, upload.id).processed_at is None
