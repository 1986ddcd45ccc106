from tests.support.completion_contract import CompletionContract


class TestCompletionOnDirectoryStorage(CompletionContract):
    """Runs the contract on the default `storage` fixture."""
