{% extends "indices/layout.html" %}

{% block title %}{{ _("Use categories") }}{% endblock %}
{% block head %}{{ super() }}{{ ui.stylesheet("categories", "css/categories.css") }}{% endblock %}

{% block actions %}
  {{ ui.dialog_button(_("Use a preset"), "preset", icon_name="playlist-plus") }}
  {{ ui.link_button(_("Add a category"), url_for(".add_category"), icon_name="plus") }}
{% endblock %}

{# The caller supplies the actions. #}
{% macro category_row(category) -%}
  <li class="category" id="category-{{ category.id }}">
    <div class="category-names">
      <h3>{{ category.label | label }}</h3>
      <p class="muted small">{{ category.label.values() | reject("eq", category.label | label) | unique | join(" · ") }}</p>
    </div>
    {% set count = record_counts[category.id] %}
    <span class="muted small grow">{{ ngettext("%(num)d record", "%(num)d records", count) if count }}</span>
    <div class="category-actions">{{ caller() }}</div>
  </li>
{%- endmacro %}

{% block tab_content %}
  <p class="muted">{{ _("Researchers choose among these on each plant record. Phones receive changes with the forms.") }}</p>
  {% if project.active_use_categories %}
    <ul class="card divided">
      {% for category in project.active_use_categories %}
        {% set name = category.label | label %}
        {% set is_first, is_last = loop.first, loop.last %}
        {% call category_row(category) %}
          <form method="post" action="{{ url_for('.move_category', category_id=category.id) }}">
            {{ ui.csrf_input() }}
            {{- ui.icon_button(_("Move %(name)s up", name=name), "arrow-up", "submit", name="direction", value="up", disabled="" if is_first else none) }}
            {{- ui.icon_button(_("Move %(name)s down", name=name), "arrow-down", "submit", name="direction", value="down", disabled="" if is_last else none) }}
          </form>
          <a class="button icon-only" href="{{ url_for('.edit_category', category_id=category.id) }}"
             aria-label="{{ _('Edit %(name)s', name=name) }}" title="{{ _('Edit %(name)s', name=name) }}">{{ ui.icon("pencil-outline") }}</a>
          <form method="post" action="{{ url_for('.remove_category', category_id=category.id) }}">
            {{ ui.csrf_input() }}{{ ui.icon_button(_("Remove %(name)s", name=name), "archive-outline", "submit") }}
          </form>
        {% endcall %}
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state(_("No use categories"), _("Indices need them. Add your own, or start from a preset.")) }}
  {% endif %}

  {% set removed_categories = project.use_categories | selectattr("is_archived") | list %}
  {% if removed_categories %}
    <section class="stack tight">
      <h2 class="section-title">{{ _("Removed categories") }}</h2>
      <p class="muted small">{{ _("Plant records keep these, but phones do not offer them and the indices do not count them.") }}</p>
      <ul class="card divided">
        {% for category in removed_categories %}
          {% call category_row(category) %}
            {{ ui.post_button(_("Restore"), url_for(".restore_category", category_id=category.id), "quiet", "restore") }}
          {% endcall %}
        {% endfor %}
      </ul>
    </section>
  {% endif %}

  {% call ui.confirm_dialog("preset", _("Use a preset"), url_for(".apply_preset"), _("Apply"), variant="") %}
    {{ fields.choices(preset_form.preset) }}
    {{ fields.switch(preset_form.is_replacing) }}
  {% endcall %}
{% endblock %}
