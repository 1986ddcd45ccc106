{# Renders WTForms fields with their label, description and errors. #}
{% import "console/ui.html" as ui %}

{% macro messages(field) -%}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-message">{{ ui.icon("alert-circle-outline") }}{{ field.errors[0] }}</p>
  {% elif field.description %}
    <p class="field-hint" id="{{ field.id }}-message">{{ field.description }}</p>
  {% endif %}
{%- endmacro %}

{# Any text, select, textarea or file field. `kwargs` become attributes of the control. #}
{% macro input(field) -%}
  <div class="field">
    {{ field.label(class="field-label") }}
    {{ field(class="input",
             aria_invalid="true" if field.errors else false,
             aria_describedby=field.id ~ "-message" if field.errors or field.description else false,
             **kwargs) }}
    {{ messages(field) }}
  </div>
{%- endmacro %}

{# A RadioField, or a SelectMultipleField shown as checkboxes. #}
{% macro choices(field, is_inline=false) -%}
  <fieldset class="field">
    <legend class="field-label">{{ field.label.text }}</legend>
    <div class="choices {{ 'inline' if is_inline }}">
      {% for choice in field.iter_choices() %}
        <label class="choice">
          <input type="{{ 'radio' if field.type == 'RadioField' else 'checkbox' }}"
                 name="{{ field.name }}" value="{{ choice.value }}" {{ "checked" if choice.selected }}>
          <span>{{ choice.label }}</span>
        </label>
      {% endfor %}
    </div>
    {{ messages(field) }}
  </fieldset>
{%- endmacro %}

{% macro switch(field) -%}
  <div class="field">
    <label class="switch"><span>{{ field.label.text }}</span>{{ field(role="switch", **kwargs) }}</label>
    {{ messages(field) }}
  </div>
{%- endmacro %}

{# A search box for the query parameter `search`. Goes in a `<form class="filters">`. #}
{% macro search(label) -%}
  <div class="search">
    {{ ui.icon("magnify") }}
    <input class="input" type="search" name="search" value="{{ request.args.get('search', '') }}"
           maxlength="200" placeholder="{{ label }}" aria-label="{{ label }}">
  </div>
{%- endmacro %}

{% macro copyable(id, label, value) -%}
  <div class="row">
    <input class="input grow" id="{{ id }}" value="{{ value }}" aria-label="{{ label }}" readonly>
    {{ ui.button(_("Copy"), "secondary", "content-copy", "button",
                 **{"data-copy": id, "data-copied-label": _("Copied"), "aria-live": "polite"}) }}
  </div>
{%- endmacro %}

{# A menu for the query parameter `name`; `options` maps values to labels. One option needs no menu. #}
{% macro filter_menu(name, label, all_label, options) -%}
  {% if options | length > 1 %}
    <select class="input" name="{{ name }}" aria-label="{{ label }}">
      <option value="">{{ all_label }}</option>
      {% for value, text in options.items() %}
        <option value="{{ value }}" {{ "selected" if request.args.get(name) == value | string }}>{{ text }}</option>
      {% endfor %}
    </select>
  {% endif %}
{%- endmacro %}
