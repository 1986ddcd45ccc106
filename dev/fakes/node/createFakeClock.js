import { setImmediate as waitForEventLoop } from 'node:timers/promises';

const DEFAULT_START_TIME = Date.parse('2027-01-11T14:00:00Z');

/** A clock whose timers fire only during advance(). */
export const createFakeClock = (startTime = DEFAULT_START_TIME) => {
  const timers = new Map();
  let wallClockOffsetMs = startTime;
  let elapsedMs = 0;
  let lastTimerId = 0;

  const findNextTimer = () =>
    [...timers.values()].sort((a, b) => a.dueAtMs - b.dueAtMs)[0];

  return {
    getNow: () => wallClockOffsetMs + elapsedMs,
    setTimeout: (callback, delayMs = 0) => {
      const id = ++lastTimerId;
      const dueAtMs = elapsedMs + Math.max(0, delayMs);
      timers.set(id, { id, callback, dueAtMs });
      return id;
    },
    clearTimeout: id => {
      timers.delete(id);
    },

    /** Fires due timers in order; pending promises settle around each one. */
    advance: async durationMs => {
      const endMs = elapsedMs + durationMs;
      await waitForEventLoop();
      let timer = findNextTimer();
      while (timer && timer.dueAtMs <= endMs) {
        timers.delete(timer.id);
        elapsedMs = Math.max(elapsedMs, timer.dueAtMs);
        timer.callback();
        await waitForEventLoop();
        timer = findNextTimer();
      }
      elapsedMs = Math.max(elapsedMs, endMs);
    },
    /** Shifts the wall clock by offsetMs. Timers are monotonic and stay put. */
    jump: offsetMs => {
      wallClockOffsetMs += offsetMs;
    },
    getTimerCount: () => timers.size,
  };
};
