{% set omissions = project_study.omissions %}

{% macro figure(label, value, symbol=none) -%}
  <div>
    <dt class="muted">{{ label }}{% if symbol %} ({{ symbol }}){% endif %}</dt>
    <dd>{{ value | decimalformat }}</dd>
  </div>
{%- endmacro %}

{% macro omission(count, text, url=none) -%}
  {% if count %}<li>{% if url %}<a href="{{ url }}">{{ text }}</a>{% else %}{{ text }}{% endif %}</li>{% endif %}
{%- endmacro %}

<section class="card study-summary" aria-label="{{ _('Sample') }}">
  <dl class="figures">
    {{ figure(_("Informants"), study.informants | length, "N") }}
    {{ figure(pgettext("plural", "Species"), study.species | length) }}
    {{ figure(_("Use reports"), study.reports | length) }}
    {{ figure(_("Categories"), study.categories | length, "NC") }}
  </dl>
  {% set omission_items %}
    {{ omission(omissions.unlinked_count, ngettext("%(num)d record without a species", "%(num)d records without a species", omissions.unlinked_count), url_for("name_groups.list_groups")) }}
    {{ omission(omissions.uncategorized_count, ngettext("%(num)d record without a use category", "%(num)d records without a use category", omissions.uncategorized_count), url_for("plant_pages.list_plants", missing="category")) }}
    {{ omission(omissions.without_interview_count, ngettext("%(num)d record without an interview", "%(num)d records without an interview", omissions.without_interview_count), url_for("plant_pages.list_plants", missing="interview")) }}
    {{ omission(omissions.practice_interview_count, ngettext("%(num)d practice interview", "%(num)d practice interviews", omissions.practice_interview_count), url_for("informants.list_informants", practice="only")) }}
    {{ omission(omissions.other_form_interview_count, ngettext("%(num)d interview of another form", "%(num)d interviews of other forms", omissions.other_form_interview_count)) }}
  {% endset %}
  <div class="omissions small">
    <span class="muted">{{ ngettext("From %(num)d interview.", "From %(num)d interviews.", project_study.interview_count) }}</span>
    {% if omission_items | trim %}
      <strong>{{ pgettext("indices", "Left out") }}:</strong>
      <ul class="omission-list">{{ omission_items }}</ul>
    {% else %}
      <span class="muted">{{ _("Nothing was left out.") }}</span>
    {% endif %}
  </div>
</section>
{% if project_study.code_conflict_count %}
  {% set warning %}
    {{ ngettext("%(num)d informant code was used by more than one researcher, which may affect N.", "%(num)d informant codes were used by more than one researcher, which may affect N.", project_study.code_conflict_count) }}
    <a href="{{ url_for('informants.list_informants') }}">{{ _("Review the informants") }}</a>
  {% endset %}
  {{ ui.notice(warning, "warning") }}
{% endif %}
