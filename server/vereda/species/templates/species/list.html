{% extends "species/layout.html" %}
{% import "console/received.html" as received %}

{% block tab_content %}
  {% if species_count %}
    <form class="filters" role="search">
      {{ fields.search(ngettext("Search %(num)d species", "Search %(num)d species", species_count)) }}
    </form>
    {% if page.items %}
      {% call ui.table(_("Species list"), [_("Scientific name"), _("Author"), _("Family"), _("Plant records")]) %}
        {% for species in page.items %}
          <tr>
            <td><a class="row-link species-link" href="{{ url_for('.edit_species', species_id=species.id) }}">{{ species.scientific_name }}</a></td>
            <td>{{ species.author }}</td>
            <td>{{ species.family }}</td>
            <td>{{ ngettext("%(num)d record", "%(num)d records", record_counts[species.id]) if species.id in record_counts }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ ui.pagination(page.previous_url, page.next_url, page.summary) }}
    {% else %}
      {{ received.no_match() }}
    {% endif %}
  {% else %}
    {{ ui.empty_state(_("No species yet"), _("The list is the project’s own. Import it from a spreadsheet, or add species one at a time.")) }}
  {% endif %}
{% endblock %}
