<section class="stack tight">
  <h2 class="section-title">{{ ngettext("%(num)d code to review", "%(num)d codes to review", conflict_count) }}</h2>
  {% for conflict in conflicts %}
    <form class="card stack" method="post" action="{{ url_for('.merge_informants', interview_id=conflict[0].id, review=1) }}">
      {{ ui.csrf_input() }}
      {{ ui.notice(_("Different researchers used this code. They count as different people unless you merge them."), "warning") }}
      {% for informant in conflict %}
        <div class="list-item">
          <input type="hidden" name="other" value="{{ informant.id }}">
          <span class="avatar">{{ ui.icon("account-outline") }}</span>
          <div class="grow">
            <a href="{{ url_for('.show_informant', interview_id=informant.id) }}"><strong>{{ parts.name(informant) }}</strong></a>
            <p class="muted small">{{ parts.facts(informant) }}</p>
          </div>
        </div>
      {% endfor %}
      <div class="row">
        {{ ui.button(_("Same person"), "secondary", "call-merge") }}
        {{ ui.button(_("Different people"), "secondary", "call-split", formaction=url_for(".confirm_distinct", interview_id=conflict[0].id)) }}
      </div>
    </form>
  {% endfor %}
</section>
