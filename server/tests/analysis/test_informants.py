import pytest

from tests.support.browser import read_text
from tests.support.factories import count_rows, create_interview
from vereda.database import db
from vereda.informants.grouping import number_duplicates
from vereda.informants.models import InformantAssignment
from vereda.informants.service import load_informant_labels


@pytest.fixture
def add_interview(form, researcher):
    return lambda code, author=researcher: create_interview(form, author, {"code": code})


def read_labels(*interviews):
    db.session.expire_all()
    labels = load_informant_labels(interviews[0].project_id)
    return [labels[interview.id] for interview in interviews]


def post_action(pages, action, interview, *others):
    other_ids = [other.id for other in others]
    return pages.post(f"indices/informants/{interview.id}/{action}", other=other_ids)


def is_flagged(pages):
    return "1 code to review" in read_text(pages.get("indices/informants"))


def test_codes_of_one_researcher_match_despite_case_and_spacing(add_interview):
    assert read_labels(add_interview("INF 1"), add_interview("inf1")) == ["INF 1", "INF 1"]


def test_interviews_without_a_code_are_separate_informants(add_interview):
    assert len(set(read_labels(add_interview(""), add_interview(" ")))) == 2


def test_one_code_from_two_researchers_is_two_flagged_informants(pages, admin, add_interview):
    assert read_labels(add_interview("A"), add_interview("A", admin)) == ["A", "A (2)"]
    assert is_flagged(pages)


def test_number_duplicates_avoids_a_label_that_is_taken():
    assert number_duplicates(["A", "A (2)", "a", "A(2)"]) == ["A", "A (2)", "a (3)", "A(2) (2)"]


@pytest.mark.parametrize(
    ("action", "expected_labels"), [("merge", ["A", "A"]), ("confirm", ["A", "A (2)"])]
)
def test_review_clears_the_flag(pages, admin, add_interview, action, expected_labels):
    interviews = [add_interview("A"), add_interview("A", admin)]

    post_action(pages, action, *interviews)

    assert read_labels(*interviews) == expected_labels
    assert not is_flagged(pages)


def test_merge_also_covers_a_later_interview_with_a_merged_code(pages, add_interview):
    post_action(pages, "merge", add_interview("A"), add_interview("B"))

    assert read_labels(add_interview("b")) == ["A"]


def test_merge_ends_for_an_interview_whose_code_is_corrected(pages, add_interview):
    interviews = [add_interview("A"), add_interview("B"), add_interview("C")]
    post_action(pages, "merge", *interviews[:2])

    interviews[1].informant_code = "C"
    db.session.commit()

    assert read_labels(*interviews) == ["A", "C", "C"]


def test_split_separates_an_interview_from_others_with_its_code(pages, add_interview):
    interviews = [add_interview("A"), add_interview("A"), add_interview("A")]

    post_action(pages, "split", interviews[2])

    assert read_labels(*interviews, add_interview("A")) == ["A", "A", "A (2)", "A"]


def test_split_reverses_a_merge(pages, add_interview):
    interviews = [add_interview("A"), add_interview("B")]
    post_action(pages, "merge", *interviews)

    post_action(pages, "split", interviews[1])

    assert read_labels(*interviews, add_interview("B")) == ["A", "B", "B"]


def test_deleting_an_interview_deletes_its_informant_assignment(pages, add_interview):
    withdrawn, other = add_interview("Doña Inés"), add_interview("B")
    post_action(pages, "merge", withdrawn, other)

    pages.post(f"interviews/{withdrawn.id}/delete")

    assert count_rows(InformantAssignment) == 1
    assert db.session.get(InformantAssignment, other.id).informant_code == "B"
    assert read_labels(other) == ["B"]


def test_practice_interview_can_be_counted_again(pages, form, researcher):
    interview = create_interview(form, researcher, is_practice=True)

    pages.post(f"interviews/{interview.id}/practice")

    assert "Informants (N) 1" in read_text(pages.get("indices"))


def test_deleting_an_interview_redirects_to_the_others_of_its_informant(pages, add_interview):
    deleted, merged = add_interview("A"), add_interview("B")
    post_action(pages, "merge", deleted, merged)

    response = pages.post(f"interviews/{deleted.id}/delete")

    assert response.request.path.endswith(f"informants/{merged.id}")
    assert "This informant has 1 more interview" in read_text(response)


def test_deleting_an_interview_ignores_another_researcher_with_its_code(
    pages, admin, add_interview
):
    deleted = add_interview("A")
    add_interview("A", admin)

    assert "more interview" not in read_text(pages.post(f"interviews/{deleted.id}/delete"))


def test_deleting_a_merged_interview_keeps_a_later_one_merged(pages, add_interview):
    first, deleted = add_interview("A"), add_interview("B")
    post_action(pages, "merge", first, deleted)
    later = add_interview("B")

    pages.post(f"interviews/{deleted.id}/delete")

    assert read_labels(first, later) == ["A", "A"]
