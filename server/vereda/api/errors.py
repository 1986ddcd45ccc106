"""The API's error codes, and the handlers that turn every exception into `{code, reason}`."""

import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any

from flask import Flask
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import ClientDisconnected, HTTPException, ServiceUnavailable

from vereda.console.errors import is_page_request, render_error_page
from vereda.database import db
from vereda.storage.base import StorageUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5

# The status and default reason of each code.
ERRORS = {
    "unauthorized": (401, "access token missing, expired or revoked"),
    "refresh_refused": (401, "refresh token or code verifier not valid"),
    "access_revoked": (403, "not a member of this project"),
    "not_found": (404, "no such route"),
    "interview_not_found": (404, "interview not found"),
    "owner_not_found": (404, "owner of the media file not found"),
    "upload_not_found": (404, "upload not found"),
    "method_not_allowed": (405, "method not allowed on this route"),
    "incomplete_request": (408, "connection closed before the end of the body"),
    "id_conflict": (409, "id belongs to another item"),
    "media_changed": (409, "id belongs to a file with another owner, kind or size"),
    "parts_missing": (409, "not every part has arrived"),
    "deleted": (410, "deleted on the web"),
    "too_large": (413, "request body too large"),
    "invalid_request": (422, "request not valid"),
    "form_not_found": (422, "project has no such form version"),
    "permit_required": (422, "a collected plant needs a permitNumber"),
    "invalid_part": (422, "part not valid"),
    "file_damaged": (422, "file failed authentication"),
    "rate_limited": (429, "too many requests"),
    "server_error": (500, "unexpected server error"),
    "unavailable": (503, "database or object storage unavailable"),
}

CODES_BY_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "too_large",
    429: "rate_limited",
    500: "server_error",
    503: "unavailable",
}


class ApiError(Exception):
    def __init__(self, code: str, reason: str | None = None) -> None:
        self.code = code
        self.status, default_reason = ERRORS[code]
        self.reason = reason or default_reason
        super().__init__(f"{code}: {self.reason}")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_unavailable_service)
    app.register_error_handler(StorageUnavailableError, handle_unavailable_service)


def handle_api_error(error: ApiError) -> tuple[dict[str, str], int, dict[str, str]]:
    headers = {"WWW-Authenticate": "Bearer"} if error.status == 401 else {}
    return {"code": error.code, "reason": error.reason}, error.status, headers


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    if is_page_request():
        return render_error_page(error)
    body, status, _ = handle_api_error(convert_http_exception(error))
    return body, status, [header for header in error.get_headers() if header[0] != "Content-Type"]


def handle_unavailable_service(error: Exception) -> ResponseReturnValue:
    logger.error("A service is unavailable: %s", error)
    db.session.rollback()
    return handle_http_exception(ServiceUnavailable())


def convert_http_exception(error: HTTPException) -> ApiError:
    if isinstance(error, ClientDisconnected):
        return ApiError("incomplete_request")
    if error.code in CODES_BY_STATUS:
        return ApiError(CODES_BY_STATUS[error.code])
    # webargs attaches marshmallow's messages, grouped by location.
    messages = getattr(error, "data", {}).get("messages", {}).get("json", {})
    descriptions = islice(describe_fields(messages), MAX_REPORTED_FIELD_COUNT)
    return ApiError("invalid_request", " ".join(descriptions))


def describe_fields(messages: dict[Any, Any], path_prefix: str = "") -> Iterator[str]:
    for name, nested_messages in messages.items():
        if isinstance(nested_messages, dict):
            yield from describe_fields(nested_messages, f"{path_prefix}{name}.")
        else:
            yield f"{path_prefix}{name}: {' '.join(nested_messages)}"
