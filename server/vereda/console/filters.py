"""The search box and menus above a list of received items."""

from uuid import UUID

from flask import request
from sqlalchemy import Select

from vereda.console.access import get_project, is_admin, select_visible
from vereda.console.pagination import Item
from vereda.projects.team import list_members
from vereda.text import normalize_for_search

MAX_SEARCH_LENGTH = 200


def get_researcher_options() -> dict[UUID, str]:
    members = list_members(get_project()) if is_admin() else []
    return {member.user_id: member.user.display_name for member in members}


def get_search_words() -> list[str]:
    return normalize_for_search(request.args.get("search", "")[:MAX_SEARCH_LENGTH]).split()


def select_requested(model: type[Item]) -> Select[Item]:
    """Select the visible items that match the query parameters `search` and `researcher`."""
    query = select_visible(model)
    for word in get_search_words():
        query = query.where(model.search_text.contains(word, autoescape=True))
    if author_id := request.args.get("researcher", type=UUID):
        query = query.where(model.author_id == author_id)
    return query
