"""Responses for files that are generated during the request."""

from collections.abc import Callable
from tempfile import TemporaryFile
from typing import IO

from flask import send_file
from werkzeug import Response
from werkzeug.utils import secure_filename

from vereda.console.access import get_project


def send_generated_file(
    name: str, mime: str, write_file: Callable[[IO[bytes]], object]
) -> Response:
    """Send what `write_file` writes, as `name` prefixed with the project's. Nothing is stored."""
    # The response closes the file, which deletes it.
    file = TemporaryFile()  # noqa: SIM115
    write_file(file)
    size = file.tell()
    file.seek(0)
    download_name = secure_filename(f"{get_project().name}-{name}")
    response = send_file(file, mime, as_attachment=True, download_name=download_name)
    response.content_length = size
    response.cache_control.no_store = True
    return response
