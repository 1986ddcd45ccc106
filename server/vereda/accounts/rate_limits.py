"""Limits on password guesses and on requests for a reset link."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from flask import request
from flask_limiter.util import get_remote_address
from werkzeug import Response

from vereda.accounts.service import normalize_email
from vereda.extensions import limiter

P = ParamSpec("P")
R = TypeVar("R")

FAILURE_LIMIT_PER_EMAIL = "10 per minute; 50 per hour"
# Higher, since a whole team can share one address.
FAILURE_LIMIT_PER_ADDRESS = "50 per minute; 500 per hour"
RESET_LIMIT_PER_EMAIL = "5 per hour"
RESET_LIMIT_PER_ADDRESS = "100 per hour"


def get_submitted_email() -> str:
    # The limiter ignores an empty key, so the prefix is needed.
    return f"email:{normalize_email(request.form.get('email', ''))}"


def is_failed_sign_in(response: Response) -> bool:
    """A successful sign-in redirects, and a failed one shows the form again."""
    return response.status_code == 200


def limit_failed_sign_ins(view: Callable[P, R]) -> Callable[P, R]:
    for limit, get_key in (
        (FAILURE_LIMIT_PER_EMAIL, get_submitted_email),
        (FAILURE_LIMIT_PER_ADDRESS, get_remote_address),
    ):
        view = limiter.shared_limit(
            limit, "sign-in", key_func=get_key, methods=["POST"], deduct_when=is_failed_sign_in
        )(view)
    return view


def is_reset_requested(response: Response) -> bool:
    """A request that could not be queued gets 503, and does not count."""
    return response.status_code == 200


def limit_reset_requests(view: Callable[P, R]) -> Callable[P, R]:
    for limit, get_key in (
        (RESET_LIMIT_PER_EMAIL, get_submitted_email),
        (RESET_LIMIT_PER_ADDRESS, get_remote_address),
    ):
        view = limiter.limit(
            limit, key_func=get_key, methods=["POST"], deduct_when=is_reset_requested
        )(view)
    return view
