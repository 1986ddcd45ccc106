{% import "console/ui.html" as ui %}

{% macro name(informant) -%}
  {{ informant.label | truncate(60) if informant.codes else _("No code") }}
{%- endmacro %}

{% macro facts(informant) -%}
  {{ informant.author_names | join(", ") }} ·
  {{ ngettext("%(num)d interview", "%(num)d interviews", informant.interviews | length) }} ·
  {{ informant.interviews[0].local_start_time | local_date | replace(" ", "\u00a0") }}
{%- endmacro %}

{% macro practice_button(interview, variant, origin=none) -%}
  <form method="post" action="{{ url_for('informants.mark_practice', interview_id=interview.id, origin=origin) }}">
    {{ ui.csrf_input() }}
    {% if interview.is_practice %}
      {{ ui.button(_("Count it again"), variant, "restore") }}
    {% else %}
      {{ ui.button(_("Mark as practice"), variant, "eye-off-outline", name="is_practice") }}
    {% endif %}
  </form>
{%- endmacro %}
