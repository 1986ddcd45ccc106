from typing import Any
from uuid import UUID

from flask import Response, jsonify

from vereda.api.authentication import get_user_id
from vereda.api.blueprint import ApiBlueprint
from vereda.api.schemas import ConfirmationSchema
from vereda.forms.answers import AnswerRefusal
from vereda.interviews.answer_receipt import receive_answers
from vereda.interviews.receipt import receive_interview
from vereda.interviews.schemas import AnswerBatchSchema, AnswerResultsSchema, InterviewSchema

blueprint = ApiBlueprint("interviews", description="Interviews and answers")


@blueprint.post("/interviews")
@blueprint.arguments(InterviewSchema())
@blueprint.response(200, ConfirmationSchema)
@blueprint.errors(
    "unauthorized", "access_revoked", "id_conflict", "deleted", "invalid_request", "form_not_found"
)
def post_interview(interview: dict[str, Any]) -> dict[str, UUID]:
    """Create or update an interview's metadata

    A lower revision than the one stored is confirmed and ignored.
    """
    receive_interview(interview, get_user_id())
    return {"server_id": interview["id"]}


@blueprint.post("/interviews/<uuid:interview_id>/answers")
@blueprint.arguments(AnswerBatchSchema(), as_kwargs=True)
@blueprint.response(200, AnswerResultsSchema)
@blueprint.errors("unauthorized", "access_revoked", "interview_not_found", "deleted", "too_large")
def post_answers(interview_id: UUID, answers: list[dict[str, Any]]) -> Response:
    """Create, update or clear answers

    Each answer is accepted or refused by itself. The refusal codes are question_deleted,
    unknown_question, invalid_value and out_of_range.
    """
    refusals = receive_answers(interview_id, answers, get_user_id())
    answer_ids = [answer["id"] for answer in answers]
    # The results already have the wire format, and a Response skips their dump by the schema.
    return jsonify(results=list(map(build_result, answer_ids, refusals)))


def build_result(answer_id: UUID, refusal: AnswerRefusal | None) -> dict[str, Any]:
    if refusal is None:
        return {"id": answer_id, "status": "accepted", "code": None, "reason": None}
    return {"id": answer_id, "status": "refused", "code": refusal.code, "reason": refusal.reason}
