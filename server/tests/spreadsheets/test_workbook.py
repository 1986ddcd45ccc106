from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.workbooks import build_workbook
from vereda.spreadsheets import workbook
from vereda.spreadsheets.archive_limits import MAX_UNCOMPRESSED_BYTES, MAX_XML_COST
from vereda.spreadsheets.workbook import Row, SpreadsheetError, read_workbook


def replace_sheet_xml(sheet_data, prolog="", dimension=""):
    """Return a workbook whose only sheet has the given XML."""
    xml = (
        f'{prolog}<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">'
        f"{dimension}<sheetData>{sheet_data}</sheetData></worksheet>"
    )
    stream = BytesIO()
    with (
        ZipFile(build_workbook(data=[[1]])) as source,
        ZipFile(stream, "w", ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            target.writestr(name, xml if name.endswith("sheet1.xml") else source.read(name))
    return BytesIO(stream.getvalue())


def test_keeps_row_numbers_when_it_skips_empty_rows():
    sheets = read_workbook(build_workbook(data=[["a"], [], [" "], [None, "b"]]))

    assert sheets == {"data": [Row(1, ["a"]), Row(4, ["", "b"])]}


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (7, "7"),
        (7.0, "7"),
        (0.1 + 0.2, "0.3"),
        (True, "true"),
        (date(2026, 3, 14), "2026-03-14"),
        ("  un\u0303a\u00a0de gato\u200b ", "uña de gato"),
        ("one_x000D_\ntwo_x0000_", "one\ntwo"),
    ],
)
def test_converts_a_cell_to_plain_text(value, expected_text):
    assert read_workbook(build_workbook(data=[[value]]))["data"][0].cells == [expected_text]


def test_reads_cells_outside_the_declared_dimension():
    stream = replace_sheet_xml(
        '<row r="2"><c r="B2"><v>5</v></c></row>', dimension='<dimension ref="A1"/>'
    )

    assert read_workbook(stream)["data"] == [Row(2, ["", "5"])]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The file is empty"),
        (b"type,name,label\n", "not an .xlsx workbook"),
        (build_workbook(data=[["a"]]).read()[:-200], "damaged"),
        (workbook.COMPOUND_FILE_SIGNATURE + bytes(100), ".xls file or has a password"),
        (bytes(workbook.MAX_FILE_BYTES + 1), "larger than 10 MB"),
    ],
    ids=["empty", "csv", "truncated", "xls", "oversized"],
)
def test_names_the_cause_when_a_file_is_unreadable(content, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        read_workbook(BytesIO(content))


@pytest.mark.parametrize(
    "sheet_data",
    [
        " " * MAX_UNCOMPRESSED_BYTES,
        '<row r="2000000000"><c><v>1</v></c></row>',
        "".join(f'<row r="{n}"><c r="XFD{n}"/></row>' for n in range(1, 700)),
        "<row><c/></row>" * MAX_XML_COST,
        f"<row>{'<c/>' * (MAX_XML_COST // 2)}</row>",
        '<mergeCell ref="A1:B2"/>' * (MAX_XML_COST // 2),
        f'<row><c t="str"><v>{"a" * workbook.MAX_CONTENT_SIZE}</v></c></row>',
    ],
    ids=[
        "uncompressed size",
        "row number",
        "cell count",
        "element count",
        "row width",
        "formatting",
        "text length",
    ],
)
def test_refuses_a_small_file_that_expands_past_a_limit(sheet_data):
    with pytest.raises(SpreadsheetError, match="too much data"):
        read_workbook(replace_sheet_xml(sheet_data))


def test_refuses_xml_entity_declarations():
    stream = replace_sheet_xml(
        '<row r="1"><c t="str"><v>&word;</v></c></row>',
        prolog='<!DOCTYPE worksheet [<!ENTITY word "leaf">]>',
    )

    with pytest.raises(SpreadsheetError, match="damaged"):
        read_workbook(stream)
