import json
from pathlib import Path

import pytest

from tests.support.factories import build_definition
from vereda.forms.skip_logic import find_visible_question_ids

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "skip-logic.json"
CASES = json.loads(VECTORS_PATH.read_text(encoding="utf-8"))["cases"]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shows_the_questions_that_the_shared_vector_expects(case):
    questions = build_definition(case["questions"])["questions"]

    assert find_visible_question_ids(questions, case["answers"]) == case["visibleQuestionIds"]
