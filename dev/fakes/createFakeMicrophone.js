/**
 * `audioSource` produces the samples. While `isMutedBySystem()` is true they
 * arrive as zeros, and without `isPermitted()` start rejects.
 */
export const createFakeMicrophone = ({
  audioSource,
  isPermitted = () => true,
  isMutedBySystem = () => false,
}) => {
  let callbacks = null;
  let isInCall = false;
  let isSilent = false;
  let isStalled = false;
  let startCount = 0;
  let deliveredSampleCount = 0;

  const emitSamples = samples => {
    if (callbacks && !isStalled) {
      const isMuted = isSilent || isMutedBySystem();
      deliveredSampleCount += samples.length;
      callbacks.onData(isMuted ? new Int16Array(samples.length) : samples);
    }
  };
  const stopCapture = () => {
    callbacks = null;
    audioSource.stop();
  };

  return {
    start: async newCallbacks => {
      if (!isPermitted()) {
        throw new Error('Microphone permission is not granted');
      }
      if (callbacks || isInCall) {
        throw new Error('Microphone is already in use');
      }
      callbacks = newCallbacks;
      startCount++;
      await audioSource.start(emitSamples);
    },
    stop: async () => stopCapture(),

    emitSamples,
    /** A phone call interrupts capture, and start rejects until it ends. */
    setInCall: value => {
      isInCall = value;
      if (isInCall && callbacks) {
        const { onInterruption } = callbacks;
        stopCapture();
        onInterruption();
      }
    },
    setSilent: value => {
      isSilent = value;
    },
    /** Drops every buffer, without an interruption event. */
    setStalled: value => {
      isStalled = value;
    },
    isRecording: () => callbacks !== null,
    getStartCount: () => startCount,
    getDeliveredSampleCount: () => deliveredSampleCount,
    handleProcessExit: stopCapture,
  };
};
