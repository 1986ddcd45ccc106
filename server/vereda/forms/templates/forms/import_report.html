{# A fragment that import.js places inside the import form. #}
{% import "console/ui.html" as ui %}
{% if error %}
  {{ ui.notice(error, "danger") }}
{% else %}
  {% set entries = result.report_entries %}
  {% set omitted_count = entries | selectattr("outcome", "eq", "omitted") | list | length %}
  <div class="row spread">
    <div class="stack tight">
      <h2 class="user-text">{{ result.definition.title | label }}</h2>
      <div class="row">
        {{ ui.tag(ngettext("%(num)d question to import", "%(num)d questions to import", result.definition.questions | length), "success", "check") }}
        {{ ui.tag(ngettext("%(num)d row changed", "%(num)d rows changed", entries | length - omitted_count), "info") }}
        {{ ui.tag(ngettext("%(num)d row left out", "%(num)d rows left out", omitted_count), "warning") }}
      </div>
    </div>
    {{ ui.button(_("Create draft")) }}
  </div>
  {% if entries %}
    {% call ui.table(_("Import report"), [_("Row"), _("Result"), _("Reason")]) %}
      {% for entry in entries %}
        <tr class="report-row">
          <td><strong>{{ entry.sheet_name }} · {{ entry.row_number }}</strong> <span class="muted small">{{ entry.name }}</span></td>
          <td>{{ ui.tag(_("Left out"), "warning") if entry.outcome == "omitted" else ui.tag(_("Changed"), "info") }}</td>
          <td>{% for reason in entry.reasons %}<p>{{ reason }}</p>{% endfor %}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.notice(_("Every row can be imported as it is."), "success") }}
  {% endif %}
{% endif %}
