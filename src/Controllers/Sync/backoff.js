export const BASE_BACKOFF_MS = 30 * 1000;
export const MAX_BACKOFF_MS = 30 * 60 * 1000;

/** `attempts` counts the failures before the one that has just happened. */
export const computeBackoffMs = attempts =>
  Math.min(BASE_BACKOFF_MS * 2 ** attempts, MAX_BACKOFF_MS);
