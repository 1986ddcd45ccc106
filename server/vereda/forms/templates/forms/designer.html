{% extends "console/page.html" %}

{% block title %}{{ form.draft.title | label or _("Untitled form") }}{% endblock %}
{% block head %}
  {% for name in ["designer", "question-editor", "preview"] %}{{ ui.stylesheet("forms", "css/" ~ name ~ ".css") }}{% endfor %}
  <script defer src="{{ get_asset_url('forms', 'vendor/Sortable.min.js') }}"></script>
  {{ ui.script("forms", "js/designer/main.js") }}
{% endblock %}
{% block breadcrumb %}
  <a href="{{ url_for('form_pages.list_forms') }}">{{ _("Forms") }}</a> /
  {{ _("draft of version %(version)d", version=(form.current_version or 0) + 1) }}
{% endblock %}
{% block actions %}
  <p class="save-status" id="save-status" data-status="saved" role="status">
    {{ ui.icon("cloud-check-outline") }}<span>{{ _("Draft saved") }}</span>
  </p>
  {{ ui.link_button(_("Import XLSForm"), url_for("form_import.show_import_page"), "secondary") }}
  {{ ui.link_button(_("Publish"), url_for(".review_draft", form_id=form.id), **{"data-requires-save": ""}) }}
{% endblock %}

{% block content %}
  {% if form.is_archived %}{{ ui.notice(_("Phones do not offer this form while it is archived.")) }}{% endif %}
  <div class="notice danger save-failure" id="save-failure" role="alert" hidden>
    {{ ui.icon("alert-circle-outline") }}
    <div class="stack tight grow">
      <p data-part="message"></p>
      <div class="row" data-part="conflictActions">
        <button class="button danger" type="button" data-part="reload">{{ _("Load the other version") }}</button>
        <button class="button danger quiet" type="button" data-part="overwrite">{{ _("Replace it with mine") }}</button>
      </div>
    </div>
  </div>

  <p class="muted list-note" id="designer-loading">{{ _("Opening the form…") }}</p>
  <div class="designer" id="designer" hidden data-pane="questions" data-revision="{{ form.draft_revision }}"
       data-save-url="{{ url_for('.save_draft', form_id=form.id) }}" data-csrf-token="{{ csrf_token() }}">
    <div class="segments designer-panes" id="designer-panes" role="radiogroup" aria-label="{{ _('View') }}">
      <label><input class="visually-hidden" type="radio" name="pane" value="questions" autocomplete="off" checked>{{ _("Questions") }}</label>
      <label><input class="visually-hidden" type="radio" name="pane" value="preview" autocomplete="off">{{ _("Preview") }}</label>
    </div>
    <div class="stack tight designer-questions">
      {% include "forms/designer/form_settings.html" %}
      {% include "forms/designer/question_list.html" %}
    </div>
    {% include "forms/designer/preview.html" %}
  </div>

  {% include "forms/designer/question_editor.html" %}
  {% include "forms/designer/answer_editors.html" %}
  {% include "forms/designer/messages.html" %}
  <p class="designer-toast" id="designer-toast" role="alert"></p>
  <p class="visually-hidden" id="designer-announcer" role="status"></p>
  <script type="application/json" id="designer-settings">{{ settings | tojson }}</script>
  <script type="application/json" id="designer-state">{{ state | tojson }}</script>
{% endblock %}
