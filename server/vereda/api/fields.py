"""Marshmallow fields that accept only their own JSON type and only what PostgreSQL can store."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import fields
from marshmallow.validate import Length, Range

from vereda.forms.definition import MAX_TEXT_LENGTH
from vereda.text import sanitize_text

MAX_INTEGER = 2**31 - 1
# Wide enough for any wrong clock, and far enough from datetime's limits for any UTC offset.
MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


class Text(fields.String):
    def __init__(self, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any) -> None:
        super().__init__(validate=Length(max=max_length), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return sanitize_text(super()._deserialize(value, attr, data, **kwargs))


class Number(fields.Float):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, attr, data, **kwargs)


class Count(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=Range(0, MAX_INTEGER), **kwargs)


class Flag(fields.Boolean):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Instant(fields.AwareDateTime):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_INSTANT <= instant <= MAX_INSTANT:
            raise self.make_error("invalid", obj_type=self.OBJ_TYPE)
        return instant


class UtcInstant(Instant):
    """Converts to UTC, since PostgreSQL rejects offsets of 16 hours and more."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        return super()._deserialize(value, attr, data, **kwargs).astimezone(UTC)
