import { Mutex } from 'async-mutex';

/** Runs writes in order. A failed write stays first, and the next flush repeats it. */
export const createWriteQueue = () => {
  const mutex = new Mutex();
  const writes = [];

  const addWrite = write => {
    writes.push(write);
  };

  const flushWrites = () =>
    mutex.runExclusive(async () => {
      while (writes.length > 0) {
        await writes[0]();
        writes.shift();
      }
    });

  const discardWrites = () => mutex.runExclusive(() => writes.splice(0));

  return { addWrite, flushWrites, discardWrites };
};
