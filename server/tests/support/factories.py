"""Committed rows for tests. Keyword arguments override column values."""

import io
from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import func, select

from vereda.accounts import service as accounts_service
from vereda.database import db
from vereda.forms.models import Form, FormVersion
from vereda.forms.schemas import FormDefinitionSchema
from vereda.interviews.models import Answer, Interview
from vereda.interviews.search import refresh_interview_search
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.plants.search import refresh_plant_search
from vereda.projects import service as projects_service
from vereda.projects.models import Membership
from vereda.storage.base import get_storage

PASSWORD = "a password for tests"
CAPTURED_AT = datetime(2026, 3, 14, 15, 30, tzinfo=UTC)
PLANT_PARTS = [{"id": part, "label": {"en": part.title()}} for part in ("leaf", "bark", "root")]
QUESTIONS = [
    {"id": "code", "type": "text", "label": {"en": "Informant code"}},
    {"id": "age", "type": "number", "label": {"en": "Age"}, "minimum": 0, "maximum": 120},
    {"id": "main_part", "type": "single", "label": {"en": "Main part"}, "options": PLANT_PARTS},
    {"id": "parts", "type": "multi", "label": {"en": "Parts used"}, "options": PLANT_PARTS},
    {"id": "last_use", "type": "date", "label": {"en": "Last use"}},
    {"id": "is_healer", "type": "bool", "label": {"en": "Healer"}},
    {"id": "remarks", "type": "text", "label": {"en": "Remarks"}},
]


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_user(email=None, display_name="Tiago Souza", password=PASSWORD, **columns):
    email = email or f"{uuid4().hex[:12]}@example.org"
    user = accounts_service.create_user(email, display_name, password)
    for name, value in columns.items():
        setattr(user, name, value)
    return save_row(user)


def create_project(admin=None, name="Medicinal plants"):
    return save_row(projects_service.create_project(name, admin or create_user()))


def create_member(project, role="researcher", **user_columns):
    user = create_user(**user_columns)
    save_row(Membership(project_id=project.id, user_id=user.id, role=role))
    return user


def build_definition(questions=QUESTIONS, **fields):
    """Return a definition with defaults filled in. A question `code` is the informant code."""
    has_code = any(question["id"] == "code" for question in questions)
    return FormDefinitionSchema().load(
        {
            "title": {"en": "Plant uses"},
            "informantQuestionId": "code" if has_code else None,
            "questions": questions,
            **fields,
        }
    )


def create_form(project, definition=None, **columns):
    """Create a form whose version 1 is published."""
    definition = definition or build_definition()
    form = save_row(Form(project_id=project.id, draft=definition, **columns))
    publish_version(form, definition)
    return form


def publish_version(form, definition):
    form.draft = definition
    form.current_version = (form.current_version or 0) + 1
    projects_service.increment_forms_version(form.project)
    return save_row(FormVersion(form=form, version=form.current_version, definition=definition))


def create_interview(form, author, answers=None, **columns):
    """Create an interview; `answers` maps question ids to values."""
    defaults = {
        "project_id": form.project_id,
        "form_id": form.id,
        "form_version": form.current_version,
        "author_id": author.id,
        "started_at": CAPTURED_AT,
        "updated_at": CAPTURED_AT,
    }
    interview = save_row(Interview(**defaults | columns))
    db.session.add_all(
        Answer(interview_id=interview.id, question_id=key, value=value, updated_at=CAPTURED_AT)
        for key, value in (answers or {}).items()
    )
    refresh_interview_search(interview)
    return save_row(interview)


def create_plant(project, author, **columns):
    defaults = {
        "project_id": project.id,
        "author_id": author.id,
        "local_name": "uña de gato",
        "created_at": CAPTURED_AT,
    }
    plant = save_row(PlantRecord(**defaults | columns))
    refresh_plant_search(plant)
    return save_row(plant)


def create_media_file(owner, content=b"content", kind="photo", **columns):
    """Store `content` as the unprocessed original of a file of an interview or plant record."""
    defaults = {
        "project_id": owner.project_id,
        "author_id": owner.author_id,
        "interview_id" if isinstance(owner, Interview) else "plant_id": owner.id,
        "kind": kind,
        "mime": "image/jpeg" if kind == "photo" else "audio/wav",
        "size": len(content),
        "encrypted_size": len(content) + 32,
        "created_at": CAPTURED_AT,
    }
    media_file = save_row(MediaFile(**defaults | columns))
    get_storage().write_object(media_file.original_key, io.BytesIO(content), media_file.mime)
    return media_file


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))
