"""What media an item has, and what it still waits for."""

from dataclasses import dataclass

from vereda.interviews.models import Interview
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.received_item import ExpectedMedia


@dataclass(frozen=True)
class MediaSummary:
    photos: list[MediaFile]
    recordings: list[MediaFile]
    pending: list[ExpectedMedia]

    @property
    def duration_s(self) -> float:
        return sum(recording.duration_s or 0 for recording in self.recordings)


def summarize_media(*owners: Interview | PlantRecord) -> MediaSummary:
    files = [media_file for owner in owners for media_file in owner.media_files]
    received_ids = {str(media_file.id) for media_file in files}
    expected = [item for owner in owners for item in owner.expected_media]
    return MediaSummary(
        photos=[media_file for media_file in files if media_file.kind == "photo"],
        recordings=[media_file for media_file in files if media_file.kind != "photo"],
        pending=[item for item in expected if item["id"] not in received_ids],
    )
