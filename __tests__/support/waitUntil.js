import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;

/** Polls in real time, and returns the first truthy result of getResult. */
export const waitUntil = async (getResult, timeoutMs = 30000) => {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result in ${timeoutMs} ms from: ${getResult}`);
};
