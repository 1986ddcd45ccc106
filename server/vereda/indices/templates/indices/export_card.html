{% from "exports/offer.html" import offer %}

{% call offer("chart-bar", _("Use table"), _("A row for each informant and species, with 0 or 1 for each use category, as the R package ethnobotanyR reads it. It holds informant codes.")) %}
  <div class="row">
    {% for extension, format in {"xlsx": "Excel", "csv": "CSV"}.items() %}
      {{ ui.link_button(format, build_indices_url("index_downloads.download_use_table", extension=extension), "secondary", "tray-arrow-down",
                        **{"aria-label": _("Download %(subject)s as %(format)s", subject=_("the use table"), format=format)}) }}
    {% endfor %}
  </div>
{% endcall %}
