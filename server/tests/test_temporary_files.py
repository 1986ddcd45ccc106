import os
import subprocess
import sys

import pytest

from tests.support.deployment import SERVER_DIRECTORY
from vereda.temporary_files import remove_unlocked_directories

BUILD_SCRIPT = """
import io, sys
from vereda.spreadsheets.tables import Table
from vereda.spreadsheets.xlsx_writer import write_xlsx
from vereda.temporary_files import claim_temporary_directory

def generate_rows():
    yield ["INF-07"]
    print("blocked", flush=True)
    sys.stdin.read()

claim_temporary_directory()
write_xlsx(io.BytesIO(), [Table("interviews", ["code"], generate_rows())])
"""


@pytest.fixture
def blocked_builder(tmp_path):
    """A process that has started a workbook, and waits for its standard input to close."""
    with subprocess.Popen(
        [sys.executable, "-c", BUILD_SCRIPT],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "TMPDIR": str(tmp_path)},
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
    ) as process:
        assert process.stdout.readline() == b"blocked\n"
        yield process


def test_cleanup_removes_the_files_of_a_killed_process(blocked_builder, tmp_path):
    blocked_builder.kill()
    blocked_builder.wait()

    remove_unlocked_directories(tmp_path)

    assert list(tmp_path.iterdir()) == []


def test_cleanup_keeps_the_files_of_a_running_process(blocked_builder, tmp_path):
    expected_paths = set(tmp_path.rglob("*"))
    assert expected_paths

    remove_unlocked_directories(tmp_path)

    assert set(tmp_path.rglob("*")) == expected_paths
    blocked_builder.communicate()
    assert blocked_builder.returncode == 0
