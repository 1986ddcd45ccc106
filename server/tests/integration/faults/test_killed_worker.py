import os
import signal

import pytest

from tests.support.concurrency import wait_until
from vereda.temporary_files import DIRECTORY_PREFIX

pytestmark = pytest.mark.integration


@pytest.mark.usefixtures("app")
def test_replacement_process_removes_the_temporary_files_of_a_killed_one(deployment):
    [directory] = wait_until(lambda: list(deployment.directory.glob(f"{DIRECTORY_PREFIX}*")))
    (directory / "openpyxl.sheet").write_text("INF-07")
    process_id = int(directory.name.removeprefix(DIRECTORY_PREFIX).split("-")[0])

    os.kill(process_id, signal.SIGKILL)

    assert wait_until(lambda: not directory.exists())
