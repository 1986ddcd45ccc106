{% set max_count = get_max_count(researcher_bars) %}
<section class="stack tight">
  <h2 class="section-title">{{ _("By researcher") }}</h2>
  <ul class="card divided">
    {% for bar in researcher_bars %}
      <li class="researcher-bars">
        <strong>{{ bar.name }}</strong>
        {% for series, count, label, endpoint in [
          ("interviews", bar.interview_count, ngettext("%(num)d interview", "%(num)d interviews", bar.interview_count), "interview_pages.list_interviews"),
          ("plants", bar.plant_count, ngettext("%(num)d plant record", "%(num)d plant records", bar.plant_count), "plant_pages.list_plants"),
        ] %}
          <svg aria-hidden="true"><rect class="{{ series }}" width="{{ 100 * count / max_count }}%" height="100%" rx="3"/></svg>
          <a class="small muted" href="{{ url_for(endpoint, researcher=bar.user_id) }}">{{ label }}</a>
        {% endfor %}
      </li>
    {% endfor %}
  </ul>
</section>
