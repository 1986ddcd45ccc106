<article class="card compact stack tight">
  <div class="list-item">
    <span class="avatar">{{ ui.icon("email-outline") }}</span>
    <div class="grow row spread member-summary">
      <div>
        <strong>{{ invitation.email }}</strong>
        <p class="muted small">{{ role_labels[invitation.role] }}</p>
      </div>
      {% if invitation.is_expired %}
        {{ ui.tag(_("Expired"), "danger", "alert-circle-outline") }}
      {% else %}
        {{ ui.tag(_("Valid until %(date)s", date=invitation.expires_at | dateformat), "warning", "clock-outline") }}
      {% endif %}
    </div>
  </div>
  {% if not invitation.is_expired %}
    {{ fields.copyable("invitation-" ~ invitation.id, _("Invitation link for %(email)s", email=invitation.email),
                       build_invitation_url(invitation)) }}
  {% endif %}
  <div class="row end">
    {{ ui.post_button(_("Send again"), url_for("team.resend_invitation", invitation_id=invitation.id), "quiet") }}
    {{ ui.post_button(_("Cancel invitation"), url_for("team.cancel_invitation", invitation_id=invitation.id), "danger quiet") }}
  </div>
</article>
