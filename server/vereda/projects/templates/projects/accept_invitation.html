{% extends "console/entrance.html" %}

{% block title %}
  {{- _("Join %(project)s", project=invitation.project.name) if invitation else _("This invitation no longer works") -}}
{% endblock %}

{% block content %}
  {% if invitation %}
    <p class="facts">
      {{ ui.fact("email-outline", invitation.email) }}
      {{ ui.fact("account-outline", role_labels[invitation.role]) }}
    </p>
    <form class="stack" method="post" novalidate>
      {{ ui.csrf_input() }}
      <input type="email" value="{{ invitation.email }}" autocomplete="username" hidden>
      {% if form.display_name %}
        {{ fields.input(form.display_name, autocomplete="name") }}
        {{ fields.input(form.new_password, autocomplete="new-password") }}
      {% elif form.current_password %}
        <p>{{ _("You already have an account. Enter its password to join.") }}</p>
        {{ fields.input(form.current_password, autocomplete="current-password") }}
      {% endif %}
      {{ ui.button(_("Accept invitation"), "wide") }}
    </form>
    {% if form.current_password %}
      {{ ui.link_button(_("Forgot your password?"), url_for("entrance.request_password_reset"), "quiet") }}
    {% endif %}
  {% else %}
    <p class="muted">{{ _("It has expired, was cancelled or was already accepted. If you have no access yet, ask the project’s administrator for a new one.") }}</p>
    {{ ui.link_button(_("Sign in"), url_for("entrance.sign_in"), "wide") }}
  {% endif %}
{% endblock %}
