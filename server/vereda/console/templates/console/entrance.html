{# The layout of the pages that need no sign-in. #}
{% extends "console/document.html" %}

{% block layout_head %}{{ ui.stylesheet("console", "css/entrance.css") }}{% endblock %}

{% block body %}
  <div class="entrance">
    <header class="entrance-hero">
      <p class="entrance-brand">Vereda</p>
      <p class="entrance-tagline">{{ _("Interviews and plant records, with or without signal.") }}</p>
    </header>
    <main class="entrance-panel">
      <div class="stack">
        <nav class="segments" aria-label="{{ _('Language') }}">
          {% for code, name in LANGUAGE_NAMES.items() %}
            <a href="{{ build_page_url(language=code) }}" lang="{{ code }}"
               {% if code == get_language() %}aria-current="true"{% endif %}>{{ name }}</a>
          {% endfor %}
        </nav>
        <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
        {{ ui.flashes() }}
        {% block content %}{% endblock %}
      </div>
    </main>
  </div>
{% endblock %}
