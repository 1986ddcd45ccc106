{# Parts that the pages of interviews and plant records share. #}
{% import "console/ui.html" as ui %}
{% import "console/fields.html" as fields %}

{# An optional caller supplies further menus. #}
{% macro filters(search_label, researchers) -%}
  <form class="filters" role="search">
    {{ fields.search(search_label) }}
    {{ caller() if caller }}
    {{ fields.filter_menu("researcher", _("Researcher"), _("All researchers"), researchers) }}
    {{ ui.button(_("Search"), "secondary") }}
  </form>
{%- endmacro %}

{% macro no_match() -%}
  {% call ui.empty_state(_("Nothing matches"), _("Try fewer words or other filters. Capitals and accents make no difference.")) %}
    {{ ui.link_button(_("Show everything"), request.path, "secondary") }}
  {% endcall %}
{%- endmacro %}

{% macro capture_facts(item, captured_at) -%}
  <p class="facts">
    {{ ui.fact("account-outline", item.author.display_name, _("Researcher")) }}
    {{ ui.fact("calendar-outline", _("%(time)s local time", time=item.convert_to_phone_time(captured_at) | local_datetime)) }}
    {% if item.lat is none or item.lon is none %}
      {{ ui.fact("map-marker-off-outline", _("No location")) }}
    {% else %}
      {{ ui.fact("map-marker-outline", item | location, _("Location")) }}
    {% endif %}
  </p>
{%- endmacro %}
