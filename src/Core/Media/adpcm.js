/* eslint-disable no-bitwise -- The codec is defined in terms of bit fields. */

// Mono IMA ADPCM in WAV block layout; see docs/media-format.md.
export const SAMPLE_RATE = 16000;
export const BLOCK_BYTES = 256;
export const SAMPLES_PER_BLOCK = 505;

const HEADER_BYTES = 4;
const STEP_INDEX_OFFSET = 2;
const SIGN_BIT = 8;
const MAX_MAGNITUDE = 7;
const CODE_COUNT = 16;
const MIN_SAMPLE = -32768;
const MAX_SAMPLE = 32767;

const STEP_INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45,
  50, 55, 60, 66, 73, 80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230,
  253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963,
  1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327,
  3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442,
  11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794,
  32767,
];

// Hermes interprets, so the per-sample loops call no functions. They read these
// tables at `stepIndex * CODE_COUNT + code` instead.
const createTable = computeEntry =>
  STEPS.flatMap((step, stepIndex) =>
    Array.from({ length: CODE_COUNT }, (_, code) =>
      computeEntry({ step, stepIndex, code }),
    ),
  );

const DIFFERENCES = createTable(({ step, code }) => {
  const difference =
    (step >> 3) +
    (code & 1 ? step >> 2 : 0) +
    (code & 2 ? step >> 1 : 0) +
    (code & 4 ? step : 0);
  return code & SIGN_BIT ? -difference : difference;
});

const NEXT_STEP_INDEXES = createTable(({ stepIndex, code }) => {
  const nextIndex = stepIndex + STEP_INDEX_CHANGES[code & MAX_MAGNITUDE];
  return Math.min(Math.max(nextIndex, 0), STEPS.length - 1);
});

/** Encodes SAMPLES_PER_BLOCK `samples`; `stepIndex` carries over between blocks. */
export const encodeBlock = (samples, initialStepIndex) => {
  const block = new Uint8Array(BLOCK_BYTES);
  let predicted = samples[0];
  let stepIndex = initialStepIndex;
  block.set([predicted & 0xff, (predicted >> 8) & 0xff, stepIndex]);

  for (let index = 1; index < SAMPLES_PER_BLOCK; index++) {
    const error = samples[index] - predicted;
    let code = (((error < 0 ? -error : error) << 2) / STEPS[stepIndex]) | 0;
    if (code > MAX_MAGNITUDE) {
      code = MAX_MAGNITUDE;
    }
    if (error < 0) {
      code |= SIGN_BIT;
    }
    const tableIndex = stepIndex * CODE_COUNT + code;
    stepIndex = NEXT_STEP_INDEXES[tableIndex];
    predicted += DIFFERENCES[tableIndex];
    if (predicted > MAX_SAMPLE) {
      predicted = MAX_SAMPLE;
    } else if (predicted < MIN_SAMPLE) {
      predicted = MIN_SAMPLE;
    }
    block[HEADER_BYTES + ((index - 1) >> 1)] |= index & 1 ? code : code << 4;
  }
  return { block, stepIndex };
};

const decodeBlock = (block, samples) => {
  let predicted = (((block[1] << 8) | block[0]) << 16) >> 16;
  let stepIndex = block[STEP_INDEX_OFFSET];
  samples[0] = predicted;

  for (let index = 1; index < SAMPLES_PER_BLOCK; index++) {
    const codePair = block[HEADER_BYTES + ((index - 1) >> 1)];
    const code = index & 1 ? codePair & 0x0f : codePair >> 4;
    const tableIndex = stepIndex * CODE_COUNT + code;
    stepIndex = NEXT_STEP_INDEXES[tableIndex];
    predicted += DIFFERENCES[tableIndex];
    if (predicted > MAX_SAMPLE) {
      predicted = MAX_SAMPLE;
    } else if (predicted < MIN_SAMPLE) {
      predicted = MIN_SAMPLE;
    }
    samples[index] = predicted;
  }
};

/** Returns the number of samples that `byteCount` bytes of whole blocks encode. */
export const countSamples = byteCount =>
  (byteCount / BLOCK_BYTES) * SAMPLES_PER_BLOCK;

export const decodeBlocks = blocks => {
  const samples = new Int16Array(countSamples(blocks.length));
  for (let offset = 0; offset < blocks.length; offset += BLOCK_BYTES) {
    decodeBlock(
      blocks.subarray(offset, offset + BLOCK_BYTES),
      samples.subarray(countSamples(offset)),
    );
  }
  return samples;
};

/** Returns each block's initial step, which follows the signal's amplitude. */
export const readSteps = blocks =>
  Array.from(
    { length: blocks.length / BLOCK_BYTES },
    (_, index) => STEPS[blocks[index * BLOCK_BYTES + STEP_INDEX_OFFSET]],
  );
