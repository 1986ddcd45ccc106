/**
 * Plays at the pace of `clock`. The optional `speaker` makes it audible:
 * {play(samples, sampleRate), stop()}.
 */
export const createFakePlayer = ({ clock, speaker }) => {
  const timerIds = new Set();
  let options = null;
  let buffers = [];
  let queuedDurationMs = 0;
  let queueEndTime = 0;

  const getRemainingMs = () => Math.max(0, queueEndTime - clock.getNow());
  const stopPlayback = () => {
    options = null;
    timerIds.forEach(id => clock.clearTimeout(id));
    timerIds.clear();
    speaker?.stop();
  };

  return {
    start: async newOptions => {
      stopPlayback();
      options = newOptions;
      buffers = [];
      queuedDurationMs = 0;
      queueEndTime = 0;
    },
    enqueue: samples => {
      const { sampleRate, onBufferEnded } = options;
      const durationMs = (samples.length / sampleRate) * 1000;
      const delayMs = getRemainingMs();
      speaker?.play(samples, sampleRate);
      buffers.push(samples);
      queuedDurationMs += durationMs;
      queueEndTime = clock.getNow() + delayMs + durationMs;
      timerIds.add(clock.setTimeout(onBufferEnded, delayMs + durationMs));
    },
    getPositionSeconds: () => (queuedDurationMs - getRemainingMs()) / 1000,
    stop: async () => stopPlayback(),

    isPlaying: () => options !== null,
    /** The Float32Arrays enqueued since the last start. */
    getBuffers: () => buffers,
    handleProcessExit: stopPlayback,
  };
};
