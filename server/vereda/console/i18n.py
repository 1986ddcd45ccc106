"""Selects the language of a page and loads the subjects' catalogs."""

from functools import cache
from io import BytesIO

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from flask import Flask, has_request_context, request
from flask_babel import Babel, Domain, get_locale
from werkzeug import Response

from vereda.console.subjects import PACKAGE_DIRECTORY

LANGUAGE_NAMES = {"es": "Español", "en": "English", "pt": "Português"}
DEFAULT_LANGUAGE = "en"
# The locales that format each language's dates and numbers.
LOCALES = {"es": "es_419", "en": "en_001", "pt": "pt_BR"}
LANGUAGE_COOKIE = "language"
LANGUAGE_COOKIE_MAX_AGE_S = 365 * 24 * 60 * 60


@cache
def load_translations(language: str) -> NullTranslations:
    """Compile and merge every subject's catalog in memory, so no .mo file exists."""
    translations = Translations()
    for path in sorted(PACKAGE_DIRECTORY.glob(f"*/locales/{language}.po")):
        compiled_catalog = BytesIO()
        with path.open("rb") as catalog_file:
            write_mo(compiled_catalog, read_po(catalog_file))
        compiled_catalog.seek(0)
        # The merged object keeps the plural rule of the left operand.
        translations = Translations(compiled_catalog).merge(translations)
    return translations


class SubjectDomain(Domain):
    def get_translations(self) -> NullTranslations:
        return load_translations(get_language())


class SubjectBabel(Babel):
    domain_instance = SubjectDomain()


def get_language() -> str:
    locale = get_locale()
    return str(locale.language) if locale else DEFAULT_LANGUAGE


def select_locale() -> str:
    if not has_request_context():
        return LOCALES[DEFAULT_LANGUAGE]
    candidates = [
        request.args.get("language"),
        request.cookies.get(LANGUAGE_COOKIE),
        *(tag.split("-")[0].lower() for tag in request.accept_languages.values()),
    ]
    return LOCALES[next((code for code in candidates if code in LOCALES), DEFAULT_LANGUAGE)]


def remember_language(response: Response, language: str) -> None:
    response.set_cookie(
        LANGUAGE_COOKIE,
        language,
        max_age=LANGUAGE_COOKIE_MAX_AGE_S,
        secure=request.is_secure,
        httponly=True,
        samesite="Lax",
    )


def remember_requested_language(response: Response) -> Response:
    if request.args.get("language") in LANGUAGE_NAMES:
        remember_language(response, request.args["language"])
    return response


def init_i18n(app: Flask) -> None:
    SubjectBabel(app, locale_selector=select_locale)
    app.after_request(remember_requested_language)
