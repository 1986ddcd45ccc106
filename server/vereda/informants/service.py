"""Loading, merging and splitting of informants. Callers commit."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from vereda.accounts.models import User
from vereda.database import db
from vereda.informants.grouping import (
    Informant,
    InterviewSummary,
    get_default_key,
    get_valid_assignment,
    group_interviews,
    is_reviewed,
)
from vereda.informants.models import InformantAssignment
from vereda.interviews.models import Interview


def load_informants(project_id: UUID) -> list[Informant]:
    """Return every informant of the project, in order of receipt, with one query."""
    query = (
        select(
            Interview.id,
            Interview.author_id,
            User.display_name,
            Interview.informant_code,
            Interview.form_id,
            Interview.started_at,
            Interview.utc_offset_minutes,
            Interview.is_practice,
            InformantAssignment,
        )
        .join(Interview.author)
        .outerjoin(InformantAssignment)
        .where(Interview.project_id == project_id)
        .order_by(Interview.received_at, Interview.id)
    )
    return group_interviews([InterviewSummary(*row) for row in db.session.execute(query)])


def load_informant_labels(project_id: UUID) -> dict[UUID, str]:
    """Return the label of each interview's informant, by interview id."""
    return {
        interview.id: informant.label
        for informant in load_informants(project_id)
        for interview in informant.interviews
    }


def merge_informants(informants: Iterable[Informant]) -> None:
    interviews = [item for informant in informants for item in informant.interviews]
    assign_to_new_group(interviews, {})


def split_interview(informant: Informant, interview_id: UUID) -> None:
    """Make the interview an informant of its own, and keep the others together."""
    remaining = [item for item in informant.interviews if item.id != interview_id]
    [interview] = [item for item in informant.interviews if item.id == interview_id]
    if not remaining:
        return
    changes = {"is_reviewed": True}
    assign_to_new_group(remaining, changes)
    if get_default_key(interview) in map(get_default_key, remaining):
        changes["is_split"] = True
    assign_to_new_group([interview], changes)


def detach_interview(interview: Interview) -> list[InterviewSummary]:
    """Return the informant's other interviews, which stay together once `interview` is deleted.

    Some of them may belong to the informant only through the assignment of `interview`.
    """
    for informant in load_informants(interview.project_id):
        remaining = [item for item in informant.interviews if item.id != interview.id]
        if len(remaining) < len(informant.interviews):
            if remaining and any(map(get_valid_assignment, informant.interviews)):
                assign_to_new_group(remaining, {})
            return remaining
    return []


def confirm_distinct(informants: Iterable[Informant]) -> None:
    for informant in informants:
        assign_to_new_group(informant.interviews, {"is_reviewed": True})


def assign_to_new_group(interviews: list[InterviewSummary], changes: dict[str, bool]) -> None:
    """Replace the assignments of `interviews`. Flags that are not in `changes` are kept."""
    group_id = uuid4()
    rows = []
    for interview in interviews:
        assignment = get_valid_assignment(interview)
        row = {
            "interview_id": interview.id,
            "group_id": group_id,
            "informant_code": interview.informant_code,
            "is_split": assignment is not None and assignment.is_split,
            "is_reviewed": is_reviewed(interview),
        }
        rows.append(row | changes)
    statement = insert(InformantAssignment)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["interview_id"], set_=statement.excluded),
        rows,
    )
