import { encodeBlock, SAMPLES_PER_BLOCK } from './adpcm';

/** Encodes PCM buffers of any length and calls `onBlock` with each whole block. */
export const createAudioEncoder = onBlock => {
  const blockSamples = new Int16Array(SAMPLES_PER_BLOCK);
  let sampleCount = 0;
  let stepIndex = 0;

  const emitBlock = () => {
    const result = encodeBlock(blockSamples, stepIndex);
    stepIndex = result.stepIndex;
    sampleCount = 0;
    onBlock(result.block);
  };

  const addSamples = samples => {
    let offset = 0;
    while (offset < samples.length) {
      const end = offset + SAMPLES_PER_BLOCK - sampleCount;
      const slice = samples.subarray(offset, end);
      blockSamples.set(slice, sampleCount);
      sampleCount += slice.length;
      offset += slice.length;
      if (sampleCount === SAMPLES_PER_BLOCK) {
        emitBlock();
      }
    }
  };

  /** Completes a partial block by repeating its last sample. */
  const padLastBlock = () => {
    if (sampleCount > 0) {
      blockSamples.fill(blockSamples[sampleCount - 1], sampleCount);
      emitBlock();
    }
  };

  return { addSamples, padLastBlock };
};
