{% extends "console/page.html" %}

{% block title %}{{ form.species.scientific_name or _("Add a species") }}{% endblock %}
{% block breadcrumb %}<a href="{{ url_for('.list_species') }}">{{ _("Species list") }}</a>{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" novalidate data-confirm-leave>
    {% include "species/species_fields.html" %}
    <div class="row">
      {{ ui.button(_("Save")) }}
      {% if not form.species.id %}{{ ui.button(_("Save and add another"), "secondary", name="add_another") }}{% endif %}
      {{ ui.link_button(_("Cancel"), url_for(".list_species"), "quiet") }}
    </div>
  </form>
  {% if form.species.id %}
    <div class="card row spread narrow">
      {% if record_count %}
        <a href="{{ url_for('name_groups.list_groups', show='linked', search=form.species.scientific_name) }}">
          {{- ngettext("%(num)d linked record", "%(num)d linked records", record_count) -}}
        </a>
      {% else %}
        <span class="muted">{{ _("No record is linked to this species.") }}</span>
      {% endif %}
      {{ ui.dialog_button(_("Remove from the list"), "delete-species", "danger secondary", "trash-can-outline") }}
    </div>
    {% call ui.confirm_dialog("delete-species", _("Remove this species?"), url_for(".delete_species", species_id=form.species.id), _("Remove from the list")) %}
      {% if record_count %}
        <p>{{ ngettext("Its %(num)d plant record is kept, and will need a species again.", "Its %(num)d plant records are kept, and will need a species again.", record_count) }}</p>
      {% else %}
        <p>{{ _("No record is linked to this species.") }}</p>
      {% endif %}
    {% endcall %}
  {% endif %}
{% endblock %}
