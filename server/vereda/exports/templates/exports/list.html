{% import "console/ui.html" as ui %}
<ul class="stack tight" id="export-list" data-url="{{ url_for('.list_exports') }}">
  {% for export in exports %}
    {% include "exports/list_item.html" %}
  {% else %}
    <li class="card no-exports muted">
      {{ ui.icon("tray-arrow-down") }}{{ _("Choose a format, and its file will appear here.") }}
    </li>
  {% endfor %}
</ul>
