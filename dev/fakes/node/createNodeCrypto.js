import crypto from 'node:crypto';

const CIPHER_NAME = 'aes-256-gcm';
const KEY_LENGTH = 32;
const TAG_LENGTH = 16;

const concatenate = (...buffers) => new Uint8Array(Buffer.concat(buffers));

export const createNodeCrypto = () => ({
  createRandomBytes: length => new Uint8Array(crypto.randomBytes(length)),
  createUuid: () => crypto.randomUUID(),
  computeSha256: bytes =>
    new Uint8Array(crypto.createHash('sha256').update(bytes).digest()),
  deriveKey: (keyBytes, infoText) =>
    new Uint8Array(
      crypto.hkdfSync('sha256', keyBytes, '', infoText, KEY_LENGTH),
    ),
  encrypt: ({ key, nonce, plaintext, associatedData }) => {
    const cipher = crypto.createCipheriv(CIPHER_NAME, key, nonce);
    cipher.setAAD(associatedData);
    return concatenate(
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    );
  },
  decrypt: ({ key, nonce, ciphertext, associatedData }) => {
    const decipher = crypto.createDecipheriv(CIPHER_NAME, key, nonce, {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAAD(associatedData);
    decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    return concatenate(
      decipher.update(ciphertext.subarray(0, -TAG_LENGTH)),
      decipher.final(),
    );
  },
  encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
});
