{% if interview.consent %}
  <section class="stack tight">
    <h2 class="section-title">{{ _("Consent") }}</h2>
    <ul class="card divided">
      {% for name, is_given in [
        (_("Interview"), true),
        (_("Audio"), interview.consent.audio),
        (_("Photos"), interview.consent.photos),
        (_("Location"), interview.consent.location),
      ] %}
        <li class="row spread">
          {{ name }}
          {{ ui.tag(_("Agreed"), icon_name="check") if is_given else ui.tag(_("Declined"), "danger", "close") }}
        </li>
      {% endfor %}
      <li class="muted small">{{ _("Recorded %(time)s", time=consent_time | local_datetime) }}</li>
    </ul>
  </section>
{% endif %}
