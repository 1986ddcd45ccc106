from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import save_row
from tests.support.phone import CODE_CHALLENGE, CODE_VERIFIER, Phone, create_phone, get_error
from vereda.accounts.models import DeviceSession
from vereda.accounts.tokens import start_session
from vereda.database import db


@pytest.fixture
def refresh_token(researcher):
    return start_session(researcher, CODE_CHALLENGE, "").refresh_token


def post_refresh(client, refresh_token, code_verifier=CODE_VERIFIER):
    body = {"refreshToken": refresh_token, "codeVerifier": code_verifier}
    return client.post("/auth/refresh", json=body)


def set_idle_days(day_count):
    session = db.session.query(DeviceSession).one()
    session.last_used_at = datetime.now(UTC) - timedelta(days=day_count)
    return save_row(session)


def test_refresh_returns_a_working_access_token(client, refresh_token):
    tokens = post_refresh(client, refresh_token).json

    assert Phone(client, tokens["accessToken"]).get("/projects").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, refresh_token):
    post_refresh(client, refresh_token)

    assert post_refresh(client, refresh_token).json["refreshToken"] == refresh_token


def test_refresh_token_is_stored_only_as_a_hash(refresh_token):
    assert refresh_token not in db.session.query(DeviceSession).one().refresh_token_hash


@pytest.mark.parametrize("code_verifier", ["w" * 43, CODE_CHALLENGE, "", "ñ" * 43])
def test_refresh_is_refused_with_another_verifier(client, refresh_token, code_verifier):
    assert get_error(post_refresh(client, refresh_token, code_verifier)) == (401, "refresh_refused")


def test_refresh_is_refused_with_an_unknown_token(client):
    assert get_error(post_refresh(client, "\ud800\x00")) == (401, "refresh_refused")


def test_refresh_is_refused_after_a_year_without_use(client, refresh_token):
    set_idle_days(366)

    assert get_error(post_refresh(client, refresh_token)) == (401, "refresh_refused")


def test_refresh_extends_the_session(client, refresh_token):
    session = set_idle_days(364)

    post_refresh(client, refresh_token)

    assert session.last_used_at > datetime.now(UTC) - timedelta(days=1)


def test_sign_out_revokes_both_tokens(client, refresh_token):
    phone = Phone(client, post_refresh(client, refresh_token).json["accessToken"])

    assert phone.post("/auth/sign-out").status_code == 204

    assert get_error(phone.get("/projects")) == (401, "unauthorized")
    assert get_error(post_refresh(client, refresh_token)) == (401, "refresh_refused")


def test_sign_out_keeps_the_other_phones_of_the_user(app, phone, researcher):
    create_phone(app, researcher).post("/auth/sign-out")

    assert phone.get("/projects").status_code == 200
