import os
import signal

import pytest

from tests.support.concurrency import wait_until
from vereda.temporary_files import DIRECTORY_PREFIX

pytestmark = pytest.mark.integration

# One of gunicorn and one of Celery.
WORKER_COUNT = 2


def list_worker_directories(deployment):
    return list(deployment.directory.glob(f"{DIRECTORY_PREFIX}*"))


def kill_directory_owner(directory):
    process_id = int(directory.name.removeprefix(DIRECTORY_PREFIX).split("-")[0])
    os.kill(process_id, signal.SIGKILL)


@pytest.mark.usefixtures("app")
def test_replacement_process_removes_the_temporary_files_of_a_killed_one(deployment):
    wait_until(lambda: len(list_worker_directories(deployment)) == WORKER_COUNT)

    for directory in list_worker_directories(deployment):
        (directory / "openpyxl.sheet").write_text("INF-07")
        kill_directory_owner(directory)

        assert wait_until(lambda directory=directory: not directory.exists())
