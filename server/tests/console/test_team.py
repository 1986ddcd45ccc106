from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.browser import build_project_path, create_browser, read_text
from tests.support.factories import create_interview, create_member, create_user
from tests.support.phone import build_interview, create_phone, get_error
from vereda.accounts.phones import list_phones
from vereda.projects.team import list_members, list_user_memberships


def build_member_path(project, user, action):
    return build_project_path(project, f"team/members/{user.id}/{action}")


def list_roles(project):
    return [member.role for member in list_members(project)]


def test_first_account_creates_a_project_and_administers_it(app):
    user = create_user(is_server_admin=True)

    create_browser(app, user).post("/console/projects", data={"name": " Río Negro "})

    [membership] = list_user_memberships(user)
    assert (membership.project.name, membership.role) == ("Río Negro", "admin")


def test_creating_a_project_without_a_name_reopens_the_dialog(browser):
    assert "data-open-on-load" in browser.post("/console/projects", data={"name": ""}).text


def test_renaming_a_project_reaches_the_phones(app, browser, project, researcher):
    browser.post(build_project_path(project, "team/project-name"), data={"name": "Sierra"})

    assert create_phone(app, researcher).get("/projects").json[0]["name"] == "Sierra"


def test_team_page_shows_the_link_that_proposes_this_server(browser, project):
    response = browser.get(build_project_path(project, "team"))

    assert "org.vereda.app://server?url=http%3A%2F%2Flocalhost" in response.text


def test_changing_a_role_promotes_a_researcher(browser, project, researcher):
    browser.post(build_member_path(project, researcher, "role"), data={"role": "admin"})

    assert list_roles(project) == ["admin", "admin"]


@pytest.mark.parametrize("action", ["role", "remove"])
def test_last_administrator_cannot_be_demoted_or_removed(browser, project, admin, action):
    path = build_member_path(project, admin, action)

    response = browser.post(path, data={"role": "researcher"}, follow_redirects=True)

    assert "A project needs an administrator." in read_text(response)
    assert list_roles(project) == ["admin"]


def test_one_administrator_remains_when_two_leave_at_once(app, project, admin):
    admins = [admin, create_member(project, "admin")]
    requests = [
        (create_browser(app, user), build_member_path(project, user, "remove")) for user in admins
    ]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda request: request[0].post(request[1]), requests))

    assert list_roles(project) == ["admin"]


def test_removing_a_member_refuses_their_phone(app, browser, project, form, researcher):
    phone = create_phone(app, researcher)

    browser.post(build_member_path(project, researcher, "remove"))

    assert get_error(phone.post("/interviews", build_interview(form))) == (403, "access_revoked")


def test_removing_a_member_keeps_what_they_sent(browser, project, form, researcher):
    create_interview(form, researcher, {"code": "INF-001"})

    browser.post(build_member_path(project, researcher, "remove"))

    assert "INF-001" in browser.get(build_project_path(project, "interviews")).text


def test_signing_out_a_lost_phone_leaves_the_other_one(app, browser, project, researcher):
    lost_phone = create_phone(app, researcher)
    session_id = list_phones(researcher.id)[0].id
    other_phone = create_phone(app, researcher)

    browser.post(build_member_path(project, researcher, f"phones/{session_id}/sign-out"))

    assert lost_phone.get("/projects").status_code == 401
    assert other_phone.get("/projects").status_code == 200
