"""The page that the app opens in the system browser, and the deep link that returns to it."""

from typing import Any
from urllib.parse import quote, urlencode

from flask import abort, current_app, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_smorest import Blueprint
from flask_wtf.csrf import CSRFError
from marshmallow import ValidationError

from vereda.accounts.rate_limits import limit_failed_sign_ins
from vereda.accounts.schemas import SignInQuerySchema, TokensSchema
from vereda.accounts.service import authenticate_user
from vereda.accounts.tokens import Tokens, start_session
from vereda.accounts.web_forms import SignInForm
from vereda.text import sanitize_text

MAX_USER_AGENT_LENGTH = 300

blueprint = Blueprint("app_sign_in", __name__, description="Sign-in in the system browser")


def describe_html(description: str) -> dict[str, Any]:
    return {"description": description, "content": {"text/html": {"schema": {"type": "string"}}}}


RESPONSES = {
    200: describe_html("The form with email and password"),
    302: describe_html("After a valid POST: redirectUri with state and the fields of Tokens"),
    "default": describe_html("An error page"),
}


@blueprint.route("/auth/sign-in", methods=["GET", "POST"])
@blueprint.doc(
    security=[], responses=RESPONSES, parameters=[{"in": "query", "schema": SignInQuerySchema}]
)
@limit_failed_sign_ins
def sign_in() -> ResponseReturnValue:
    """Ask for the password, even if the browser is signed in to the console"""
    query = load_query()
    form = SignInForm()
    if form.validate_on_submit():
        if user := authenticate_user(form.email.data, form.password.data):
            user_agent = sanitize_text(request.user_agent.string)[:MAX_USER_AGENT_LENGTH]
            tokens = start_session(user, query["code_challenge"], user_agent)
            return redirect(build_deep_link(query["redirect_uri"], query["state"], tokens))
        form.add_credentials_error()
    elif "csrf_token" in form.errors:
        raise CSRFError
    return render_template("accounts/app_sign_in.html", form=form)


def load_query() -> dict[str, str]:
    try:
        query: dict[str, str] = SignInQuerySchema().load(request.args)
    except ValidationError:
        abort(400)
    if query["redirect_uri"] not in current_app.config["REDIRECT_URIS"]:
        abort(400)
    return query


def build_deep_link(redirect_uri: str, state: str, tokens: Tokens) -> str:
    # Spaces become %20, since not every query parser reads "+" as a space.
    query = urlencode({**TokensSchema().dump(tokens), "state": state}, quote_via=quote)
    return f"{redirect_uri}{'&' if '?' in redirect_uri else '?'}{query}"
