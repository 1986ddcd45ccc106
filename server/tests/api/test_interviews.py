from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from tests.support import factories
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.support.phone import PHONE_TIME, build_interview, create_phone, get_error
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.signals import item_received


def send_interview(phone, body):
    assert phone.post("/interviews", body).json == {"serverId": body["id"]}
    return db.session.get_one(Interview, UUID(body["id"]))


def test_post_stores_the_interview_under_its_author(phone, form, researcher):
    interview = send_interview(phone, build_interview(form))

    assert (interview.author, interview.lat, interview.lon) == (researcher, -3.7437, -73.2516)


def test_post_keeps_the_utc_offset_of_the_phone(phone, form):
    interview = send_interview(phone, build_interview(form))

    assert interview.convert_to_phone_time(interview.started_at).isoformat() == PHONE_TIME


def test_post_stores_the_consent(phone, form):
    consent = {"audio": True, "photos": False, "location": True, "recordedAt": PHONE_TIME}

    assert send_interview(phone, build_interview(form, consent=consent)).consent == consent


def test_post_stores_the_expected_media(phone, form):
    media = [{"id": str(uuid4()), "kind": "audio", "bytes": 1000}]

    assert send_interview(phone, build_interview(form, expectedMedia=media)).expected_media == media


@pytest.mark.parametrize("instant", ["1970-01-01T00:00:00+14:00", "2099-12-31T23:59:59.999-23:00"])
def test_post_succeeds_when_the_phone_clock_is_wrong(phone, form, instant):
    interview = send_interview(phone, build_interview(form, startedAt=instant, updatedAt=instant))

    assert interview.started_at == datetime.fromisoformat(instant).astimezone(UTC)


@pytest.mark.parametrize(
    ("sent", "expected"),
    [((None, None), (None, None)), ((0, 0), (None, None)), ((0, -78.5), (0, -78.5))],
)
def test_post_stores_coordinates_only_for_a_real_fix(phone, form, sent, expected):
    interview = send_interview(phone, build_interview(form, lat=sent[0], lon=sent[1]))

    assert (interview.lat, interview.lon) == expected


def test_repeated_post_keeps_one_row_and_its_time_of_receipt(phone, form):
    body = build_interview(form)
    received_at = send_interview(phone, body).received_at

    assert send_interview(phone, body).received_at == received_at
    assert count_rows(Interview) == 1


def test_concurrent_posts_create_one_row(phone, form):
    body = build_interview(form)

    responses = run_concurrently(*[lambda: phone.post("/interviews", body)] * 4)

    assert [response.json for response in responses] == [{"serverId": body["id"]}] * 4
    assert count_rows(Interview) == 1


@pytest.mark.parametrize(("revision", "expected_lat"), [(1, 10), (2, 20), (3, 20)])
def test_post_updates_the_interview_unless_its_revision_is_lower(
    phone, form, revision, expected_lat
):
    body = build_interview(form, revision=2, lat=10)
    send_interview(phone, body)

    assert send_interview(phone, {**body, "revision": revision, "lat": 20}).lat == expected_lat


def test_post_accepts_an_older_version_of_an_archived_form(phone, project):
    form = factories.create_form(project, is_archived=True)
    factories.publish_version(form, factories.build_definition())

    assert send_interview(phone, build_interview(form, formVersion=1)).form_version == 1


def test_post_signals_the_arrival(phone, form, researcher):
    arrivals = []

    with item_received.connected_to(lambda _app, **arrival: arrivals.append(arrival)):
        interview = send_interview(phone, build_interview(form))

    item = {"item_type": "interview", "item_id": interview.id}
    assert arrivals == [{**item, "project_id": form.project_id, "author_id": researcher.id}]


def test_post_refuses_the_id_of_another_author(app, project, form, interview):
    other_phone = create_phone(app, factories.create_member(project))

    response = other_phone.post("/interviews", build_interview(form, id=str(interview.id)))

    assert get_error(response) == (409, "id_conflict")
    assert interview.lat is None


def test_post_refuses_a_known_id_with_another_form(phone, project, interview):
    body = build_interview(factories.create_form(project), id=str(interview.id))

    assert get_error(phone.post("/interviews", body)) == (409, "id_conflict")


def test_post_refuses_an_unpublished_version(phone, form):
    response = phone.post("/interviews", build_interview(form, formVersion=2))

    assert get_error(response) == (422, "form_not_found")


def test_post_refuses_the_form_of_another_project(phone, project):
    foreign_form = factories.create_form(factories.create_project())

    response = phone.post("/interviews", build_interview(foreign_form, projectId=str(project.id)))

    assert get_error(response) == (422, "form_not_found")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("id", "1"),
        ("formVersion", "1"),
        ("formVersion", 2**31),
        ("lat", "north"),
        ("lat", 91),
        ("lat", None),
        ("accuracyM", -1),
        ("startedAt", "2026-03-14T10:30:00"),
        ("startedAt", "0001-01-01T00:00:00+14:00"),
        ("consent", {"audio": "yes"}),
    ],
)
def test_post_names_the_invalid_field(phone, form, name, value):
    response = phone.post("/interviews", build_interview(form, **{name: value}))

    assert get_error(response) == (422, "invalid_request")
    assert response.json["reason"].startswith(name)
