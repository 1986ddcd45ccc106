"""The pages that list and change a project's use categories."""

from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from vereda.categories import service
from vereda.categories.web_forms import PRESETS, CategoryForm, PresetForm
from vereda.console.access import create_project_blueprint, get_project
from vereda.database import db
from vereda.projects.models import UseCategory
from vereda.projects.service import increment_forms_version, lock_project

blueprint = create_project_blueprint("categories", __name__, is_admin_only=True)


@blueprint.before_request
def lock_for_change() -> None:
    if request.method == "POST":
        lock_project(get_project())


def get_category_or_404(category_id: str) -> UseCategory:
    return service.find_category(get_project(), category_id) or abort(404)


def commit_change(message: str | None, anchor: str | None = None) -> ResponseReturnValue:
    increment_forms_version(get_project())
    db.session.commit()
    if message:
        flash(message, "success")
    return redirect(url_for(".list_categories", _anchor=anchor))


@blueprint.get("/indices/categories")
def list_categories() -> str:
    return render_template(
        "categories/list.html",
        record_counts=service.count_records_by_category(get_project().id),
        preset_form=PresetForm(),
    )


@blueprint.route("/indices/categories/new", methods=["GET", "POST"])
def add_category() -> ResponseReturnValue:
    form = CategoryForm()
    if not form.validate_label(get_project().use_categories):
        return render_template("categories/edit.html", form=form, category=None)
    service.add_category(get_project(), form.get_label())
    return commit_change(gettext("The category was added."))


@blueprint.route("/indices/categories/<category_id>/edit", methods=["GET", "POST"])
def edit_category(category_id: str) -> ResponseReturnValue:
    category = get_category_or_404(category_id)
    form = CategoryForm(data=category.label)
    if not form.validate_label([item for item in get_project().use_categories if item != category]):
        return render_template("categories/edit.html", form=form, category=category)
    category.label = form.get_label()
    return commit_change(gettext("The category was saved."))


@blueprint.post("/indices/categories/<category_id>/move")
def move_category(category_id: str) -> ResponseReturnValue:
    step = -1 if request.form.get("direction") == "up" else 1
    service.move_category(get_project(), get_category_or_404(category_id), step)
    return commit_change(None, anchor=f"category-{category_id}")


@blueprint.post("/indices/categories/<category_id>/remove")
def remove_category(category_id: str) -> ResponseReturnValue:
    get_category_or_404(category_id).is_archived = True
    return commit_change(gettext("The category was removed. Plant records that have it keep it."))


@blueprint.post("/indices/categories/<category_id>/restore")
def restore_category(category_id: str) -> ResponseReturnValue:
    get_category_or_404(category_id).is_archived = False
    return commit_change(gettext("The category was restored."))


@blueprint.post("/indices/categories/preset")
def apply_preset() -> ResponseReturnValue:
    form = PresetForm()
    if not form.validate():
        abort(400)
    preset = PRESETS[form.preset.data]
    service.apply_preset(get_project(), preset, is_replacing=form.is_replacing.data)
    return commit_change(gettext("The preset was applied."))
