"""Requests every route as every kind of visitor. The rows are in the *_routes.py modules."""

from importlib import import_module
from pathlib import Path

import pytest

from tests.console.access.table import ALLOWED, SIGN_IN, VISITORS
from tests.support.browser import create_browser
from tests.support.phone import create_access_token

ROUTES = [
    route
    for path in sorted(Path(__file__).parent.glob("*_routes.py"))
    for route in import_module(f"tests.console.access.{path.stem}").ROUTES
]
REFUSAL_STATUSES = (401, 403, 404, 405)


def get_route_name(route):
    return f"{route.method} {route.endpoint}"


def get_path_parameters(app, route):
    return next(app.url_map.iter_rules(route.endpoint)).arguments


def build_values(app, route, study):
    parameters = get_path_parameters(app, route)
    ids = {name: value for name, value in study.ids.items() if name in parameters}
    return ids | route.create_values(study)


def request_route(app, route, study, visitor, values):
    """Send the visitor's cookie to a page, and their bearer token to the API."""
    path = app.url_map.bind("localhost").build(route.endpoint, values, method=route.method)
    client, headers = app.test_client(), {}
    if user := study.users.get(visitor):
        if path == "/" or path.startswith("/console"):
            client = create_browser(app, user)
        else:
            headers["Authorization"] = f"Bearer {create_access_token(user)}"
    response = client.open(
        path, method=route.method, headers=headers, json=route.create_json(study)
    )
    if (response.location or "").startswith("/console/sign-in"):
        return SIGN_IN
    is_refused = response.status_code in REFUSAL_STATUSES or response.status_code >= 500
    return response.status_code if is_refused else ALLOWED


def test_every_route_has_exactly_one_row(app):
    route_names = {
        f"{method} {rule.endpoint}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert sorted(map(get_route_name, ROUTES)) == sorted(route_names)


@pytest.mark.parametrize("route", ROUTES, ids=get_route_name)
def test_route_admits_only_the_visitors_of_its_policy(app, study, route):
    values = build_values(app, route, study)

    outcomes = {visitor: request_route(app, route, study, visitor, values) for visitor in VISITORS}

    assert outcomes == route.policy


def has_project_item_parameter(app, route):
    id_parameters = {name for name in get_path_parameters(app, route) if name.endswith("_id")}
    return id_parameters > {"project_id"}


def test_routes_hide_an_item_that_is_requested_under_another_project(app, study):
    outcomes = {}
    for route in filter(lambda route: has_project_item_parameter(app, route), ROUTES):
        values = build_values(app, route, study) | {"project_id": study.other_project.id}
        outcomes[get_route_name(route)] = request_route(app, route, study, "outsider", values)

    assert outcomes
    assert outcomes == dict.fromkeys(outcomes, 404)
