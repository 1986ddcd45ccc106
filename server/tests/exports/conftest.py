from concurrent.futures import ThreadPoolExecutor

import pytest

from vereda.exports import attempt


@pytest.fixture
def interrupt_storage(app, storage, monkeypatch):
    """Return a function that runs `action` once, on its own session, before a storage call."""
    monkeypatch.setattr(attempt, "PROGRESS_INTERVAL_SECONDS", 0)

    def run_in_app_context(action):
        with app.app_context():
            action()

    def register_action(method_name, action):
        original_method = getattr(storage, method_name)

        def run_action_first(*args):
            monkeypatch.setattr(storage, method_name, original_method)
            with ThreadPoolExecutor(1) as executor:
                executor.submit(run_in_app_context, action).result()
            return original_method(*args)

        monkeypatch.setattr(storage, method_name, run_action_first)

    return register_action
