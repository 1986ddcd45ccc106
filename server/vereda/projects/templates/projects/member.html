{% extends "console/page.html" %}
{% from "accounts/phones.html" import phone_list %}

{% block title %}{{ member.user.display_name }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('team.show_team') }}">{{ _("Team") }}</a>{% endblock %}
{% block subheading %}<p class="facts">{{ ui.fact("email-outline", member.user.email) }}</p>{% endblock %}

{% block actions %}{{ ui.dialog_button(_("Remove from project"), "remove-member", "danger secondary") }}{% endblock %}

{% block content %}
  <div class="stack loose narrow">
    <form class="card stack" method="post" action="{{ url_for('members.change_role', user_id=member.user_id) }}">
      {{ ui.csrf_input() }}
      {{ fields.choices(form.role, is_inline=true) }}
      <div class="row">{{ ui.button(_("Save role")) }}</div>
    </form>
    <section class="card stack tight">
      <h2>{{ _("Phones") }}</h2>
      {{ phone_list(phones, "members.sign_out_phone", user_id=member.user_id) }}
    </section>
  </div>

  {% call ui.confirm_dialog("remove-member", _("Remove %(name)s?", name=member.user.display_name),
                            url_for("members.remove_member", user_id=member.user_id), _("Remove")) %}
    <p>{{ _("What they have sent stays in the project. What is still on their phone is refused until they are invited again.") }}</p>
  {% endcall %}
{% endblock %}
