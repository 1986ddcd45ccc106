from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from tests.support.browser import find_link, is_signed_in, read_text
from tests.support.phone import create_phone
from vereda.accounts import passwords
from vereda.accounts.service import authenticate_user

NEW_PASSWORD = "a brand new password"


def request_reset(client, email, **options):
    return client.post("/console/forgot-password", data={"email": email}, **options)


@pytest.fixture
def reset_link(client, admin, outbox):
    request_reset(client, admin.email)
    return find_link(outbox[0])


@pytest.fixture
def queue_outage(monkeypatch):
    monkeypatch.setattr(passwords.send_reset_link, "delay", Mock(side_effect=OperationalError))


def test_link_sets_the_new_password(client, admin, reset_link):
    client.post(reset_link, data={"new_password": NEW_PASSWORD})

    assert authenticate_user(admin.email, NEW_PASSWORD) == admin


def test_link_refuses_a_short_password(client, reset_link):
    response = client.post(reset_link, data={"new_password": "short"})

    assert 'aria-invalid="true"' in response.text


def test_link_works_only_once(client, reset_link):
    client.post(reset_link, data={"new_password": NEW_PASSWORD})

    assert client.get(reset_link).status_code == 410


def test_link_stops_working_when_it_expires(client, reset_link, monkeypatch):
    monkeypatch.setattr(passwords, "RESET_LINK_MAX_AGE_S", -1)

    assert client.get(reset_link).status_code == 410


def test_reset_signs_out_other_browsers(client, browser, reset_link):
    client.post(reset_link, data={"new_password": NEW_PASSWORD})

    assert not is_signed_in(browser)


def test_reset_signs_out_phones(app, client, admin, reset_link):
    phone = create_phone(app, admin)

    client.post(reset_link, data={"new_password": NEW_PASSWORD})

    assert phone.get("/projects").status_code == 401


def test_request_for_an_unknown_email_looks_the_same_and_sends_nothing(client, outbox):
    response = request_reset(client, "nobody@example.org")

    assert "a link is on its way" in read_text(response)
    assert outbox == []


def test_mail_is_in_the_language_of_the_page(client, admin, outbox):
    request_reset(client, admin.email, query_string={"language": "pt"})

    assert "senha" in outbox[0].subject


@pytest.mark.parametrize("has_account", [True, False])
def test_request_says_that_no_mail_is_sent_when_the_queue_is_down(
    client, admin, queue_outage, has_account
):
    response = request_reset(client, admin.email if has_account else "nobody@example.org")

    assert "cannot send mail right now" in read_text(response)


def test_requests_during_a_queue_outage_do_not_count_towards_the_limit(client, admin, queue_outage):
    statuses = {request_reset(client, admin.email).status_code for _ in range(6)}

    assert statuses == {503}


def test_sixth_request_for_an_email_within_an_hour_is_refused(client, admin):
    statuses = [request_reset(client, admin.email).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_link_uses_the_public_address_whatever_the_host_header(client, admin, outbox):
    request_reset(client, admin.email, headers={"Host": "other.example.org"})

    assert find_link(outbox[0]).startswith("http://localhost/console/")
