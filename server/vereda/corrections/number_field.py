"""A number input that accepts a decimal comma or point and never misreads either."""

import re

from babel.numbers import get_decimal_symbol
from flask_babel import get_locale, gettext
from wtforms import Field
from wtforms.widgets import TextInput

from vereda.interviews.display import format_number

NUMBER_PATTERN = re.compile(r"-?(\d{1,15}|\d{0,15}[.,]\d{1,20})", re.ASCII)
# "1.234" is a decimal in one language and a thousand in another.
GROUPED_THOUSAND_PATTERN = re.compile(r"-?[1-9]\d{0,2}([.,])\d{3}")


def parse_number(text: str) -> float:
    """Raise ValueError, with a message for the user, unless `text` has one clear value."""
    if not NUMBER_PATTERN.fullmatch(text):
        raise ValueError(gettext("Enter a number without thousands separators."))
    grouped = GROUPED_THOUSAND_PATTERN.fullmatch(text)
    if grouped and grouped[1] != get_decimal_symbol(get_locale()):
        raise ValueError(gettext("Enter a number without thousands separators."))
    number = float(text.replace(",", "."))
    return int(number) if number.is_integer() else number


class NumberField(Field):
    widget = TextInput()
    data: float | None

    def process_formdata(self, valuelist: list[str]) -> None:
        text = "".join(valuelist).strip()
        self.data = None
        if text:
            self.data = parse_number(text)

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else format_number(self.data)
