from uuid import UUID, uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.media_files import FILE_KEY, VECTOR, encrypt_frame
from vereda.media.frames import MAX_PLAINTEXT_SIZE, DamagedFileError, decrypt_frames

MEDIA_ID = uuid4()
FRAMES = [encrypt_frame(text, MEDIA_ID, index) for index, text in enumerate([b"first", b"second"])]
ENCRYPTED_FILE = b"".join(FRAMES)

property_settings = settings(deadline=None, database=None)


def decrypt_file(*chunks, media_id=MEDIA_ID):
    return b"".join(decrypt_frames(chunks, FILE_KEY, media_id))


def test_decryption_matches_the_shared_vector():
    chunks = [bytes.fromhex(VECTOR["encryptedFileHex"])]

    frames = decrypt_frames(chunks, bytes.fromhex(VECTOR["fileKeyHex"]), UUID(VECTOR["mediaId"]))

    assert [frame.hex() for frame in frames] == [item["plaintextHex"] for item in VECTOR["frames"]]


@property_settings
@given(st.integers(0, len(ENCRYPTED_FILE)))
def test_decryption_succeeds_wherever_the_chunks_are_split(index):
    assert decrypt_file(ENCRYPTED_FILE[:index], ENCRYPTED_FILE[index:]) == b"firstsecond"


@property_settings
@given(st.integers(0, len(ENCRYPTED_FILE) - 1), st.integers(1, 255))
def test_decryption_fails_when_any_byte_is_altered(index, mask):
    altered = bytearray(ENCRYPTED_FILE)
    altered[index] ^= mask

    with pytest.raises(DamagedFileError):
        decrypt_file(altered)


@property_settings
@given(st.binary(min_size=1))
def test_decryption_fails_on_arbitrary_trailing_bytes(trailing_bytes):
    with pytest.raises(DamagedFileError):
        decrypt_file(ENCRYPTED_FILE, trailing_bytes)


def test_decryption_fails_when_frames_are_reordered():
    with pytest.raises(DamagedFileError, match="frame 0"):
        decrypt_file(*reversed(FRAMES))


def test_decryption_fails_for_another_media_id():
    with pytest.raises(DamagedFileError, match="frame 0"):
        decrypt_file(ENCRYPTED_FILE, media_id=uuid4())


def test_decryption_refuses_an_oversized_frame_from_its_length_alone():
    oversized_frame = encrypt_frame(bytes(MAX_PLAINTEXT_SIZE + 1), MEDIA_ID, 0)

    with pytest.raises(DamagedFileError, match="out of range"):
        decrypt_file(oversized_frame[:4])
