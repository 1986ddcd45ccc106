import pytest

from tests.support.browser import build_project_path, is_signed_in, read_text, submit_sign_in
from tests.support.factories import create_project, create_user


def test_sign_in_accepts_an_email_in_any_case(client, admin):
    submit_sign_in(client, f" {admin.email.upper()} ")

    assert is_signed_in(client)


def test_sign_in_refuses_a_wrong_password(client, admin):
    response = submit_sign_in(client, admin.email, "another password")

    assert "The email or password is not right." in read_text(response)
    assert not is_signed_in(client)


def test_sign_in_refuses_the_right_password_after_ten_wrong_ones(client, admin):
    for _ in range(10):
        submit_sign_in(client, admin.email, "another password")

    assert "Too many attempts" in read_text(submit_sign_in(client, admin.email))


def test_sign_in_returns_to_the_page_that_was_requested(client, admin, project):
    path = build_project_path(project, "plants?search=ruda")
    next_path = client.get(path, follow_redirects=True).request.args["next"]

    assert submit_sign_in(client, admin.email, next=next_path).location == path


@pytest.mark.parametrize(
    "next_url", ["https://example.org/console/", "//example.org", "/console/\n"]
)
def test_sign_in_ignores_a_next_url_outside_the_console(client, admin, next_url):
    assert submit_sign_in(client, admin.email, next=next_url).location in ("/", "/console/")


def test_sign_in_applies_the_language_of_the_account(client):
    submit_sign_in(client, create_user(language="pt").email)

    assert "Sua conta" in read_text(client.get("/console/account"))


def test_sign_out_ends_the_session(browser):
    browser.post("/console/sign-out")

    assert not is_signed_in(browser)


def test_start_page_opens_the_only_project(browser, project):
    assert browser.get("/").location == build_project_path(project)


def test_start_page_lists_the_projects_when_there_are_several(browser, admin):
    create_project(admin)

    assert browser.get("/").location == "/console/projects"
