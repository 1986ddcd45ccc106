{% extends "console/page.html" %}
{% import "console/received.html" as received %}
{% import "media/macros.html" as media %}
{% from "species/macros.html" import plant_species %}

{% block title %}{{ _("Plant records") }}{% endblock %}

{% block head %}
  {{ ui.stylesheet("media", "css/photos.css") }}
  {{ ui.live_updates(project) }}
{% endblock %}

{% block content %}
  {% if page.items or request.args %}
    {% call received.filters(_("Search names, notes and numbers"), researchers) %}
      {{ fields.filter_menu("missing", _("Missing data"), _("All records"), {"category": _("Without a use category"), "interview": _("Without an interview")}) }}
    {% endcall %}
  {% endif %}
  {% call(plant) received.results(
    page, _("Plant records"), [_("Local name"), _("Species"), _("Informant"), _("Researcher"), _("Date"), _("Contents")],
    _("No plant records yet"), _("A plant record appears here as soon as a phone sends it.")
  ) %}
    {% set summary = summarize_media(plant) %}
    <td>
      <div class="list-item">
        {{ media.thumbnail(summary.photos) }}
        <div class="grow">
          <a class="row-link serif" href="{{ url_for('.show_plant', plant_id=plant.id) }}">
            {{- (plant.local_name or _("Unnamed plant")) | truncate(80) -}}
          </a>
          <p class="muted small">{{ plant | use_categories }}</p>
        </div>
      </div>
    </td>
    <td>{{ plant_species(plant) }}</td>
    <td>{{ plant.interview.informant_code | truncate(30) if plant.interview }}</td>
    <td>{{ plant.author.display_name }}</td>
    <td class="date">{{ plant.convert_to_phone_time(plant.created_at) | local_date }}</td>
    <td>
      <div class="row">
        {% if summary.photos or summary.recordings %}<div class="facts">{{ media.counts(summary) }}</div>{% endif %}
        {% if plant.collected %}{{ ui.tag(_("Collected"), "info") }}{% endif %}
        {{ media.pending_tag(summary) }}
      </div>
    </td>
  {% endcall %}
{% endblock %}
