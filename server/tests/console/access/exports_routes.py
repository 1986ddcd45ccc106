from tests.console.access.table import (
    ALLOWED,
    AUTHOR_AND_ADMINS,
    MEMBERS,
    SIGN_IN,
    Route,
    create_policy,
)
from tests.support.exports import build_export

HIDDEN_FROM_RESEARCHERS = create_policy(SIGN_IN, 404, 404, 404, ALLOWED)


def create_author_export(study):
    return {"export_id": build_export(study.project, author_id=study.users["author"].id).id}


def create_project_export(study):
    return {"export_id": build_export(study.project).id}


ROUTES = [
    Route("exports.show_exports", "GET", MEMBERS),
    Route("exports.list_exports", "GET", MEMBERS),
    Route("exports.create_export", "POST", MEMBERS),
    Route("exports.send_export", "GET", AUTHOR_AND_ADMINS, create_author_export),
    Route("exports.repeat_export", "POST", AUTHOR_AND_ADMINS, create_author_export),
    Route("exports.delete_export", "POST", HIDDEN_FROM_RESEARCHERS, create_project_export),
]
