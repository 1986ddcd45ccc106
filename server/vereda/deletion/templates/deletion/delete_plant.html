<div class="row">
  {{ ui.dialog_button(_("Delete plant record"), "delete-plant", "danger secondary", "trash-can-outline") }}
  {% call ui.confirm_dialog("delete-plant", _("Delete this plant record for good?"),
                            url_for("deletion.delete_plant", plant_id=plant.id), _("Delete for good")) %}
    <p>{{ _("This deletes its photos and voice notes, and every stored export that holds it. It cannot be undone, and no phone can send it again.") }}</p>
  {% endcall %}
</div>
