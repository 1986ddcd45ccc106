{% extends "console/page.html" %}
{% from "accounts/phones.html" import phone_list %}

{% block title %}{{ _("Your account") }}{% endblock %}
{% block breadcrumb %}{{ get_user().email }}{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack loose">
      <form class="card stack" method="post" action="{{ url_for('account.update_profile') }}" novalidate>
        {{ ui.csrf_input() }}
        <h2>{{ _("Profile") }}</h2>
        {{ fields.input(profile_form.display_name, autocomplete="name") }}
        {{ fields.choices(profile_form.language, is_inline=true) }}
        <div class="row">{{ ui.button(_("Save profile")) }}</div>
      </form>
      <form class="card stack" method="post" action="{{ url_for('account.change_password') }}" novalidate>
        {{ ui.csrf_input() }}
        <h2>{{ _("Password") }}</h2>
        <input type="email" value="{{ get_user().email }}" autocomplete="username" hidden>
        {{ fields.input(password_form.current_password, autocomplete="current-password") }}
        {{ fields.input(password_form.new_password, autocomplete="new-password") }}
        <p class="muted small">{{ _("Your phones will ask you to sign in again. What they have not sent stays on them.") }}</p>
        <div class="row">{{ ui.button(_("Save password"), "secondary") }}</div>
      </form>
    </div>
    <section class="card stack tight">
      <h2>{{ _("Your phones") }}</h2>
      {{ phone_list(phones, "account.sign_out_phone") }}
    </section>
  </div>
{% endblock %}
