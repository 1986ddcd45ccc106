"""Creates demo plant records."""

from datetime import timedelta
from random import Random

from dev.received_data.catalog import DEMO_PLANTS, DemoPlant
from dev.received_data.media import add_photo, add_recording
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord
from vereda.plants.search import refresh_plant_search

PERMIT_NUMBER = "SGPA-0417/26"


def choose_cited_plants(random: Random) -> list[DemoPlant]:
    return [plant for rank, plant in enumerate(DEMO_PLANTS) if random.random() < 1.6 / (rank + 2)]


def create_plant(interview: Interview, demo_plant: DemoPlant, random: Random) -> PlantRecord:
    main_use, *other_uses = demo_plant.notes_by_category
    uses = [main_use, *(use for use in other_uses if random.random() < 0.5)]
    categories = interview.project.use_categories
    plant = PlantRecord(
        project_id=interview.project_id,
        author_id=interview.author_id,
        interview_id=interview.id,
        local_name=random.choice(demo_plant.local_names),
        notes=" ".join(demo_plant.notes_by_category[use] for use in uses),
        use_category_ids=[category.id for category in categories if category.label["en"] in uses],
        lat=interview.lat,
        lon=interview.lon,
        accuracy_m=interview.accuracy_m,
        utc_offset_minutes=interview.utc_offset_minutes,
        created_at=interview.started_at + timedelta(minutes=random.randint(3, 40)),
        received_at=interview.received_at + timedelta(seconds=random.randint(1, 30)),
        permit_number="",
        collection_number="",
    )
    db.session.add(plant)
    return plant


def add_cited_plants(interview: Interview, random: Random, *, has_photos: bool) -> None:
    for demo_plant in choose_cited_plants(random):
        plant = create_plant(interview, demo_plant, random)
        if has_photos and random.random() < 0.25:
            plant.collected = True
            plant.permit_number = PERMIT_NUMBER
            plant.collection_number = f"SN-{random.randint(100, 999)}"
        refresh_plant_search(plant)
        if has_photos:
            add_photo(plant, demo_plant.appearance, demo_plant.scientific_name, plant.created_at)
        if plant.collected and random.random() < 0.4:
            add_recording(plant, random.randint(4, 9), plant.created_at)
