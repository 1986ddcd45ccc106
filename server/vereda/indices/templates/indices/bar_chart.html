<section class="card stack">
  {% call parts.panel_header(get_index_definition(chart_column).name ~ " (" ~ chart_column ~ ")", get_index_definition(chart_column).formula) %}
    {{ parts.download_link(_("the chart"), "SVG", build_indices_url("index_downloads.download_bar_chart")) }}
  {% endcall %}
  <ol class="bar-chart">
    {% for bar in bars %}
      <li>
        <i>{{ bar.species }}</i>
        <svg aria-hidden="true"><rect width="{{ (100 * bar.fraction) | round(2) }}%" height="100%" rx="4"/></svg>
        <span>{{ bar.value | index_value(chart_column) }}</span>
      </li>
    {% endfor %}
  </ol>
  <div class="row spread">
    <nav class="chips" aria-label="{{ _('Rank by') }}">
      {% for column in table.columns if column not in text_column_names %}
        <a href="{{ build_indices_url(sort=column, order=none, _anchor='results') }}" title="{{ get_index_definition(column).name }}"
           {% if column == chart_column %}aria-current="true"{% endif %}>{{ column }}</a>
      {% endfor %}
    </nav>
    {{ parts.limit_links(chart_limits, chart_limit_name, study.species | length) }}
  </div>
</section>
