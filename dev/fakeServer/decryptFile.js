import { createNodeCrypto } from '../fakes/node/createNodeCrypto';

const LENGTH_FIELD_BYTES = 4;
const NONCE_BYTES = 12;

/**
 * Returns the plaintext of a sequence of frames, or throws. It shares no code
 * with the app's frame reader, so that it checks the app's writer.
 */
export const decryptFile = (encrypted, { id, fileKey }) => {
  const { decrypt } = createNodeCrypto();
  const key = Buffer.from(fileKey, 'base64');
  const plaintexts = [];
  for (let offset = 0; offset < encrypted.length; ) {
    const frameStart = offset + LENGTH_FIELD_BYTES;
    offset = frameStart + encrypted.readUInt32BE(offset);
    const frame = encrypted.subarray(frameStart, offset);
    plaintexts.push(
      decrypt({
        key,
        nonce: frame.subarray(0, NONCE_BYTES),
        ciphertext: frame.subarray(NONCE_BYTES),
        associatedData: Buffer.from(`${id}:${plaintexts.length}`),
      }),
    );
  }
  return new Uint8Array(Buffer.concat(plaintexts));
};
