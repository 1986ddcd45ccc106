"""Conversion of an original into what a browser displays or plays."""

from math import ceil
from typing import Any, BinaryIO

import numpy as np
import soundfile
from PIL import Image

THUMBNAIL_SIZE = (480, 480)
THUMBNAIL_QUALITY = 80
MAX_PHOTO_PIXEL_COUNT = 50_000_000
PEAK_COUNT = 400
# About 40 kbit/s at 16 kHz. A constant bit rate lets a browser seek exactly.
MP3_OPTIONS: dict[str, Any] = {
    "format": "MP3",
    "bitrate_mode": "CONSTANT",
    "compression_level": 0.8,
}


class UndecodableMediaError(Exception):
    """The original is authentic, but is not the image or audio that its kind declares."""


def write_thumbnail(original: BinaryIO, output: BinaryIO) -> None:
    try:
        with Image.open(original, formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
                raise UndecodableMediaError(f"image size {image.size} exceeds the limit")
            image.thumbnail(THUMBNAIL_SIZE)
            thumbnail = image.convert("RGB")
    except (OSError, Image.DecompressionBombError) as error:
        raise UndecodableMediaError(str(error)) from error
    thumbnail.save(output, "JPEG", quality=THUMBNAIL_QUALITY)


def write_mp3(original: BinaryIO, output: BinaryIO) -> list[float]:
    """Encode the WAV file `original` block by block, and return its waveform peaks."""
    try:
        source = soundfile.SoundFile(original)
    except soundfile.LibsndfileError as error:
        raise UndecodableMediaError(error.error_string) from error
    peaks = []
    with source, soundfile.SoundFile(output, "w", source.samplerate, 1, **MP3_OPTIONS) as target:
        block_size = max(1, ceil(source.frames / PEAK_COUNT))
        for block in source.blocks(block_size, frames=source.frames, dtype="float32"):
            target.write(block)
            peaks.append(round(float(np.abs(block).max()), 3))
    return peaks
