export const SAMPLE_RATE = 16000;

const BUFFER_DURATION_MS = 250;
const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000;
const PEAK_AMPLITUDE = 9000;

const computeSine = (frequencyHz, seconds) =>
  Math.sin(2 * Math.PI * frequencyHz * seconds);

/**
 * Returns sampleCount samples, from startIndex on, of a tone that varies in
 * pitch and loudness, so that a gap or a repeat shows in a comparison.
 */
export const generateSignal = (startIndex, sampleCount) =>
  new Int16Array(sampleCount).map((_, index) => {
    const seconds = (startIndex + index) / SAMPLE_RATE;
    const envelope = 0.6 + 0.4 * computeSine(0.73, seconds);
    const phaseOffsetS = 0.2 * computeSine(0.11, seconds);
    return PEAK_AMPLITUDE * envelope * computeSine(223, seconds + phaseOffsetS);
  });

/** Delivers generateSignal() at the pace of `clock`, resuming where it stopped. */
export const createGeneratedAudioSource = clock => {
  let sampleIndex = 0;
  let timerId = null;

  const scheduleBuffer = onSamples => {
    timerId = clock.setTimeout(() => {
      const samples = generateSignal(sampleIndex, BUFFER_SAMPLE_COUNT);
      sampleIndex += BUFFER_SAMPLE_COUNT;
      scheduleBuffer(onSamples);
      onSamples(samples);
    }, BUFFER_DURATION_MS);
  };

  return {
    start: async onSamples => scheduleBuffer(onSamples),
    stop: () => clock.clearTimeout(timerId),
  };
};
