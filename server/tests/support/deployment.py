"""The processes of docs/deployment.md, started from the files in deploy/ on free local ports."""

import os
import re
import secrets
import socket
import subprocess
import sys
from pathlib import Path

import requests

from tests.support.certificates import HOST, create_certificate
from tests.support.concurrency import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY / "deploy"
NGINX_TEMPORARY_PATHS = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def build_storage_settings(database_url, storage):
    url = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    return {"DATABASE_URL": url, "S3_BUCKET": storage.bucket}


def read_csrf_token(session, path):
    return re.search(r'name="csrf_token"[^>]* value="(.+?)"', session.get(path).text)[1]


def submit_form(session, path, **fields):
    headers = {"Referer": session.base_url + path}
    data = {**fields, "csrf_token": read_csrf_token(session, path)}
    return session.post(path, data, headers=headers, allow_redirects=False)


class ServerSession(requests.Session):
    """Takes paths, as Flask's test client does, and trusts only the deployment's certificate."""

    def __init__(self, deployment):
        super().__init__()
        self.base_url = deployment.url
        self.verify = str(deployment.certificate_path)
        self.trust_env = False

    def request(self, method, url, **options):
        absolute_url = self.base_url + url if url.startswith("/") else url
        return super().request(method, absolute_url, **{"timeout": 120, **options})


class Deployment:
    """A context manager that stops the processes that it started."""

    def __init__(self, directory, **settings):
        self.directory = directory
        self.certificate_path = directory / "fullchain.pem"
        self.ports = {port: find_free_port() for port in (80, 443, 8000, 8001)}
        self.url = f"https://{HOST}:{self.ports[443]}"
        self.processes = {}
        # A wrapper for every command, such as `prlimit`.
        self.command_prefix = []
        self.environment = {
            **os.environ,
            "SECRET_KEY": secrets.token_hex(),
            "PUBLIC_URL": self.url,
            "MAIL_SENDER": "vereda@example.org",
            "WEB_CONCURRENCY": "2",
            **settings,
        }

    def __enter__(self):
        return self

    def __exit__(self, *_):
        for process in self.processes.values():
            process.terminate()
        for process in self.processes.values():
            process.wait()

    def start_process(self, name, *command):
        command = [*self.command_prefix, *command]
        self.processes[name] = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=self.environment)

    def start_gunicorn(self, name, default_port):
        config = f"--config=deploy/gunicorn_{name}.py"
        bind = f"--bind={HOST}:{self.ports[default_port]}"
        self.start_process(name, sys.executable, "-m", "gunicorn", config, bind)

    def start_web(self):
        self.start_gunicorn("web", 8000)

    def start_live(self):
        self.start_gunicorn("live", 8001)

    def start_worker(self):
        celery = [sys.executable, "-m", "celery", "--app=vereda.worker", "--quiet"]
        self.start_process("worker", *celery, "worker", "--concurrency=1")
        self.start_process("beat", *celery, "beat", f"--schedule={self.directory / 'schedule'}")

    def start_proxy(self):
        create_certificate(self.directory)
        config_path = self.directory / "nginx.conf"
        config_path.write_text(self.build_nginx_config())
        self.start_process("proxy", "nginx", "-e", "stderr", "-c", config_path)

    def build_nginx_config(self):
        site = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
        site = site.replace("/etc/letsencrypt/live/vereda.example.org", str(self.directory))
        site = site.replace("listen 80;", f"listen {HOST}:{self.ports[80]};")
        site = site.replace("listen 443 ", f"listen {HOST}:{self.ports[443]} ")
        for port in (8000, 8001):
            site = site.replace(f"{HOST}:{port};", f"{HOST}:{self.ports[port]};")
        paths = "".join(f"{name}_temp_path {self.directory};" for name in NGINX_TEMPORARY_PATHS)
        process = f"daemon off; master_process off; pid {self.directory / 'nginx.pid'};"
        return f"{process} events {{}} http {{ access_log off; {paths}\n{site} }}"

    def wait_for_path(self, path):
        wait_until(lambda: self.is_serving(path))

    def is_serving(self, path):
        exited_names = [name for name, item in self.processes.items() if item.poll() is not None]
        assert not exited_names, f"These processes exited: {exited_names}"
        try:
            with ServerSession(self) as session:
                return session.get(path).ok
        except requests.ConnectionError:
            return False
