from datetime import UTC, datetime

import pytest

from tests.support.browser import build_project_path, create_browser, find_link, read_text
from tests.support.factories import PASSWORD, create_member, create_user
from vereda.database import db
from vereda.projects import invitations
from vereda.projects.invitations import list_invitations
from vereda.projects.team import list_members

EMAIL = "lucia@example.org"
NEW_ACCOUNT = {"display_name": "Lucía", "new_password": PASSWORD}


@pytest.fixture
def invite_member(browser, project):
    def post_invitation(email=EMAIL, role="researcher"):
        path = build_project_path(project, "team/invitations")
        return browser.post(path, data={"email": email, "role": role}, follow_redirects=True)

    return post_invitation


@pytest.fixture
def link(invite_member, outbox):
    invite_member()
    return find_link(outbox[0])


def get_role(project, email=EMAIL):
    return {member.user.email: member.role for member in list_members(project)}.get(email)


def test_inviting_mails_the_link_that_the_page_shows(invite_member, outbox):
    response = invite_member("Lucia@Example.org")

    assert outbox[0].recipients == [EMAIL]
    assert find_link(outbox[0]) in response.text


def test_inviting_accepts_a_private_domain(invite_member, outbox):
    invite_member("lucia@herbario.local")

    assert len(outbox) == 1


def test_inviting_refuses_a_malformed_email(invite_member):
    assert "Enter an email address" in read_text(invite_member("lucia@"))


def test_inviting_refuses_a_member(invite_member, researcher):
    assert "already in the project" in read_text(invite_member(researcher.email))


def test_inviting_again_updates_the_one_invitation(invite_member, project):
    invite_member()
    invite_member(role="admin")

    assert [invitation.role for invitation in list_invitations(project)] == ["admin"]


def test_inviting_offers_the_link_when_the_mail_queue_is_down(invite_member, monkeypatch):
    monkeypatch.setattr(invitations, "enqueue_task", lambda *_: False)

    assert "Copy the link and pass it on." in read_text(invite_member())


def test_accepting_creates_the_account_and_opens_the_project(client, project, link):
    response = client.post(link, data=NEW_ACCOUNT, follow_redirects=True)

    assert "Welcome to Medicinal plants." in read_text(response)
    assert get_role(project) == "researcher"


def test_accepting_for_an_existing_account_needs_its_password(client, project, link):
    create_user(EMAIL, password="the owner's password")

    client.post(link, data={**NEW_ACCOUNT, "current_password": PASSWORD})

    assert get_role(project) is None


def test_accepting_with_the_password_adds_the_existing_account(client, project, link):
    create_user(EMAIL)

    client.post(link, data={"current_password": PASSWORD})

    assert get_role(project) == "researcher"


def test_accepting_needs_no_password_when_the_invitee_is_signed_in(app, project, link):
    create_browser(app, create_user(EMAIL)).post(link)

    assert get_role(project) == "researcher"


def test_link_stops_working_once_accepted(client, link):
    client.post(link, data=NEW_ACCOUNT)

    assert client.get(link).status_code == 410


def test_link_stops_working_when_it_expires(client, project, link):
    list_invitations(project)[0].expires_at = datetime.now(UTC)
    db.session.commit()

    assert client.get(link).status_code == 410


def test_link_stops_working_when_cancelled(client, browser, project, link):
    invitation_id = list_invitations(project)[0].id

    browser.post(build_project_path(project, f"team/invitations/{invitation_id}/cancel"))

    assert client.get(link).status_code == 410


def test_only_a_new_link_works_after_an_administrator_is_removed(
    client, browser, project, link, outbox
):
    former_admin = create_member(project, "admin")
    browser.post(build_project_path(project, f"team/members/{former_admin.id}/remove"))
    invitation_id = list_invitations(project)[0].id

    browser.post(build_project_path(project, f"team/invitations/{invitation_id}/resend"))

    assert client.get(link).status_code == 410
    assert client.get(find_link(outbox[1])).status_code == 200
