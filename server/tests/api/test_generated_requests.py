"""Requests that schemathesis generates from openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.phone import Upload

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


@pytest.fixture
def known_values(phone, form, interview):
    """Values that take a generated request past the look-ups, to the code that stores it."""
    upload = Upload(interview.id, b"photo")
    phone.start_upload(upload)
    return {
        "project_id": str(form.project_id),
        "interview_id": str(interview.id),
        "upload_id": str(upload.id),
        "projectId": str(form.project_id),
        "formId": str(form.id),
        "formVersion": 1,
        "interviewId": str(interview.id),
        "ownerType": "interview",
        "ownerId": str(interview.id),
    }


def substitute_values(generated, known_values):
    if not isinstance(generated, dict):
        return generated
    return {name: known_values.get(name, value) for name, value in generated.items()}


@schema.parametrize()
@settings(max_examples=15, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, phone, known_values):
    with app.app_context():
        case.call_and_validate(app=app, headers=phone.headers, checks=CHECKS)

    case.path_parameters = substitute_values(case.path_parameters, known_values)
    case.body = substitute_values(case.body, known_values)
    with app.app_context():
        case.call_and_validate(app=app, headers=phone.headers, checks=CHECKS)
