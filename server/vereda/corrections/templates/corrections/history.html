{% import "console/ui.html" as ui %}

{# `corrections` are one field's, newest first. The caller formats a value of that field. #}
{% macro history(corrections) -%}
  {% if corrections %}
    <ol class="history small" aria-label="{{ _('Corrections') }}">
      {% for correction in corrections %}
        <li>
          {{ ui.icon("history") }}
          <div class="grow">
            <p class="user-text"><strong>{{ _("Original:") if loop.last else _("Before:") }}</strong> {{ caller(correction.old_value) or _("(empty)") }}</p>
            <p>{{ _("Corrected by %(name)s, %(time)s", name=correction.corrected_by.display_name, time=correction.corrected_at | utc_datetime) }}</p>
          </div>
        </li>
      {% endfor %}
    </ol>
  {% endif %}
{%- endmacro %}
