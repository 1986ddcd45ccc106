from types import SimpleNamespace

import pytest

from tests.support import factories


@pytest.fixture
def study(project, form, admin, researcher):
    """A project with one of everything, and the visitors of the access table."""
    author = factories.create_member(project)
    outsider = factories.create_user()
    interview = factories.create_interview(form, author, {"code": "INF-001"})
    plant = factories.create_plant(project, author, interview_id=interview.id)
    return SimpleNamespace(
        project=project,
        other_project=factories.create_project(outsider),
        form=form,
        interview=interview,
        plant=plant,
        users={"outsider": outsider, "researcher": researcher, "author": author, "admin": admin},
        ids={
            "project_id": project.id,
            "form_id": form.id,
            "interview_id": interview.id,
            "plant_id": plant.id,
            "media_id": factories.create_media_file(plant).id,
            "user_id": author.id,
        },
    )
