/**
 * Provides a signal that aborts when `restart` has not been called for
 * `timeoutMs`, or when `parentSignal` aborts.
 */
export const createStallWatchdog = (clock, timeoutMs, parentSignal) => {
  const abortController = new AbortController();
  const abort = () => abortController.abort();
  let timer = null;
  let isRunning = true;
  let hasTimedOut = false;

  const restart = () => {
    clock.clearTimeout(timer);
    if (isRunning) {
      timer = clock.setTimeout(() => {
        hasTimedOut = true;
        abort();
      }, timeoutMs);
    }
  };

  const stop = () => {
    isRunning = false;
    clock.clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abort);
  };

  if (parentSignal?.aborted) {
    abort();
  }
  parentSignal?.addEventListener('abort', abort);
  restart();

  return {
    signal: abortController.signal,
    restart,
    stop,
    isRunning: () => isRunning,
    hasTimedOut: () => hasTimedOut,
  };
};
