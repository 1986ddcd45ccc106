"""gunicorn settings of the process that serves the API and the console."""

import os

wsgi_app = "vereda.wsgi:app"
bind = "127.0.0.1:8000"
control_socket_disable = True

# In a threaded worker, `timeout` limits a frozen process and not a long request.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
threads = 4

# A restart waits for the completion of the largest file.
graceful_timeout = 15 * 60


def post_worker_init(_worker: object) -> None:
    # Imported here, so that the master process loads no application code and can reload it.
    from vereda.temporary_files import claim_temporary_directory

    claim_temporary_directory()
