import { Mutex } from 'async-mutex';

import { setSaveStatus } from '../Redux/saveStatus';

// Leaves 300 ms for the commit within the 500 ms that a change may stay unsaved.
const SAVE_DELAY_MS = 200;
const RETRY_DELAY_MS = 5000;

/**
 * Collects the editors' writes and commits them together. The delay starts at
 * the first unsaved change, so continuous typing cannot postpone it. Writes that
 * fail stay queued and are retried, also after their editor has closed.
 */
export const createAutosaver = ({ services: { clock }, store, database }) => {
  const mutex = new Mutex();
  const pendingWrites = new Map();
  let timer = null;
  let status = 'saved';

  const setStatus = nextStatus => {
    if (nextStatus !== status) {
      status = nextStatus;
      store.dispatch(setSaveStatus(status));
    }
  };

  const commitPendingWrites = async () => {
    const writes = [...pendingWrites];
    await database.transaction(async executor => {
      for (const [, write] of writes) {
        await write(executor);
      }
    });
    writes
      .filter(([key, write]) => pendingWrites.get(key) === write)
      .forEach(([key]) => pendingWrites.delete(key));
  };

  const startTimer = delayMs => {
    timer ??= clock.setTimeout(flush, delayMs);
  };

  /** Resolves to whether everything scheduled before the call is committed. */
  const flush = () =>
    mutex.runExclusive(async () => {
      clock.clearTimeout(timer);
      timer = null;
      if (pendingWrites.size === 0) {
        return true;
      }
      try {
        await commitPendingWrites();
      } catch {
        setStatus('failed');
        startTimer(RETRY_DELAY_MS);
        return false;
      }
      setStatus(pendingWrites.size === 0 ? 'saved' : 'saving');
      return true;
    });

  /** `write(executor)` replaces a pending write with the same `key`, and runs last. */
  const schedule = (key, write) => {
    pendingWrites.delete(key);
    pendingWrites.set(key, write);
    if (status === 'saved') {
      setStatus('saving');
    }
    startTimer(SAVE_DELAY_MS);
  };

  const discardPendingWrites = () =>
    mutex.runExclusive(() => {
      pendingWrites.clear();
      setStatus('saved');
    });

  return {
    schedule,
    flush,
    discardPendingWrites,
    hasPendingWrites: () => pendingWrites.size > 0,
    hasFailed: () => status === 'failed',
  };
};
