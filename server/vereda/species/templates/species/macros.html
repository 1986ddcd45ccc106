{% import "console/ui.html" as ui %}
{% import "media/macros.html" as media %}

{% macro full_name(species) -%}
  <i>{{ species.scientific_name }}</i>{% if species.author %} <span class="muted small">{{ species.author }}</span>{% endif %}
{%- endmacro %}

{# The species of a plant record. Only an administrator is asked to link one. #}
{% macro plant_species(plant) -%}
  {% if plant.species %}
    <p class="muted"><i>{{ plant.species.scientific_name }}</i></p>
  {% elif is_admin() %}
    <a class="tag warning tag-link" href="{{ url_for('name_groups.show_group', plant_id=plant.id) }}">{{ _("Link a species") }}</a>
  {% endif %}
{%- endmacro %}

{% macro species_options(suggester) -%}
  <datalist id="species-names">
    {% for species in suggester.species_by_id.values() %}<option value="{{ species.scientific_name }}">{{ species.family }}</option>{% endfor %}
  </datalist>
{%- endmacro %}

{# `scope` is "record" or "group". `subject` names what is linked, for screen readers. #}
{% macro picker(plant_id, scope, subject, current=none, suggestions=[]) -%}
  {% set url = build_link_url("species_links.link_records", plant_id=plant_id, scope=scope, current=current) %}
  {% if suggestions %}
    <form class="suggestions" method="post" action="{{ url }}">
      {{ ui.csrf_input() }}
      {% for suggestion in suggestions %}
        <button class="button secondary suggestion" name="species" value="{{ suggestion.species.scientific_name }}">
          {{ ui.icon("link-variant") }}
          <span>
            <i>{{ suggestion.species.scientific_name }}</i>
            <small>
              {% if suggestion.reason == "same_name" %}{{ _("Linked to this name before") }}
              {% elif suggestion.reason == "similar_name" %}{{ _("Linked to “%(name)s”", name=suggestion.matched_name | truncate(40)) }}
              {% else %}{{ _("Similar scientific name") }}{% endif %}
            </small>
          </span>
        </button>
      {% endfor %}
    </form>
  {% endif %}
  <form class="picker" method="post" action="{{ url }}">
    {{ ui.csrf_input() }}
    <input class="input" name="species" list="species-names" required maxlength="200" autocomplete="off" spellcheck="false"
           placeholder="{{ _('Scientific name') }}" aria-label="{{ _('Species for %(name)s', name=subject) }}">
    {{ ui.button(_("Link"), "secondary" if suggestions or current or scope == "record" else "") }}
  </form>
{%- endmacro %}

{% macro link_controls(plant_id, scope, subject, species, suggestions) -%}
  {% if species %}
    <div class="linked-species">
      <p class="grow">{{ full_name(species) }}{% if species.family %} <span class="muted small">· {{ species.family }}</span>{% endif %}</p>
      {{ ui.post_button(_("Unlink"), build_link_url("species_links.unlink_records", plant_id=plant_id, scope=scope, current=species.id), "quiet", "link-variant-off") }}
      <details>
        <summary class="button quiet">{{ ui.icon("pencil-outline") }}{{ _("Change") }}</summary>
        {{ picker(plant_id, scope, subject, species.id) }}
      </details>
    </div>
  {% else %}
    {{ picker(plant_id, scope, subject, suggestions=suggestions) }}
  {% endif %}
{%- endmacro %}

{% macro photo_strip(photos) -%}
  {% if photos %}<div class="gallery photo-strip">{{ media.photo_links(photos) }}</div>{% endif %}
{%- endmacro %}
