"""The user's projects."""

from flask import abort, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from vereda.console.access import create_user_blueprint, get_user
from vereda.database import db
from vereda.projects import service
from vereda.projects.team import can_create_projects, list_user_memberships
from vereda.projects.web_forms import ROLE_LABELS, ProjectNameForm

blueprint = create_user_blueprint("project_list", __name__)


@blueprint.get("/projects")
def list_projects(form: ProjectNameForm | None = None) -> str:
    return render_template(
        "projects/list.html",
        memberships=list_user_memberships(get_user()),
        can_create=can_create_projects(get_user()),
        form=form or ProjectNameForm(),
        role_labels=ROLE_LABELS,
    )


@blueprint.post("/projects")
def create_project() -> ResponseReturnValue:
    if not can_create_projects(get_user()):
        abort(403)
    form = ProjectNameForm()
    if not form.validate():
        return list_projects(form)
    project = service.create_project(form.name.data, get_user())
    db.session.commit()
    return redirect(url_for("overview.show_overview", project_id=project.id))
