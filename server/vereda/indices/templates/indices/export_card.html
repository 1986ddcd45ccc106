<section class="card stack">
  <div class="stack tight grow">
    <h2>{{ _("Use table") }}</h2>
    <p class="muted">{{ _("A row for each informant and species, with 0 or 1 for each use category, as the R package ethnobotanyR reads it. It holds informant codes.") }}</p>
  </div>
  <div class="row">
    {% for extension in ["csv", "xlsx"] %}
      {{ ui.link_button(extension | upper, build_indices_url("index_downloads.download_use_table", extension=extension), "secondary", "tray-arrow-down",
                        **{"aria-label": _("Download %(subject)s as %(format)s", subject=_("the use table"), format=extension | upper)}) }}
    {% endfor %}
  </div>
</section>
