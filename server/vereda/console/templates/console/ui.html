{# Shared controls. A macro that accepts `kwargs` writes them as HTML attributes. #}

{% macro stylesheet(subject, filename) -%}
  <link rel="stylesheet" href="{{ get_asset_url(subject, filename) }}">
{%- endmacro %}

{% macro script(subject, filename) -%}
  <script type="module" src="{{ get_asset_url(subject, filename) }}"></script>
{%- endmacro %}

{# Goes in `head`. Elements with an id and `data-live` then follow arrivals in the project. #}
{% macro live_updates(project) -%}
  <meta name="live-updates" data-project-id="{{ project.id }}">
  {{ script("console", "js/live.js") }}
{%- endmacro %}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ get_asset_url('console', 'images/icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# variant: "", "secondary" or "quiet", optionally with "danger" and "wide". #}
{% macro button(label, variant="", icon_name=none, type="submit") -%}
  <button class="button {{ variant }}" type="{{ type }}"{{ kwargs | xmlattr }}>
    {{- icon(icon_name) if icon_name }}<span>{{ label }}</span></button>
{%- endmacro %}

{% macro link_button(label, url, variant="", icon_name=none) -%}
  <a class="button {{ variant }}" href="{{ url }}"{{ kwargs | xmlattr }}>
    {{- icon(icon_name) if icon_name }}<span>{{ label }}</span></a>
{%- endmacro %}

{% macro icon_button(label, icon_name, type="button") -%}
  <button class="button icon-only" type="{{ type }}" aria-label="{{ label }}" title="{{ label }}"
          {{- kwargs | xmlattr }}>{{ icon(icon_name) }}</button>
{%- endmacro %}

{% macro post_button(label, url, variant="secondary", icon_name=none) -%}
  <form method="post" action="{{ url }}">
    {{ csrf_input() }}{{ button(label, variant, icon_name, **kwargs) }}
  </form>
{%- endmacro %}

{% macro dialog_button(label, dialog_id, variant="secondary", icon_name=none) -%}
  {{ button(label, variant, icon_name, "button", **dict(kwargs, **{"data-open-dialog": dialog_id})) }}
{%- endmacro %}

{# A modal form that posts to `url`. The caller supplies its text and fields. #}
{% macro confirm_dialog(id, title, url, confirm_label, variant="danger", is_open=false) -%}
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title"
          {% if is_open %}data-open-on-load{% endif %}>
    <form class="stack" method="post" action="{{ url }}" novalidate{{ kwargs | xmlattr }}>
      {{ csrf_input() }}
      <h2 id="{{ id }}-title">{{ title }}</h2>
      {{ caller() }}
      <div class="row end">
        <button class="button quiet" type="button" data-close-dialog>{{ _("Cancel") }}</button>
        {{ button(confirm_label, variant) }}
      </div>
    </form>
  </dialog>
{%- endmacro %}

{# tone: "success", "info", "warning", "danger" or "neutral". #}
{% macro tag(label, tone="success", icon_name=none) -%}
  <span class="tag {{ tone }}">{{ icon(icon_name) if icon_name }}{{ label }}</span>
{%- endmacro %}

{% macro notice(text, tone="info") -%}
  {% set icon_names = {"success": "check-circle-outline", "warning": "alert-outline", "danger": "alert-circle-outline"} %}
  <div class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon(icon_names.get(tone, "information-outline")) }}<div class="grow">{{ text }}</div>
  </div>
{%- endmacro %}

{% macro flashes() -%}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    {{ notice(message, tone) }}
  {% endfor %}
{%- endmacro %}

{# `label` names the icon where the text alone does not say what it is. #}
{% macro fact(icon_name, text, label=none) -%}
  <span{{ {"title": label} | xmlattr }}>
    {{- icon(icon_name) }}{% if label %}<span class="visually-hidden">{{ label }}</span>{% endif %}{{ text -}}
  </span>
{%- endmacro %}

{% macro illustration() -%}
  <picture>
    <source media="(prefers-color-scheme: dark)"
            srcset="{{ get_asset_url('console', 'images/empty-state-dark.svg') }}">
    <img src="{{ get_asset_url('console', 'images/empty-state.svg') }}" alt="" width="180" height="180">
  </picture>
{%- endmacro %}

{# An optional caller supplies the actions. #}
{% macro empty_state(title, text) -%}
  <div class="empty-state">
    {{ illustration() }}
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
    {% if caller %}<div class="row">{{ caller() }}</div>{% endif %}
  </div>
{%- endmacro %}

{# The caller supplies the rows. Rows of a stacked table wrap at phone width; others scroll. #}
{% macro table(label, headings, is_stacked=true) -%}
  <div class="card table-card">
    <table class="table {{ 'stacked' if is_stacked }}" aria-label="{{ label }}">
      <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{%- endmacro %}

{% macro pagination(previous_url, next_url, summary="") -%}
  {% if previous_url or next_url %}
    <nav class="pagination" aria-label="{{ _('Pages') }}">
      <a class="button secondary" rel="prev"
         {% if previous_url %}href="{{ previous_url }}"{% else %}aria-disabled="true"{% endif %}>
        {{ icon("chevron-left") }}{{ _("Previous") }}
      </a>
      <span class="muted small">{{ summary }}</span>
      <a class="button secondary" rel="next"
         {% if next_url %}href="{{ next_url }}"{% else %}aria-disabled="true"{% endif %}>
        {{ _("Next") }}{{ icon("chevron-right") }}
      </a>
    </nav>
  {% endif %}
{%- endmacro %}
