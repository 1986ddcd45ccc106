"""What depends on Redis, during an outage and after it."""

import signal

import pytest
import socketio
from sqlalchemy import select

from tests.support.concurrency import wait_until
from tests.support.deployment import ServerSession, submit_form
from tests.support.factories import PASSWORD
from tests.support.media_files import create_jpeg
from tests.support.phone import Upload, build_interview
from vereda.database import db
from vereda.media.models import MediaFile
from vereda.media.tasks import process_pending_media

pytestmark = pytest.mark.integration


@pytest.fixture
def redis(services):
    return services["redis"]


@pytest.fixture
def suspended_redis(redis):
    """Keeps its connections open and answers none, like a host that lost its network."""
    redis.process.send_signal(signal.SIGSTOP)
    yield
    redis.process.send_signal(signal.SIGCONT)


@pytest.fixture
def page(deployment, admin, project):
    deployment.wait_for_path("/socket.io/?EIO=4&transport=polling")
    with ServerSession(deployment) as browser, socketio.SimpleClient(http_session=browser) as page:
        submit_form(browser, "/console/sign-in", email=admin.email, password=PASSWORD)
        page.connect(deployment.url, auth={"projectId": str(project.id)}, transports=["websocket"])
        yield page


@pytest.mark.usefixtures("suspended_redis")
def test_interview_arrives_while_redis_is_unresponsive(sender, storage):
    assert sender.send_steps()

    assert sender.read_stored_data(storage) == sender.expected_data


def test_worker_makes_a_missed_thumbnail_after_redis_restarts(app, redis, phone, interview):
    upload = Upload(interview.id, create_jpeg())
    redis.kill()
    phone.send_file(upload)
    redis.start()

    app.extensions["celery"].send_task(process_pending_media.name)

    query = select(MediaFile.preview_size).filter_by(id=upload.id)
    assert wait_until(lambda: db.session.scalar(query)) > 0


def test_open_page_receives_an_arrival_event_after_redis_restarts(redis, page, phone, form):
    def send_and_check_for_event():
        phone.post("/interviews", build_interview(form))
        return page.input_buffer

    redis.kill()
    redis.start()

    wait_until(send_and_check_for_event)

    assert page.receive() == ["arrival"]


def test_password_reset_reports_the_outage_for_any_email(redis, session, admin):
    redis.kill()

    responses = [
        submit_form(session, "/console/forgot-password", email=email)
        for email in (admin.email, "nobody@example.org")
    ]

    assert [response.status_code for response in responses] == [503, 503]
