{% from "exports/offer.html" import offer %}

{% call offer("earth", _("Darwin Core Archive"), _("Collected and photographed plants, for GBIF or a herbarium. Informants and uses are withheld, and locations are rounded.")) %}
  <div class="row">{{ ui.link_button(_("Prepare the archive"), url_for("darwin_core.show_options"), "secondary") }}</div>
{% endcall %}
