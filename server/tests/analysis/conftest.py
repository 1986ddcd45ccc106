import pytest

from tests.support.analysis import create_citation
from tests.support.browser import build_project_path, create_browser
from tests.support.factories import create_interview


class ProjectPages:
    """Requests the pages of a project by their path under it, and follows redirects."""

    def __init__(self, client, project):
        self.client = client
        self.root_path = build_project_path(project)

    def get(self, path, **query):
        return self.client.get(self.root_path + path, query_string=query)

    def post(self, path, **data):
        url = path if path.startswith("/") else self.root_path + path
        return self.client.post(url, data=data, follow_redirects=True)


@pytest.fixture
def pages(app, admin, project):
    return ProjectPages(create_browser(app, admin), project)


@pytest.fixture
def interviews(form, researcher):
    """The worked example, by informant code. D cited nothing.

    A: Piper (food, medicines), Ruta (medicines). B: Piper (medicines). C: Piper (medicines).
    """
    by_code = {code: create_interview(form, researcher, {"code": code}) for code in "ABCD"}
    create_citation(by_code["A"], "Piper auritum", "food", "medicines")
    create_citation(by_code["A"], "Ruta chalepensis", "medicines")
    create_citation(by_code["B"], "Piper auritum", "medicines")
    create_citation(by_code["C"], "Piper auritum", "medicines")
    return by_code
