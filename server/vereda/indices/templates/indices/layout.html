{# The layout of the indices page and of the two pages that define its input. #}
{% extends "console/page.html" %}
{% from "console/tabs.html" import tabs %}

{% block head %}{{ ui.stylesheet("console", "css/tabs.css") }}{% endblock %}

{% block content %}
  {{ tabs(_("Indices"), [
    (_("Results"), url_for("indices.show_indices"), request.blueprint == "indices"),
    (_("Informants"), url_for("informants.list_informants"), request.blueprint == "informants"),
    (_("Use categories"), url_for("categories.list_categories"), request.blueprint == "categories"),
  ]) }}
  {% block tab_content %}{% endblock %}
{% endblock %}
