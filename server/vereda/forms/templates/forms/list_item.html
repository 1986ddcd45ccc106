{% set title = summary.title | label or _("Untitled form") %}
{% set is_published = summary.current_version is not none %}
<li class="card form-card">
  <span class="form-card-icon">{{ ui.icon("archive-outline" if summary.is_archived else "clipboard-text-outline") }}</span>
  <div class="form-card-text">
    <a class="row-link serif" href="{{ url_for('form_designer.show_designer', form_id=summary.id) }}">{{ title }}</a>
    <p class="facts">
      <span>{{ ngettext("%(num)d question", "%(num)d questions", summary.question_count) }}</span>
      {{ ui.fact("clock-outline", summary.updated_at | local_date) }}
    </p>
  </div>
  <div class="row form-card-tags">
    {% if summary.has_changes %}{{ ui.tag(_("Unpublished changes"), "warning", "pencil-outline") }}{% endif %}
    {% if not is_published %}
      {{ ui.tag(_("Draft"), "warning", "pencil-outline") }}
    {% elif summary.is_archived %}
      {{ ui.tag(_("Version %(version)d", version=summary.current_version), "neutral") }}
    {% else %}
      {{ ui.tag(_("Version %(version)d on phones", version=summary.current_version), "success", "cellphone") }}
    {% endif %}
  </div>
  <details class="form-menu" data-menu>
    <summary class="button icon-only" aria-label="{{ _('Actions for %(title)s', title=title) }}">{{ ui.icon("dots-vertical") }}</summary>
    <div class="form-menu-items">
      {{ ui.post_button(_("Duplicate"), url_for(".duplicate_form", form_id=summary.id), "quiet", "content-copy") }}
      {% if summary.is_archived %}
        {{ ui.post_button(_("Put back in use"), url_for(".unarchive_form", form_id=summary.id), "quiet", "archive-arrow-up-outline") }}
      {% elif is_published %}
        {{ ui.post_button(_("Archive"), url_for(".archive_form", form_id=summary.id), "quiet", "archive-outline") }}
      {% endif %}
      {% set discard_label = _("Discard changes") if is_published else _("Delete draft") %}
      {% set can_discard = summary.has_changes or not is_published %}
      {% if can_discard %}
        {{ ui.dialog_button(discard_label, "discard-" ~ summary.id, "quiet danger", "trash-can-outline") }}
      {% endif %}
    </div>
  </details>
  {% if can_discard %}
    {% call ui.confirm_dialog("discard-" ~ summary.id, title, url_for(".discard_draft", form_id=summary.id), discard_label) %}
      <p>
        {% if is_published %}
          {{ _("The draft goes back to version %(version)d. This cannot be undone.", version=summary.current_version) }}
        {% else %}
          {{ _("This form was never published. Deleting it cannot be undone.") }}
        {% endif %}
      </p>
    {% endcall %}
  {% endif %}
</li>
