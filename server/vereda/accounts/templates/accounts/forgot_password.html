{% extends "console/entrance.html" %}

{% block title %}{{ _("Reset your password") }}{% endblock %}

{% block content %}
  {% if is_sent %}
    {{ ui.notice(_("If %(email)s has an account, a link is on its way. It works for one hour.", email=form.email.data), "success") }}
  {% else %}
    {% if has_failed %}
      {{ ui.notice(_("The server cannot send mail right now. Try again in a few minutes."), "danger") }}
    {% else %}
      <p class="muted">{{ _("We will email you a link to choose a new password.") }}</p>
    {% endif %}
    <form class="stack" method="post" novalidate>
      {{ ui.csrf_input() }}
      {{ fields.input(form.email, autocomplete="username", autocapitalize="none") }}
      {{ ui.button(_("Send the link"), "wide") }}
    </form>
  {% endif %}
  {{ ui.link_button(_("Back to sign-in"), url_for("entrance.sign_in"), "quiet") }}
{% endblock %}
