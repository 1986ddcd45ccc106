"""Writing of a table as a GeoJSON feature collection (RFC 7946)."""

import json
from datetime import datetime
from typing import IO, Any
from uuid import UUID

from vereda.spreadsheets.tables import Table

GEOJSON_MIME = "application/geo+json"


def write_geojson(output: IO[bytes], table: Table) -> None:
    """The first column is the feature's id. A row without coordinates has a null geometry."""
    output.write(b'{"type": "FeatureCollection", "features": [')
    for index, row in enumerate(table.rows):
        properties = dict(zip(table.headers, row, strict=True))
        coordinates = [properties.pop("longitude"), properties.pop("latitude")]
        geometry = None if None in coordinates else {"type": "Point", "coordinates": coordinates}
        feature = {"type": "Feature", "id": row[0], "geometry": geometry, "properties": properties}
        text = json.dumps(feature, ensure_ascii=False, default=convert_value)
        output.write(f"{',' if index else ''}\n{text}".encode())
    output.write(b"\n]}\n")


def convert_value(value: Any) -> str:
    if isinstance(value, datetime):
        return value.isoformat(timespec="seconds")
    if isinstance(value, UUID):
        return str(value)
    raise TypeError(f"value of type {type(value).__name__} has no GeoJSON form")
