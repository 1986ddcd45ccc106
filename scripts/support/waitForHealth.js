const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

const isHealthy = serverUrl =>
  fetch(`${serverUrl}/health`).then(
    response => response.ok,
    () => false,
  );

/** Resolves true once the server answers, or false once hasExited() is true. */
const waitForHealth = async (serverUrl, hasExited) => {
  while (!hasExited()) {
    if (await isHealthy(serverUrl)) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
};

module.exports = { waitForHealth };
