"""The entries of the sidebar, in order."""

from dataclasses import dataclass

from flask import request
from flask_babel import LazyString, lazy_gettext, lazy_pgettext

from vereda.console.access import is_admin


@dataclass(frozen=True)
class NavigationEntry:
    label: LazyString
    icon: str
    endpoint: str
    path: str
    """The first path segment, after the project, of the pages that this entry covers."""
    is_admin_only: bool = True

    def is_current(self) -> bool:
        # The segments are "", "console", "projects", the project id, then the page's own.
        return request.path.split("/")[4] == self.path


NAVIGATION_ENTRIES = [
    NavigationEntry(
        lazy_gettext("Overview"),
        "view-dashboard-outline",
        "overview.show_overview",
        "",
        is_admin_only=False,
    ),
    NavigationEntry(
        lazy_gettext("Interviews"),
        "forum-outline",
        "interview_pages.list_interviews",
        "interviews",
        is_admin_only=False,
    ),
    NavigationEntry(
        lazy_gettext("Plant records"),
        "leaf",
        "plant_pages.list_plants",
        "plants",
        is_admin_only=False,
    ),
    NavigationEntry(
        lazy_pgettext("plural", "Species"), "sprout-outline", "name_groups.list_groups", "species"
    ),
    NavigationEntry(lazy_gettext("Indices"), "chart-bar", "indices.show_indices", "indices"),
    NavigationEntry(
        lazy_gettext("Forms"), "clipboard-text-outline", "form_pages.list_forms", "forms"
    ),
    NavigationEntry(lazy_gettext("Team"), "account-multiple-outline", "team.show_team", "team"),
    NavigationEntry(
        lazy_gettext("Exports"),
        "tray-arrow-down",
        "exports.show_exports",
        "exports",
        is_admin_only=False,
    ),
]


def list_navigation_entries() -> list[NavigationEntry]:
    return [entry for entry in NAVIGATION_ENTRIES if is_admin() or not entry.is_admin_only]
