"""The Celery application: `celery --app vereda.worker`."""

from celery import Celery
from celery.signals import worker_process_init

from vereda.factory import create_app
from vereda.temporary_files import claim_temporary_directory

celery: Celery = create_app().extensions["celery"]
worker_process_init.connect(claim_temporary_directory)
