{% extends "console/page.html" %}
{% set version = (form.current_version or 0) + 1 %}
{% set designer_url = url_for(".show_designer", form_id=form.id) %}

{% macro finding_list(findings) %}
  <ul class="card divided">
    {% for finding in findings %}
      {% set question = finding.question %}
      <li class="finding">
        <a class="row-link" href="{{ url_for('.show_designer', form_id=form.id, question=question.id if question else '') }}">
          {% if question %}{{ question.order }}. {{ question.label | label or _("Untitled question") }}{% else %}{{ _("Form settings") }}{% endif %}
        </a>
        <p class="muted">{{ finding.text }}</p>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% block title %}{{ _("Review before publishing") }}{% endblock %}
{% block head %}{{ ui.stylesheet("forms", "css/pages.css") }}{% endblock %}
{% block breadcrumb %}
  <a href="{{ url_for('form_pages.list_forms') }}">{{ _("Forms") }}</a> /
  <a href="{{ designer_url }}">{{ form.draft.title | label or _("Untitled form") }}</a>
{% endblock %}

{% block content %}
  <div class="stack loose review">
    {% if is_unchanged %}
      {{ ui.notice(_("Nothing has changed since version %(version)d.", version=form.current_version)) }}
    {% elif problems %}
      <section class="stack tight">
        {{ ui.notice(_("Fix these before publishing."), "danger") }}
        {{ finding_list(problems) }}
      </section>
    {% else %}
      <p>
        {{ ngettext("Version %(version)d has %(num)d question.", "Version %(version)d has %(num)d questions.", form.draft.questions | length, version=version) }}
        {% if form.is_archived %}
          {{ _("Phones do not offer this form while it is archived.") }}
        {% else %}
          {{ _("Phones get it the next time they connect. Interviews already started keep their version.") }}
        {% endif %}
      </p>
      {% if removed_questions %}
        <section class="card stack tight refusal-card">
          <h2 class="list-item">{{ ui.icon("alert-outline") }}{{ _("Unsent answers to these questions will be refused") }}</h2>
          <ul class="divided">
            {% for question in removed_questions %}<li class="user-text"><strong>{{ question.label | label }}</strong></li>{% endfor %}
          </ul>
          <p class="muted small">{{ _("You deleted them, so phones will show “question deleted”. Answers already received are kept. If you restore a question and publish again, Retry succeeds.") }}</p>
        </section>
      {% elif form.current_version %}
        {{ ui.notice(_("No change in this version makes the server refuse an answer."), "success") }}
      {% endif %}
      {% if accepted_changes %}
        <section class="stack tight">
          <h2 class="section-title">{{ _("Changes that refuse no answer") }}</h2>
          {{ finding_list(accepted_changes) }}
        </section>
      {% endif %}
      {% if missing_translations or not form.draft.informantQuestionId %}
        <section class="stack tight">
          <h2 class="section-title">{{ _("Worth checking") }}</h2>
          {% for language, count in missing_translations.items() %}
            {{ ui.notice(ngettext("%(language)s: %(num)d text is missing, so another language is shown.", "%(language)s: %(num)d texts are missing, so another language is shown.", count, language=LANGUAGE_NAMES[language]), "warning") }}
          {% endfor %}
          {% if not form.draft.informantQuestionId %}
            {{ ui.notice(_("No question is marked as the informant code, so each interview counts as a different person.")) }}
          {% endif %}
        </section>
      {% endif %}
    {% endif %}
    <form class="row" method="post">
      {{ ui.csrf_input() }}
      <input type="hidden" name="revision" value="{{ form.draft_revision }}">
      {% if not is_unchanged and not problems %}{{ ui.button(_("Publish version %(version)d", version=version)) }}{% endif %}
      {{ ui.link_button(_("Back to the draft"), designer_url, "secondary") }}
    </form>
  </div>
{% endblock %}
