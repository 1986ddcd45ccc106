"""Suggests species for a local name, from earlier links and similar spellings."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from rapidfuzz import fuzz, process

from vereda.species.models import Species
from vereda.species.name_groups import NameGroup

MAX_SUGGESTION_COUNT = 3
# From 0 to 100. Admits one wrong letter in a name of five (80), and none in a name of four (75).
MIN_SIMILARITY = 78


@dataclass(frozen=True)
class Suggestion:
    species: Species
    reason: Literal["same_name", "similar_name", "scientific_name"]
    matched_name: str


class SpeciesSuggester:
    def __init__(self, species_list: Iterable[Species], groups: Iterable[NameGroup]) -> None:
        """`groups` are ordered from the largest down, which ranks the suggestions."""
        self.species_by_id = {species.id: species for species in species_list}
        self.species_by_name = {item.name_key: item for item in self.species_by_id.values()}
        self.linked_species: dict[str, list[Species]] = defaultdict(list)
        for group in groups:
            if group.name_key and group.species_id in self.species_by_id:
                self.linked_species[group.name_key].append(self.species_by_id[group.species_id])

    def suggest_species(self, name_key: str) -> list[Suggestion]:
        candidates = [
            Suggestion(species, "same_name" if name == name_key else "similar_name", name)
            for name in find_similar_names(name_key, self.linked_species)
            for species in self.linked_species[name]
        ] + [
            Suggestion(self.species_by_name[name], "scientific_name", name)
            for name in find_similar_names(name_key, self.species_by_name)
        ]
        suggestions: dict[Species, Suggestion] = {}
        for candidate in candidates:
            suggestions.setdefault(candidate.species, candidate)
        return list(suggestions.values())[:MAX_SUGGESTION_COUNT]


def find_similar_names(name_key: str, names: Iterable[str]) -> list[str]:
    """Return the closest of `names`, the most similar first."""
    matches = process.extract(
        name_key,
        list(names),
        scorer=fuzz.ratio,
        score_cutoff=MIN_SIMILARITY,
        limit=MAX_SUGGESTION_COUNT,
    )
    return [name for name, _score, _index in matches]
