import { listChunks } from '../Database/chunkRepository';
import { countSamples, decodeBlocks } from './adpcm';
import { sumBy } from './bytes';
import { countChunkSamples } from './chunks';
import { FRAME_OVERHEAD_BYTES, splitFrames } from './frames';
import { createMediaError } from './mediaError';

const countFrameSamples = frame =>
  countSamples(frame.length - FRAME_OVERHEAD_BYTES);

/** Returns the index of the item that holds `sampleIndex`, and the offset in it. */
const locateSample = (items, countItemSamples, sampleIndex) => {
  let offset = sampleIndex;
  let index = 0;
  while (offset >= countItemSamples(items[index])) {
    offset -= countItemSamples(items[index]);
    index += 1;
  }
  return { index, offset };
};

/** Gives random access to a recording's samples, with one chunk in memory. */
export const openAudioReader = async ({ database, mediaFiles }, mediaId) => {
  const chunks = await listChunks(database, mediaId);
  if (chunks.length === 0) {
    throw createMediaError('file_missing', `Media ${mediaId} has no chunks`);
  }
  const cipher = mediaFiles.createCipher(mediaId);
  let loadedChunk = null;

  const loadChunk = async index => {
    const earlierChunks = chunks.slice(0, index);
    const bytes = await mediaFiles.readEncryptedRange(
      mediaId,
      sumBy(earlierChunks, chunk => chunk.validBytes),
      chunks[index].validBytes,
    );
    return {
      index,
      frames: splitFrames(bytes),
      firstFrameIndex: sumBy(earlierChunks, chunk => chunk.frameCount),
    };
  };

  /** Decodes from `sampleIndex` (below sampleCount) to the end of its frame. */
  const readSamples = async sampleIndex => {
    const inChunk = locateSample(chunks, countChunkSamples, sampleIndex);
    if (loadedChunk?.index !== inChunk.index) {
      loadedChunk = await loadChunk(inChunk.index);
    }
    const { frames, firstFrameIndex } = loadedChunk;
    const inFrame = locateSample(frames, countFrameSamples, inChunk.offset);
    const blocks = cipher.decryptFrame(
      frames[inFrame.index],
      firstFrameIndex + inFrame.index,
    );
    return decodeBlocks(blocks).subarray(inFrame.offset);
  };

  return { sampleCount: sumBy(chunks, countChunkSamples), readSamples };
};
