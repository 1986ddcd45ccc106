"""The Celery application, whose tasks run inside the Flask application context."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 2

CELERY_CONFIG: dict[str, Any] = {
    "task_ignore_result": True,
    "task_acks_late": True,
    "worker_prefetch_multiplier": 1,
    "broker_connection_max_retries": None,
    # A request that publishes a task must fail at once while the broker is unreachable.
    "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
    "broker_transport_options": {
        "max_retries": 0,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
    },
    "beat_schedule": {
        "process-pending-media": {
            "task": "vereda.media.tasks.process_pending_media",
            "schedule": timedelta(minutes=5),
        },
        "delete-pending-objects": {
            "task": "vereda.deletion.tasks.delete_pending_objects",
            "schedule": timedelta(minutes=5),
        },
        "resume-exports": {
            "task": "vereda.exports.tasks.resume_exports",
            "schedule": timedelta(minutes=1),
        },
        "remove-expired-exports": {
            "task": "vereda.exports.tasks.remove_expired_exports",
            "schedule": timedelta(hours=1),
        },
        "remove-abandoned-uploads": {
            "task": "vereda.media.tasks.remove_abandoned_uploads",
            "schedule": timedelta(hours=1),
        },
    },
}


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update({**CELERY_CONFIG, **app.config["CELERY"]})
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[Any, Any]", *args: Any) -> bool:
    """Publish `task`, and return False if the broker is unreachable."""
    try:
        task.delay(*args)
    except OperationalError as error:
        logger.warning("Task %s was not published: %s", task.name, error)
        return False
    return True
