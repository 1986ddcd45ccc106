"""The row type of the access table, and the policies that rows name.

A policy maps each visitor to the expected outcome: an HTTP status, SIGN_IN or ALLOWED.

- anonymous: not signed in.
- outsider: administrator of another project.
- researcher: a member who did not send the data.
- author: the researcher who sent the data.
- admin: the project's administrator.
"""

from collections.abc import Callable
from dataclasses import dataclass

ALLOWED = "allowed"
SIGN_IN = "redirect to sign-in"
VISITORS = ("anonymous", "outsider", "researcher", "author", "admin")


def create_policy(*outcomes):
    return dict(zip(VISITORS, outcomes, strict=True))


PUBLIC = create_policy(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
SIGNED_IN = create_policy(SIGN_IN, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
MEMBERS = create_policy(SIGN_IN, 404, ALLOWED, ALLOWED, ALLOWED)
AUTHOR_AND_ADMINS = create_policy(SIGN_IN, 404, 404, ALLOWED, ALLOWED)
ADMINS = create_policy(SIGN_IN, 404, 403, 403, ALLOWED)


@dataclass(frozen=True)
class Route:
    endpoint: str
    method: str
    policy: dict
    create_values: Callable = lambda study: {}
    """Returns path and query parameters beyond the ids of `study` (see conftest.py)."""
    create_json: Callable = lambda study: None
