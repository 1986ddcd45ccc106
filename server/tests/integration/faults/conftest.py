"""A deployment on its own PostgreSQL, MinIO and Redis. The root fixtures use them through `app`."""

import os
import signal
from contextlib import ExitStack

import pytest
from flask_migrate import upgrade

from tests.support.certificates import HOST
from tests.support.deployment import Deployment, find_free_port
from tests.support.phone import Phone, create_access_token
from tests.support.sender import Sender
from tests.support.services import Minio, Postgres, Redis
from vereda import create_app
from vereda.config import load_server_config
from vereda.database import db


class WebServer:
    """The deployment's gunicorn, with the methods of a `Service`."""

    def __init__(self, deployment):
        self.deployment = deployment

    def start(self):
        if self.deployment.processes["web"].poll() is not None:
            self.deployment.start_web()
        self.deployment.wait_for_path("/health")

    def kill(self):
        """Send SIGKILL to the master process and its workers."""
        process = self.deployment.processes["web"]
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@pytest.fixture(scope="session")
def backing_services():
    with ExitStack() as stack:
        classes = {"postgres": Postgres, "minio": Minio, "redis": Redis}
        services = {name: stack.enter_context(create()) for name, create in classes.items()}
        for service in services.values():
            service.start()
        yield services


@pytest.fixture(scope="session")
def deployment(tmp_path_factory, backing_services):
    settings = {
        "DATABASE_URL": backing_services["postgres"].url,
        "REDIS_URL": backing_services["redis"].url,
        "S3_ENDPOINT_URL": backing_services["minio"].url,
        "S3_BUCKET": "vereda",
        "S3_ACCESS_KEY_ID": Minio.access_key_id,
        "S3_SECRET_ACCESS_KEY": Minio.secret_access_key,
        "SMTP_URL": f"smtp://{HOST}:{find_free_port()}",
        "WEB_CONCURRENCY": "1",
    }
    with Deployment(tmp_path_factory.mktemp("faults"), **settings) as deployment:
        deployment.environment["TMPDIR"] = str(deployment.directory)
        # Gives each process and its workers a process group, which one signal can kill.
        deployment.command_prefix = ["setsid"]
        deployment.start_web()
        deployment.start_live()
        deployment.start_worker()
        deployment.start_proxy()
        yield deployment


@pytest.fixture(scope="session")
def deployed_app(deployment):
    """An application on the deployment's database, bucket and task queue."""
    config = load_server_config(deployment.environment)
    names = ("SQLALCHEMY_DATABASE_URI", "SECRET_KEY", "S3", "CELERY")
    app = create_app({name: config[name] for name in names})
    app.extensions["storage"].client.create_bucket(Bucket=config["S3"]["bucket"])
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def services(backing_services, deployment):
    """Every process that a test may kill, by name. All are running when a test starts."""
    services = {**backing_services, "server": WebServer(deployment)}
    for service in services.values():
        service.start()
    return services


@pytest.fixture
def app(deployed_app, services):
    with deployed_app.app_context():
        yield deployed_app


@pytest.fixture
def storage(app):
    return app.extensions["storage"]


@pytest.fixture
def phone(session, researcher):
    return Phone(session, create_access_token(researcher))


@pytest.fixture
def sender(phone, form):
    return Sender(phone, form)
