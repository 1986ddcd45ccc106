{% extends "console/page.html" %}

{% block title %}{{ _("Exports") }}{% endblock %}
{% block head %}
  {{ ui.stylesheet("exports", "css/exports.css") }}
  {{ ui.stylesheet("exports", "css/offer.css") }}
  {{ ui.script("exports", "js/exports.js") }}
{% endblock %}
{% block subheading %}
  {% if not is_admin() %}<p class="muted">{{ _("Your exports hold only what you sent.") }}</p>{% endif %}
{% endblock %}

{% block content %}
  {% if interview_count or plant_count or exports %}
    <div class="columns">
      <div class="stack loose">
        {% include "exports/request_form.html" %}
        {% if is_admin() %}
          <section class="stack tight">
            <h2 class="section-title">{{ _("For analysis and publication") }}</h2>
            {% include "indices/export_card.html" %}
            {% include "darwin_core/export_card.html" %}
          </section>
        {% endif %}
      </div>
      <section class="stack tight" id="files" aria-labelledby="files-title">
        <h2 class="section-title" id="files-title">{{ _("Files") }}</h2>
        {% include "exports/list.html" %}
        <p class="muted small">{{ _("A file is kept for 7 days, and is deleted at once if it holds an interview or record that gets deleted.") }}</p>
        <p class="visually-hidden" id="export-announcement" role="status"></p>
      </section>
    </div>
  {% else %}
    {{ ui.empty_state(_("Nothing to export yet"), _("Once phones send interviews or plant records, download them here as tables, map points and original media.")) }}
  {% endif %}
{% endblock %}
