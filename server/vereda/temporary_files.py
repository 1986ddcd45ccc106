"""A temporary directory for each worker process, which the next process removes after a kill.

openpyxl buffers a workbook's rows in named files, and a killed process would leave them on disk.
"""

import fcntl
import os
import shutil
import tempfile
from contextlib import suppress
from pathlib import Path

DIRECTORY_PREFIX = "vereda-worker-"


def claim_temporary_directory(**_signal_arguments: object) -> None:
    """Remove the directories of dead processes, and make `tempfile` use a new one."""
    remove_unlocked_directories(Path(tempfile.gettempdir()))
    directory = Path(tempfile.mkdtemp())
    # The descriptor stays open, so the lock lasts as long as the process.
    fcntl.flock(os.open(directory, os.O_DIRECTORY), fcntl.LOCK_EX)
    # The directory gets its name only once it is locked, so that no other process removes it.
    name = f"{DIRECTORY_PREFIX}{os.getpid()}-{directory.name}"
    tempfile.tempdir = str(directory.rename(directory.with_name(name)))


def remove_unlocked_directories(parent_directory: Path) -> None:
    for directory in parent_directory.glob(f"{DIRECTORY_PREFIX}*"):
        # The directory is in use, already removed, or another user's.
        with suppress(BlockingIOError, FileNotFoundError, PermissionError):
            remove_if_unlocked(directory)


def remove_if_unlocked(directory: Path) -> None:
    descriptor = os.open(directory, os.O_DIRECTORY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        shutil.rmtree(directory)
    finally:
        os.close(descriptor)
