import { SAMPLE_RATE } from '../../../Core/Media/adpcm';

const QUEUED_BUFFER_COUNT = 3;
const FULL_SCALE = 32768;

const convertToFloats = samples => {
  const floats = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    floats[index] = samples[index] / FULL_SCALE;
  }
  return floats;
};

/** Starts `player` at `startS` of `reader`; the caller then calls `fillQueue`. */
export const startPlayerSession = async ({
  player,
  reader,
  startS,
  onBufferEnded,
}) => {
  const durationS = reader.sampleCount / SAMPLE_RATE;
  let nextSampleIndex = Math.round(startS * SAMPLE_RATE);
  let queuedCount = 0;

  await player.start({
    sampleRate: SAMPLE_RATE,
    onBufferEnded: () => {
      queuedCount -= 1;
      onBufferEnded();
    },
  });

  const fillQueue = async () => {
    while (
      queuedCount < QUEUED_BUFFER_COUNT &&
      nextSampleIndex < reader.sampleCount
    ) {
      const samples = await reader.readSamples(nextSampleIndex);
      nextSampleIndex += samples.length;
      queuedCount += 1;
      player.enqueue(convertToFloats(samples));
    }
  };

  return {
    fillQueue,
    getHasEnded: () => queuedCount === 0,
    getPositionS: () =>
      Math.min(startS + player.getPositionSeconds(), durationS),
  };
};
