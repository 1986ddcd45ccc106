"""The plant records of a project, grouped by local name and linked species."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, Uuid, cast, distinct, func, select
from sqlalchemy.orm import defer

from vereda.database import db
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord

PHOTOS_PER_GROUP = 4

GroupKey = tuple[str, UUID | None]


@dataclass(frozen=True)
class NameGroup:
    name_key: str
    species_id: UUID | None
    record_count: int

    @property
    def key(self) -> GroupKey:
        return self.name_key, self.species_id


@dataclass(frozen=True)
class GroupDetails:
    # Any one of the records; addresses name a group by it.
    plant_id: UUID
    most_frequent_name: str
    spellings: Sequence[str]
    photos: list[MediaFile]


def list_name_groups(project_id: UUID) -> list[NameGroup]:
    """Return every group, the largest first."""
    query = (
        select(PlantRecord.name_key, PlantRecord.species_id, func.count())
        .where(PlantRecord.project_id == project_id)
        .group_by(PlantRecord.name_key, PlantRecord.species_id)
        .order_by(func.count().desc(), PlantRecord.name_key, PlantRecord.species_id)
    )
    return [NameGroup(*row) for row in db.session.execute(query)]


def load_group_details(project_id: UUID, groups: list[NameGroup]) -> dict[GroupKey, GroupDetails]:
    name_keys = {group.name_key for group in groups}
    photos = load_group_photos(project_id, name_keys)
    local_name = func.trim(PlantRecord.local_name)
    query = (
        select(
            PlantRecord.name_key,
            PlantRecord.species_id,
            cast(func.min(cast(PlantRecord.id, Text)), Uuid),
            func.mode().within_group(local_name),
            func.array_agg(distinct(local_name)),
        )
        .where(PlantRecord.project_id == project_id, PlantRecord.name_key.in_(name_keys))
        .group_by(PlantRecord.name_key, PlantRecord.species_id)
    )
    return {
        (name_key, species_id): GroupDetails(
            plant_id, name, spellings, photos[name_key, species_id]
        )
        for name_key, species_id, plant_id, name, spellings in db.session.execute(query)
    }


def load_group_photos(project_id: UUID, name_keys: set[str]) -> dict[GroupKey, list[MediaFile]]:
    group_columns = (PlantRecord.name_key, PlantRecord.species_id)
    rank = func.row_number().over(partition_by=group_columns, order_by=MediaFile.created_at.desc())
    ranked_photos = (
        select(MediaFile.id, *group_columns, rank.label("rank"))
        .join(MediaFile.plant)
        .where(PlantRecord.project_id == project_id, PlantRecord.name_key.in_(name_keys))
        .where(MediaFile.kind == "photo")
        .subquery()
    )
    query = (
        select(ranked_photos.c.name_key, ranked_photos.c.species_id, MediaFile)
        .join_from(MediaFile, ranked_photos, ranked_photos.c.id == MediaFile.id)
        .where(ranked_photos.c.rank <= PHOTOS_PER_GROUP)
        .order_by(ranked_photos.c.rank)
        .options(defer(MediaFile.peaks))
    )
    photos: dict[GroupKey, list[MediaFile]] = defaultdict(list)
    for name_key, species_id, photo in db.session.execute(query):
        photos[name_key, species_id].append(photo)
    return photos
