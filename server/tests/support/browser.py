"""Clients that act as a browser, and readers of the pages that they get."""

import re
from contextlib import contextmanager
from html import unescape

from sqlalchemy import event

from tests.support.factories import PASSWORD
from vereda.database import db


def submit_sign_in(client, email, password=PASSWORD, **query):
    credentials = {"email": email, "password": password}
    return client.post("/console/sign-in", data=credentials, query_string=query)


def create_browser(app, user):
    """Return a client that is signed in to the console as `user`."""
    client = app.test_client()
    submit_sign_in(client, user.email)
    return client


def is_signed_in(client):
    return client.get("/console/account").status_code == 200


def build_project_path(project, path=""):
    return f"/console/projects/{project.id}/{path}"


def read_text(response):
    """Return the page's text without tags, with single spaces."""
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def find_link(message):
    """Return the address in a mail."""
    return re.search(r"https?://\S+", message.body)[0]


@contextmanager
def record_queries():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
