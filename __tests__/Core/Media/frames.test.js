import fc from 'fast-check';

import { createNodeCrypto } from '../../../dev/fakes/node/createNodeCrypto';
import { decodeHex, encodeHex } from '../../../src/Core/bytes';
import { concatBytes, createDataView } from '../../../src/Core/Media/bytes';
import {
  createFrameCipher,
  FRAME_OVERHEAD_BYTES,
  MAX_PLAINTEXT_BYTES,
  splitFrames,
} from '../../../src/Core/Media/frames';
import { createMediaFiles } from '../../../src/Core/Media/mediaFiles';
import vector from '../../../test-vectors/media-frames.json';

const crypto = createNodeCrypto();
const key = decodeHex(vector.fileKeyHex);
const cipher = createFrameCipher({ crypto, key, fileId: vector.mediaId });
const encryptedFile = decodeHex(vector.encryptedFileHex);
const DAMAGE_ERROR = expect.objectContaining({ code: 'file_damaged' });

test('deriving a file key gives the test vector', () => {
  const { getFileKey } = createMediaFiles({
    services: { crypto },
    getDatabaseKey: () => decodeHex(vector.databaseKeyHex),
  });

  expect(encodeHex(getFileKey(vector.mediaId))).toBe(vector.fileKeyHex);
});

test('encrypting gives the test vector when it is given the same nonces', () => {
  const nonces = vector.frames.map(frame => decodeHex(frame.nonceHex));
  const { encryptFrame } = createFrameCipher({
    crypto: { ...crypto, createRandomBytes: () => nonces.shift() },
    key,
    fileId: vector.mediaId,
  });

  const frames = vector.frames.map((frame, frameIndex) =>
    encryptFrame(decodeHex(frame.plaintextHex), frameIndex),
  );

  expect(encodeHex(concatBytes(frames))).toBe(vector.encryptedFileHex);
});

test('decrypting the test vector gives its plaintext', () => {
  expect(encodeHex(cipher.decryptFile(encryptedFile))).toBe(
    vector.audio.encodedHex,
  );
});

test('encrypting starts a second frame when the plaintext exceeds 1 MiB', () => {
  const encrypted = cipher.encryptFile(new Uint8Array(MAX_PLAINTEXT_BYTES + 1));

  expect(
    splitFrames(encrypted).map(frame => frame.length - FRAME_OVERHEAD_BYTES),
  ).toEqual([MAX_PLAINTEXT_BYTES, 1]);
});

test('decrypting fails when the frames are reordered', () => {
  const reordered = concatBytes(splitFrames(encryptedFile).reverse());

  expect(() => cipher.decryptFile(reordered)).toThrow(DAMAGE_ERROR);
});

test('decrypting fails when the frames belong to another file id', () => {
  const otherCipher = createFrameCipher({ crypto, key, fileId: 'other' });

  expect(() => otherCipher.decryptFile(encryptedFile)).toThrow(DAMAGE_ERROR);
});

test('splitting fails when a frame holds more than 1 MiB', () => {
  const frame = new Uint8Array(FRAME_OVERHEAD_BYTES + MAX_PLAINTEXT_BYTES + 1);
  createDataView(frame).setUint32(0, frame.length - 4);

  expect(() => splitFrames(frame)).toThrow(DAMAGE_ERROR);
});

describe('fuzzing', () => {
  const byteIndexes = fc.nat(encryptedFile.length - 1);

  test('decrypting reports damage for arbitrary bytes after any length prefix', () => {
    const lengths = fc.oneof(fc.nat(80), fc.nat(2 ** 32 - 1));
    const bodies = fc.uint8Array({ maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(lengths, bodies, (length, body) => {
        const bytes = concatBytes([new Uint8Array(4), body]);
        createDataView(bytes).setUint32(0, length);

        expect(() => cipher.decryptFile(bytes)).toThrow(DAMAGE_ERROR);
      }),
      { numRuns: 1000 },
    );
  });

  test('decrypting reports damage when any byte is altered', () => {
    const increments = fc.integer({ min: 1, max: 255 });
    fc.assert(
      fc.property(byteIndexes, increments, (byteIndex, increment) => {
        const altered = encryptedFile.slice();
        altered[byteIndex] += increment;

        expect(() => cipher.decryptFile(altered)).toThrow(DAMAGE_ERROR);
      }),
      { numRuns: 1000 },
    );
  });

  test('decrypting reports damage when the file ends inside a frame', () => {
    const frameEnds = [0, splitFrames(encryptedFile)[0].length];
    fc.assert(
      fc.property(byteIndexes, length => {
        fc.pre(!frameEnds.includes(length));
        const truncated = encryptedFile.subarray(0, length);

        expect(() => cipher.decryptFile(truncated)).toThrow(DAMAGE_ERROR);
      }),
    );
  });
});
