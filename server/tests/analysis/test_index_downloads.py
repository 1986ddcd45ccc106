from io import BytesIO
from xml.etree import ElementTree

import pytest
from openpyxl import load_workbook

from tests.support.analysis import create_citation, read_csv_rows

pytestmark = pytest.mark.usefixtures("interviews")


def read_svg_texts(response):
    return [
        element.text for element in ElementTree.fromstring(response.data).iterfind(".//{*}text")
    ]


def test_results_csv_holds_the_requested_table(pages):
    assert read_csv_rows(pages.get("indices/results.csv", table="consensus"))[:3] == [
        ["use_category", "Nur", "Nt", "ICF"],
        ["Medicines", "4", "2", "0.6666666667"],
        ["Food", "1", "1", ""],
    ]


def test_results_workbook_holds_every_table_and_the_method(pages):
    workbook = load_workbook(BytesIO(pages.get("indices/results.xlsx").data))

    assert workbook.sheetnames == ["species", "fidelity", "consensus", "method"]
    assert list(workbook["method"].values)[1][:3] == ("N", "Informants", 4)


def test_use_table_has_a_row_of_zeros_for_an_informant_who_cited_nothing(pages):
    rows = read_csv_rows(pages.get("indices/use-table.csv"))

    assert [row[:3] for row in rows] == [
        ["informant", "sp_name", "Food"],
        ["A", "Piper auritum", "1"],
        ["A", "Ruta chalepensis", "0"],
        ["B", "Piper auritum", "0"],
        ["C", "Piper auritum", "0"],
        ["D", "Piper auritum", "0"],
    ]


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_command_prints_the_results_of_the_page_for_its_use_table(app, pages, tmp_path, extension):
    path = tmp_path / "uses"
    path.write_bytes(pages.get(f"indices/use-table.{extension}").data)

    output = app.test_cli_runner().invoke(args=["indices", "compute", str(path)]).output

    expected_rows = read_csv_rows(pages.get("indices/results.csv"))
    assert [line.split(",") for line in output.splitlines()] == expected_rows


def test_bar_chart_ranks_by_the_sorted_index(pages):
    assert read_svg_texts(pages.get("indices/ranking.svg", sort="RFC")) == [
        "Relative frequency of citation (RFC), N = 4",
        *("Piper auritum", "0.750", "Ruta chalepensis", "0.250"),
    ]


def test_heat_map_csv_counts_reports_by_species_and_category(pages):
    assert read_csv_rows(pages.get("indices/heat-map.csv")) == [
        ["sp_name", "Food", "Medicines"],
        ["Piper auritum", "1", "3"],
        ["Ruta chalepensis", "0", "1"],
    ]


@pytest.mark.parametrize("path", ["indices/ranking.svg", "indices/heat-map.svg"])
def test_chart_keeps_markup_in_a_name_as_text(pages, interviews, path):
    create_citation(interviews["D"], "<b>Inga</b> & sp.", "food")

    assert "<b>Inga</b> & sp." in read_svg_texts(pages.get(path))
