{% extends "console/page.html" %}

{% block title %}{{ _("Import finished") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_species') }}">{{ _("Species list") }}</a>{% endblock %}

{% block content %}
  <div class="stack narrow">
    {% set summary %}
      {{ ngettext("%(num)d species was added.", "%(num)d species were added.", report.added_count) }}
      {% if report.completed_count %}{{ ngettext("%(num)d row filled in a missing author or family.", "%(num)d rows filled in a missing author or family.", report.completed_count) }}{% endif %}
      {{ " " }}{% if report.unchanged_count %}{{ ngettext("%(num)d row was already in the list.", "%(num)d rows were already in the list.", report.unchanged_count) }}{% endif %}
    {% endset %}
    {{ ui.notice(summary, "success" if report.added_count or report.completed_count else "info") }}
    {% if report.unnamed_row_numbers %}
      {{ ui.notice(_("Rows skipped because they have no scientific name: %(numbers)s", numbers=report.unnamed_row_numbers | join(", ") | truncate(400)), "warning") }}
    {% endif %}
    {% if ignored_sheet_names %}
      {{ ui.notice(_("These sheets may also hold species, and were not read: %(names)s. To import one, save it as a file of its own.", names=ignored_sheet_names | join(", ") | truncate(400)), "warning") }}
    {% endif %}
    {% if report.conflicts %}
      {{ ui.notice(_("These rows disagree with the list, which was not changed. Edit the species if the file is right."), "warning") }}
      {% call ui.table(_("Import finished"), [_("Row"), _("Scientific name"), _("In the list"), _("In the file")], is_stacked=false) %}
        {% for conflict in report.conflicts %}
          <tr>
            <td>{{ conflict.row_number }}</td><td><i>{{ conflict.scientific_name }}</i></td>
            <td>{{ conflict.kept_value }}</td><td>{{ conflict.ignored_value }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% endif %}
    <div class="row">
      {{ ui.link_button(_("Link species"), url_for("name_groups.list_groups"), icon_name="link-variant") }}
      {{ ui.link_button(_("Species list"), url_for(".list_species"), "secondary") }}
    </div>
  </div>
{% endblock %}
