{% import "console/ui.html" as ui %}

{# `endpoint` receives `session_id` and any `kwargs`. #}
{% macro phone_list(phones, endpoint) -%}
  {% if not phones %}<p class="muted">{{ _("No phone is signed in.") }}</p>{% endif %}
  <ul class="divided">
    {% for phone in phones %}
      <li class="row end">
        <span class="avatar">{{ ui.icon("cellphone") }}</span>
        <div class="grow roomy">
          <strong>{{ _("Last contact %(time)s", time=phone.last_used_at | time_ago) }}</strong>
          <p class="muted small">{{ _("Signed in %(time)s", time=phone.created_at | utc_datetime) }}</p>
        </div>
        {{ ui.dialog_button(_("Sign out phone"), "phone-" ~ phone.id, "danger secondary") }}
        {% call ui.confirm_dialog("phone-" ~ phone.id, _("Sign out this phone?"),
                                  url_for(endpoint, session_id=phone.id, **kwargs), _("Sign out phone")) %}
          <p>{{ _("It can no longer send data or download forms until someone signs in with the password. What it has not sent stays on it.") }}</p>
        {% endcall %}
      </li>
    {% endfor %}
  </ul>
{%- endmacro %}
