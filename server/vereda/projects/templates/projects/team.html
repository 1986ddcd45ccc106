{% extends "console/page.html" %}

{% block title %}{{ _("Team") }}{% endblock %}
{% block head %}{{ ui.stylesheet("projects", "css/team.css") }}{% endblock %}

{% block actions %}
  {{ ui.dialog_button(_("Rename project"), "rename-project", "secondary", "pencil-outline") }}
  {{ ui.dialog_button(_("Invite"), "invite", "", "plus") }}
{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack loose">
      <section class="stack tight">
        <h2 class="section-title">{{ _("Members") }}</h2>
        {% for member in members %}
          <a class="card compact list-item" href="{{ url_for('members.show_member', user_id=member.user_id) }}">
            <span class="avatar" aria-hidden="true">{{ member.user.display_name[:1] | upper }}</span>
            <div class="grow row spread member-summary">
              <div>
                <strong>{{ member.user.display_name }}</strong>
                <p class="muted small">{{ member.user.email }}</p>
              </div>
              {{ ui.tag(role_labels[member.role], "info" if member.role == "admin" else "success") }}
            </div>
            {{ ui.icon("chevron-right") }}
          </a>
        {% endfor %}
      </section>
      {% if invitations %}
        <section class="stack tight">
          <h2 class="section-title">{{ _("Invitations") }}</h2>
          {% for invitation in invitations %}{% include "projects/invitation_card.html" %}{% endfor %}
        </section>
      {% endif %}
    </div>
    {% include "projects/connect_phone.html" %}
  </div>

  {% call ui.confirm_dialog("invite", _("Invite someone"), url_for("team.invite_member"),
                            _("Send invitation"), variant="", is_open=invitation_form.errors) %}
    {{ fields.input(invitation_form.email, autocomplete="off", autocapitalize="none") }}
    {{ fields.choices(invitation_form.role, is_inline=true) }}
  {% endcall %}
  {% call ui.confirm_dialog("rename-project", _("Rename project"), url_for("team.rename_project"),
                            _("Save name"), variant="", is_open=name_form.errors) %}
    {{ fields.input(name_form.name, autocomplete="off") }}
  {% endcall %}
{% endblock %}
