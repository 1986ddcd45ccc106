"""PostgreSQL, MinIO and Redis processes that belong to a test, which may kill and restart them."""

import os
import secrets
import shutil
import signal
import subprocess
from contextlib import suppress
from pathlib import Path
from tempfile import mkdtemp

import redis
import requests

from tests.support.certificates import HOST
from tests.support.concurrency import wait_until
from tests.support.deployment import find_free_port


class Service:
    """A context manager. The port and the data directory stay the same across restarts."""

    kill_signal = signal.SIGKILL
    user = None

    def __init__(self):
        self.port = find_free_port()
        # Outside pytest's directory, which only the current user can enter.
        self.directory = Path(mkdtemp(prefix="vereda-service-"))
        self.process = None

    def __enter__(self):
        return self

    def __exit__(self, *_):
        if self.process:
            self.kill()
        shutil.rmtree(self.directory)

    def start(self):
        """Start the process unless it is running, and wait until it accepts requests."""
        if self.process is None or self.process.poll() is not None:
            self.process = self.spawn_process()
        wait_until(self.is_ready)

    def kill(self):
        self.process.send_signal(self.kill_signal)
        self.process.wait()

    def run_command(self, *command, **variables):
        environment = {**os.environ, **variables}
        return subprocess.Popen(command, cwd=self.directory, env=environment, user=self.user)


class Postgres(Service):
    # An immediate shutdown: no checkpoint is written, and the next start runs crash recovery.
    kill_signal = signal.SIGQUIT
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None

    @property
    def url(self):
        return f"postgresql://postgres@{HOST}:{self.port}/postgres"

    def spawn_process(self):
        if not (self.directory / "PG_VERSION").exists():
            self.create_cluster()
        address = ["-h", HOST, "-p", str(self.port), "-k", ""]
        return self.run_command("postgres", "-D", self.directory, *address)

    def create_cluster(self):
        if self.user:
            shutil.chown(self.directory, self.user)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        assert self.run_command("initdb", *options, "--no-sync", self.directory).wait() == 0

    def is_ready(self):
        return self.run_command("pg_isready", "--quiet", "--dbname", self.url).wait() == 0


class Minio(Service):
    access_key_id = "vereda-test"
    secret_access_key = secrets.token_hex()

    @property
    def url(self):
        return f"http://{HOST}:{self.port}"

    def spawn_process(self):
        return self.run_command(
            *["minio", "server", self.directory, f"--address={HOST}:{self.port}", "--quiet"],
            MINIO_ROOT_USER=self.access_key_id,
            MINIO_ROOT_PASSWORD=self.secret_access_key,
            MINIO_BROWSER="off",
            MINIO_CALLHOME_ENABLE="off",
            MINIO_UPDATE="off",
        )

    def is_ready(self):
        with suppress(requests.ConnectionError), requests.Session() as session:
            session.trust_env = False
            return session.get(f"{self.url}/minio/health/cluster").ok


class Redis(Service):
    """Without persistence, so a restart loses every queued task."""

    @property
    def url(self):
        return f"redis://{HOST}:{self.port}/0"

    def spawn_process(self):
        address = ["--bind", HOST, "--port", str(self.port)]
        return self.run_command("redis-server", *address, "--save", "", "--loglevel", "warning")

    def is_ready(self):
        with suppress(redis.ConnectionError), redis.Redis.from_url(self.url) as client:
            return client.ping()
