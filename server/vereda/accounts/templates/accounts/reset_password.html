{% extends "console/entrance.html" %}

{% block title %}{{ _("Choose a new password") if user else _("This link no longer works") }}{% endblock %}

{% block content %}
  {% if user %}
    <p class="muted">{{ _("Your phones will ask you to sign in again. What they have not sent stays on them.") }}</p>
    <form class="stack" method="post" novalidate>
      {{ ui.csrf_input() }}
      <input type="email" value="{{ user.email }}" autocomplete="username" hidden>
      {{ fields.input(form.new_password, autocomplete="new-password") }}
      {{ ui.button(_("Save password"), "wide") }}
    </form>
  {% else %}
    <p class="muted">{{ _("It has expired or was already used. Your password has not changed.") }}</p>
    {{ ui.link_button(_("Ask for a new link"), url_for("entrance.request_password_reset"), "wide") }}
  {% endif %}
{% endblock %}
