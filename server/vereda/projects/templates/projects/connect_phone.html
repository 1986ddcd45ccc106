{% set server_link = build_server_link() %}
<section class="stack tight">
  <h2 class="section-title">{{ _("Connect a phone") }}</h2>
  <div class="card stack">
    <div class="qr-code" role="img" aria-label="{{ _('QR code with this server’s address') }}">{{ render_qr_code(server_link) }}</div>
    <p>{{ _("Scan this with the camera of a phone that has Vereda. The app shows this server’s address and asks to confirm it.") }}</p>
    <p class="facts">{{ ui.fact("server-outline", config.PUBLIC_URL) }}</p>
    {{ fields.copyable("server-link", _("Link that opens the app"), server_link) }}
  </div>
</section>
