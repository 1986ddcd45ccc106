from flask import has_app_context
from flask.testing import FlaskClient

from vereda.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own `g` and database session, as in production.

    Flask would otherwise reuse the test's application context, and a missing commit would pass.
    """

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        if has_app_context():
            db.session.expire_all()
        return response
