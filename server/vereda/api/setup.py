"""Registration of the phone API and of its OpenAPI document."""

from flask import Flask, Response
from flask_smorest import Api

from vereda.accounts import api as accounts_api
from vereda.accounts import app_sign_in
from vereda.api import health
from vereda.api.errors import register_error_handlers
from vereda.api.schemas import ErrorSchema
from vereda.console.errors import is_page_request
from vereda.forms import api as forms_api
from vereda.interviews import api as interviews_api
from vereda.media import api as media_api
from vereda.plants import api as plants_api
from vereda.projects import api as projects_api

BLUEPRINTS = [
    health.blueprint,
    app_sign_in.blueprint,
    accounts_api.blueprint,
    projects_api.blueprint,
    forms_api.blueprint,
    interviews_api.blueprint,
    plants_api.blueprint,
    media_api.blueprint,
]


class PhoneApi(Api):
    ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]


def init_api(app: Flask) -> None:
    api = PhoneApi(app, spec_kwargs={"security": [{"accessToken": []}]})
    api.spec.components.security_scheme(
        "accessToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    app.after_request(forbid_caching)


def forbid_caching(response: Response) -> Response:
    if not is_page_request():
        response.headers["Cache-Control"] = "no-store"
    return response
