const TIMEOUT_MS = 30000;
const RETRY_DELAY_MS = 1000;
const MAX_AGE_DIFFERENCE_MS = 15000;

// Providers report (0, 0) when they have no position.
const hasCoordinates = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && (lat !== 0 || lon !== 0);

/**
 * A fix carries satellite time, so a large `ageMs` means either a cached fix or
 * a wrong phone clock. With a wrong clock, successive fixes have later
 * timestamps and the same apparent age.
 */
const isFresh = (fix, previousFix) =>
  Math.abs(fix.ageMs) <= MAX_AGE_DIFFERENCE_MS ||
  (previousFix !== null &&
    fix.timestamp > previousFix.timestamp &&
    Math.abs(fix.ageMs - previousFix.ageMs) <= MAX_AGE_DIFFERENCE_MS);

/** Resolves with a current position, or with null after TIMEOUT_MS. */
export const requestFreshFix = ({ location, clock }) =>
  new Promise(resolve => {
    let previousFix = null;
    let retryTimerId = null;
    let hasTimedOut = false;

    const timeoutId = clock.setTimeout(() => {
      hasTimedOut = true;
      clock.clearTimeout(retryTimerId);
      resolve(null);
    }, TIMEOUT_MS);

    // iOS can reject long before the timeout, so a rejection is retried too.
    const requestFix = async () => {
      const position = await location
        .getPosition({ timeoutMs: TIMEOUT_MS })
        .catch(() => null);
      if (position && hasCoordinates(position)) {
        const fix = { ...position, ageMs: clock.getNow() - position.timestamp };
        if (isFresh(fix, previousFix)) {
          clock.clearTimeout(timeoutId);
          resolve(position);
          return;
        }
        previousFix = fix;
      }
      if (!hasTimedOut) {
        retryTimerId = clock.setTimeout(requestFix, RETRY_DELAY_MS);
      }
    };

    requestFix();
  });
