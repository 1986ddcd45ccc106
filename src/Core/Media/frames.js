import { concatBytes, createDataView } from './bytes';
import { createMediaError } from './mediaError';

// The encrypted file format; see docs/media-format.md.
const LENGTH_BYTES = 4;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const FRAME_OVERHEAD_BYTES = LENGTH_BYTES + NONCE_BYTES + TAG_BYTES;
export const MAX_PLAINTEXT_BYTES = 1024 * 1024;

const createDamageError = message => createMediaError('file_damaged', message);

/** Splits `bytes` at its length prefixes, without copying or decrypting. */
export const splitFrames = bytes => {
  const view = createDataView(bytes);
  const frames = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (offset + LENGTH_BYTES > bytes.length) {
      throw createDamageError(`Truncated frame length at offset ${offset}`);
    }
    const frameBytes = LENGTH_BYTES + view.getUint32(offset);
    if (
      frameBytes < FRAME_OVERHEAD_BYTES ||
      frameBytes > FRAME_OVERHEAD_BYTES + MAX_PLAINTEXT_BYTES ||
      offset + frameBytes > bytes.length
    ) {
      throw createDamageError(
        `Invalid frame size ${frameBytes} at offset ${offset}`,
      );
    }
    frames.push(bytes.subarray(offset, offset + frameBytes));
    offset += frameBytes;
  }
  return frames;
};

/** Encrypts and decrypts the frames of the file that `fileId` names. */
export const createFrameCipher = ({ crypto, key, fileId }) => {
  const encodeAssociatedData = frameIndex =>
    new TextEncoder().encode(`${fileId}:${frameIndex}`);

  const encryptFrame = (plaintext, frameIndex) => {
    const nonce = crypto.createRandomBytes(NONCE_BYTES);
    const associatedData = encodeAssociatedData(frameIndex);
    const frame = concatBytes([
      new Uint8Array(LENGTH_BYTES),
      nonce,
      crypto.encrypt({ key, nonce, plaintext, associatedData }),
    ]);
    createDataView(frame).setUint32(0, frame.length - LENGTH_BYTES);
    return frame;
  };

  const decryptFrame = (frame, frameIndex) => {
    try {
      return crypto.decrypt({
        key,
        nonce: frame.subarray(LENGTH_BYTES, LENGTH_BYTES + NONCE_BYTES),
        ciphertext: frame.subarray(LENGTH_BYTES + NONCE_BYTES),
        associatedData: encodeAssociatedData(frameIndex),
      });
    } catch {
      throw createDamageError(
        `Frame ${frameIndex} of file ${fileId} failed authentication`,
      );
    }
  };

  const encryptFile = plaintext => {
    const frameCount = Math.ceil(plaintext.length / MAX_PLAINTEXT_BYTES);
    return concatBytes(
      Array.from({ length: frameCount }, (_, frameIndex) => {
        const offset = frameIndex * MAX_PLAINTEXT_BYTES;
        const slice = plaintext.subarray(offset, offset + MAX_PLAINTEXT_BYTES);
        return encryptFrame(slice, frameIndex);
      }),
    );
  };

  const decryptFile = bytes =>
    concatBytes(splitFrames(bytes).map(decryptFrame));

  return { encryptFrame, decryptFrame, encryptFile, decryptFile };
};
