{% import "console/ui.html" as ui %}
{% set kind = kinds[export.kind] %}
{% set title = form_titles[export.form_id] if export.form_id else kind.title %}
{% set delete_url = url_for(".delete_export", export_id=export.id) %}
<li class="card export" id="export-{{ export.id }}" data-state="{{ export.state }}"
    data-ready-text="{{ _('Ready to download: %(title)s', title=title) }}">
  <div class="list-item">
    <span class="avatar export-format">{{ kind.extension }}</span>
    <div class="grow">
      <h3 class="serif user-text">{{ title }}</h3>
      <p class="muted small">
        {{ export.created_at | time_ago }} · {{ LANGUAGE_NAMES[export.language] }}
        {%- if export.size %} · <span class="export-size">{{ export.size | file_size }}</span>{% endif %}
      </p>
      {% if is_admin() and export.author_id %}
        <p class="muted small">{{ _("Only what %(name)s sent", name=export.requested_by.display_name) }}</p>
      {% elif export.requested_by_id != get_user().id %}
        <p class="muted small">{{ export.requested_by.display_name }}</p>
      {% endif %}
    </div>
    <form method="post" action="{{ delete_url }}">
      {{ ui.csrf_input() }}
      {% if export.is_unfinished %}
        {{ ui.icon_button(_("Cancel export"), "close", "submit") }}
      {% else %}
        {{ ui.icon_button(_("Delete export"), "trash-can-outline", "submit") }}
      {% endif %}
    </form>
  </div>

  {% if export.state == "ready" %}
    <div class="row spread">
      {{ ui.link_button(_("Download"), url_for(".send_export", export_id=export.id), "", "tray-arrow-down") }}
      <span class="muted small">{{ _("Kept until %(date)s", date=export.expires_at | local_date) }}</span>
    </div>
  {% elif export.is_unfinished %}
    {% set percentage = (export.progress * 100) | int if export.state == "running" else 0 %}
    <div class="stack tight">
      <progress max="100" value="{{ percentage }}" aria-label="{{ title }}"></progress>
      <p class="row spread muted small">
        {% if export.state == "running" %}
          <span>{{ _("Preparing. You can leave this page.") }}</span>
          <span data-percentage>{{ percentage }}%</span>
        {% else %}
          {{ _("Waiting to start. You can leave this page.") }}
        {% endif %}
      </p>
    </div>
  {% else %}
    {% if export.state == "withdrawn" %}
      {{ ui.notice(_("This file was erased because data in it was deleted from the project."), "warning") }}
    {% else %}
      {{ ui.notice(_("The file could not be made. Your data is safe. If it fails again, tell whoever runs the server."), "danger") }}
    {% endif %}
    {{ ui.post_button(_("Export again"), url_for(".repeat_export", export_id=export.id), "secondary", "refresh") }}
  {% endif %}
</li>
