from tests.console.access.table import ADMINS, Route

ROUTES = [
    Route("form_pages.list_forms", "GET", ADMINS),
    Route("form_pages.create_form", "POST", ADMINS),
    Route("form_pages.duplicate_form", "POST", ADMINS),
    Route("form_pages.archive_form", "POST", ADMINS),
    Route("form_pages.unarchive_form", "POST", ADMINS),
    Route("form_pages.discard_draft", "POST", ADMINS),
    Route("form_designer.show_designer", "GET", ADMINS),
    Route("form_designer.save_draft", "PUT", ADMINS),
    Route("form_designer.review_draft", "GET", ADMINS),
    Route("form_designer.publish_draft", "POST", ADMINS),
    Route("form_import.show_import_page", "GET", ADMINS),
    Route("form_import.report_import", "POST", ADMINS),
    Route("form_import.import_form", "POST", ADMINS),
]
