"""The modules that define pages, each as an attribute `blueprint`."""

PAGE_MODULE_NAMES = [
    "vereda.accounts.account_views",
    "vereda.accounts.entrance_views",
    "vereda.console.views",
    "vereda.corrections.views",
    "vereda.deletion.views",
    "vereda.exports.views",
    "vereda.forms.designer_views",
    "vereda.forms.import_views",
    "vereda.forms.views",
    "vereda.interviews.views",
    "vereda.media.views",
    "vereda.overview.views",
    "vereda.plants.views",
    "vereda.projects.invitation_views",
    "vereda.projects.list_views",
    "vereda.projects.member_views",
    "vereda.projects.team_views",
]
