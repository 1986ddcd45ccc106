{% from "informants/macros.html" import practice_button %}

<section class="stack tight">
  <h2 class="section-title">{{ _("Analysis") }}</h2>
  <div class="card stack">
    <p class="muted">
      {% if interview.is_practice %}
        {{ _("This is a practice interview. It is left out of the indices, the use table and the Darwin Core Archive.") }}
      {% else %}
        {{ _("This interview counts in the indices.") }}
        <a href="{{ url_for('informants.show_informant', interview_id=interview.id) }}">{{ _("See its informant") }}</a>
      {% endif %}
    </p>
    {{ practice_button(interview, "secondary wide") }}
  </div>
</section>
