"""A worked example with N = 4 and NC = 3. Informant D cited nothing, and nobody cited Agave."""

from vereda.indices.formulas import (
    Study,
    compute_consensus,
    compute_fidelity_levels,
    compute_species_indices,
)

STUDY = Study(
    informants=["A", "B", "C", "D"],
    species=["Piper", "Ruta", "Agave"],
    categories=["food", "medicine", "fuel"],
    reports={
        ("A", "Piper", "food"),
        ("A", "Piper", "medicine"),
        ("A", "Ruta", "medicine"),
        ("B", "Piper", "medicine"),
        ("C", "Piper", "medicine"),
    },
)


def test_species_indices_of_the_most_cited_species_match_the_example():
    assert compute_species_indices(STUDY)[0] == ("Piper", 4, 3, 2, 3 / 4, 1, 1, 1, 2 / 3 * 3 / 4)


def test_relative_importance_compares_with_the_maximum_fc_and_nu():
    assert compute_species_indices(STUDY)[1].relative_importance == (1 / 3 + 1 / 2) / 2


def test_species_indices_are_zero_for_an_uncited_species():
    assert compute_species_indices(STUDY)[2] == ("Agave", 0, 0, 0, 0, 0, 0, 0, 0)


def test_species_indices_are_zero_when_the_study_has_no_reports():
    study = Study(informants=["A"], species=["Piper"], categories=["food"], reports=set())

    assert compute_species_indices(study) == [("Piper", 0, 0, 0, 0, 0, 0, 0, 0)]


def test_fidelity_levels_cover_only_the_cited_uses():
    assert compute_fidelity_levels(STUDY) == [
        ("Piper", "food", 100 / 3),
        ("Piper", "medicine", 100),
        ("Ruta", "medicine", 100),
    ]


def test_consensus_is_undefined_for_fewer_than_two_reports():
    assert compute_consensus(STUDY) == [
        ("food", 1, 1, None),
        ("medicine", 4, 2, 2 / 3),
        ("fuel", 0, 0, None),
    ]
