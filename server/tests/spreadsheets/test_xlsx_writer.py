import tempfile
from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from vereda.spreadsheets import xlsx_writer
from vereda.spreadsheets.tables import Table


def write_workbook(*tables):
    output = BytesIO()
    xlsx_writer.write_xlsx(output, tables)
    return load_workbook(output)


def write_cell(value):
    return write_workbook(Table("table", ["value"], [[value]]))["table"]["A2"]


@pytest.mark.parametrize("text", ["=2 hojas", "007-2024", "#N/A", "12", " uña\nde gato ", "<r>"])
def test_text_is_a_text_cell(text):
    cell = write_cell(text)

    assert (cell.value, cell.data_type) == (text, "s")


def test_negative_number_is_a_number_cell():
    assert write_cell(-96.48741).value == -96.48741


def test_date_is_a_date_cell():
    assert write_cell(date(2026, 3, 14)).value.date() == date(2026, 3, 14)


def test_date_is_text_if_it_precedes_the_calendar_of_excel():
    assert write_cell(date(1850, 3, 14)).value == "1850-03-14"


@pytest.mark.parametrize("text", ["a\x00\x1b\r\nb\uffff", "_x0041_", "_x0041\x01"])
def test_control_characters_and_literal_escapes_round_trip(text):
    assert unescape(write_cell(text).value) == text


@pytest.mark.parametrize(("character", "count"), [("ñ", 50_000), ("🌿", 20_000), ("\x01", 5_000)])
def test_text_continues_on_another_sheet_if_it_exceeds_a_cell(character, count):
    workbook = write_workbook(Table("table", ["value"], [[character * count]]))

    parts = [unescape(text) for _, _, text in list(workbook["long_texts"].values)[1:]]
    assert workbook["table"]["A2"].value.startswith("[long_texts 1] ")
    assert "".join(parts) == character * count


def test_columns_continue_on_another_sheet_if_they_exceed_the_limit(monkeypatch):
    monkeypatch.setattr(xlsx_writer, "MAX_COLUMN_COUNT", 3)

    workbook = write_workbook(Table("table", ["id", "a", "b", "c"], [[7, 1, 2, 3]]))

    assert [list(sheet.values) for sheet in workbook] == [
        [("id", "a", "b"), (7, 1, 2)],
        [("id", "c"), (7, 3)],
    ]


def test_rows_continue_on_another_sheet_if_they_exceed_the_limit(monkeypatch):
    monkeypatch.setattr(xlsx_writer, "MAX_ROW_COUNT", 3)

    workbook = write_workbook(Table("table", ["id"], [[1], [2], [3]]))

    assert [list(sheet.values) for sheet in workbook] == [[("id",), (1,), (2,)], [("id",), (3,)]]


def test_sheet_names_are_valid_and_distinct():
    table = Table("a/b: " + "c" * 40, ["id"], [])

    assert write_workbook(table, table).sheetnames == ["a b  " + "c" * 19, "a b  " + "c" * 19 + "1"]


def test_no_temporary_file_remains_if_the_rows_fail(monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    with pytest.raises(ZeroDivisionError):
        write_workbook(Table("table", ["id"], ([1 / number] for number in (1, 0))))

    assert list(tmp_path.iterdir()) == []
