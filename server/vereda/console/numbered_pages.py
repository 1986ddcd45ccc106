"""Pagination and search of a list that is computed in memory."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from math import ceil
from typing import Generic, TypeVar

from flask import request

from vereda.console.filters import get_search_words
from vereda.console.pagination import PAGE_SIZE
from vereda.console.urls import build_page_url
from vereda.text import normalize_for_search

Entry = TypeVar("Entry")


@dataclass(frozen=True)
class NumberedPage(Generic[Entry]):
    items: list[Entry]
    previous_url: str | None
    next_url: str | None
    summary: str


def paginate_list(entries: Sequence[Entry], page_size: int = PAGE_SIZE) -> NumberedPage[Entry]:
    """Return the page in the query parameter `page`, or the nearest that exists."""
    page_count = max(ceil(len(entries) / page_size), 1)
    number = min(max(request.args.get("page", 1, type=int), 1), page_count)
    return NumberedPage(
        list(entries[(number - 1) * page_size : number * page_size]),
        build_page_url(page=number - 1) if number > 1 else None,
        build_page_url(page=number + 1) if number < page_count else None,
        f"{number} / {page_count}",
    )


def search_list(entries: Sequence[Entry], get_text: Callable[[Entry], str]) -> Sequence[Entry]:
    """Keep the entries whose text has every word of the query parameter `search`."""
    words = get_search_words()

    def is_match(entry: Entry) -> bool:
        text = normalize_for_search(get_text(entry))
        return all(word in text for word in words)

    return list(filter(is_match, entries)) if words else entries
