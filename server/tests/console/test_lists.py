import re
from datetime import timedelta
from html import unescape

import pytest

from tests.support.browser import build_project_path, create_browser, read_text, record_queries
from tests.support.factories import (
    CAPTURED_AT,
    create_form,
    create_interview,
    create_media_file,
    create_plant,
)
from vereda.console import pagination


@pytest.fixture
def path(project):
    return build_project_path(project, "interviews")


@pytest.fixture
def five_interviews(form, researcher, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    for number in range(1, 6):
        received_at = CAPTURED_AT + timedelta(seconds=number)
        create_interview(form, researcher, {"code": f"INF-{number}"}, received_at=received_at)


def list_titles(response):
    return re.findall(r'class="row-link[^>]+>([^<]+)<', response.text)


def find_page_link(response, relation):
    match = re.search(rf'rel="{relation}"\s+href="([^"]+)"', response.text)
    return match and unescape(match[1])


def read_all_pages(browser, url):
    pages = []
    while url:
        response = browser.get(url)
        pages.append(list_titles(response))
        url = find_page_link(response, "next")
    return pages


@pytest.mark.usefixtures("five_interviews")
def test_next_links_visit_every_interview_newest_first(browser, path):
    assert read_all_pages(browser, path) == [["INF-5", "INF-4"], ["INF-3", "INF-2"], ["INF-1"]]


@pytest.mark.usefixtures("five_interviews")
def test_previous_link_returns_to_the_first_page(browser, path):
    second_page = browser.get(find_page_link(browser.get(path), "next"))

    response = browser.get(find_page_link(second_page, "prev"))

    assert list_titles(response) == ["INF-5", "INF-4"]
    assert find_page_link(response, "prev") is None


def test_pages_lose_no_interview_received_in_the_same_instant(
    browser, path, form, researcher, monkeypatch
):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 1)
    for code in "ABC":
        create_interview(form, researcher, {"code": code}, received_at=CAPTURED_AT)

    assert sorted(read_all_pages(browser, path)) == [["A"], ["B"], ["C"]]


@pytest.mark.usefixtures("five_interviews")
@pytest.mark.parametrize("name", ["before", "after", "form", "researcher"])
def test_list_ignores_a_malformed_parameter(browser, path, name):
    assert list_titles(browser.get(path, query_string={name: "x_y"})) == ["INF-5", "INF-4"]


@pytest.mark.parametrize("search", ["UNA gato", "gato uña", "inf-1", "50%", "ga\x00to"])
def test_search_matches_words_in_any_order_case_and_accent(browser, path, form, researcher, search):
    create_interview(form, researcher, {"code": "INF-1", "remarks": "Uña de gato al 50%"})
    create_interview(form, researcher, {"code": "INF-2", "remarks": "Una ruda por 500"})

    assert list_titles(browser.get(path, query_string={"search": search})) == ["INF-1"]


def test_search_finds_a_plant_by_its_permit(browser, project, researcher):
    create_plant(project, researcher, local_name="ruda", permit_number="007-2024")
    create_plant(project, researcher)

    assert list_titles(browser.get(build_project_path(project, "plants?search=007"))) == ["ruda"]


def test_search_without_a_match_shows_the_empty_state(browser, path):
    assert "Nothing matches" in read_text(browser.get(f"{path}?search=ceiba"))


def test_filters_keep_one_form_and_one_researcher(browser, path, project, form, admin, researcher):
    create_interview(form, researcher, {"code": "match"})
    create_interview(form, admin, {"code": "other author"})
    create_interview(create_form(project), researcher, {"code": "other form"})

    response = browser.get(path, query_string={"form": form.id, "researcher": researcher.id})

    assert list_titles(response) == ["match"]


def test_researcher_sees_only_their_own_interviews(app, path, form, admin, researcher):
    create_interview(form, researcher, {"code": "own"})
    create_interview(form, admin, {"code": "other"})

    assert list_titles(create_browser(app, researcher).get(path)) == ["own"]


def test_list_of_uncategorized_plants_includes_those_with_only_removed_categories(
    browser, project, researcher
):
    removed, active, *_ = project.use_categories
    removed.is_archived = True
    create_plant(project, researcher, local_name="Sauco", use_category_ids=[removed.id])
    create_plant(project, researcher, local_name="Ruda", use_category_ids=[removed.id, active.id])

    text = read_text(browser.get(build_project_path(project, "plants?missing=category")))

    assert "Sauco" in text
    assert "Ruda" not in text


@pytest.mark.parametrize("page", ["", "interviews", "plants", "interviews/{id}"])
def test_query_count_does_not_grow_with_the_data(browser, project, form, researcher, page):
    first_interview = create_interview(form, researcher)
    page_path = build_project_path(project, page.format(id=first_interview.id))

    def add_data_and_count_queries(item_count):
        for _ in range(item_count):
            for interview in (first_interview, create_interview(form, researcher, {"age": 40})):
                create_media_file(interview)
                create_media_file(create_plant(project, researcher, interview_id=interview.id))
        with record_queries() as statements:
            assert browser.get(page_path).status_code == 200
        return len(statements)

    assert add_data_and_count_queries(1) == add_data_and_count_queries(4)
