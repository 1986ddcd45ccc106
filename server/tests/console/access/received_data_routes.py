from tests.console.access.table import ADMINS, AUTHOR_AND_ADMINS, MEMBERS, Route

ROUTES = [
    Route("overview.show_overview", "GET", MEMBERS),
    Route("interview_pages.list_interviews", "GET", MEMBERS),
    Route("interview_pages.show_interview", "GET", AUTHOR_AND_ADMINS),
    Route("plant_pages.list_plants", "GET", MEMBERS),
    Route("plant_pages.show_plant", "GET", AUTHOR_AND_ADMINS),
    Route("media_pages.send_original", "GET", AUTHOR_AND_ADMINS),
    Route("media_pages.send_preview", "GET", AUTHOR_AND_ADMINS),
    Route("corrections.correct_answer", "GET", ADMINS, lambda _: {"question": "age"}),
    Route("corrections.correct_answer", "POST", ADMINS, lambda _: {"question": "age"}),
    Route("corrections.correct_plant", "GET", ADMINS),
    Route("corrections.correct_plant", "POST", ADMINS),
    Route("deletion.delete_interview", "POST", ADMINS),
    Route("deletion.delete_plant", "POST", ADMINS),
]
