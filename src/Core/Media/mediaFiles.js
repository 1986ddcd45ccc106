import { encodeHex } from '../bytes';
import { listChunks } from '../Database/chunkRepository';
import { listUnknownMediaIds } from '../Database/mediaRepository';
import { concatBytes } from './bytes';
import { getChunkPath, getMediaPath, MEDIA_DIRECTORY } from './chunks';
import { createFrameCipher } from './frames';
import { createMediaError } from './mediaError';

/** Reads, writes and removes the encrypted files under MEDIA_DIRECTORY. */
export const createMediaFiles = ({ services, database, getDatabaseKey }) => {
  const { crypto, files } = services;

  const getFileKey = mediaId => crypto.deriveKey(getDatabaseKey(), mediaId);

  const createCipher = (mediaId, fileId = mediaId) =>
    createFrameCipher({ crypto, key: getFileKey(mediaId), fileId });

  const createThumbnailCipher = mediaId =>
    createCipher(mediaId, `${mediaId}:thumbnail`);

  /** Checks the size afterwards, since iOS can report success without writing. */
  const appendBytes = async (path, bytes, previousSize) => {
    await files.append(path, bytes);
    const size = await files.getSize(path);
    const expectedSize = previousSize + bytes.length;
    if (size !== expectedSize) {
      throw new Error(`${path} has size ${size}, expected ${expectedSize}`);
    }
  };

  const readRange = async (path, position, length) => {
    const size = await files.getSize(path);
    if (size === null || size < position + length) {
      throw createMediaError(
        'file_missing',
        `${path} has size ${size}, expected at least ${position + length}`,
      );
    }
    return files.read(path, position, length);
  };

  const readFile = async path => readRange(path, 0, await files.getSize(path));

  const computeHash = bytes => encodeHex(crypto.computeSha256(bytes));

  /** Encrypts `plaintext` to a new file and verifies it by reading it back. */
  const writeVerifiedFile = async (path, cipher, plaintext) => {
    const encrypted = cipher.encryptFile(plaintext);
    await appendBytes(path, encrypted, 0);
    const decrypted = cipher.decryptFile(await readFile(path));
    if (computeHash(decrypted) !== computeHash(plaintext)) {
      throw new Error(`${path} does not match the SHA-256 of its plaintext`);
    }
    return encrypted.length;
  };

  /** Reads from the concatenation of the valid bytes of the file's chunks. */
  const readEncryptedRange = async (mediaId, position, length) => {
    const chunks = await listChunks(database, mediaId);
    if (chunks.length === 0) {
      throw createMediaError('file_missing', `Media ${mediaId} has no chunks`);
    }
    const slices = [];
    let chunkStart = 0;
    for (const { chunkIndex, validBytes } of chunks) {
      const start = Math.max(position - chunkStart, 0);
      const end = Math.min(position + length - chunkStart, validBytes);
      if (start < end) {
        const path = getChunkPath(mediaId, chunkIndex);
        slices.push(await readRange(path, start, end - start));
      }
      chunkStart += validBytes;
    }
    return concatBytes(slices);
  };

  /** Never rejects: removeOrphanFiles takes what is left at the next launch. */
  const removeFiles = async mediaIds => {
    for (const mediaId of mediaIds) {
      await files.remove(getMediaPath(mediaId)).catch(() => {});
    }
  };

  // The directory is listed first: a recording's row precedes its directory.
  const removeOrphanFiles = async () => {
    const names = await files.listDirectory(MEDIA_DIRECTORY);
    await removeFiles(await listUnknownMediaIds(database, names));
  };

  return {
    getFileKey,
    createCipher,
    createThumbnailCipher,
    appendBytes,
    writeVerifiedFile,
    readFile,
    readEncryptedRange,
    removeFiles,
    removeOrphanFiles,
  };
};
