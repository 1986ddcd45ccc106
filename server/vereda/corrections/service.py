"""Corrections of answers and plant records. Callers commit."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from vereda.accounts.models import User
from vereda.corrections.models import Correction
from vereda.database import db
from vereda.interviews.models import Answer, Interview
from vereda.interviews.search import refresh_interview_search
from vereda.plants.models import PlantRecord
from vereda.plants.search import refresh_plant_search


def list_corrections_by_field(item: Interview | PlantRecord) -> dict[str, list[Correction]]:
    """Return each corrected field's corrections, newest first."""
    owner_id = Correction.interview_id if isinstance(item, Interview) else Correction.plant_id
    query = select(Correction).where(owner_id == item.id).order_by(Correction.corrected_at.desc())
    corrections = defaultdict(list)
    for correction in db.session.scalars(query.options(joinedload(Correction.corrected_by))):
        corrections[correction.field].append(correction)
    return dict(corrections)


def normalize_value(value: Any) -> Any:
    """Drop what a web form changes by itself: outer whitespace and the order of choices."""
    if isinstance(value, str):
        return value.replace("\r\n", "\n").strip() or None
    if isinstance(value, list):
        return sorted(value) or None
    return value


def record_change(
    item: Interview | PlantRecord, field: str, old_value: Any, new_value: Any, user: User
) -> bool:
    """Add a Correction if the values differ, and return whether they do."""
    if normalize_value(old_value) == normalize_value(new_value):
        return False
    owner = {"interview_id" if isinstance(item, Interview) else "plant_id": item.id}
    db.session.add(
        Correction(
            **owner, field=field, old_value=old_value, new_value=new_value, corrected_by=user
        )
    )
    return True


def replace_original_value(field: str, value: Any, **owner: UUID) -> None:
    """Keep a phone's `value` for a corrected field as the value before the first correction.

    The phone deletes its copy once it is confirmed. `owner` is `interview_id` or `plant_id`.
    """
    query = select(Correction).filter_by(field=field, **owner).order_by(Correction.corrected_at)
    db.session.scalars(query.limit(1)).one().old_value = value


def lock_item(item: Interview | PlantRecord) -> None:
    """Wait for any write by a phone, and keep the next one waiting until the commit."""
    db.session.refresh(item, with_for_update={"key_share": True})


def save_answer_correction(interview: Interview, question_id: str, value: Any, user: User) -> bool:
    """Set the answer to `value`, where None clears it, and return whether it changed."""
    lock_item(interview)
    answer = db.session.get(Answer, (interview.id, question_id), populate_existing=True)
    if not record_change(interview, question_id, answer.value if answer else None, value, user):
        return False
    if answer is None:
        answer = Answer(
            interview_id=interview.id, question_id=question_id, updated_at=datetime.now(UTC)
        )
        db.session.add(answer)
    answer.value = value
    refresh_interview_search(interview)
    return True


def save_plant_correction(plant: PlantRecord, values: Mapping[str, Any], user: User) -> bool:
    """Set the attributes named in `values`, and return whether any changed."""
    lock_item(plant)
    has_changed = False
    for field, value in values.items():
        if record_change(plant, field, getattr(plant, field), value, user):
            setattr(plant, field, value)
            has_changed = True
    refresh_plant_search(plant)
    return has_changed
