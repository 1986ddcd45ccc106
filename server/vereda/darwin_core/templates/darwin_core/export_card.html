<section class="card stack">
  <div class="stack tight grow">
    <h2>{{ _("Darwin Core Archive") }}</h2>
    <p class="muted">{{ _("Collected and photographed plants, for GBIF or a herbarium. Informants and uses are withheld, and locations are rounded.") }}</p>
  </div>
  <div class="row">{{ ui.link_button(_("Prepare the archive"), url_for("darwin_core.show_options"), "secondary", "earth") }}</div>
</section>
