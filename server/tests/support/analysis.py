"""Species, citations and readers of the analysis pages."""

import csv
import re
from html import unescape
from io import StringIO

from tests.support.factories import create_plant, save_row
from vereda.species.models import Species
from vereda.species.service import find_species, save_species


def create_species(project, scientific_name="Piper auritum", author="", family=""):
    species = Species(project_id=project.id)
    save_species(species, scientific_name, author, family)
    return save_row(species)


def create_citation(interview, scientific_name, *category_ids, **columns):
    """Create a plant record of the interview, linked to a new or existing species."""
    project = interview.project
    species = find_species(project.id, scientific_name) or create_species(project, scientific_name)
    return create_plant(
        project,
        interview.author,
        interview_id=interview.id,
        species_id=species.id,
        use_category_ids=list(category_ids),
        **columns,
    )


def read_csv_rows(response):
    return list(csv.reader(StringIO(response.data.decode("utf-8-sig"))))


def find_form_action(response, path_suffix):
    """Return the address of the page's first form whose path ends with `path_suffix`."""
    return unescape(re.search(rf'action="([^"?]*{path_suffix}(\?[^"]*)?)"', response.text)[1])
