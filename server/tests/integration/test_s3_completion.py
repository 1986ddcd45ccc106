import pytest

from tests.support.completion_contract import CompletionContract

pytestmark = pytest.mark.integration


class TestCompletionOnS3(CompletionContract):
    """Runs the contract on this directory's `storage` fixture."""
