{% extends "species/layout.html" %}
{% import "console/received.html" as received %}
{% import "media/macros.html" as media %}
{% import "species/macros.html" as parts %}

{% block head %}{{ super() }}{{ ui.script("media", "js/photoViewer.js") }}{% endblock %}

{% block tab_content %}
  {% set linked_count = linked_groups | sum(attribute="record_count") %}
  {% set record_count = linked_count + unlinked_groups | sum(attribute="record_count") %}
  {% if page.items or request.args.get("search") %}
    <div class="link-toolbar">
      <form class="filters" role="search">
        {% if shows_linked %}<input type="hidden" name="show" value="linked">{% endif %}
        {{ fields.search(_("Search names")) }}
      </form>
      <label class="stack tight muted small">
        {{ _("%(linked)d of %(total)d plant records linked", linked=linked_count, total=record_count) }}
        <progress value="{{ linked_count }}" max="{{ record_count }}"></progress>
      </label>
    </div>
  {% endif %}

  {% if page.items %}
    <ul class="stack name-groups">
      {% for group in page.items if group.key in details %}
        {% set detail = details[group.key] %}
        {% set name = detail.most_frequent_name | truncate(80) if group.name_key else _("Unnamed plant") %}
        {% set group_url = url_for(".show_group", plant_id=detail.plant_id) %}
        <li class="card link-card">
          <div class="stack tight">
            <div>
              <h2>{{ name }}</h2>
              <p class="muted small">
                <a href="{{ group_url }}">{{ ngettext("%(num)d record", "%(num)d records", group.record_count) }}</a>
                {% set other_spellings = detail.spellings | reject("eq", detail.most_frequent_name) | join(", ") %}
                {% if other_spellings %} · {{ _("also written %(names)s", names=other_spellings | truncate(120)) }}{% endif %}
              </p>
            </div>
            {{ parts.photo_strip(detail.photos) }}
          </div>
          <div class="stack tight">
            {% if group.name_key %}
              {% set suggestions = [] if group.species_id else suggester.suggest_species(group.name_key) %}
              {{ parts.link_controls(detail.plant_id, "group", name, suggester.species_by_id.get(group.species_id), suggestions) }}
            {% else %}
              {{ ui.link_button(_("Open them one by one"), group_url, "secondary") }}
            {% endif %}
          </div>
        </li>
      {% endfor %}
    </ul>
    {{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
  {% elif request.args.get("search") %}
    {{ received.no_match() }}
  {% elif not record_count %}
    {{ ui.empty_state(_("No plant records yet"), _("Local names appear here as soon as a phone sends a plant record. You can prepare the species list meanwhile.")) }}
  {% elif shows_linked %}
    {% call ui.empty_state(_("Nothing is linked yet"), _("Give each local name its species. The name itself stays as it was recorded.")) %}
      {{ ui.link_button(_("Link species"), url_for(".list_groups")) }}
    {% endcall %}
  {% else %}
    {% call ui.empty_state(_("Every record is linked"), _("New plant records will appear here, with suggestions from these links.")) %}
      {{ ui.link_button(_("See the indices"), url_for("indices.show_indices"), icon_name="chart-bar") }}
    {% endcall %}
  {% endif %}
  {{ parts.species_options(suggester) }}
  {{ media.photo_viewer() }}
{% endblock %}
