import pytest

from tests.support.browser import create_browser


@pytest.fixture
def browser(app, admin, project):
    """A client signed in as the project's administrator."""
    return create_browser(app, admin)
