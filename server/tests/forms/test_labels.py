import pytest

from vereda.forms.labels import get_label


@pytest.mark.parametrize(
    ("text_map", "expected_label"),
    [
        ({"es": "Hoja", "pt": "Folha"}, "Folha"),
        ({"en": "Leaf", "es": "Hoja", "pt": " "}, "Hoja"),
        ({"en": "Leaf"}, "Leaf"),
        (None, ""),
    ],
)
def test_falls_back_to_another_language_when_the_text_is_missing(text_map, expected_label):
    assert get_label(text_map, "pt") == expected_label
