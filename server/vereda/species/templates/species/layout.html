{# The layout of the linking page and of the species list. #}
{% extends "console/page.html" %}
{% from "console/tabs.html" import tabs %}

{% block title %}{{ pgettext("plural", "Species") }}{% endblock %}

{% block head %}
  {{ ui.stylesheet("console", "css/tabs.css") }}
  {{ ui.stylesheet("media", "css/photos.css") }}
  {{ ui.stylesheet("species", "css/species.css") }}
{% endblock %}

{% block actions %}
  {{ ui.link_button(_("Import a list"), url_for("species.import_species"), "secondary", "tray-arrow-up") }}
  {{ ui.link_button(_("Add a species"), url_for("species.add_species"), icon_name="plus") }}
{% endblock %}

{% block content %}
  {% set is_list = request.blueprint == "species" %}
  {{ tabs(self.title(), [
    (_("To link"), url_for("name_groups.list_groups"), not is_list and not shows_linked),
    (_("Linked"), url_for("name_groups.list_groups", show="linked"), shows_linked),
    (_("Species list"), url_for("species.list_species"), is_list),
  ]) }}
  {% block tab_content %}{% endblock %}
{% endblock %}
