{% import "console/ui.html" as ui %}

{# `subject` names what is downloaded, for screen readers. #}
{% macro download_link(subject, format, url) -%}
  {{ ui.link_button(format, url, "quiet", "tray-arrow-down",
                    **{"aria-label": _("Download %(subject)s as %(format)s", subject=subject, format=format)}) }}
{%- endmacro %}

{% macro table_downloads(subject, endpoint) -%}
  {% for extension, format in {"xlsx": "Excel", "csv": "CSV"}.items() %}
    {{ download_link(subject, format, build_indices_url(endpoint, extension=extension)) }}
  {% endfor %}
{%- endmacro %}

{# The caller supplies the download links. #}
{% macro panel_header(title, text) -%}
  <header class="panel-header">
    <div><h2>{{ title }}</h2><p class="muted small">{{ text }}</p></div>
    <div class="downloads">{{ caller() }}</div>
  </header>
{%- endmacro %}

{% macro limit_links(limits, current_name, species_count) -%}
  {% if species_count > limits.values() | first %}
    <nav class="chips" aria-label="{{ _('Species in the chart') }}">
      {% for name, limit in limits.items() if not limit or limit < species_count %}
        {% set is_current = name == current_name or (not limit and (limits[current_name] or 0) >= species_count) %}
        <a href="{{ build_indices_url(limit=name, _anchor='results') }}" {% if is_current %}aria-current="true"{% endif %}>
          {{- _("Top %(count)d", count=limit) if limit else _("All species") -}}
        </a>
      {% endfor %}
    </nav>
  {% endif %}
{%- endmacro %}
