"""The Exports page."""

from uuid import UUID

from flask import abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, ngettext

from vereda.console.access import create_project_blueprint, get_project, get_user
from vereda.database import db
from vereda.deletion.tasks import delete_pending_objects
from vereda.exports import queries, service
from vereda.exports.kinds import EXPORT_KINDS
from vereda.exports.models import Export
from vereda.exports.names import get_form_title, join_slugs
from vereda.exports.tasks import run_export
from vereda.exports.web_forms import ExportForm
from vereda.forms.queries import load_form_titles
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.storage.responses import send_object
from vereda.task_queue import enqueue_task

blueprint = create_project_blueprint("exports", __name__)


@blueprint.get("/exports")
def show_exports() -> str:
    scope = queries.get_visitor_scope()
    interview_counts = queries.count_interviews_by_form()
    form_choices = {
        str(form_id): describe_form(title, interview_counts[form_id])
        for form_id, title in load_form_titles().items()
        if form_id in interview_counts
    }
    return render_template(
        "exports/exports.html",
        form=ExportForm(form_choices, queries.load_last_settings()),
        interview_count=sum(interview_counts.values()),
        plant_count=scope.count_rows(PlantRecord),
        media_count=scope.count_rows(MediaFile),
        media_size=scope.sum_media_bytes(),
        **load_list_context(),
    )


@blueprint.get("/exports/list")
def list_exports() -> str:
    """The list alone, which the page polls while an export is unfinished."""
    return render_template("exports/list.html", **load_list_context())


@blueprint.post("/exports")
def create_export() -> ResponseReturnValue:
    form = ExportForm({str(key): title for key, title in load_form_titles().items()}, {})
    if not form.validate():
        abort(400)
    return start_export(
        kind=form.kind.data,
        form_id=UUID(form.form_id.data) if form.is_per_form() else None,
        language=form.label_language.data,
        delimiter=form.delimiter.data,
    )


@blueprint.post("/exports/<uuid:export_id>/repeat")
def repeat_export(export_id: UUID) -> ResponseReturnValue:
    """Replace a failed or withdrawn export with a new one."""
    export = queries.get_export_or_404(export_id, is_locked=True)
    settings = {
        name: getattr(export, name) for name in ("kind", "form_id", "language", "delimiter")
    }
    if export.state in ("failed", "withdrawn"):
        service.delete_export(export)
    db.session.commit()
    return start_export(**settings)


@blueprint.get("/exports/<uuid:export_id>/file")
def send_export(export_id: UUID) -> ResponseReturnValue:
    export = queries.get_export_or_404(export_id)
    if export.state != "ready" or export.size is None:
        return redirect_to_list()
    kind = EXPORT_KINDS[export.kind]
    response = send_object(export.key, export.size, kind.mime, build_file_name(export))
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.post("/exports/<uuid:export_id>/delete")
def delete_export(export_id: UUID) -> ResponseReturnValue:
    service.delete_export(queries.get_export_or_404(export_id, is_locked=True))
    db.session.commit()
    enqueue_task(delete_pending_objects)
    return redirect_to_list()


def describe_form(title: str, interview_count: int) -> str:
    count_text = ngettext("%(num)d interview", "%(num)d interviews", interview_count)
    return f"{title} · {count_text}"


def build_file_name(export: Export) -> str:
    kind = EXPORT_KINDS[export.kind]
    subject = get_form_title(export.form, export.language) if export.form else str(kind.title)
    name = join_slugs(export.project.name, subject, f"{export.created_at:%Y-%m-%d}")
    return f"{name}.{kind.extension}"


def load_list_context() -> dict[str, object]:
    return {
        "exports": queries.list_visible_exports(),
        "form_titles": load_form_titles(),
        "kinds": EXPORT_KINDS,
    }


def start_export(**settings: object) -> ResponseReturnValue:
    export = service.request_export(
        project_id=get_project().id,
        requested_by_id=get_user().id,
        author_id=queries.get_visitor_scope().author_id,
        **settings,
    )
    db.session.commit()
    if not enqueue_task(run_export, str(export.id)):
        message = gettext(
            "The server’s background service is not answering. "
            "Your export will start by itself when it is back."
        )
        flash(message, "warning")
        return redirect(url_for(".show_exports"))
    return redirect_to_list()


def redirect_to_list() -> ResponseReturnValue:
    return redirect(url_for(".show_exports", _anchor="files"))
