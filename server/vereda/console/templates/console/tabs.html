{# Links to sibling pages. Each of `entries` is (label, url, is_current). #}
{% macro tabs(label, entries) -%}
  <nav class="tabs" aria-label="{{ label }}">
    {% for text, url, is_current in entries %}
      <a href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}
