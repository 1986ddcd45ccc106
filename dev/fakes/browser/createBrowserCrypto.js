import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray } from 'base64-js';

const KEY_LENGTH = 32;

// The service is synchronous, which rules out SubtleCrypto.
export const createBrowserCrypto = () => ({
  createRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  createUuid: () => crypto.randomUUID(),
  computeSha256: bytes => sha256(bytes),
  deriveKey: (keyBytes, infoText) => {
    const info = new TextEncoder().encode(infoText);
    return hkdf(sha256, keyBytes, undefined, info, KEY_LENGTH);
  },
  encrypt: ({ key, nonce, plaintext, associatedData }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decrypt: ({ key, nonce, ciphertext, associatedData }) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
  encodeBase64: fromByteArray,
});
