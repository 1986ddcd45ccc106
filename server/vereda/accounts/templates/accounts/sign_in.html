{% extends "console/entrance.html" %}

{% block title %}{{ _("Sign in") }}{% endblock %}

{% block content %}
  <form class="stack" method="post" novalidate>
    {{ ui.csrf_input() }}
    {{ fields.input(form.email, autocomplete="username", autocapitalize="none") }}
    {{ fields.input(form.password, autocomplete="current-password") }}
    {{ ui.button(_("Sign in"), "wide") }}
  </form>
  <div class="stack tight">
    {{ ui.link_button(_("Forgot your password?"), url_for("entrance.request_password_reset"), "quiet") }}
    <p class="entrance-note">
      {% block note %}{{ _("No account yet? Ask your project’s administrator for an invitation.") }}{% endblock %}
    </p>
  </div>
{% endblock %}
