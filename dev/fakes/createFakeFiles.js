/** Limits `files` to the free space of `disk`. */
export const createFakeFiles = ({ files, disk }) => ({
  ...files,
  getFreeBytes: async () => disk.getFreeBytes(),
  // As on a real disk, the bytes that fit are written before the error.
  append: async (path, bytes) => {
    const writableLength = Math.min(bytes.length, disk.getFreeBytes());
    disk.setFreeBytes(disk.getFreeBytes() - writableLength);
    await files.append(path, bytes.subarray(0, writableLength));
    if (writableLength < bytes.length) {
      throw Object.assign(new Error(`No space left on device: ${path}`), {
        code: 'ENOSPC',
      });
    }
  },
});
