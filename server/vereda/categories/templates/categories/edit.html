{% extends "console/page.html" %}

{% block title %}{{ category.label | label if category else _("Add a category") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_categories') }}">{{ _("Use categories") }}</a>{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" novalidate data-confirm-leave>
    {{ ui.csrf_input() }}
    {% for error in form.form_errors %}{{ ui.notice(error, "danger") }}{% endfor %}
    <p class="muted">{{ _("Name the category in each language that the team uses. A language left empty shows another one’s name.") }}</p>
    {% for language in LANGUAGE_NAMES %}{{ fields.input(form[language], lang=language, autocomplete="off") }}{% endfor %}
    <div class="row">
      {{ ui.button(_("Save")) }}
      {{ ui.link_button(_("Cancel"), url_for(".list_categories"), "quiet") }}
    </div>
  </form>
{% endblock %}
