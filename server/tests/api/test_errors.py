import io
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tests.support.phone import get_error
from vereda.api.blueprint import MAX_BODY_SIZE
from vereda.database import db


def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_fails_when_the_database_is_unreachable(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "execute", Mock(side_effect=OperationalError("", {}, OSError())))

        assert get_error(client.get("/health")) == (503, "unavailable")


def test_unexpected_exception_returns_json(app, client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
        patch.setattr(db.session, "execute", Mock(side_effect=RuntimeError))

        assert get_error(client.get("/health")) == (500, "server_error")


def test_unknown_route_returns_json(client):
    assert get_error(client.get("/interviews/1/notes")) == (404, "not_found")


def test_unsupported_method_names_the_allowed_ones(client):
    response = client.delete("/plants")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.headers["Allow"]


def test_request_without_a_token_is_unauthorized(client):
    assert get_error(client.get("/projects")) == (401, "unauthorized")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "array", "null", "encoding", "nesting", "integer"],
)
def test_malformed_body_is_refused(phone, body):
    response = phone.post("/plants", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_request")


def test_body_above_the_api_limit_is_refused(phone):
    assert get_error(phone.post("/plants", data=bytes(MAX_BODY_SIZE + 1))) == (413, "too_large")


def test_body_above_the_application_limit_is_refused_unread(app, phone):
    body = io.BytesIO(bytes(app.config["MAX_CONTENT_LENGTH"] + 1))

    assert get_error(phone.post("/plants", input_stream=body)) == (413, "too_large")
    assert body.tell() == 0


def test_interrupted_body_gets_a_status_that_the_phone_retries(phone):
    response = phone.post("/plants", data=b"{", environ_overrides={"CONTENT_LENGTH": "100"})

    assert get_error(response) == (408, "incomplete_request")
