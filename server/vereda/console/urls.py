"""Builds addresses of pages."""

from typing import Any
from urllib.parse import urlencode

from flask import current_app, request


def build_page_url(**changed_parameters: object) -> str:
    """Return the current address with `changed_parameters` in its query; None removes one."""
    parameters = {**request.args.to_dict(flat=False), **changed_parameters}
    kept_parameters = {name: value for name, value in parameters.items() if value is not None}
    query = urlencode(kept_parameters, doseq=True)
    return f"{request.path}?{query}" if query else request.path


def build_public_url(endpoint: str, **values: Any) -> str:
    """Return an absolute address under PUBLIC_URL. The Host header is never trusted for links."""
    # Unlike `url_for`, this works in a task, which has no request.
    path = current_app.url_map.bind("").build(endpoint, values)
    return f"{current_app.config['PUBLIC_URL']}{path}"
