"""Bearer authentication of API requests."""

from uuid import UUID

from flask import g, request

from vereda.accounts.tokens import Credentials, verify_access_token
from vereda.api.errors import ApiError


def authenticate_request() -> None:
    if request.method == "OPTIONS":
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    credentials = verify_access_token(token) if scheme.lower() == "bearer" else None
    if credentials is None:
        raise ApiError("unauthorized")
    g.credentials = credentials


def get_credentials() -> Credentials:
    credentials: Credentials = g.credentials
    return credentials


def get_user_id() -> UUID:
    return get_credentials().user_id
