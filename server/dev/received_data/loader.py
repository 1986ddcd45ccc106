"""Fills a project that has two published forms with four weeks of fieldwork."""

from datetime import datetime, timedelta, timezone
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.received_data.answers import invent_answers
from dev.received_data.catalog import DEMO_PLANTS
from dev.received_data.media import add_photo, add_recording
from dev.received_data.plants import add_cited_plants
from vereda.accounts.models import User
from vereda.corrections.service import save_answer_correction
from vereda.database import db
from vereda.forms.models import Form
from vereda.interviews.models import Answer, Interview
from vereda.interviews.search import refresh_interview_search
from vereda.projects.models import Project

INFORMANT_COUNT = 25
GARDEN_INFORMANT_NUMBERS = (6, 15, 22)
RECORDING_DURATIONS_S = {14: 96, 23: 48, 25: 71}
PENDING_MEDIA_INFORMANT_NUMBER = 24
CORRECTED_INFORMANT_NUMBER = 14
UTC_OFFSET = timedelta(hours=-6)


def create_interview(form: Form, author: User, number: int, random: Random) -> Interview:
    days_ago = 1 + (INFORMANT_COUNT - number) // 2 * 2 + (INFORMANT_COUNT - number) // 8
    started_at = datetime.now(timezone(UTC_OFFSET)).replace(
        hour=random.randint(8, 16), minute=random.randint(0, 59)
    ) - timedelta(days=days_ago)
    interview = Interview(
        project=form.project,
        author=author,
        published_form=form.versions[-1],
        started_at=started_at,
        updated_at=started_at + timedelta(minutes=45),
        received_at=started_at.replace(hour=19, minute=number),
        utc_offset_minutes=UTC_OFFSET // timedelta(minutes=1),
        lat=17.32 + random.uniform(-0.04, 0.04),
        lon=-96.47 + random.uniform(-0.04, 0.04),
        accuracy_m=random.randint(4, 18),
    )
    db.session.add(interview)
    db.session.flush()
    values = invent_answers(form.draft, f"INF-{number:03}", started_at.date(), random)
    db.session.add_all(
        Answer(interview_id=interview.id, question_id=key, value=value, updated_at=started_at)
        for key, value in values.items()
    )
    refresh_interview_search(interview)
    return interview


def add_interview_media(interview: Interview, duration_s: int) -> None:
    recording = add_recording(interview, duration_s, interview.started_at)
    questions = interview.published_form.definition["questions"]
    question_ids = [question["id"] for question in questions]
    for answer in interview.answers:
        answer.recording_id = recording.id
        position = question_ids.index(answer.question_id) + 0.5
        answer.recording_offset_s = duration_s * position / len(questions)
    for demo_plant in DEMO_PLANTS[-3::2]:
        add_photo(
            interview, demo_plant.appearance, demo_plant.scientific_name, interview.started_at
        )


def load_received_data(project: Project) -> None:
    """The caller commits."""
    random = Random(project.name)
    admin, *researchers = [membership.user for membership in project.memberships]
    forms = select(Form).filter_by(project_id=project.id).order_by(Form.created_at)
    medicinal_form, garden_form = db.session.scalars(forms)

    for number in range(1, INFORMANT_COUNT + 1):
        author = researchers[0] if number % 5 in (0, 2, 4) else researchers[1]
        interview = create_interview(medicinal_form, author, number, random)
        add_cited_plants(
            interview, random, has_photos=number in RECORDING_DURATIONS_S or number > 19
        )
        if number in RECORDING_DURATIONS_S:
            add_interview_media(interview, RECORDING_DURATIONS_S[number])
        if number == PENDING_MEDIA_INFORMANT_NUMBER:
            interview.expected_media = [{"id": str(uuid4()), "kind": "audio", "bytes": 19_900_000}]
        if number == CORRECTED_INFORMANT_NUMBER:
            save_answer_correction(interview, "treatment_days", 10, admin)
        if number in GARDEN_INFORMANT_NUMBERS:
            survey = create_interview(garden_form, author, number, random)
            survey.consent = {
                "audio": False,
                "photos": True,
                "location": True,
                "recordedAt": survey.started_at.isoformat(),
            }
