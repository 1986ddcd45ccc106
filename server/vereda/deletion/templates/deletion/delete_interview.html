<section class="stack tight">
  <h2 class="section-title">{{ _("Withdrawal") }}</h2>
  <div class="card stack">
    <p class="muted">{{ _("If the informant withdraws, delete everything that they gave in this interview.") }}</p>
    {{ ui.dialog_button(_("Delete interview"), "delete-interview", "danger secondary", "trash-can-outline") }}
  </div>
  {% call ui.confirm_dialog("delete-interview", _("Delete this interview for good?"),
                            url_for("deletion.delete_interview", interview_id=interview.id), _("Delete for good")) %}
    <p>{{ _("This deletes its answers, plant records, photos and recordings, and every stored export that holds it. It cannot be undone, and no phone can send it again.") }}</p>
    <p class="muted">{{ _("Files already downloaded and the server’s backups are not changed.") }}</p>
  {% endcall %}
</section>
