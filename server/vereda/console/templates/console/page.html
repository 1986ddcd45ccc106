{# The layout of every page for a signed-in user. #}
{% extends "console/document.html" %}

{% block layout_head %}{{ ui.stylesheet("console", "css/sidebar.css") }}{% endblock %}

{% block body %}
  <a class="button skip-link" href="#content">{{ _("Skip to content") }}</a>
  <div class="shell">
    {% include "console/sidebar.html" %}
    <main class="page" id="content" tabindex="-1">
      {% block header %}
        <header class="page-header">
          <div class="page-heading">
            <p class="breadcrumb">{% block breadcrumb %}{{ project.name if project }}{% endblock %}</p>
            <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
            {% block subheading %}{% endblock %}
          </div>
          {% if self.actions() | trim %}
            <div class="row">{% block actions %}{% endblock %}</div>
          {% endif %}
        </header>
      {% endblock %}
      {{ ui.flashes() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
