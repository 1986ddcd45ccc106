{% extends "console/page.html" %}

{% block breadcrumb %}<a href="{{ return_url }}">{{ item_title | truncate(80) }}</a>{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" data-confirm-leave>
    {{ ui.csrf_input() }}
    {% block inputs %}{% endblock %}
    <p class="muted small">{{ _("The original is kept, with your name and the time. A phone can no longer change what you correct.") }}</p>
    <div class="row">
      {{ ui.button(_("Save correction")) }}
      {{ ui.link_button(_("Cancel"), return_url, "quiet") }}
    </div>
  </form>
{% endblock %}
