<section class="card stack">
  {% call parts.panel_header(get_index_definition(chart_column).name ~ " (" ~ chart_column ~ ")", _("Sort the table by another index to rank by it.")) %}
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
  {{ parts.limit_links(chart_limits, chart_limit_name, study.species | length) }}
</section>
