"""Decryption of the phone's media format.

A file is a sequence of frames: the 4-byte big-endian length of the rest of the frame, a 12-byte
nonce, the AES-256-GCM ciphertext and its 16-byte tag. The associated data is
`<media id>:<frame index>`, so frames cannot be reordered or moved between files.
"""

from collections.abc import Iterable, Iterator
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

LENGTH_SIZE = 4
NONCE_SIZE = 12
TAG_SIZE = 16
MAX_PLAINTEXT_SIZE = 1024 * 1024


class DamagedFileError(Exception):
    """The bytes are not an authentic sequence of frames."""


def decrypt_frames(chunks: Iterable[bytes], file_key: bytes, media_id: UUID) -> Iterator[bytes]:
    """Yield each frame's plaintext. `chunks` is the encrypted file, split anywhere."""
    cipher = AESGCM(file_key)
    for frame_index, frame in enumerate(split_frames(chunks)):
        associated_data = f"{media_id}:{frame_index}".encode()
        try:
            yield cipher.decrypt(frame[:NONCE_SIZE], frame[NONCE_SIZE:], associated_data)
        except InvalidTag as error:
            raise DamagedFileError(f"frame {frame_index} failed authentication") from error


def split_frames(chunks: Iterable[bytes]) -> Iterator[bytearray]:
    """Yield each frame without its length prefix."""
    buffer = bytearray()
    for chunk in chunks:
        buffer += chunk
        while len(buffer) >= LENGTH_SIZE:
            frame_length = int.from_bytes(buffer[:LENGTH_SIZE], "big")
            if not 0 <= frame_length - NONCE_SIZE - TAG_SIZE <= MAX_PLAINTEXT_SIZE:
                raise DamagedFileError(f"frame length {frame_length} is out of range")
            frame_end = LENGTH_SIZE + frame_length
            if len(buffer) < frame_end:
                break
            yield buffer[LENGTH_SIZE:frame_end]
            del buffer[:frame_end]
    if buffer:
        raise DamagedFileError("file ends inside a frame")
