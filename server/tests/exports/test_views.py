from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from tests.support.browser import build_project_path, create_browser, read_text
from tests.support.exports import build_export, list_export_files, parse_csv, queue_export
from tests.support.factories import count_rows, create_form, create_interview, create_project
from vereda.database import db
from vereda.exports.models import Export
from vereda.exports.tasks import run_export

SETTINGS = {"kind": "archive", "label_language": "en", "delimiter": ","}


@pytest.fixture
def browser(app, admin, project):
    return create_browser(app, admin)


@pytest.fixture
def broker_outage(monkeypatch):
    monkeypatch.setattr(run_export, "delay", Mock(side_effect=OperationalError))


def submit_export(browser, project, **fields):
    path = build_project_path(project, "exports")
    return browser.post(path, data=SETTINGS | fields, follow_redirects=True)


def download_export(browser, export):
    return browser.get(build_project_path(export.project, f"exports/{export.id}/file"))


def get_only_export():
    return db.session.scalars(select(Export)).one()


def test_page_says_that_there_is_nothing_to_export_without_data(browser, project):
    assert "Nothing to export yet" in read_text(browser.get(build_project_path(project, "exports")))


def test_download_is_named_after_the_project_and_form(browser, project, form, interview):
    submit_export(browser, project, kind="interviews_csv", form_id=form.id)
    export = get_only_export()

    response = download_export(browser, export)

    expected_name = f"medicinal-plants-plant-uses-{export.created_at:%Y-%m-%d}.csv"
    assert response.headers["Content-Disposition"] == f"attachment; filename={expected_name}"


def test_researcher_exports_only_what_they_sent(app, project, form, interview, researcher, admin):
    create_interview(form, admin)
    browser = create_browser(app, researcher)
    submit_export(browser, project, kind="interviews_csv", form_id=form.id)

    rows = parse_csv(download_export(browser, get_only_export()).data)

    assert [row["interview_id"] for row in rows] == [str(interview.id)]


def test_former_administrator_cannot_download_their_project_export(app, project, researcher):
    export = build_export(project, requested_by_id=researcher.id)

    assert download_export(create_browser(app, researcher), export).status_code == 404


def test_expired_export_cannot_be_downloaded(browser, project):
    export = build_export(project)
    export.expires_at = datetime.now(UTC)
    db.session.commit()

    assert download_export(browser, export).status_code == 404


def test_request_is_refused_for_a_form_of_another_project(browser, project):
    other_form = create_form(create_project())

    response = submit_export(browser, project, kind="interviews_csv", form_id=other_form.id)

    assert response.status_code == 400


@pytest.mark.parametrize("field", SETTINGS)
def test_request_is_refused_for_an_unknown_setting(browser, project, field):
    assert submit_export(browser, project, **{field: "unknown"}).status_code == 400


def test_export_waits_while_the_broker_is_down(browser, project, broker_outage):
    response = submit_export(browser, project)

    assert "will start by itself" in read_text(response)
    assert get_only_export().state == "queued"


def test_repeated_request_joins_the_unfinished_export(browser, project, broker_outage):
    submit_export(browser, project)
    submit_export(browser, project)

    assert count_rows(Export) == 1


def test_page_keeps_the_settings_of_the_last_export(browser, project, interview):
    response = submit_export(browser, project, delimiter=";")

    assert '<option selected value=";">' in response.text


def test_list_shows_the_progress_of_a_running_export(browser, project):
    queue_export(project, state="running", progress=0.42)

    assert "42%" in read_text(browser.get(build_project_path(project, "exports/list")))


def test_repeating_replaces_a_failed_export(browser, project):
    export = queue_export(project, "plants_csv", state="failed")

    browser.post(build_project_path(project, f"exports/{export.id}/repeat"))

    assert (get_only_export().kind, get_only_export().state) == ("plants_csv", "ready")


def test_deleting_an_export_removes_its_file(browser, project, storage):
    export = build_export(project)

    browser.post(build_project_path(project, f"exports/{export.id}/delete"))

    assert list_export_files(storage) == []
