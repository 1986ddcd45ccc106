import { readSteps } from './adpcm';

const BLOCKS_PER_AMPLITUDE = 8;

const findMaximum = values =>
  values.reduce((maximum, value) => Math.max(maximum, value), 0);

const resampleByMaximum = (values, count) =>
  Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * values.length) / count);
    const end = Math.floor(((index + 1) * values.length) / count);
    return findMaximum(values.slice(start, Math.max(end, start + 1)));
  });

/** Estimates one amplitude per quarter second of `blocks`, without decoding. */
export const measureAmplitudes = blocks => {
  const steps = readSteps(blocks);
  const count = Math.ceil(steps.length / BLOCKS_PER_AMPLITUDE);
  return resampleByMaximum(steps, count);
};

// Keeps a silent recording flat instead of scaling its noise to full height.
const MIN_FULL_SCALE_AMPLITUDE = 500;

/** Returns `barCount` values from 0 to 1, relative to the loudest bar. */
export const computePeaks = (amplitudes, barCount) => {
  const bars = resampleByMaximum(amplitudes, barCount);
  const fullScale = Math.max(findMaximum(bars), MIN_FULL_SCALE_AMPLITUDE);
  return bars.map(bar => bar / fullScale);
};
