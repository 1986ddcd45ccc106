from io import BytesIO

import pytest
from sqlalchemy import select

from tests.support.workbooks import build_row, build_xlsform
from vereda.database import db
from vereda.forms.models import Form


def build_upload():
    rows = [build_row("text", "code"), build_row("geopoint", "site")]
    return {"file": (build_xlsform(rows), "survey.xlsx")}


def list_forms():
    return db.session.scalars(select(Form)).all()


def test_report_lists_omitted_rows_and_saves_nothing(admin_client, forms_url):
    page = admin_client.post(f"{forms_url}/import/report", data=build_upload()).text

    assert "1 question to import" in page
    assert "survey · 3" in page
    assert list_forms() == []


def test_report_is_in_the_language_of_the_page(admin_client, forms_url):
    page = admin_client.post(f"{forms_url}/import/report?language=pt", data=build_upload()).text

    assert "Pergunta de localização" in page


def test_importing_creates_an_unpublished_draft(admin_client, forms_url):
    admin_client.post(f"{forms_url}/import", data=build_upload())

    [form] = list_forms()
    assert form.current_version is None
    assert [question["id"] for question in form.draft["questions"]] == ["code"]


@pytest.mark.parametrize("path", ["import", "import/report"])
def test_uploading_another_kind_of_file_names_the_cause(admin_client, forms_url, path):
    upload = {"file": (BytesIO(b"type,name"), "survey.csv")}

    page = admin_client.post(f"{forms_url}/{path}", data=upload, follow_redirects=True).text

    assert "not an .xlsx workbook" in page
    assert list_forms() == []
