const DEFAULT_FREE_BYTES = 12 * 1000 ** 3;

/** The free space that the files and the database share. */
export const createFakeDisk = () => {
  let freeBytes = DEFAULT_FREE_BYTES;
  return {
    getFreeBytes: () => freeBytes,
    setFreeBytes: byteCount => {
      freeBytes = byteCount;
    },
    setFull: isFull => {
      freeBytes = isFull ? 0 : DEFAULT_FREE_BYTES;
    },
  };
};
