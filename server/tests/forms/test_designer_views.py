import pytest

from tests.support.factories import (
    QUESTIONS,
    build_definition,
    create_form,
    create_project,
    publish_version,
)
from vereda.forms.definition import MAX_DEFINITION_BYTES
from vereda.forms.queries import list_deleted_questions

SHORTER_DEFINITION = build_definition(QUESTIONS[:-1])


@pytest.fixture
def save_draft(admin_client, form_url):
    def put_draft(definition, revision=0):
        return admin_client.put(
            f"{form_url}/draft", json={"revision": revision, "definition": definition}
        )

    return put_draft


def test_saving_changes_the_draft_and_not_the_published_version(save_draft, form):
    response = save_draft(SHORTER_DEFINITION)

    assert response.json == {"revision": 1}
    assert form.draft == SHORTER_DEFINITION
    assert form.versions[0].definition == build_definition()


def test_saving_from_a_stale_revision_is_a_conflict(save_draft, form):
    save_draft(SHORTER_DEFINITION)

    response = save_draft(build_definition(title={"en": "From another tab"}))

    assert (response.status_code, response.json) == (409, {"revision": 1})
    assert form.draft == SHORTER_DEFINITION


def test_repeating_a_save_whose_response_was_lost_succeeds(save_draft):
    save_draft(SHORTER_DEFINITION)

    response = save_draft(SHORTER_DEFINITION)

    assert (response.status_code, response.json) == (200, {"revision": 1})


@pytest.mark.parametrize("definition", [None, [], {"title": {}, "questions": [None]}])
def test_saving_a_malformed_definition_is_refused(save_draft, definition):
    assert save_draft(definition).status_code == 422


def test_saving_an_oversized_definition_is_refused(save_draft):
    assert save_draft({"title": {"en": "a" * MAX_DEFINITION_BYTES}}).status_code == 413


def test_publishing_adds_a_version_and_increments_the_forms_version(
    admin_client, save_draft, form_url, form, project
):
    initial_forms_version = project.forms_version
    save_draft(SHORTER_DEFINITION)

    admin_client.post(f"{form_url}/publish", data={"revision": 1})

    assert [item.definition for item in form.versions] == [build_definition(), SHORTER_DEFINITION]
    assert (form.current_version, project.forms_version) == (2, initial_forms_version + 1)


@pytest.mark.parametrize(
    ("definition", "reviewed_revision"),
    [(SHORTER_DEFINITION, 0), (build_definition(title={}), 1), (build_definition(), 0)],
    ids=["changed since the review", "incomplete", "unchanged"],
)
def test_publishing_adds_no_version(
    admin_client, save_draft, form_url, form, definition, reviewed_revision
):
    save_draft(definition)

    admin_client.post(f"{form_url}/publish", data={"revision": reviewed_revision})

    assert form.current_version == 1


def test_review_names_the_questions_whose_answers_will_be_refused(
    admin_client, save_draft, form_url
):
    save_draft(SHORTER_DEFINITION)

    page = admin_client.get(f"{form_url}/publish").text

    assert "Remarks" in page.partition("will be refused")[2]


def test_deleted_questions_come_from_the_last_version_that_had_them(form):
    renamed_code = QUESTIONS[0] | {"label": {"en": "Renamed"}}
    publish_version(form, build_definition([renamed_code, *QUESTIONS[1:]]))
    publish_version(form, build_definition(QUESTIONS[1:]))

    [entry] = list_deleted_questions(form)

    assert entry["question"]["label"] == {"en": "Renamed"}
    assert (entry["index"], entry["isInformantCode"]) == (0, True)


def test_designer_escapes_markup_in_labels(admin_client, save_draft, form_url):
    save_draft(build_definition(title={"en": "</script><b>Uses"}))

    assert "<b>" not in admin_client.get(form_url).text


def test_designer_does_not_open_a_form_of_another_project(admin_client, forms_url):
    other_form = create_form(create_project())

    assert admin_client.get(f"{forms_url}/{other_form.id}").status_code == 404
