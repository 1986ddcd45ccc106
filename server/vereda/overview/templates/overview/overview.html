{% extends "console/page.html" %}

{% block title %}{{ _("Overview") }}{% endblock %}

{% block head %}
  {{ ui.stylesheet("overview", "css/overview.css") }}
  {{ ui.stylesheet("projects", "css/team.css") }}
  {{ ui.live_updates(project) }}
{% endblock %}

{% block subheading %}
  {% if not is_admin() %}<p class="muted">{{ _("You see what you have sent.") }}</p>{% endif %}
{% endblock %}

{% block actions %}<span class="tag live-tag">{{ ui.icon("access-point") }}{{ _("Live") }}</span>{% endblock %}

{% block content %}
  <div class="stack loose" id="overview" data-live>
    {% if interview_count or plant_count %}
      <div class="totals">
        {% for icon_name, label, value, endpoint in [
          ("forum-outline", _("Interviews"), interview_count | decimalformat, "interview_pages.list_interviews"),
          ("leaf", _("Plant records"), plant_count | decimalformat, "plant_pages.list_plants"),
          ("camera-outline", _("Photos"), media_totals.photo_count | decimalformat, "plant_pages.list_plants"),
          ("microphone-outline", _("Audio"), media_totals.duration_s | total_duration, "interview_pages.list_interviews"),
        ] %}
          <a class="card" href="{{ url_for(endpoint) }}">
            <p class="facts">{{ ui.fact(icon_name, label) }}</p>
            <p class="total">{{ value }}</p>
          </a>
        {% endfor %}
      </div>
      {% include "overview/day_chart.html" %}
      <div class="columns">
        {% include "overview/researcher_chart.html" %}
        {% include "overview/latest_interviews.html" %}
      </div>
    {% else %}
      {% include "overview/first_steps.html" %}
    {% endif %}
  </div>
{% endblock %}
