export const createClock = () => ({
  getNow: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
});
