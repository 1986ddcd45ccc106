{{ ui.link_button(_("Import XLSForm"), url_for("form_import.show_import_page"), "secondary") }}
{{ ui.post_button(_("New form"), url_for("form_pages.create_form"), "", "plus") }}
