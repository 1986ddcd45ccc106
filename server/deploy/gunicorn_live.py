"""gunicorn settings of the Socket.IO process."""

wsgi_app = "vereda.wsgi:app"
bind = "127.0.0.1:8001"
control_socket_disable = True

# A Socket.IO session lives in one process, and each open page holds one thread.
worker_class = "gthread"
workers = 1
threads = 200

# Pages reconnect by themselves, so a restart need not wait for them.
graceful_timeout = 2
