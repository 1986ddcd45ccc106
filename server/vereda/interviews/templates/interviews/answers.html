{% from "corrections/history.html" import history %}
<ul class="card divided">
  {% for row in answer_rows %}
    {% set question = row.question %}
    {% set text = format_answer(question, row.answer.value if row.answer else none) %}
    {% if row.section %}<li class="value-section"><h3>{{ row.section | label }}</h3></li>{% endif %}
    <li class="value-row" id="question-{{ question.order }}">
      <div class="grow">
        <p class="muted">
          {{ question.label | label }}
          {% if row.is_question_deleted %}{{ ui.tag(_("Question since deleted"), "neutral") }}{% endif %}
          {% if text and not row.is_condition_met %}{{ ui.tag(_("Condition not met"), "warning") }}{% endif %}
        </p>
        {% if text %}<p class="user-text">{{ text }}</p>{% else %}<p class="muted"><em>{{ _("No answer") }}</em></p>{% endif %}
      </div>
      {% if row.answer %}{{ media.moment_link(row.answer, own_media.recordings) }}{% endif %}
      {% if is_admin() %}
        <a class="button icon-only" title="{{ _('Correct') }}"
           href="{{ url_for('corrections.correct_answer', interview_id=interview.id, question=question.id) }}"
           aria-label="{{ _('Correct: %(question)s', question=question.label | label) }}">{{ ui.icon("pencil-outline") }}</a>
      {% endif %}
      {% call(value) history(row.corrections) %}{{ format_answer(question, value) }}{% endcall %}
    </li>
  {% endfor %}
</ul>
