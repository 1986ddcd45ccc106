"""A per-process cache of published form versions, which never change."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from vereda.database import db
from vereda.forms.definition import Question, index_questions
from vereda.forms.models import FormVersion


@dataclass(frozen=True)
class PublishedForm:
    questions: dict[str, Question]
    informant_question_id: str | None


@lru_cache(maxsize=64)
def get_published_form(form_id: UUID, version: int, published_at: datetime) -> PublishedForm:
    """`published_at` distinguishes a version number that is reused after a database restore."""
    definition = db.session.get_one(FormVersion, (form_id, version)).definition
    return PublishedForm(index_questions(definition), definition["informantQuestionId"])
