export const DEFAULT_POSITION = { lat: -4.12031, lon: -69.95127, accuracyM: 8 };

/** `findPosition()` supplies the fix unless a test set one. */
export const createFakeLocation = ({
  clock,
  isPermitted = () => true,
  findPosition = async () => DEFAULT_POSITION,
}) => {
  let position = null;
  let hasFix = true;
  let fixDelayMs = 0;
  let requestCount = 0;

  const wait = delayMs =>
    new Promise(resolve => clock.setTimeout(resolve, delayMs));

  return {
    getPosition: async ({ timeoutMs }) => {
      requestCount++;
      if (!isPermitted()) {
        throw new Error('Location permission is not granted');
      }
      if (!hasFix || fixDelayMs > timeoutMs) {
        await wait(Math.min(timeoutMs, fixDelayMs || timeoutMs));
        throw new Error(`No location fix within timeoutMs ${timeoutMs}`);
      }
      if (fixDelayMs > 0) {
        await wait(fixDelayMs);
      }
      const coordinates = position ?? (await findPosition());
      return { timestamp: clock.getNow(), ...coordinates };
    },

    setPosition: value => {
      position = value;
    },
    /** Without a fix, a request rejects at its timeout or after fixDelayMs. */
    setHasFix: value => {
      hasFix = value;
    },
    setFixDelay: delayMs => {
      fixDelayMs = delayMs;
    },
    getRequestCount: () => requestCount,
  };
};
