{% set max_count = get_max_count(day_bars) %}
{% set day_width = 100 / day_bars | length %}
<section class="stack tight">
  <div class="row spread">
    <h2 class="section-title">{{ _("By day of fieldwork") }}</h2>
    <p class="facts">
      <span><i class="swatch interviews"></i>{{ _("Interviews") }}</span>
      <span><i class="swatch plants"></i>{{ _("Plant records") }}</span>
    </p>
  </div>
  <div class="card day-chart">
    <svg role="list" aria-label="{{ _('By day of fieldwork') }}">
      {% for position in [0, 50, 100] %}
        <g aria-hidden="true">
          <line x2="100%" y1="{{ position }}%" y2="{{ position }}%"/>
          <text x="-8" y="{{ position }}%" dy="4" text-anchor="end">{{ (max_count * (100 - position) // 100) | decimalformat }}</text>
        </g>
      {% endfor %}
      {% for bar in day_bars %}
        {% set left = loop.index0 * day_width %}
        {% if bar.interview_count or bar.plant_count %}
          <g class="day" role="listitem">
            <title>{{ bar.day | dateformat }}: {{ ngettext("%(num)d interview", "%(num)d interviews", bar.interview_count) }}, {{ ngettext("%(num)d plant record", "%(num)d plant records", bar.plant_count) }}</title>
            <rect class="day-area" x="{{ left }}%" width="{{ day_width }}%" height="100%"/>
            {% for series, count, offset in [("interviews", bar.interview_count, 0.12), ("plants", bar.plant_count, 0.52)] %}
              {% set height = 100 * count / max_count %}
              <rect class="{{ series }}" x="{{ left + offset * day_width }}%" y="{{ 100 - height }}%"
                    width="{{ 0.36 * day_width }}%" height="{{ height }}%" rx="2"/>
            {% endfor %}
          </g>
        {% endif %}
        {% if loop.revindex0 % 7 == 0 %}
          <text x="{{ left + day_width / 2 }}%" y="100%" dy="20" text-anchor="middle" aria-hidden="true">{{ bar.day | dateformat("d MMM") }}</text>
        {% endif %}
      {% endfor %}
    </svg>
  </div>
</section>
