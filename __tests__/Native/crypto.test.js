import { createFrameCipher } from '../../src/Core/Media/frames';
import { createCrypto } from '../../src/Native/createCrypto';
import vector from '../../test-vectors/media-frames.json';

jest.mock('react-native-quick-crypto', () =>
  require('react-native-quick-crypto/jest'),
);
jest.mock('react-native-quick-base64', () => require('./support/mockBase64'));

const crypto = createCrypto();

const decodeHex = hex => new Uint8Array(Buffer.from(hex, 'hex'));

const createCipher = (overrides = {}) =>
  createFrameCipher({
    crypto: { ...crypto, ...overrides },
    key: decodeHex(vector.fileKeyHex),
    fileId: vector.mediaId,
  });

test('deriveKey gives the file key of the test vector', () => {
  const key = crypto.deriveKey(
    decodeHex(vector.databaseKeyHex),
    vector.mediaId,
  );

  expect(key).toStrictEqual(decodeHex(vector.fileKeyHex));
});

test('encrypt gives the frames of the test vector', () => {
  const frames = vector.frames.map(({ nonceHex, plaintextHex }, frameIndex) =>
    createCipher({ createRandomBytes: () => decodeHex(nonceHex) }).encryptFrame(
      decodeHex(plaintextHex),
      frameIndex,
    ),
  );

  expect(Buffer.concat(frames).toString('hex')).toBe(vector.encryptedFileHex);
});

test('decrypt gives the plaintext of the test vector', () => {
  const expectedHex = vector.frames.map(frame => frame.plaintextHex).join('');

  expect(
    createCipher().decryptFile(decodeHex(vector.encryptedFileHex)),
  ).toEqual(decodeHex(expectedHex));
});

test('decrypt throws for a changed byte', () => {
  const bytes = decodeHex(vector.encryptedFileHex);
  bytes[20] += 1;

  expect(() => createCipher().decryptFile(bytes)).toThrow('authentication');
});

test('computeSha256 returns the digest as a plain Uint8Array', () => {
  expect(crypto.computeSha256(new TextEncoder().encode('abc'))).toStrictEqual(
    decodeHex(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ),
  );
});

test('createRandomBytes returns the requested byte count', () => {
  expect(crypto.createRandomBytes(32)).toHaveLength(32);
});

test('createRandomBytes returns different bytes on each call', () => {
  const bytes = crypto.createRandomBytes(32);

  expect(crypto.createRandomBytes(32)).not.toEqual(bytes);
});
