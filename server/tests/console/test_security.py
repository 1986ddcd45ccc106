import re

import pytest

from tests.support.browser import build_project_path, read_text
from tests.support.phone import build_interview, create_phone
from vereda import create_app


@pytest.fixture
def enable_csrf(app, monkeypatch):
    return lambda: monkeypatch.setitem(app.config, "WTF_CSRF_ENABLED", True)


def test_post_without_a_csrf_token_changes_nothing(browser, project, enable_csrf):
    enable_csrf()

    response = browser.post(build_project_path(project, "team/project-name"), data={"name": "New"})

    assert "This page has expired" in read_text(response)
    assert project.name == "Medicinal plants"


def test_post_with_the_page_s_csrf_token_is_accepted(browser, project, enable_csrf):
    enable_csrf()
    page = browser.get(build_project_path(project, "team"))
    fields = {"name": "New", "csrf_token": re.search(r'"csrf_token" value="(.+?)"', page.text)[1]}

    browser.post(build_project_path(project, "team/project-name"), data=fields)

    assert project.name == "New"


def test_api_needs_no_csrf_token(app, form, researcher, enable_csrf):
    enable_csrf()

    assert (
        create_phone(app, researcher).post("/interviews", build_interview(form)).status_code == 200
    )


def test_console_policy_allows_only_this_server(client):
    policy = client.get("/console/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert policy.endswith("form-action 'self'")


def test_app_sign_in_policy_allows_the_redirect_to_the_app(client):
    policy = client.get("/auth/sign-in").headers["Content-Security-Policy"]

    assert policy.endswith("form-action 'self' org.vereda.app:")


def test_pages_with_data_are_not_cached(browser, project):
    assert browser.get(build_project_path(project)).headers["Cache-Control"] == "no-store"


def test_session_cookie_is_secure_on_an_https_server(app):
    https_app = create_app({**app.config, "PUBLIC_URL": "https://campo.example.org"})
    app.extensions["celery"].set_default()

    cookie = https_app.test_client().get("/console/sign-in").headers["Set-Cookie"]

    assert {"Secure", "HttpOnly", "SameSite=Lax"} <= set(cookie.split("; "))
