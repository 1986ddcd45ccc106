"""Types and limits of a form definition. Keys are camelCase, as stored and as sent to phones."""

from typing import Literal, TypedDict, get_args

QuestionType = Literal["text", "number", "single", "multi", "date", "bool"]
Operator = Literal["is", "isNot", "includes", "greaterThan", "lessThan", "isAnswered"]
Match = Literal["all", "any"]
TextMap = dict[str, str]

LANGUAGES = ("es", "en", "pt")
QUESTION_TYPES: tuple[QuestionType, ...] = get_args(QuestionType)
CHOICE_TYPES: tuple[QuestionType, ...] = ("single", "multi")
INFORMANT_CODE_TYPES: tuple[QuestionType, ...] = ("text", "number")
OPERATORS_BY_TYPE: dict[QuestionType, tuple[Operator, ...]] = {
    "text": ("is", "isNot", "isAnswered"),
    "number": ("is", "isNot", "greaterThan", "lessThan", "isAnswered"),
    "single": ("is", "isNot", "isAnswered"),
    "multi": ("includes", "isNot", "isAnswered"),
    "date": ("is", "isNot", "greaterThan", "lessThan", "isAnswered"),
    "bool": ("is", "isNot", "isAnswered"),
}

MAX_QUESTION_COUNT = 1_000
MAX_OPTION_COUNT = 2_000
MAX_CONDITION_COUNT = 100
MAX_TEXT_LENGTH = 50_000
MAX_ID_LENGTH = 100
MAX_DEFINITION_BYTES = 8 * 1024 * 1024


class Option(TypedDict):
    id: str
    label: TextMap


class Condition(TypedDict):
    questionId: str
    operator: Operator
    value: str | float | bool | None


class Visibility(TypedDict):
    match: Match
    conditions: list[Condition]


class Question(TypedDict):
    id: str
    type: QuestionType
    label: TextMap
    required: bool
    options: list[Option]
    order: int
    hint: TextMap | None
    section: TextMap | None
    minimum: float | None
    maximum: float | None
    wholeNumber: bool
    visibleWhen: Visibility | None


class FormDefinition(TypedDict):
    title: TextMap
    informantQuestionId: str | None
    consentText: TextMap | None
    questions: list[Question]


def create_question(question_id: str, question_type: QuestionType, label: TextMap) -> Question:
    return {
        "id": question_id,
        "type": question_type,
        "label": label,
        "required": False,
        "options": [],
        "order": 0,
        "hint": None,
        "section": None,
        "minimum": None,
        "maximum": None,
        "wholeNumber": False,
        "visibleWhen": None,
    }


def get_conditions(question: Question) -> list[Condition]:
    visibility = question["visibleWhen"]
    return visibility["conditions"] if visibility else []


def index_questions(definition: FormDefinition) -> dict[str, Question]:
    return {question["id"]: question for question in definition["questions"]}
