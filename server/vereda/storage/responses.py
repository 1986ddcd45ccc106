"""Streams a stored object as an HTTP response."""

from flask import Response, abort, request
from werkzeug.datastructures import ContentRange
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from vereda.storage.base import ObjectNotFoundError, get_storage


def get_requested_range(size: int) -> tuple[int, int] | None:
    """Return the start and stop of a request for one byte range, or None for the whole object."""
    if request.range is None or len(request.range.ranges) != 1:
        return None
    byte_range = request.range.range_for_length(size)
    if byte_range is None:
        raise RequestedRangeNotSatisfiable(size)
    return byte_range


def send_object(key: str, size: int, mime: str, download_name: str | None = None) -> Response:
    """Send an object that never changes, or the requested range of it, in constant memory."""
    response = Response(mimetype=mime)
    # A browser may keep a copy, but must pass the access check again before each use.
    response.headers["Cache-Control"] = "private, no-cache"
    response.set_etag(key)
    if key in request.if_none_match:
        response.status_code = 304
        return response

    byte_range = get_requested_range(size)
    start, stop = byte_range or (0, size)
    try:
        response.response = get_storage().read_object(key, start, stop)
    except ObjectNotFoundError:
        abort(404)
    response.accept_ranges = "bytes"
    response.content_length = stop - start
    if byte_range:
        response.status_code = 206
        response.content_range = ContentRange("bytes", start, stop, size)
    if download_name:
        response.headers.set("Content-Disposition", "attachment", filename=download_name)
    return response
