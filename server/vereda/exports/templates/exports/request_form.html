{% from "exports/offer.html" import offer %}

{% macro export_button(kind, format_name, is_enabled, variant="secondary") %}
  {{ ui.button(format_name, variant, "tray-arrow-down", name="kind", value=kind,
               disabled=none if is_enabled else "",
               **{"aria-label": kinds[kind].title ~ ": " ~ format_name}) }}
{% endmacro %}

<form class="stack tight" method="post" action="{{ url_for('.create_export') }}" id="export-form">
  {{ ui.csrf_input() }}
  <h2 class="section-title">{{ _("New export") }}</h2>
  <div class="card export-settings">
    {{ fields.input(form.label_language) }}
    {{ fields.input(form.delimiter) }}
  </div>

  {% call offer("forum-outline", _("Interviews"), _("A row for each interview and a column for each question, across all versions of the form.")) %}
    {% if interview_count %}{{ fields.input(form.form_id) }}{% endif %}
    <div class="row">
      {{ export_button("interviews_xlsx", "Excel", interview_count) }}
      {{ export_button("interviews_csv", "CSV", interview_count) }}
      {% if not interview_count %}
        <span class="muted small offer-count">{{ ngettext("%(num)d interview", "%(num)d interviews", 0) }}</span>
      {% endif %}
    </div>
  {% endcall %}

  {% call offer("leaf", _("Plant records"), _("Local names, species, uses, vouchers and locations. GeoJSON opens in map programs such as QGIS.")) %}
    <div class="row">
      {{ export_button("plants_csv", "CSV", plant_count) }}
      {{ export_button("plants_geojson", "GeoJSON", plant_count) }}
      <span class="muted small offer-count">{{ ngettext("%(num)d plant record", "%(num)d plant records", plant_count) }}</span>
    </div>
  {% endcall %}

  {% call offer("folder-zip-outline", _("Everything"), _("All tables, with corrections and a codebook. The ZIP adds the forms and the original photos and recordings.")) %}
    <div class="row">
      {{ export_button("archive", "ZIP", interview_count or plant_count, "") }}
      {{ export_button("workbook", "Excel", interview_count or plant_count) }}
      <span class="muted small offer-count">
        {{- ngettext("%(num)d media file", "%(num)d media files", media_count) }}
        {%- if media_count %} · {{ media_size | file_size }}{% endif -%}
      </span>
    </div>
  {% endcall %}
</form>
