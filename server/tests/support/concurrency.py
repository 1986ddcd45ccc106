import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    """Start all functions at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(condition, timeout_seconds=120):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} is still false after {timeout_seconds} s")
        time.sleep(0.05)
    return result
