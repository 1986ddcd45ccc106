import pytest

from tests.support.workbooks import ImportedForm, build_row, build_workbook, import_rows


def import_texts(texts, language="en", default_language=None):
    survey = [["type", "name", *texts], ["text", "code", *texts.values()]]
    settings = [["default_language"], [default_language]]
    return ImportedForm(build_workbook(survey=survey, settings=settings), language)


@pytest.mark.parametrize(
    "column",
    [
        "label::Spanish (es)",
        "label::Español (es)",
        "label::Español(es)",
        "Label :: ESPAÑOL",
        "label:Spanish",
        "label::es",
        "label::Mexicano (es-MX)",
        "label::Spanish （es）",
    ],
)
def test_recognizes_each_spelling_of_a_language(column):
    form = import_texts({"label::English (en)": "Code", column: "Código"})

    assert form.questions["code"]["label"] == {"en": "Code", "es": "Código"}


def test_imports_translated_hints():
    form = import_texts({"label::pt": "Código", "hint::Português (pt)": "Sem nomes"})

    assert form.questions["code"]["hint"] == {"pt": "Sem nomes"}


@pytest.mark.parametrize(
    ("default_language", "expected_language"), [("Español (es)", "es"), (None, "pt")]
)
def test_assigns_a_plain_label_to_the_default_or_else_the_chosen_language(
    default_language, expected_language
):
    form = import_texts({"label": "Código"}, "pt", default_language)

    assert form.questions["code"]["label"] == {expected_language: "Código"}
    assert "The “label” column was imported as" in form.get_report_text(1)


def test_keeps_a_plain_label_beside_a_translation_in_the_chosen_language():
    form = import_texts({"label": "Código", "label::English (en)": "Code"})

    assert form.questions["code"]["label"] == {"en": "Code", "es": "Código"}


def test_reports_a_column_in_another_language():
    form = import_texts({"label::English (en)": "Code", "label::Nederlands (nl)": "Kode"})

    assert form.questions["code"]["label"] == {"en": "Code"}
    assert "“label::Nederlands (nl)” column was left out" in form.get_report_text(1)


def test_keeps_the_labels_of_a_form_written_only_in_another_language():
    form = import_texts({"label::Runasimi (qu)": "Suti"}, "es")

    assert form.questions["code"]["label"] == {"es": "Suti"}


def test_uses_the_name_when_a_question_has_no_label():
    form = import_rows({"type": "text", "name": "code"})

    assert form.questions["code"]["label"] == {"en": "code"}
    assert "It has no label" in form.get_report_text(2)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("**Age** <span style='color:red'>now</span>", "Age now"),
        ("Age of ${name}", "Age of …"),
        ("Age&nbsp;&amp; sex&nbsp;", "Age & sex"),
    ],
)
def test_reports_markup_that_it_removes_from_a_label(text, expected_label):
    form = import_rows(build_row("text", "age") | {"label::English (en)": text})

    assert form.questions["age"]["label"] == {"en": expected_label}
    assert form.get_report_text(2).startswith("changed")
