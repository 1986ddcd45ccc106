{% extends "console/page.html" %}

{% block title %}{{ _("Forms") }}{% endblock %}
{% block head %}{{ ui.stylesheet("forms", "css/pages.css") }}{% endblock %}
{% block actions %}{% if summaries %}{% include "forms/create_actions.html" %}{% endif %}{% endblock %}

{% block content %}
  {% if not summaries %}
    {% call ui.empty_state(_("No forms yet"), _("Design the questions that researchers will ask, or import a form that you already have.")) %}
      {% include "forms/create_actions.html" %}
    {% endcall %}
  {% endif %}
  {% for is_archived, group in summaries | groupby("is_archived") %}
    <section class="stack tight">
      {% if is_archived %}<h2 class="section-title">{{ _("Archived forms") }}</h2>{% endif %}
      <ul class="stack tight">
        {% for summary in group %}{% include "forms/list_item.html" %}{% endfor %}
      </ul>
    </section>
  {% endfor %}
{% endblock %}
