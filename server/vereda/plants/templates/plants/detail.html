{% extends "console/page.html" %}
{% import "console/received.html" as received %}
{% import "media/macros.html" as media %}
{% from "corrections/history.html" import history %}

{% block title %}{{ (plant.local_name or _("Unnamed plant")) | truncate(80) }}{% endblock %}

{% block head %}
  {{ media.detail_assets() }}
  {{ ui.stylesheet("corrections", "css/values.css") }}
  {{ ui.live_updates(project) }}
{% endblock %}

{% block breadcrumb %}<a href="{{ url_for('.list_plants') }}">{{ _("Plant records") }}</a>{% endblock %}
{% block subheading %}{{ received.capture_facts(plant, plant.created_at) }}{% endblock %}

{% block actions %}
  <div id="media-status" data-live>{{ media.status_tag(plant_media) }}</div>
  {% if is_admin() %}
    {{ ui.link_button(_("Correct"), url_for("corrections.correct_plant", plant_id=plant.id), "secondary", "pencil-outline") }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="players" id="recordings" data-live>
    {%- for recording in plant_media.recordings %}{{ media.player(recording) }}{% endfor -%}
  </div>
  <div class="columns">
    <section class="stack tight" id="details" data-live>
      <h2 class="section-title">{{ _("Details") }}</h2>
      <ul class="card divided">
        {% for field, label in field_labels.items() %}
          {% set text = format_plant_value(plant, field, plant[field]) %}
          <li>
            <p class="muted">{{ label }}</p>
            {% if text %}<p class="user-text">{{ text }}</p>{% else %}<p class="muted"><em>{{ _("Not given") }}</em></p>{% endif %}
            {% call(value) history(corrections.get(field, [])) %}{{ format_plant_value(plant, field, value) }}{% endcall %}
          </li>
        {% endfor %}
      </ul>
    </section>
    <div class="stack loose">
      <div class="stack loose" id="attachments" data-live>
        {% include "species/plant_card.html" %}
        {{ media.gallery(plant_media.photos, is_large=true) }}
        {{ media.pending_list(plant_media) }}
        {% if plant.interview %}
          {% set interview = plant.interview %}
          {% set interview_url = url_for("interview_pages.show_interview", interview_id=interview.id) %}
          <section class="stack tight">
            <h2 class="section-title">{{ _("Interview") }}</h2>
            <div class="card compact list-item">
              <span class="avatar">{{ ui.icon("forum-outline") }}</span>
              <a class="grow" href="{{ interview_url }}">
                {% if interview.informant_code %}{{ interview.informant_code | truncate(80) }} ·{% endif %}
                {{ interview.published_form.definition.title | label }}
              </a>
              {{ media.moment_link(plant, interview.media_files, interview_url) }}
            </div>
          </section>
        {% endif %}
      </div>
      {% if is_admin() %}{% include "deletion/delete_plant.html" %}{% endif %}
    </div>
  </div>
  {{ media.photo_viewer() }}
{% endblock %}
