"""Writing of a Darwin Core Archive: occurrence.txt, meta.xml and eml.xml in one zip file."""

from datetime import UTC, datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from flask import render_template

from vereda.accounts.models import User
from vereda.darwin_core.occurrences import TERMS, generate_occurrences
from vereda.darwin_core.options import ArchiveOptions
from vereda.projects.models import Project
from vereda.spreadsheets.tables import FORMULA_PATTERN


def write_archive(
    output: IO[bytes], project: Project, contact: User, options: ArchiveOptions
) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        with TextIOWrapper(archive.open("occurrence.txt", "w"), "utf-8", newline="") as file:
            file.write("\t".join(TERMS) + "\n")
            for occurrence in generate_occurrences(project, options):
                file.write("\t".join(format_field(occurrence.get(term, "")) for term in TERMS))
                file.write("\n")
        archive.writestr("meta.xml", render_template("darwin_core/meta.xml", terms=TERMS))
        metadata = render_template(
            "darwin_core/eml.xml",
            project=project,
            contact=contact,
            options=options,
            publication_date=datetime.now(UTC).date(),
        )
        archive.writestr("eml.xml", metadata)


def format_field(value: str | int | Decimal) -> str:
    """Fields are not quoted, so tabs and line breaks become spaces.

    Text that a spreadsheet would run as a formula gets a leading apostrophe.
    """
    if not isinstance(value, str):
        return f"{Decimal(value):f}"
    text = " ".join(value.split())
    return f"'{text}" if FORMULA_PATTERN.match(text.lstrip('"')) else text
