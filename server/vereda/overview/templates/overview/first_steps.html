<div class="columns">
  {% if is_admin() %}
    {% call ui.empty_state(_("Nothing has arrived yet"), _("Publish a form and invite your researchers. What their phones send appears here at once.")) %}
      {% for entry in list_navigation_entries() if entry.path in ("forms", "team") %}
        {{ ui.link_button(entry.label, url_for(entry.endpoint), "secondary", entry.icon) }}
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state(_("Nothing has arrived yet"), _("Connect your phone and sign in on the app. What you send appears here at once.")) }}
  {% endif %}
  {% include "projects/connect_phone.html" %}
</div>
