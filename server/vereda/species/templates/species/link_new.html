{% extends "console/page.html" %}

{% block title %}{{ _("Add a species") }}{% endblock %}
{% block breadcrumb %}<a href="{{ return_url }}">{{ pgettext("plural", "Species") }}</a> / {{ plant.local_name | truncate(80) }}{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" novalidate data-confirm-leave>
    {{ ui.notice(_("This name is not in the species list yet. Check its spelling before you add it.")) }}
    {% include "species/species_fields.html" %}
    <div class="row">
      {{ ui.button(_("Add and link"), icon_name="link-variant") }}
      {{ ui.link_button(_("Cancel"), return_url, "quiet") }}
    </div>
  </form>
{% endblock %}
