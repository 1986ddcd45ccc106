"""Media content, and the phone's encryption of it."""

import io
import json
import os
from pathlib import Path

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from PIL import Image

from vereda.media.frames import MAX_PLAINTEXT_SIZE, NONCE_SIZE

FILE_KEY = bytes(range(32))
VECTOR = json.loads((Path(__file__).parents[3] / "test-vectors/media-frames.json").read_text())
ADPCM_BLOCKS = bytes.fromhex(VECTOR["audio"]["encodedHex"])


def encrypt_frame(plaintext, media_id, frame_index):
    nonce = os.urandom(NONCE_SIZE)
    frame = nonce + AESGCM(FILE_KEY).encrypt(nonce, plaintext, f"{media_id}:{frame_index}".encode())
    return len(frame).to_bytes(4, "big") + frame


def encrypt_file(plaintext, media_id):
    offsets = range(0, len(plaintext), MAX_PLAINTEXT_SIZE)
    return b"".join(
        encrypt_frame(plaintext[offset : offset + MAX_PLAINTEXT_SIZE], media_id, frame_index)
        for frame_index, offset in enumerate(offsets)
    )


def create_jpeg(width=1600, height=1200):
    output = io.BytesIO()
    Image.new("RGB", (width, height), "green").save(output, "JPEG")
    return output.getvalue()


def read_object(storage, key):
    return b"".join(storage.read_object(key))


def list_stored_files(directory_storage):
    directories = (directory_storage.objects_directory, directory_storage.multipart_directory)
    return [path for directory in directories for path in directory.rglob("*") if path.is_file()]
