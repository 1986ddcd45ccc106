{# Controls that the scripts find by their `data-part` name. #}
{% import "console/ui.html" as ui %}

{% macro button(part, label, icon_name, variant="quiet") -%}
  {{ ui.button(label, variant, icon_name, "button", **{"data-part": part}) }}
{%- endmacro %}

{% macro icon_button(part, label, icon_name) -%}
  {{ ui.icon_button(label, icon_name, **{"data-part": part}) }}
{%- endmacro %}

{% macro handle() -%}
  {{ icon_button("handle", _("Reorder: drag, or press the arrow keys"), "drag-vertical") }}
{%- endmacro %}

{% macro optional_text(part, heading, remove_label, description="") -%}
  <div class="card-group" role="group" aria-label="{{ heading }}" data-part="{{ part }}">
    <div class="group-header"><h3>{{ heading }}</h3>{{ icon_button(part ~ "Remove", remove_label, "close") }}</div>
    {% if description %}<p class="field-hint">{{ description }}</p>{% endif %}
    <div class="text-fields" data-part="{{ part }}Fields"></div>
  </div>
{%- endmacro %}
