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

{# A live table of `page`, or the reason why it is empty. The caller renders one item's cells. #}
{% macro results(page, label, headings, empty_title, empty_text) -%}
  {% set render_cells = caller %}
  <div class="stack" id="results" data-live>
    {% if page.items %}
      {% call ui.table(label, headings) %}
        {% for item in page.items %}<tr>{{ render_cells(item) }}</tr>{% endfor %}
      {% endcall %}
      {{ ui.pagination(page.previous_url, page.next_url) }}
    {% elif request.args %}
      {{ no_match() }}
    {% else %}
      {{ ui.empty_state(empty_title, empty_text) }}
    {% endif %}
  </div>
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
