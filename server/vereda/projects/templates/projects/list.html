{% extends "console/page.html" %}

{% block title %}{{ _("Projects") }}{% endblock %}

{% block actions %}
  {% if memberships and can_create %}{{ ui.dialog_button(_("New project"), "new-project", "", "plus") }}{% endif %}
{% endblock %}

{% block content %}
  {% if memberships %}
    <ul class="stack tight">
      {% for membership in memberships %}
        <li>
          <a class="card list-item" href="{{ url_for('overview.show_overview', project_id=membership.project_id) }}">
            <span class="avatar">{{ ui.icon("sprout-outline") }}</span>
            <div class="grow">
              <h2>{{ membership.project.name }}</h2>
              <p class="muted small">{{ role_labels[membership.role] }}</p>
            </div>
            {{ ui.icon("chevron-right") }}
          </a>
        </li>
      {% endfor %}
    </ul>
  {% elif can_create %}
    {% call ui.empty_state(_("No projects yet"), _("A project holds a study’s forms, team and data. Create the first one.")) %}
      {{ ui.dialog_button(_("New project"), "new-project", "", "plus") }}
    {% endcall %}
  {% else %}
    {{ ui.empty_state(_("No projects yet"), _("Ask a project’s administrator to invite %(email)s.", email=get_user().email)) }}
  {% endif %}

  {% call ui.confirm_dialog("new-project", _("New project"), url_for("project_list.create_project"),
                            _("Create project"), variant="", is_open=form.errors) %}
    {{ fields.input(form.name, autocomplete="off") }}
  {% endcall %}
{% endblock %}
