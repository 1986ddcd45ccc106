"""The demo species list, and links that leave a few local names for the linking page."""

from sqlalchemy import select

from dev.received_data.catalog import DEMO_PLANTS
from vereda.database import db
from vereda.plants.models import PlantRecord
from vereda.projects.models import Project
from vereda.species.importer import SpeciesRow
from vereda.species.service import find_species, import_species

SPECIES = [
    ("Barkleyanthus salicifolius", "(Kunth) H.Rob. & Brettell", "Asteraceae"),
    ("Clinopodium macrostemum", "(Moc. & Sessé ex Benth.) Kuntze", "Lamiaceae"),
    ("Dysphania ambrosioides", "(L.) Mosyakin & Clemants", "Amaranthaceae"),
    ("Heterotheca inuloides", "Cass.", "Asteraceae"),
    ("Leucaena esculenta", "(DC.) Benth.", "Fabaceae"),
    ("Malva parviflora", "L.", "Malvaceae"),
    ("Pinus oaxacana", "Mirov", "Pinaceae"),
    ("Piper auritum", "Kunth", "Piperaceae"),
    ("Quercus crassifolia", "Bonpl.", "Fagaceae"),
    ("Ruta chalepensis", "L.", "Rutaceae"),
    ("Sambucus canadensis", "L.", "Viburnaceae"),
    ("Tagetes lucida", "Cav.", "Asteraceae"),
]
UNLINKED_LOCAL_NAMES = {"Hierba de borracho"}
# These informants' records of PARTLY_LINKED_LOCAL_NAMES arrived after the names were linked.
UNLINKED_INFORMANT_CODES = {"INF-014", "INF-023", "INF-024", "INF-025"}
PARTLY_LINKED_LOCAL_NAMES = {"Ruda", "Epazote", "Encino", "Hoja santa", "Pericón"}


def is_left_unlinked(plant: PlantRecord) -> bool:
    is_recent = plant.interview and plant.interview.informant_code in UNLINKED_INFORMANT_CODES
    is_partly_linked = plant.local_name in PARTLY_LINKED_LOCAL_NAMES
    return plant.local_name in UNLINKED_LOCAL_NAMES or bool(is_recent and is_partly_linked)


def load_species(project: Project) -> None:
    import_species(project, [SpeciesRow(number, *row) for number, row in enumerate(SPECIES)])
    species_by_local_name = {
        local_name: find_species(project.id, demo_plant.scientific_name)
        for demo_plant in DEMO_PLANTS
        for local_name in demo_plant.local_names
    }
    for plant in db.session.scalars(select(PlantRecord).filter_by(project_id=project.id)).all():
        if not is_left_unlinked(plant):
            plant.species = species_by_local_name[plant.local_name]
