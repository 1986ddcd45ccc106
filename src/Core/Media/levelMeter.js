import { SAMPLE_RATE } from './adpcm';

const SAMPLES_PER_READING = SAMPLE_RATE / 10;
const SILENCE_SAMPLE_COUNT = 3 * SAMPLE_RATE;
const MAX_SILENT_PEAK = 2;
const FULL_SCALE = 32768;
const RANGE_DB = 54;
// A meter needs no more; a prime stride avoids a tone's zero crossings.
const SAMPLE_STRIDE = 7;

const findPeak = samples => {
  let peak = 0;
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
};

const convertToLevel = peak =>
  Math.max(0, 1 + (20 * Math.log10(peak / FULL_SCALE)) / RANGE_DB);

/** Calls `onReading({level, isSilent})` at most ten times per second of audio. */
export const createLevelMeter = onReading => {
  let peak = 0;
  let sampleCount = 0;
  let silentSampleCount = 0;

  const addSamples = samples => {
    peak = Math.max(peak, findPeak(samples));
    sampleCount += samples.length;
    if (sampleCount < SAMPLES_PER_READING) {
      return;
    }
    silentSampleCount =
      peak > MAX_SILENT_PEAK ? 0 : silentSampleCount + sampleCount;
    onReading({
      level: convertToLevel(peak),
      isSilent: silentSampleCount >= SILENCE_SAMPLE_COUNT,
    });
    peak = 0;
    sampleCount = 0;
  };

  return { addSamples };
};
