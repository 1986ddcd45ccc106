{% extends "species/layout.html" %}
{% import "media/macros.html" as media %}
{% import "species/macros.html" as parts %}

{% block title %}{{ (plant.local_name or _("Unnamed plant")) | truncate(80) }}{% endblock %}
{% block head %}{{ super() }}{{ ui.script("media", "js/photoViewer.js") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_groups') }}">{{ pgettext("plural", "Species") }}</a>{% endblock %}
{% block actions %}{% endblock %}

{% block content %}
  {% set suggestions = suggester.suggest_species(plant.name_key) %}
  {% if plant.name_key and unlinked_count > 1 %}
    <section class="card link-card">
      <div>
        <h2>{{ ngettext("Link %(num)d record at once", "Link %(num)d records at once", unlinked_count) }}</h2>
        <p class="muted small">{{ _("Every record with this name that has no species yet. If the name covers several species, link them one by one below.") }}</p>
      </div>
      <div class="stack tight">{{ parts.picker(plant.id, "group", _("all of them"), suggestions=suggestions) }}</div>
    </section>
  {% endif %}
  <section class="stack tight">
    <h2 class="section-title">{{ ngettext("%(num)d record", "%(num)d records", record_count) }}</h2>
    <ul class="card divided">
      {% for record in records %}
        {% set name = (record.local_name or _("Unnamed plant")) | truncate(80) %}
        <li class="link-card">
          <div class="stack tight">
            <div>
              <a class="serif" href="{{ url_for('plant_pages.show_plant', plant_id=record.id) }}">{{ name }}</a>
              <p class="muted small">
                {% if record.interview and record.interview.informant_code %}{{ record.interview.informant_code | truncate(30) }} ·{% endif %}
                {{ record.author.display_name }} · {{ record.convert_to_phone_time(record.created_at) | local_date }}
                {% if record.collected and record.collection_number %} · {{ record.collection_number | truncate(30) }}{% endif %}
              </p>
            </div>
            {% if record.notes %}<p class="small user-text">{{ record.notes | truncate(240) }}</p>{% endif %}
            {{ parts.photo_strip(summarize_media(record).photos) }}
          </div>
          <div class="stack tight">
            {{ parts.link_controls(record.id, "record", name, suggester.species_by_id.get(record.species_id), suggestions) }}
          </div>
        </li>
      {% endfor %}
    </ul>
  </section>
  {{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
  {{ parts.species_options(suggester) }}
  {{ media.photo_viewer() }}
{% endblock %}
