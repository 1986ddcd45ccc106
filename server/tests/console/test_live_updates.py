from socket import socket as create_tcp_socket

import pytest
from flask import Flask

from tests.support.browser import build_project_path, create_browser
from tests.support.factories import create_member, create_user
from tests.support.phone import build_interview, create_phone
from vereda.console.live import init_live_updates


@pytest.fixture
def open_socket(app, project):
    def connect_socket(browser, project_id=str(project.id)):
        with app.app_context():
            return app.extensions["socketio"].test_client(
                app, flask_test_client=browser, auth={"projectId": project_id}
            )

    return connect_socket


@pytest.fixture
def send_interview(app, form, researcher):
    return lambda: create_phone(app, researcher).post("/interviews", build_interview(form))


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_arrival_reaches_the_administrator(open_socket, browser, send_interview):
    socket = open_socket(browser)

    send_interview()

    assert list_event_names(socket) == ["arrival"]


def test_arrival_reaches_its_author(app, open_socket, researcher, send_interview):
    socket = open_socket(create_browser(app, researcher))

    send_interview()

    assert list_event_names(socket) == ["arrival"]


def test_arrival_does_not_reach_another_researcher(app, open_socket, project, send_interview):
    socket = open_socket(create_browser(app, create_member(project)))

    send_interview()

    assert list_event_names(socket) == []


def test_arrival_does_not_reach_a_removed_administrator(
    app, open_socket, browser, project, send_interview
):
    former_admin = create_member(project, "admin")
    socket = open_socket(create_browser(app, former_admin))
    browser.post(build_project_path(project, f"team/members/{former_admin.id}/remove"))

    send_interview()

    assert list_event_names(socket) == ["access_changed"]


def test_connection_is_refused_to_an_anonymous_visitor(open_socket, client):
    assert not open_socket(client).is_connected()


def test_connection_is_refused_to_a_non_member(app, open_socket):
    assert not open_socket(create_browser(app, create_user())).is_connected()


def test_connection_is_refused_for_a_malformed_project_id(open_socket, browser):
    assert not open_socket(browser, project_id="latest").is_connected()


def test_sending_succeeds_while_redis_refuses_connections(app, send_interview, monkeypatch):
    with create_tcp_socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        redis_app = Flask(__name__)
        redis_app.config["REDIS_URL"] = f"redis://127.0.0.1:{closed_port.getsockname()[1]}"
        init_live_updates(redis_app)
        publisher = redis_app.extensions["live_publisher"]
        monkeypatch.setitem(app.extensions, "live_publisher", publisher)

        assert send_interview().status_code == 200
