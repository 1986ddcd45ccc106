// Three short timeouts, not one long one: after the JavaScript thread was
// blocked, an overdue timer can run before the data events that are queued.
const WATCHDOG_INTERVAL_MS = 1000;
const WATCHDOG_INTERVAL_COUNT = 3;

/** Shares one run of the microphone between consumers. Calls must not overlap. */
export const createMicrophoneStream = (
  { microphone, clock },
  onInterruption,
) => {
  const consumers = new Set();
  let watchdogId = null;

  const restartWatchdog = (remainingCount = WATCHDOG_INTERVAL_COUNT) => {
    clock.clearTimeout(watchdogId);
    watchdogId = clock.setTimeout(() => {
      if (remainingCount > 1) {
        restartWatchdog(remainingCount - 1);
      } else {
        onInterruption();
      }
    }, WATCHDOG_INTERVAL_MS);
  };

  const onData = samples => {
    if (consumers.size > 0) {
      restartWatchdog();
      consumers.forEach(consumer => consumer.addSamples(samples));
    }
  };

  const addConsumer = async consumer => {
    consumers.add(consumer);
    if (consumers.size > 1) {
      return;
    }
    try {
      await microphone.start({ onData, onInterruption });
      restartWatchdog();
    } catch (error) {
      consumers.delete(consumer);
      throw error;
    }
  };

  /** The last consumer still receives the buffers that stopping flushes. */
  const removeConsumer = async consumer => {
    if (consumers.has(consumer) && consumers.size === 1) {
      // A failure to stop must not prevent the audio from being saved.
      await microphone.stop().catch(() => {});
      clock.clearTimeout(watchdogId);
    }
    consumers.delete(consumer);
  };

  return { addConsumer, removeConsumer };
};
