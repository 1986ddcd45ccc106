import fs from 'node:fs';
import path from 'node:path';

/**
 * The files service on a real directory. The calls to fs are synchronous, so
 * that every operation settles within one clock.advance() step.
 */
export const createNodeFiles = rootDirectory => {
  const resolvePath = relativePath => path.join(rootDirectory, relativePath);
  const getSize = relativePath =>
    fs.statSync(resolvePath(relativePath), { throwIfNoEntry: false })?.size ??
    null;

  fs.mkdirSync(rootDirectory, { recursive: true });

  return {
    createDirectory: async relativePath => {
      fs.mkdirSync(resolvePath(relativePath), { recursive: true });
    },
    listDirectory: async relativePath =>
      getSize(relativePath) === null
        ? []
        : [...fs.readdirSync(resolvePath(relativePath))],
    getSize: async relativePath => getSize(relativePath),
    append: async (relativePath, bytes) =>
      fs.appendFileSync(resolvePath(relativePath), bytes),
    read: async (relativePath, position, length) => {
      const descriptor = fs.openSync(resolvePath(relativePath));
      const availableLength = Math.max(0, getSize(relativePath) - position);
      const bytes = new Uint8Array(Math.min(length, availableLength));
      fs.readSync(descriptor, bytes, 0, bytes.length, position);
      fs.closeSync(descriptor);
      return bytes;
    },
    remove: async relativePath =>
      fs.rmSync(resolvePath(relativePath), { recursive: true, force: true }),
    createRequestBody: bytes => Buffer.from(bytes),
  };
};
