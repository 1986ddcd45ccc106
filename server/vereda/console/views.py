"""The start page."""

from flask import redirect, url_for
from werkzeug import Response

from vereda.console.access import create_user_blueprint, get_user
from vereda.projects.team import list_user_memberships

blueprint = create_user_blueprint("console", __name__, url_prefix="")


@blueprint.get("/")
@blueprint.get("/console/")
def show_home() -> Response:
    memberships = list_user_memberships(get_user())
    if len(memberships) == 1:
        return redirect(url_for("overview.show_overview", project_id=memberships[0].project_id))
    return redirect(url_for("project_list.list_projects"))
