{% extends "console/page.html" %}

{% block title %}{{ _("Import XLSForm") }}{% endblock %}
{% block head %}
  {{ ui.stylesheet("forms", "css/pages.css") }}
  {{ ui.script("forms", "js/import.js") }}
{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('form_pages.list_forms') }}">{{ _("Forms") }}</a>{% endblock %}

{% block content %}
  <form class="stack loose" id="import-form" method="post" enctype="multipart/form-data"
        data-check-url="{{ url_for('.report_import') }}" data-max-bytes="{{ max_file_bytes }}">
    {{ ui.csrf_input() }}
    <div class="card stack">
      <p>{{ _("Choose a form made for ODK or KoboToolbox. You will see what changes before anything is saved.") }}</p>
      <div class="columns">
        <label class="field">
          <span class="field-label">{{ _("XLSForm file") }}</span>
          <input class="input" type="file" name="file" accept=".xlsx" required>
          <span class="field-hint">{{ _("An .xlsx workbook of up to %(size)d MB.", size=max_file_bytes // 2 ** 20) }}</span>
        </label>
        <label class="field">
          <span class="field-label">{{ _("Language of the labels") }}</span>
          <select class="input" name="label_language">
            {% for code, name in LANGUAGE_NAMES.items() %}
              <option value="{{ code }}" {{ "selected" if code == get_language() }}>{{ name }}</option>
            {% endfor %}
          </select>
          <span class="field-hint">{{ _("Used only if the file does not say.") }}</span>
        </label>
      </div>
    </div>
    <div class="stack" id="import-report" aria-live="polite"></div>
  </form>
  <template id="checking-template">{{ ui.notice(_("Reading the file…")) }}</template>
  <template id="too-large-template">{{ ui.notice(_("The file is larger than %(size)d MB.", size=max_file_bytes // 2 ** 20), "danger") }}</template>
  <template id="failed-template">{{ ui.notice(_("The file could not be sent. Check your connection, reload the page and choose it again."), "danger") }}</template>
{% endblock %}
