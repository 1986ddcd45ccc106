import pytest


@pytest.fixture
def forms_url(project):
    return f"/console/projects/{project.id}/forms"


@pytest.fixture
def form_url(forms_url, form):
    return f"{forms_url}/{form.id}"


@pytest.fixture
def admin_client(client, admin):
    with client.session_transaction() as session:
        session["_user_id"] = admin.get_id()
    return client
