const cleanups = [];

/** Registers a function that runs after the current test. */
export const addCleanup = cleanup => {
  cleanups.push(cleanup);
};

/** Jest calls this after each test; a plain Node script calls it itself. */
export const runCleanups = async () => {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
};
