{% extends "console/page.html" %}
{% import "console/received.html" as received %}
{% import "media/macros.html" as media %}

{% block title %}{{ (interview.informant_code or form_title) | truncate(80) }}{% endblock %}

{% block head %}
  {{ media.detail_assets() }}
  {{ ui.stylesheet("corrections", "css/values.css") }}
  {{ ui.live_updates(project) }}
{% endblock %}

{% block breadcrumb %}
  <a href="{{ url_for('.list_interviews') }}">{{ _("Interviews") }}</a> /
  {{ _("%(title)s, version %(version)d", title=form_title, version=interview.form_version) }}
{% endblock %}

{% block subheading %}{{ received.capture_facts(interview, interview.started_at) }}{% endblock %}
{% block actions %}
  {% if interview.is_practice %}{{ ui.tag(_("Practice"), "info") }}{% endif %}
  <div id="media-status" data-live>{{ media.status_tag(all_media) }}</div>
{% endblock %}

{% block content %}
  <div class="players" id="recordings" data-live>
    {%- for recording in own_media.recordings %}{{ media.player(recording) }}{% endfor -%}
  </div>
  <div class="columns">
    <section class="stack tight" id="answers" data-live>
      <h2 class="section-title">{{ _("Answers") }}</h2>
      {% include "interviews/answers.html" %}
    </section>
    <div class="stack loose">
      <div class="stack loose" id="attachments" data-live>
        {% include "interviews/plant_cards.html" %}
        {{ media.gallery(own_media.photos) }}
        {{ media.pending_list(all_media) }}
        {% include "interviews/consent.html" %}
      </div>
      {% if is_admin() %}
        {% include "informants/interview_card.html" %}
        {% include "deletion/delete_interview.html" %}
      {% endif %}
    </div>
  </div>
  {{ media.photo_viewer() }}
{% endblock %}
