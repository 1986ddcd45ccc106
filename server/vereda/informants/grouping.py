"""Derives informants from interviews and assignments, without the database."""

import unicodedata
from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta, timezone
from uuid import UUID

from vereda.informants.models import InformantAssignment
from vereda.unique_names import UniqueNames


@dataclass(frozen=True, slots=True)
class InterviewSummary:
    id: UUID
    author_id: UUID
    author_name: str
    informant_code: str
    form_id: UUID
    started_at: datetime
    utc_offset_minutes: int
    is_practice: bool
    assignment: InformantAssignment | None

    @property
    def local_start_time(self) -> datetime:
        return self.started_at.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))


@dataclass(frozen=True, slots=True)
class Informant:
    # Unique in the project, also when case and spacing are ignored.
    label: str
    interviews: list[InterviewSummary]

    @property
    def id(self) -> UUID:
        return self.interviews[0].id

    @property
    def codes(self) -> list[str]:
        """The first spelling of each distinct code."""
        codes: dict[str, str] = {}
        for interview in self.interviews:
            codes.setdefault(normalize_code(interview.informant_code), interview.informant_code)
        return [code for key, code in codes.items() if key]

    @property
    def author_names(self) -> list[str]:
        return list(dict.fromkeys(interview.author_name for interview in self.interviews))

    @property
    def has_practice_interview(self) -> bool:
        return any(interview.is_practice for interview in self.interviews)


def normalize_code(code: str) -> str:
    return "".join(unicodedata.normalize("NFKC", code).casefold().split())


def get_default_key(interview: InterviewSummary) -> Hashable:
    code = normalize_code(interview.informant_code)
    return (interview.author_id, code) if code else interview.id


def get_valid_assignment(interview: InterviewSummary) -> InformantAssignment | None:
    assignment = interview.assignment
    if assignment is None:
        return None
    is_valid = normalize_code(assignment.informant_code) == normalize_code(interview.informant_code)
    return assignment if is_valid else None


def group_interviews(interviews: Sequence[InterviewSummary]) -> list[Informant]:
    """Return the informants in order of their first entry in `interviews`."""
    inherited_group_ids = {
        get_default_key(interview): assignment.group_id
        for interview in interviews
        if (assignment := get_valid_assignment(interview)) and not assignment.is_split
    }
    groups: dict[Hashable, list[InterviewSummary]] = defaultdict(list)
    for interview in interviews:
        if assignment := get_valid_assignment(interview):
            groups[assignment.group_id].append(interview)
        else:
            default_key = get_default_key(interview)
            groups[inherited_group_ids.get(default_key, default_key)].append(interview)

    labels = number_duplicates(get_base_label(group) for group in groups.values())
    return [Informant(label, group) for label, group in zip(labels, groups.values(), strict=True)]


def get_base_label(interviews: list[InterviewSummary]) -> str:
    codes = (" ".join(interview.informant_code.split()) for interview in interviews)
    return next(filter(None, codes), f"interview-{interviews[0].id.hex[:8]}")


def number_duplicates(labels: Iterable[str]) -> list[str]:
    """Number each label that repeats an earlier one, ignoring case and spacing."""
    names = UniqueNames(create_key=normalize_code)
    return [names.reserve_name(label) for label in labels]


def find_code_conflicts(informants: Iterable[Informant]) -> list[list[Informant]]:
    """Return the sets of informants that different researchers gave one code, until reviewed."""
    uses_by_code: dict[str, list[tuple[Informant, InterviewSummary]]] = defaultdict(list)
    for informant in informants:
        for interview in informant.interviews:
            if (code := normalize_code(interview.informant_code)) and not interview.is_practice:
                uses_by_code[code].append((informant, interview))

    conflicts = []
    for uses in uses_by_code.values():
        candidates = {informant.id: informant for informant, _ in uses}
        author_ids = {interview.author_id for _, interview in uses}
        reviewed_ids = {informant.id for informant, interview in uses if is_reviewed(interview)}
        if len(candidates) > 1 and len(author_ids) > 1 and reviewed_ids != candidates.keys():
            conflicts.append(list(candidates.values()))
    return conflicts


def is_reviewed(interview: InterviewSummary) -> bool:
    assignment = get_valid_assignment(interview)
    return assignment is not None and assignment.is_reviewed
