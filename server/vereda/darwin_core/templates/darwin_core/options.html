{% extends "console/page.html" %}

{% block title %}{{ _("Darwin Core Archive") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('exports.show_exports') }}">{{ _("Exports") }}</a>{% endblock %}

{% macro choice(type, name, value, label, is_checked=false) -%}
  <label class="choice">
    <input type="{{ type }}" name="{{ name }}" value="{{ value }}" {{ "checked" if is_checked }}><span>{{ label }}</span>
  </label>
{%- endmacro %}

{% block content %}
  {% if occurrence_count %}
    <div class="columns">
      {# Without autocomplete="off", a browser would restore an earlier, less protective choice. #}
      <form class="card stack loose" action="{{ url_for('.download_archive') }}" autocomplete="off">
        <fieldset class="field">
          <legend class="field-label">{{ _("Coordinates") }}</legend>
          <div class="choices">
            {{ choice("radio", "coordinates", "10km", _("Rounded to about 10 km (recommended)"), true) }}
            {{ choice("radio", "coordinates", "1km", _("Rounded to about 1 km")) }}
            {{ choice("radio", "coordinates", "exact", _("Exact, which can reveal homes and rare plants")) }}
          </div>
        </fieldset>
        <fieldset class="field">
          <legend class="field-label">{{ _("Also publish") }}</legend>
          <div class="choices">
            {{ choice("checkbox", "uses", "on", _("Use notes and use categories")) }}
            {{ choice("checkbox", "informants", "on", _("Informant codes")) }}
          </div>
          <p class="field-hint">{{ _("Only if the informants and their community agreed to publication.") }}</p>
        </fieldset>
        <div class="field">
          <label class="field-label" for="license">{{ _("Licence") }}</label>
          <select class="input" id="license" name="license" aria-describedby="license-hint">
            <option value="">{{ _("None stated") }}</option>
            <option value="cc-by-nc">CC BY-NC 4.0</option>
            <option value="cc-by">CC BY 4.0</option>
            <option value="cc0">CC0 1.0</option>
          </select>
          <p class="field-hint" id="license-hint">{{ _("GBIF asks for one of these three.") }}</p>
        </div>
        <div class="row">{{ ui.button(_("Download the archive"), icon_name="tray-arrow-down") }}</div>
      </form>
      <section class="card stack">
        <h2>{{ ngettext("%(num)d occurrence", "%(num)d occurrences", occurrence_count) }}</h2>
        <p>{{ _("An occurrence is a plant record that is linked to a species, and was collected or photographed. A plant that was only mentioned is not one, and practice interviews are left out.") }}</p>
        <p class="muted">{{ _("Each has its species, local name, date, researcher, collection number and permit, and says what was withheld or rounded. Your name and email address are given as the contact.") }}</p>
      </section>
    </div>
  {% else %}
    {% call ui.empty_state(_("No occurrences yet"), _("The archive holds plant records that are linked to a species, and were collected or photographed.")) %}
      {{ ui.link_button(_("Link species"), url_for("name_groups.list_groups")) }}
    {% endcall %}
  {% endif %}
{% endblock %}
