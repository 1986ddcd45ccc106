from datetime import UTC, datetime

import pytest

from tests.support.browser import build_project_path, create_browser, read_text
from tests.support.factories import create_interview, create_media_file, create_plant


@pytest.fixture
def read_overview(browser, project):
    return lambda client=browser: read_text(client.get(build_project_path(project)))


def test_overview_of_an_empty_project_shows_the_empty_state(read_overview):
    assert "Publish a form and invite your researchers." in read_overview()


def test_overview_totals_what_arrived(read_overview, project, form, researcher):
    create_media_file(create_interview(form, researcher), kind="audio", duration_s=5400)
    create_media_file(create_plant(project, researcher))
    create_plant(project, researcher)

    assert "Interviews 1 Plant records 2 Photos 1 Audio 1.5 h" in read_overview()


def test_overview_counts_only_a_researcher_s_own_items(app, read_overview, form, admin, researcher):
    create_interview(form, researcher)
    create_media_file(create_interview(form, admin))

    text = read_overview(create_browser(app, researcher))

    assert "Interviews 1 Plant records 0 Photos 0" in text


def test_chart_counts_an_interview_on_the_day_of_the_phone(read_overview, form, researcher):
    started_at = datetime(2026, 3, 15, 2, tzinfo=UTC)
    create_interview(form, researcher, started_at=started_at, utc_offset_minutes=-300)

    assert "14 Mar 2026: 1 interview, 0 plant records" in read_overview()


def test_chart_ignores_a_clock_set_years_ahead(read_overview, form, researcher):
    create_interview(form, researcher)
    create_interview(form, researcher, started_at=datetime(2999, 1, 1, tzinfo=UTC))

    assert "14 Mar 2026: 1 interview" in read_overview()


def test_chart_ranks_researchers_by_interviews(read_overview, form, admin, researcher):
    for author in (researcher, admin, admin):
        create_interview(form, author)

    assert "Rosa Huamán 2 interviews 0 plant records Inés Quispe 1 interview" in read_overview()
