{% extends "console/page.html" %}

{% block title %}{{ _("Import a list") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_species') }}">{{ _("Species list") }}</a>{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" enctype="multipart/form-data">
    {{ ui.csrf_input() }}
    {% if error %}{{ ui.notice(error, "danger") }}{% endif %}
    <div class="field">
      <label class="field-label" for="file">{{ _("CSV or XLSX file") }}</label>
      <input class="input" id="file" name="file" type="file" accept=".csv,.tsv,.txt,.xlsx" required aria-describedby="file-hint">
      <p class="field-hint" id="file-hint">{{ _("New species are added. Those already in the list only get their empty fields filled in.") }}</p>
    </div>
    <div class="row">{{ ui.button(_("Import"), icon_name="tray-arrow-up") }}</div>
  </form>
  <section class="stack tight narrow">
    <h2 class="section-title">{{ _("What the file should look like") }}</h2>
    {% call ui.table(_("What the file should look like"), [_("Scientific name"), _("Author"), _("Family")], is_stacked=false) %}
      <tr><td><i>Piper auritum</i></td><td>Kunth</td><td>Piperaceae</td></tr>
      <tr><td><i>Ruta chalepensis</i></td><td>L.</td><td>Rutaceae</td></tr>
    {% endcall %}
    <p class="muted small">{{ _("Only the scientific name is required, whole or as genus and species. Headers can be in Spanish, English or Portuguese, in any order. Other columns are ignored.") }}</p>
  </section>
{% endblock %}
