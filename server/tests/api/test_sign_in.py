from urllib.parse import parse_qsl, urlsplit

import pytest

from tests.support.factories import PASSWORD, count_rows
from tests.support.phone import CODE_CHALLENGE, CODE_VERIFIER, Phone, get_error
from vereda.accounts.models import DeviceSession
from vereda.config import APP_REDIRECT_URI

QUERY = {"state": "a b&c", "codeChallenge": CODE_CHALLENGE, "redirectUri": APP_REDIRECT_URI}


def post_sign_in(client, email, password=PASSWORD, **query):
    form = {"email": email, "password": password}
    return client.post("/auth/sign-in", query_string={**QUERY, **query}, data=form)


def parse_deep_link(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def test_sign_in_redirects_to_the_app_with_the_account_and_state(client, researcher):
    response = post_sign_in(client, researcher.email)

    expected = {"userId": str(researcher.id), "displayName": "Inés Quispe", "state": "a b&c"}
    assert response.location.startswith("org.vereda.app://auth?")
    assert parse_deep_link(response).items() >= expected.items()


def test_access_token_of_the_deep_link_has_expired(client, researcher):
    link = parse_deep_link(post_sign_in(client, researcher.email))

    assert get_error(Phone(client, link["accessToken"]).get("/projects")) == (401, "unauthorized")


def test_refresh_token_of_the_deep_link_works_with_the_verifier(client, researcher):
    link = parse_deep_link(post_sign_in(client, researcher.email))

    body = {"refreshToken": link["refreshToken"], "codeVerifier": CODE_VERIFIER}
    assert client.post("/auth/refresh", json=body).json["userId"] == str(researcher.id)


def test_sign_in_ignores_case_and_spaces_around_the_email(client, researcher):
    assert post_sign_in(client, f" {researcher.email.upper()} ").status_code == 302


def test_page_asks_for_the_password_again_with_the_same_cookies(client, researcher):
    post_sign_in(client, researcher.email)

    assert 'type="password"' in client.get("/auth/sign-in", query_string=QUERY).text


@pytest.mark.parametrize("language", ["es", "en", "pt"])
def test_page_uses_the_language_of_the_app(client, language):
    page = client.get("/auth/sign-in", query_string={**QUERY, "language": language}).text

    assert f'<html lang="{language}' in page


def test_wrong_password_shows_the_form_and_starts_no_session(client, researcher):
    response = post_sign_in(client, researcher.email, "wrong password", language="en")

    assert "The email or password is not right." in response.text
    assert count_rows(DeviceSession) == 0


def test_unknown_email_gets_the_message_of_a_wrong_password(client):
    response = post_sign_in(client, "nobody\x00@example.org", language="en")

    assert "The email or password is not right." in response.text


@pytest.mark.parametrize(
    "query",
    [
        {"redirectUri": "https://example.org/auth"},
        {"redirectUri": f"{APP_REDIRECT_URI}.example"},
        {"codeChallenge": "short"},
        {"state": ""},
    ],
)
def test_sign_in_refuses_an_invalid_query(client, researcher, query):
    assert post_sign_in(client, researcher.email, **query).status_code == 400


def test_sign_in_refuses_a_form_without_its_csrf_token(app, client, researcher, monkeypatch):
    monkeypatch.setitem(app.config, "WTF_CSRF_ENABLED", True)

    assert post_sign_in(client, researcher.email).status_code == 400


def test_ten_failures_block_the_right_password(client, researcher):
    for _ in range(10):
        post_sign_in(client, researcher.email, "wrong password")

    assert post_sign_in(client, researcher.email).status_code == 429


def test_failures_do_not_block_a_colleague_at_the_same_address(client, researcher, admin):
    for _ in range(11):
        post_sign_in(client, researcher.email, "wrong password")

    assert post_sign_in(client, admin.email).status_code == 302


def test_successful_sign_ins_are_not_limited(client, researcher):
    statuses = {post_sign_in(client, researcher.email).status_code for _ in range(12)}

    assert statuses == {302}
