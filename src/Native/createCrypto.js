import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import { concatBytes } from '../Core/Media/bytes';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

const encrypt = ({ key, nonce, plaintext, associatedData }) => {
  const cipher = QuickCrypto.createCipheriv(CIPHER, key, nonce);
  cipher.setAAD(associatedData);
  return concatBytes([
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
};

const decrypt = ({ key, nonce, ciphertext, associatedData }) => {
  const decipher = QuickCrypto.createDecipheriv(CIPHER, key, nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(associatedData);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return concatBytes([
    decipher.update(ciphertext.subarray(0, -TAG_BYTES)),
    decipher.final(),
  ]);
};

// The library returns Buffers, whose slice() and toString() differ from Uint8Array's.
export const createCrypto = () => ({
  createRandomBytes: byteCount =>
    new Uint8Array(QuickCrypto.randomBytes(byteCount)),
  createUuid: () => QuickCrypto.randomUUID(),
  computeSha256: bytes =>
    new Uint8Array(QuickCrypto.createHash('sha256').update(bytes).digest()),
  deriveKey: (keyBytes, infoText) =>
    new Uint8Array(
      QuickCrypto.hkdfSync('sha256', keyBytes, '', infoText, KEY_BYTES),
    ),
  encrypt,
  decrypt,
  encodeBase64: bytes => fromByteArray(bytes),
});
