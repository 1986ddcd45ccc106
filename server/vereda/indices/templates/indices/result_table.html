{% set title = {"species": _("Indices by species"), "fidelity": _("Fidelity level"), "consensus": _("Informant consensus factor")}[table.name] %}

<section class="card result-panel" id="result-table">
  {% call parts.panel_header(title, "N = " ~ study.informants | length) %}
    {{ parts.table_downloads(_("the table"), "index_downloads.download_results") }}
  {% endcall %}
  <div class="scroll-area" role="region" aria-label="{{ title }}" tabindex="0">
    <table class="table result-table" aria-label="{{ title }}">
      <thead>
        <tr>
          {% for column in table.columns %}
            {% set is_sorted = column == sorting.column %}
            {% set next_order = ("asc" if sorting.is_descending else "desc") if is_sorted else none %}
            <th scope="col" class="{{ 'number' if column not in text_column_names }}"
                {% if is_sorted %}aria-sort="{{ 'descending' if sorting.is_descending else 'ascending' }}"{% endif %}>
              <a href="{{ build_indices_url(sort=column, order=next_order, _anchor='result-table') }}">
                {% if column in text_column_names %}
                  {{ text_column_names[column] }}
                {% else %}
                  <abbr title="{{ get_index_definition(column).name }}">{{ column }}</abbr>
                {% endif %}
                {{ ui.icon(("arrow-down" if sorting.is_descending else "arrow-up") if is_sorted else "swap-vertical") }}
              </a>
            </th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for row in page.items %}
          <tr>
            {% for column in table.columns %}
              {% if loop.first %}
                <th scope="row" class="{{ 'scientific-name' if column == 'sp_name' }}">{{ row[0] }}</th>
              {% elif column in text_column_names %}
                <td>{{ row[loop.index0] }}</td>
              {% else %}
                <td class="number">{{ row[loop.index0] | index_value(column) }}</td>
              {% endif %}
            {% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
