import pytest
from sqlalchemy import select

from tests.support.factories import QUESTIONS, build_definition, save_row
from vereda.database import db
from vereda.forms.models import Form


def list_unpublished_forms():
    return db.session.scalars(select(Form).where(Form.current_version.is_(None))).all()


@pytest.fixture
def edited_form(form):
    form.draft = build_definition(QUESTIONS[:2])
    return save_row(form)


def test_creating_a_form_opens_an_empty_draft(admin_client, forms_url):
    response = admin_client.post(forms_url, follow_redirects=True)

    [form] = list_unpublished_forms()
    assert response.request.path == f"{forms_url}/{form.id}"
    assert form.draft["questions"] == []


def test_list_marks_a_draft_that_differs_from_its_version(admin_client, forms_url, edited_form):
    assert "Unpublished changes" in admin_client.get(forms_url).text


def test_list_does_not_mark_a_draft_that_equals_its_version(admin_client, forms_url, form):
    page = admin_client.get(forms_url).text

    assert "Version 1 on phones" in page
    assert "Unpublished changes" not in page


def test_duplicating_makes_an_unpublished_copy(admin_client, form_url, form):
    admin_client.post(f"{form_url}/duplicate")

    [copy] = list_unpublished_forms()
    assert copy.draft == form.draft | {"title": {"en": "Plant uses (copy)"}}


@pytest.mark.parametrize(("action", "is_archived"), [("archive", True), ("unarchive", False)])
def test_changing_the_archived_state_increments_the_forms_version(
    admin_client, form_url, form, project, action, is_archived
):
    form.is_archived = not is_archived
    save_row(form)
    initial_forms_version = project.forms_version

    admin_client.post(f"{form_url}/{action}")

    assert (form.is_archived, project.forms_version) == (is_archived, initial_forms_version + 1)


def test_discarding_returns_the_draft_to_the_published_version(admin_client, form_url, edited_form):
    admin_client.post(f"{form_url}/discard")

    assert edited_form.draft == build_definition()


def test_discarding_deletes_a_form_that_was_never_published(admin_client, forms_url, project):
    form = save_row(Form(project_id=project.id, draft=build_definition()))

    admin_client.post(f"{forms_url}/{form.id}/discard")

    assert list_unpublished_forms() == []
