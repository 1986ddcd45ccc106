"""The WSGI application that gunicorn serves."""

from vereda.factory import create_app

app = create_app()
