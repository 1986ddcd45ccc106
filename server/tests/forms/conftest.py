import pytest

from tests.support.browser import build_project_path, create_browser


@pytest.fixture
def forms_url(project):
    return build_project_path(project, "forms")


@pytest.fixture
def form_url(forms_url, form):
    return f"{forms_url}/{form.id}"


@pytest.fixture
def admin_client(app, admin):
    return create_browser(app, admin)
