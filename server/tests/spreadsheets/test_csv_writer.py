import codecs
import csv
from datetime import date, datetime, timedelta, timezone
from io import BytesIO, StringIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from vereda.spreadsheets.csv_writer import write_csv
from vereda.spreadsheets.tables import Table


def write_row(*values, header="value", delimiter=","):
    output = BytesIO()
    write_csv(output, Table("table", [header], [values]), delimiter)
    return output.getvalue()


def read_rows(content):
    return list(csv.reader(StringIO(content.decode("utf-8-sig"), newline="")))


def test_file_has_one_byte_order_mark_at_its_start():
    assert write_row("uña") == codecs.BOM_UTF8 + '"value"\r\n"uña"\r\n'.encode()


@pytest.mark.parametrize(
    "text",
    ["=2 hojas", "+51 987", "-hoja", "@SUM(1)", "\t=1", " =1", "＝1", "'a", "007-2024", "007",
     "1/2", "1e5", "2,5", "MAR-12", "10:30", "1234567890123456"],
)  # fmt: skip
def test_text_gets_an_apostrophe_if_excel_would_alter_it(text):
    assert read_rows(write_row(text))[1] == [f"'{text}"]


@pytest.mark.parametrize("text", ["ka'a he'ẽ", "2 hojas", "INF-007", "12", "0", "mar", "a=b"])
def test_text_is_unchanged_if_excel_keeps_it(text):
    assert read_rows(write_row(text))[1] == [text]


def test_header_gets_an_apostrophe_if_it_is_a_formula():
    assert read_rows(write_row(1, header="=A1"))[0] == ["'=A1"]


@settings(deadline=None)
@given(st.lists(st.text(), min_size=1))
def test_removing_one_apostrophe_restores_any_text(texts):
    assert [cell.removeprefix("'") for cell in read_rows(write_row(*texts))[1]] == texts


def test_numbers_and_booleans_are_unquoted():
    assert write_row(-96.48741, 0, True, False).endswith(b"\n-96.48741,0,1,0\r\n")


def test_semicolon_delimiter_writes_decimal_commas():
    assert write_row(-96.5, 3, "a.b", delimiter=";").endswith(b'\n"-96,5";3;"a.b"\r\n')


def test_dates_and_instants_are_iso_8601():
    instant = datetime(2026, 3, 14, 9, 30, tzinfo=timezone(timedelta(hours=-6)))

    assert read_rows(write_row(date(2026, 3, 1), instant, None))[1] == [
        "2026-03-01",
        "2026-03-14T09:30:00-06:00",
        "",
    ]
