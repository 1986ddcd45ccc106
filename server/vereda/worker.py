"""The Celery application: `celery --app vereda.worker`."""

from celery import Celery

from vereda.factory import create_app

celery: Celery = create_app().extensions["celery"]
