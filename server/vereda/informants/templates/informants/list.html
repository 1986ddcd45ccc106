{% extends "indices/layout.html" %}
{% import "console/received.html" as received %}
{% import "informants/macros.html" as parts %}

{% block title %}{{ _("Informants") }}{% endblock %}

{% block tab_content %}
  {% if informant_count %}
    {% if conflicts %}{% include "informants/conflicts.html" %}{% endif %}
    <p class="muted">{{ _("One researcher’s interviews with the same code are one informant, whatever the capitals or spaces. Open an informant to merge or split.") }}</p>
    <form class="filters" role="search">
      {{ fields.search(_("Search codes and researchers")) }}
    </form>
    {% if page.items %}
      {% call ui.table(_("Informants"), [_("Informant"), _("Researcher"), _("Interviews"), _("First interview")]) %}
        {% for informant in page.items %}
          <tr>
            <td>
              <div class="row">
                <a class="row-link" href="{{ url_for('.show_informant', interview_id=informant.id) }}">{{ parts.name(informant) }}</a>
                {% if informant.codes[1:] %}<span class="muted small">{{ informant.codes[1:] | join(", ") | truncate(60) }}</span>{% endif %}
                {% if informant.id in flagged_ids %}{{ ui.tag(_("To review"), "warning") }}{% endif %}
                {% if informant.has_practice_interview %}{{ ui.tag(_("Practice"), "info") }}{% endif %}
              </div>
            </td>
            <td>{{ informant.author_names | join(", ") }}</td>
            <td>{{ ngettext("%(num)d interview", "%(num)d interviews", informant.interviews | length) }}</td>
            <td>{{ informant.interviews[0].local_start_time | local_date }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
    {% else %}
      {{ received.no_match() }}
    {% endif %}
  {% else %}
    {{ ui.empty_state(_("No informants yet"), _("Informants appear here as soon as a phone sends an interview.")) }}
  {% endif %}
{% endblock %}
