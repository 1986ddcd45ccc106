"""The WAV container around the phone's IMA ADPCM blocks."""

import struct
from collections.abc import Iterable
from typing import IO

SAMPLE_RATE = 16_000
BLOCK_SIZE = 256
SAMPLES_PER_BLOCK = 505
IMA_ADPCM_FORMAT_TAG = 0x11

FORMAT_CHUNK = b"fmt " + struct.pack(
    "<IHHIIHHHH",
    20,  # Size of the fields below
    IMA_ADPCM_FORMAT_TAG,
    1,  # Channels
    SAMPLE_RATE,
    SAMPLE_RATE * BLOCK_SIZE // SAMPLES_PER_BLOCK,  # Bytes per second
    BLOCK_SIZE,
    4,  # Bits per sample
    2,  # Size of the field below
    SAMPLES_PER_BLOCK,
)


def write_wav(output: IO[bytes], audio_chunks: Iterable[bytes]) -> float:
    """Write a WAV file to the seekable `output`, and return its duration in seconds."""
    header_size = output.write(build_header(data_size=0))
    output.writelines(audio_chunks)
    data_size = output.tell() - header_size
    output.seek(0)
    output.write(build_header(data_size))
    return count_samples(data_size) / SAMPLE_RATE


def build_header(data_size: int) -> bytes:
    fact_chunk = b"fact" + struct.pack("<II", 4, count_samples(data_size))
    content_header = b"WAVE" + FORMAT_CHUNK + fact_chunk + b"data" + struct.pack("<I", data_size)
    return b"RIFF" + struct.pack("<I", len(content_header) + data_size) + content_header


def count_samples(data_size: int) -> int:
    return data_size // BLOCK_SIZE * SAMPLES_PER_BLOCK
