"""Builds addresses of pages."""

from typing import Any
from urllib.parse import urlencode

from flask import current_app, request, url_for


def build_page_url(**changed_parameters: object) -> str:
    """Return the current address with `changed_parameters` in its query; None removes one."""
    parameters = {**request.args.to_dict(), **changed_parameters}
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return f"{request.path}?{query}" if query else request.path


def build_public_url(endpoint: str, **values: Any) -> str:
    """Return an absolute address under PUBLIC_URL. The Host header is never trusted for links."""
    return f"{current_app.config['PUBLIC_URL']}{url_for(endpoint, **values)}"
