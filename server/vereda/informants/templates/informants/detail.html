{% extends "console/page.html" %}
{% import "informants/macros.html" as parts %}

{% block title %}{{ parts.name(informant) }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_informants') }}">{{ _("Informants") }}</a>{% endblock %}

{% block content %}
  <div class="columns">
    <section class="stack tight">
      <h2 class="section-title">{{ _("Interviews") }}</h2>
      <ul class="card divided">
        {% for interview in informant.interviews %}
          <li class="stack tight">
            <div class="row">
              <a href="{{ url_for('interview_pages.show_interview', interview_id=interview.id) }}"><strong>{{ form_titles[interview.form_id] }}</strong></a>
              {% if interview.is_practice %}{{ ui.tag(_("Practice"), "info") }}{% endif %}
            </div>
            <p class="facts">
              {{ ui.fact("tag-outline", interview.informant_code | truncate(60) or _("No code"), _("Informant")) }}
              {{ ui.fact("account-outline", interview.author_name, _("Researcher")) }}
              {{ ui.fact("calendar-outline", interview.local_start_time | local_datetime) }}
            </p>
            <div class="row">
              {% if loop.length > 1 %}
                {{ ui.post_button(_("Split off"), url_for(".split_interview", interview_id=interview.id), "secondary", "call-split") }}
              {% endif %}
              {{ parts.practice_button(interview, "quiet", origin="informant") }}
            </div>
          </li>
        {% endfor %}
      </ul>
    </section>
    {% if has_others %}
      <section class="stack tight" id="merge">
        <h2 class="section-title">{{ _("Same person as another informant?") }}</h2>
        <form class="filters" role="search" action="#merge">{{ fields.search(_("Search codes and researchers")) }}</form>
        {% if page.items %}
          <form method="post" action="{{ url_for('.merge_informants', interview_id=informant.id) }}">
            {{ ui.csrf_input() }}
            <ul class="card divided">
              {% for other in page.items %}
                <li class="list-item">
                  <div class="grow"><strong>{{ parts.name(other) }}</strong><p class="muted small">{{ parts.facts(other) }}</p></div>
                  {{ ui.button(_("Merge"), "quiet", "call-merge", name="other", value=other.id,
                               **{"aria-label": _("Merge with %(name)s", name=parts.name(other))}) }}
                </li>
              {% endfor %}
            </ul>
          </form>
          {{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
        {% else %}
          <p class="card muted">{{ _("Nothing matches") }}</p>
        {% endif %}
      </section>
    {% endif %}
  </div>
{% endblock %}
