from tests.console.access.table import ALLOWED, PUBLIC, VISITORS, Route, create_policy
from tests.support.phone import CODE_VERIFIER, Upload, build_interview, build_plant

ANY_PHONE = create_policy(401, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
MEMBERS_PHONES = create_policy(401, 403, ALLOWED, ALLOWED, ALLOWED)
AUTHORS_PHONE = create_policy(401, 404, 404, ALLOWED, 404)
# The refresh token is the credential here; a bearer token replaces nothing.
NO_PHONE = dict.fromkeys(VISITORS, 401)


def get_upload_values(study):
    return {"upload_id": study.ids["media_id"]}


def get_part_values(study):
    return {**get_upload_values(study), "part_number": 1}


def build_refresh(_study):
    return {"refreshToken": "unknown", "codeVerifier": CODE_VERIFIER}


ROUTES = [
    Route("health_api.get_health", "GET", PUBLIC),
    Route("app_sign_in.sign_in", "GET", PUBLIC),
    Route("app_sign_in.sign_in", "POST", PUBLIC),
    Route("sessions_api.refresh_access_token", "POST", NO_PHONE, create_json=build_refresh),
    Route("sessions_api.sign_out", "POST", ANY_PHONE),
    Route("projects_api.list_projects", "GET", ANY_PHONE),
    Route("forms_api.list_forms", "GET", MEMBERS_PHONES),
    Route(
        "interviews_api.post_interview",
        "POST",
        MEMBERS_PHONES,
        create_json=lambda study: build_interview(study.form),
    ),
    Route(
        "interviews_api.post_answers", "POST", AUTHORS_PHONE, create_json=lambda _: {"answers": []}
    ),
    Route(
        "plants_api.post_plant",
        "POST",
        MEMBERS_PHONES,
        create_json=lambda study: build_plant(study.project),
    ),
    Route(
        "media_api.post_upload",
        "POST",
        AUTHORS_PHONE,
        create_json=lambda study: Upload(study.interview.id, b"photo").body,
    ),
    Route("media_api.get_upload", "GET", AUTHORS_PHONE, get_upload_values),
    Route("media_api.put_part", "PUT", AUTHORS_PHONE, get_part_values),
    Route("media_api.post_completion", "POST", AUTHORS_PHONE, get_upload_values),
]
