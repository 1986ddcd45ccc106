"""The link, and its QR code, that proposes this server on a phone's sign-in screen."""

from urllib.parse import quote

import segno
from flask import current_app
from markupsafe import Markup


def build_server_link() -> str:
    return f"org.vereda.app://server?url={quote(current_app.config['PUBLIC_URL'], safe='')}"


def render_qr_code(text: str) -> Markup:
    return Markup(segno.make_qr(text, error="m").svg_inline(omitsize=True, dark="#17211B"))
