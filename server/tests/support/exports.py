"""Creation of exports, and readers of their files."""

import csv
from io import BytesIO, StringIO

from openpyxl import load_workbook

from tests.support.factories import save_row
from vereda.database import db
from vereda.exports.models import Export
from vereda.exports.tasks import run_export
from vereda.storage.base import get_storage


def queue_export(project, kind="archive", **columns):
    defaults = {
        "project_id": project.id,
        "requested_by_id": project.memberships[0].user_id,
        "kind": kind,
        "language": "en",
        "delimiter": ",",
    }
    return save_row(Export(**defaults | columns))


def build_export(project, kind="archive", **columns):
    export = queue_export(project, kind, **columns)
    run_export(str(export.id))
    db.session.commit()
    return export


def read_export(export):
    return b"".join(get_storage().read_object(export.key))


def export_file(project, kind="archive", **columns):
    return read_export(build_export(project, kind, **columns))


def parse_csv(content, delimiter=","):
    text = StringIO(content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(text, delimiter=delimiter))


def parse_sheet(content, name):
    """Return the rows under the header as dictionaries of cells."""
    header, *rows = load_workbook(BytesIO(content))[name].iter_rows()
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def export_interview_rows(form, **columns):
    return parse_csv(export_file(form.project, "interviews_csv", form_id=form.id, **columns))


def pick_values(row, *names):
    return [row[name] for name in names]


def list_export_files(storage):
    """Return the stored exports and the parts of unfinished ones."""
    paths = [
        *(storage.objects_directory / "exports").rglob("*"),
        *storage.multipart_directory.rglob("*"),
    ]
    return [path for path in paths if path.is_file()]
