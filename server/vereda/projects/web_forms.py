"""The forms of the project and team pages."""

from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import EmailField, RadioField, StringField
from wtforms.validators import ValidationError

from vereda.accounts.service import normalize_email
from vereda.accounts.web_forms import create_email_field
from vereda.console.access import get_project
from vereda.console.inputs import MAX_NAME_LENGTH, REQUIRED, build_choices, clean_text, limit_length
from vereda.projects.team import list_members

ROLE_LABELS = {"researcher": lazy_gettext("Researcher"), "admin": lazy_gettext("Administrator")}


class ProjectNameForm(FlaskForm):
    name = StringField(
        lazy_gettext("Project name"),
        [REQUIRED, limit_length(MAX_NAME_LENGTH)],
        filters=[clean_text],
    )


class RoleForm(FlaskForm):
    role = RadioField(
        lazy_gettext("Role"),
        choices=build_choices(ROLE_LABELS),
        default="researcher",
        description=lazy_gettext(
            "Researchers see only what they sent. "
            "Administrators see everything, and manage forms and the team."
        ),
    )


class InvitationForm(RoleForm):
    email = create_email_field()

    def validate_email(self, field: EmailField) -> None:
        member_emails = {membership.user.email for membership in list_members(get_project())}
        if normalize_email(field.data or "") in member_emails:
            raise ValidationError(gettext("This person is already in the project."))
