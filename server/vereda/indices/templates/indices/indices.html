{% extends "indices/layout.html" %}
{% import "indices/macros.html" as parts %}

{% block title %}{{ _("Indices") }}{% endblock %}

{% block head %}
  {{ super() }}
  {{ ui.stylesheet("indices", "css/indices.css") }}
  {{ ui.stylesheet("indices", "css/charts.css") }}
  {{ ui.stylesheet("exports", "css/offer.css") }}
{% endblock %}

{% block actions %}{% if form_titles | length > 1 %}{% include "indices/form_menu.html" %}{% endif %}{% endblock %}

{% block tab_content %}
  {% if project_study.interview_count or project_study.omissions.total_count %}{% include "indices/summary.html" %}{% endif %}
  {% if study.reports %}
    <nav class="segments" id="results" aria-label="{{ _('Results') }}">
      {% for name, label in {"species": _("By species"), "fidelity": _("By species and category"), "consensus": _("By category")}.items() %}
        <a href="{{ build_indices_url(table=name, sort=none, order=none, _anchor='results') }}"
           {% if table.name == name %}aria-current="true"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    {% if bars %}{% include "indices/bar_chart.html" %}{% endif %}
    {% if heat_map %}{% include "indices/heat_map.html" %}{% endif %}
    {% include "indices/result_table.html" %}
    {% include "indices/formulas.html" %}
    {% include "indices/export_card.html" %}
  {% else %}
    {% call ui.empty_state(_("No use reports yet"), _("A plant record counts once it belongs to an interview, has a use category and is linked to a species.")) %}
      {% if project_study.omissions.unlinked_count %}
        {{ ui.link_button(_("Link species"), url_for("name_groups.list_groups")) }}
      {% endif %}
    {% endcall %}
  {% endif %}
{% endblock %}
