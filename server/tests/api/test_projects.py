from tests.support import factories
from vereda.forms.models import Form


def test_list_has_only_the_projects_of_the_user(phone, project, form):
    factories.create_project(name="Another team")

    [listed] = phone.get("/projects").json

    expected = {"id": str(project.id), "name": project.name, "role": "researcher"}
    assert listed.items() >= {**expected, "formsVersion": 1}.items()


def test_new_project_lists_the_standard_use_categories(phone):
    categories = phone.get("/projects").json[0]["useCategories"]

    assert len(categories) == 13
    assert categories[0] == {
        "id": "food",
        "label": {"es": "Alimento", "en": "Food", "pt": "Alimento"},
    }


def test_forms_list_has_the_current_version(phone, project, form):
    definition = factories.build_definition(title={"pt": "Usos"})
    factories.publish_version(form, definition)

    forms = phone.get(f"/projects/{project.id}/forms").json

    assert forms == [{"id": str(form.id), "projectId": str(project.id), "version": 2, **definition}]


def test_forms_list_omits_archived_and_unpublished_forms(phone, project):
    factories.create_form(project, is_archived=True)
    factories.save_row(Form(project=project, draft=factories.build_definition()))

    assert phone.get(f"/projects/{project.id}/forms").json == []
