import re

import pytest

from tests.support.browser import build_project_path, create_browser, read_text
from vereda.console.subjects import PACKAGE_DIRECTORY
from vereda.overview import views as overview_views

ICON_USE_PATTERN = r'\b(?:icon|fact)\(\s*"([\w-]+)"|icon_name="([\w-]+)"|"([\w-]+-outline)"'


def test_sprite_has_every_icon_that_templates_name():
    sprite = (PACKAGE_DIRECTORY / "console/static/images/icons.svg").read_text()
    templates = "".join(
        path.read_text() for path in PACKAGE_DIRECTORY.glob("*/templates/**/*.html")
    )
    names = {"".join(groups) for groups in re.findall(ICON_USE_PATTERN, templates)}

    assert names
    assert names - set(re.findall(r'id="([\w-]+)"', sprite)) == set()


def test_sidebar_of_a_researcher_omits_the_administrators_pages(app, project, researcher):
    text = read_text(create_browser(app, researcher).get(build_project_path(project)))

    assert "Overview Interviews Plant records" in text
    assert "Team" not in text


@pytest.mark.parametrize(
    ("accepted_languages", "expected_text"),
    [("es-MX,en;q=0.5", "Contraseña"), ("pt-BR", "Senha"), ("de", "Password")],
)
def test_page_follows_the_language_of_the_browser(client, accepted_languages, expected_text):
    response = client.get("/console/sign-in", headers={"Accept-Language": accepted_languages})

    assert expected_text in read_text(response)


def test_chosen_language_persists_across_requests(client):
    client.get("/console/sign-in?language=pt")

    assert "Redefina sua senha" in read_text(client.get("/console/forgot-password"))


def test_unknown_url_gets_the_error_page(client):
    response = client.get("/console/missing")

    assert response.status_code == 404
    assert "Page not found" in read_text(response)


def test_failure_gets_the_error_page_without_details(app, browser, project, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(overview_views, "sum_media", lambda: 1 / 0)

    response = browser.get(build_project_path(project))

    assert response.status_code == 500
    assert "The data already received is safe." in read_text(response)
