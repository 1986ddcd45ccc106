"""The choice lists of the `choices` sheet."""

from dataclasses import dataclass, field

from flask_babel import gettext

from vereda.forms.definition import MAX_OPTION_COUNT, Option, TextMap
from vereda.forms.xlsform.identifiers import IdAllocator
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record, Table
from vereda.forms.xlsform.texts import TextReader
from vereda.spreadsheets.workbook import SpreadsheetError
from vereda.text import normalize_for_search

BOOLEAN_LABELS = {"yes": True, "si": True, "sim": True, "no": False, "nao": False}
OTHER_NAME = "other"
OTHER_LABEL = {"es": "Otro", "en": "Other", "pt": "Outro"}

# The answer values that each choice name stands for. A repeated name has several.
ChoiceValues = dict[str, list[str | bool]]


@dataclass
class ChoiceList:
    options: list[Option] = field(default_factory=list)
    values: ChoiceValues = field(default_factory=dict)

    def add_option(self, name: str, option: Option) -> None:
        self.options.append(option)
        self.values.setdefault(name, []).append(option["id"])

    def get_boolean_values(self) -> ChoiceValues | None:
        """Map the names to booleans if the only labels are yes and no, in every language."""
        booleans = [parse_boolean_label(option["label"]) for option in self.options]
        if set(booleans) != {True, False} or not len(self.values) == len(booleans) == 2:
            return None
        return {name: [bool(value)] for name, value in zip(self.values, booleans, strict=True)}


class ChoiceSheet:
    """Reads a list when a question uses it, so that unused lists are reported only as such."""

    def __init__(self, table: Table, label_reader: TextReader, report: Report) -> None:
        self._label_reader = label_reader
        self._report = report
        self._records: dict[str, list[Record]] = {}
        self._used_list_names: set[str] = set()
        for record in table.records:
            if list_name := normalize_for_search(record.get_text("list_name")):
                self._records.setdefault(list_name, []).append(record)
            else:
                report.add_omission(record, gettext("The choice has no list name."))

    def read_list(self, list_name: str, *, has_other: bool) -> ChoiceList | None:
        if list_name not in self._records:
            return None
        self._used_list_names.add(list_name)
        records = self._records[list_name]
        if len(records) + has_other > MAX_OPTION_COUNT:
            message = gettext(
                "The list “%(name)s” has more than %(count)d choices.",
                name=list_name,
                count=MAX_OPTION_COUNT,
            )
            raise SpreadsheetError(message)
        choice_list, id_allocator = ChoiceList(), IdAllocator(self._report)
        first_spelling = records[0].get_text("list_name")
        for record in records:
            if record.get_text("list_name") != first_spelling:
                reason = gettext(
                    "It joined the list “%(name)s”, whose name differs only in case or accents.",
                    name=first_spelling,
                )
                self._report.add_change(record, reason)
            option_id = id_allocator.allocate_id(record, record.name)
            label = self._label_reader.read_label(record, option_id)
            choice_list.add_option(record.name or option_id, {"id": option_id, "label": label})
        if has_other and OTHER_NAME not in choice_list.values:
            choice_list.add_option(OTHER_NAME, {"id": OTHER_NAME, "label": OTHER_LABEL})
        return choice_list

    def report_unused_lists(self) -> None:
        for list_name, records in self._records.items():
            if list_name not in self._used_list_names:
                reason = gettext("No imported question uses the list “%(name)s”.", name=list_name)
                self._report.add_omission(records[0], reason)


def parse_boolean_label(label: TextMap) -> bool | None:
    booleans = {BOOLEAN_LABELS.get(normalize_for_search(text)) for text in label.values()}
    return booleans.pop() if len(booleans) == 1 else None
