"""The indices, as pure functions of a study. The page and the command both call these."""

from collections import Counter
from collections.abc import Sequence, Set
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

# Informant, species and category. Unlike a named tuple, the garbage collector does not track it.
UseReport = tuple[str, str, str]


@dataclass(frozen=True)
class Study:
    """The input of every index. Results follow the order of `species` and `categories`."""

    # Includes the informants who cited nothing.
    informants: Sequence[str]
    species: Sequence[str]
    categories: Sequence[str]
    reports: Set[UseReport]

    @cached_property
    def citation_counts(self) -> Counter[str]:
        """FC by species: the number of informants who cite it."""
        citations = {(species, informant) for informant, species, _ in self.reports}
        return Counter(species for species, _ in citations)

    @cached_property
    def use_counts(self) -> Counter[tuple[str, str]]:
        """The number of use reports by species and category."""
        return Counter((species, category) for _, species, category in self.reports)


class SpeciesIndices(NamedTuple):
    species: str
    use_report_count: int
    citation_count: int
    category_count: int
    relative_citation_frequency: float
    cultural_importance: float
    use_value: float
    relative_importance: float
    cultural_value: float


class FidelityLevel(NamedTuple):
    species: str
    category: str
    percentage: float


class Consensus(NamedTuple):
    category: str
    use_report_count: int
    species_count: int
    # None where the category has fewer than two use reports.
    factor: float | None


def divide_or_zero(numerator: int, denominator: int) -> float:
    return numerator / denominator if denominator else 0.0


def compute_species_indices(study: Study) -> list[SpeciesIndices]:
    report_counts = Counter(species for _, species, _ in study.reports)
    citation_counts = study.citation_counts
    category_counts = Counter(species for species, _ in study.use_counts)
    max_citation_count = max(citation_counts.values(), default=0)
    max_category_count = max(category_counts.values(), default=0)

    def compute_row(species: str) -> SpeciesIndices:
        citation_count, category_count = citation_counts[species], category_counts[species]
        citation_frequency = divide_or_zero(citation_count, len(study.informants))
        cultural_importance = divide_or_zero(report_counts[species], len(study.informants))
        relative_citations = divide_or_zero(citation_count, max_citation_count)
        relative_categories = divide_or_zero(category_count, max_category_count)
        category_share = divide_or_zero(category_count, len(study.categories))
        return SpeciesIndices(
            species=species,
            use_report_count=report_counts[species],
            citation_count=citation_count,
            category_count=category_count,
            relative_citation_frequency=citation_frequency,
            cultural_importance=cultural_importance,
            # Uses are counted by category, which makes UV equal to CI.
            use_value=cultural_importance,
            relative_importance=(relative_citations + relative_categories) / 2,
            cultural_value=category_share * citation_frequency * cultural_importance,
        )

    return [compute_row(species) for species in study.species]


def compute_fidelity_levels(study: Study) -> list[FidelityLevel]:
    """Return a row for each species and category that has a use report."""
    return [
        FidelityLevel(species, category, 100 * count / study.citation_counts[species])
        for species in study.species
        for category in study.categories
        if (count := study.use_counts[species, category])
    ]


def compute_consensus(study: Study) -> list[Consensus]:
    report_counts = Counter(category for _, _, category in study.reports)
    species_counts = Counter(category for _, category in study.use_counts)

    def compute_row(category: str) -> Consensus:
        report_count, species_count = report_counts[category], species_counts[category]
        factor = (report_count - species_count) / (report_count - 1) if report_count > 1 else None
        return Consensus(category, report_count, species_count, factor)

    return [compute_row(category) for category in study.categories]
