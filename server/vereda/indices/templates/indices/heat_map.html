<section class="card stack">
  {% call parts.panel_header(_("Use reports by species and category"), _("Each cell counts the informants who cite the species for the category.")) %}
    {{ parts.download_link(_("the heat map"), "SVG", build_indices_url("index_downloads.download_heat_map")) }}
    {{ parts.table_downloads(_("the heat map"), "index_downloads.download_heat_map_table") }}
  {% endcall %}
  <div class="scroll-area" role="region" aria-label="{{ _('Use reports by species and category') }}" tabindex="0">
    <table class="heat-map {{ 'dense' if heat_map.categories | length > 8 }}">
      <thead>
        <tr><td></td>{% for category in heat_map.categories %}<th scope="col"><span>{{ category }}</span></th>{% endfor %}</tr>
      </thead>
      <tbody>
        {% for species, counts in heat_map.counts.items() %}
          <tr>
            <th scope="row"><i>{{ species }}</i></th>
            {% for count in counts %}<td class="heat-{{ heat_map.get_level(count) }}">{{ count or "" }}</td>{% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  <div class="row spread">
    {{ parts.limit_links(chart_limits, chart_limit_name, study.species | length) }}
    <p class="heat-legend muted small" aria-hidden="true">
      1{% for level in range(1, heat_level_count + 1) %}<span class="heat-{{ level }}"></span>{% endfor %}{{ heat_map.max_count }}
    </p>
  </div>
</section>
