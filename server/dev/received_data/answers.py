"""Invents the answers of one demo interview."""

from datetime import date, timedelta
from random import Random
from typing import Any

from vereda.forms.definition import FormDefinition, Question
from vereda.forms.skip_logic import find_visible_question_ids

NUMBER_RANGES = {"age": (34, 86), "garden_area": (40, 900)}
DEFAULT_NUMBER_RANGE = (2, 9)
TEXTS_BY_QUESTION = {
    "fever_plants": [
        "Hierba santa en baño, y flor de saúco en té por la noche.",
        "Saúco. Mi abuela le ponía también un poco de canela.",
        "Hojas de malva machacadas, en la frente y en las plantas de los pies.",
        "Chamizo en el temazcal; después hay que taparse bien.",
    ],
    "precautions": [
        "No se da a mujeres embarazadas.",
        "No más de tres tazas al día, y no salir al frío después del baño.",
        "A los niños, solo media taza.",
    ],
    "no_garden_reason": ["El terreno ya no tiene agua.", "Los hijos se fueron a la ciudad."],
    "crops_other": ["Chepil y huele de noche.", "Níspero criollo."],
    "seed_source_other": ["Las trajo una comadre de Ixtlán."],
    "lost_plants": ["El maíz pinto y el frijolón.", "Un durazno blanco, muy dulce."],
}


def invent_value(question: Question, interview_day: date, random: Random) -> Any:
    option_ids = [option["id"] for option in question["options"]]
    match question["type"]:
        case "text":
            return random.choice(TEXTS_BY_QUESTION.get(question["id"], [None]))
        case "number":
            return random.randint(*NUMBER_RANGES.get(question["id"], DEFAULT_NUMBER_RANGE))
        case "single":
            return random.choice(option_ids)
        case "multi":
            return random.sample(option_ids, random.randint(1, min(6, len(option_ids) // 2)))
        case "date":
            return (interview_day - timedelta(days=random.randint(2, 120))).isoformat()
        case "bool":
            return random.random() < 0.8


def invent_answers(
    definition: FormDefinition, informant_code: str, interview_day: date, random: Random
) -> dict[str, Any]:
    questions = definition["questions"]
    values = {item["id"]: invent_value(item, interview_day, random) for item in questions}
    values[definition["informantQuestionId"]] = informant_code
    visible_ids = find_visible_question_ids(questions, values)
    return {key: values[key] for key in visible_ids if values[key] is not None}
