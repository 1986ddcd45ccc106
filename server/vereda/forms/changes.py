"""The differences between a published version and the draft that would replace it."""

from collections.abc import Iterator

from flask_babel import gettext, ngettext

from vereda.forms.definition import FormDefinition, Question, index_questions
from vereda.forms.problems import Finding
from vereda.forms.type_names import get_type_name


def list_removed_questions(published: FormDefinition, draft: FormDefinition) -> list[Question]:
    """Return the questions whose unsent answers will be refused.

    No other change causes a refusal, because an answer is validated against its own version.
    """
    draft_questions = index_questions(draft)
    return [item for item in published["questions"] if item["id"] not in draft_questions]


def list_accepted_changes(published: FormDefinition, draft: FormDefinition) -> list[Finding]:
    changes = [Finding(None, text) for text in describe_form_changes(published, draft)]
    published_questions = index_questions(published)
    for question in draft["questions"]:
        previous = published_questions.get(question["id"])
        texts = list(describe_changes(previous, question)) if previous else [gettext("Added.")]
        if texts:
            changes.append(Finding(question, " ".join(texts)))
    return changes


def describe_form_changes(published: FormDefinition, draft: FormDefinition) -> Iterator[str]:
    if published["title"] != draft["title"]:
        yield gettext("The title changed.")
    if published["consentText"] != draft["consentText"]:
        yield gettext("The consent text changed.")
    if published["informantQuestionId"] != draft["informantQuestionId"]:
        yield gettext("The informant-code question changed.")
    before, after = index_questions(published), index_questions(draft)
    if [key for key in before if key in after] != [key for key in after if key in before]:
        yield gettext("The order of the questions changed.")


def describe_changes(before: Question, after: Question) -> Iterator[str]:
    if before["type"] != after["type"]:
        yield gettext(
            "The type changed from “%(before)s” to “%(after)s”.",
            before=get_type_name(before["type"]),
            after=get_type_name(after["type"]),
        )
    else:
        yield from describe_option_changes(before, after)
        if any(before.get(key) != after.get(key) for key in ("minimum", "maximum", "wholeNumber")):
            yield gettext("The accepted numbers changed.")
    if before["required"] != after["required"]:
        yield (
            gettext("It is now required.")
            if after["required"]
            else gettext("It is no longer required.")
        )
    if before["visibleWhen"] != after["visibleWhen"]:
        yield gettext("Its conditions changed.")
    if any(before.get(key) != after.get(key) for key in ("label", "hint", "section")):
        yield gettext("Its wording changed.")


def describe_option_changes(before: Question, after: Question) -> Iterator[str]:
    before_ids = {option["id"] for option in before["options"]}
    after_ids = {option["id"] for option in after["options"]}
    if count := len(after_ids - before_ids):
        yield ngettext("%(num)d option was added.", "%(num)d options were added.", count)
    if count := len(before_ids - after_ids):
        yield ngettext("%(num)d option was removed.", "%(num)d options were removed.", count)
    kept_before = [option for option in before["options"] if option["id"] in after_ids]
    kept_after = [option for option in after["options"] if option["id"] in before_ids]
    if kept_before != kept_after:
        yield gettext("Options were reworded or reordered.")
