"""Changes to forms. Callers commit, and lock the form's row before they change it."""

from flask_babel import force_locale, gettext
from sqlalchemy import func

from vereda.database import db
from vereda.forms.definition import MAX_TEXT_LENGTH, FormDefinition
from vereda.forms.models import Form, FormVersion
from vereda.projects.models import Project
from vereda.projects.service import increment_forms_version


def create_form(project: Project, definition: FormDefinition) -> Form:
    form = Form(project=project, draft=definition)
    db.session.add(form)
    db.session.flush()
    return form


def duplicate_form(form: Form) -> Form:
    """Copy the draft to a new, unpublished form."""
    title = {}
    for language, text in form.draft["title"].items():
        with force_locale(language):
            title[language] = gettext("%(title)s (copy)", title=text)[:MAX_TEXT_LENGTH]
    return create_form(form.project, {**form.draft, "title": title})


def save_draft(form: Form, definition: FormDefinition) -> None:
    form.draft = definition
    form.draft_revision += 1
    form.updated_at = func.now()


def publish_draft(form: Form) -> FormVersion:
    form.current_version = (form.current_version or 0) + 1
    form.updated_at = func.now()
    version = FormVersion(form=form, version=form.current_version, definition=form.draft)
    db.session.add(version)
    increment_forms_version(form.project)
    return version


def set_archived(form: Form, *, is_archived: bool) -> None:
    form.is_archived = is_archived
    increment_forms_version(form.project)
