{# Reads nothing from the database, so it also renders while the database is down. #}
{% extends "console/document.html" %}

{% block title %}{{ title }}{% endblock %}

{% block layout_head %}{{ ui.stylesheet("console", "css/error.css") }}{% endblock %}

{% block body %}
  <header class="error-header">Vereda</header>
  <main class="page">
    <div class="empty-state">
      {{ ui.illustration() }}
      <h1>{{ title }}</h1>
      <p class="muted">{{ explanation }}</p>
      {% if is_home_linked %}
        <div class="row">{{ ui.link_button(_("Go to the start page"), url_for("console.show_home")) }}</div>
      {% endif %}
    </div>
  </main>
{% endblock %}
