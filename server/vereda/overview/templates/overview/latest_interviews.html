{% if latest_interviews %}
  <section class="stack tight">
    <h2 class="section-title">{{ _("Latest interviews") }}</h2>
    {% for interview in latest_interviews %}
      <a class="card compact list-item" href="{{ url_for('interview_pages.show_interview', interview_id=interview.id) }}">
        <div class="grow">
          <strong>{{ [interview.informant_code | truncate(40), form_titles[interview.form_id]] | select | join(" · ") }}</strong>
          <p class="muted small">{{ _("Received %(time)s", time=interview.received_at | time_ago) }}</p>
        </div>
        {{ ui.icon("chevron-right") }}
      </a>
    {% endfor %}
  </section>
{% endif %}
