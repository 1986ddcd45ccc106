"""The blueprint class of every API resource."""

import json
from collections import defaultdict
from functools import partial
from typing import Any

from flask import Request, request
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from vereda.api.authentication import authenticate_request
from vereda.api.errors import ERRORS, ApiError
from vereda.api.schemas import ErrorSchema
from vereda.config import MEBIBYTE

MAX_BODY_SIZE = 8 * MEBIBYTE
# Parsed JSON can take 40 times the size of its text, and public routes parse it for anyone.
MAX_PUBLIC_BODY_SIZE = 16 * 1024


class JsonBodyParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return json.loads(req.get_data())
        # json raises RecursionError for deep nesting, and a plain ValueError for a huge integer.
        except (ValueError, RecursionError) as error:
            raise ApiError("invalid_request", "body is not valid JSON") from error


class ApiBlueprint(Blueprint):
    """Limits the body's size and, unless `is_public`, requires an access token."""

    ARGUMENTS_PARSER = JsonBodyParser()

    def __init__(self, name: str, *, description: str, is_public: bool = False) -> None:
        super().__init__(f"{name}_api", __name__, description=description)
        max_size = MAX_PUBLIC_BODY_SIZE if is_public else MAX_BODY_SIZE
        self.before_request(partial(read_body, max_size))
        if not is_public:
            self.before_request(authenticate_request)

    def errors(self, *codes: str) -> Any:
        """Document the error codes that a route returns besides the general ones."""
        codes_by_status = defaultdict(list)
        for code in codes:
            codes_by_status[ERRORS[code][0]].append(code)
        content = {"application/json": {"schema": ErrorSchema}}
        responses = {
            status: {"description": ", ".join(status_codes), "content": content}
            for status, status_codes in codes_by_status.items()
        }
        return self.doc(responses=responses)


def read_body(max_size: int) -> None:
    """Read the whole body before any other work.

    A slow upload then holds no database connection, and a refusal reaches the phone as a
    response and not as a connection reset.
    """
    # The application's MAX_CONTENT_LENGTH bounds this read.
    if len(request.get_data()) > max_size:
        raise ApiError("too_large", f"body exceeds the limit of {max_size} bytes")
