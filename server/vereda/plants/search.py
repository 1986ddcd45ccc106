"""The search text of a plant record."""

from vereda.plants.models import PlantRecord
from vereda.species.names import create_name_key
from vereda.text import normalize_for_search


def refresh_plant_search(plant: PlantRecord) -> None:
    """Update `search_text` and `name_key` after a change to the record. The caller commits."""
    texts = [plant.local_name, plant.notes, plant.permit_number, plant.collection_number]
    plant.search_text = normalize_for_search(" ".join(texts))
    plant.name_key = create_name_key(plant.local_name)
