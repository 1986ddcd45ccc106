{% extends "console/page.html" %}
{% import "console/received.html" as received %}
{% import "media/macros.html" as media %}

{% block title %}{{ _("Interviews") }}{% endblock %}
{% block head %}{{ ui.live_updates(project) }}{% endblock %}

{% block content %}
  {% if page.items or request.args %}
    {% call received.filters(_("Search codes and written answers"), researchers) %}
      {{ fields.filter_menu("form", _("Form"), _("All forms"), form_titles) }}
    {% endcall %}
  {% endif %}
  {% call(interview) received.results(
    page, _("Interviews"), [_("Informant"), _("Researcher"), _("Started"), _("Contents")],
    _("No interviews yet"), _("An interview appears here as soon as a phone sends it.")
  ) %}
    {% set summary = summarize_media(interview, *interview.plants) %}
    <td>
      <a class="row-link" href="{{ url_for('.show_interview', interview_id=interview.id) }}">
        {{- (interview.informant_code or form_titles[interview.form_id]) | truncate(80) -}}
      </a>
      {% if interview.informant_code %}<p class="muted small">{{ form_titles[interview.form_id] }}</p>{% endif %}
    </td>
    <td>{{ interview.author.display_name }}</td>
    <td class="date">{{ interview.convert_to_phone_time(interview.started_at) | local_datetime }}</td>
    <td>
      <div class="row">
        <div class="facts">
          {{ media.counts(summary) }}
          {% if interview.plants %}{{ ui.fact("leaf", interview.plants | length, _("Plant records")) }}{% endif %}
        </div>
        {{ media.pending_tag(summary) }}
        {% if interview.is_practice %}{{ ui.tag(_("Practice"), "info") }}{% endif %}
      </div>
    </td>
  {% endcall %}
{% endblock %}
