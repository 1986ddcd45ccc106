{% import "console/ui.html" as ui %}
<div class="row spread link-notice">
  <span>
    {% if species %}
      {{ ngettext("%(num)d record was linked to %(name)s.", "%(num)d records were linked to %(name)s.", change.record_count, name=species.scientific_name) }}
    {% else %}
      {{ ngettext("%(num)d record was unlinked.", "%(num)d records were unlinked.", change.record_count) }}
    {% endif %}
  </span>
  {{ ui.post_button(_("Undo"), build_link_url(".undo_change", change=change.id, previous=selection.current_species_id), "quiet", "undo") }}
</div>
