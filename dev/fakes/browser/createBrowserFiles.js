import { concatBytes } from '@noble/hashes/utils.js';
import { createStore, delMany, get, keys, update } from 'idb-keyval';

/** The files service on an IndexedDB database, with one entry per file. */
export const createBrowserFiles = databaseName => {
  const store = createStore(databaseName, 'files');

  const listPathsUnder = async directory => {
    const prefix = directory === '' ? '' : `${directory}/`;
    return (await keys(store)).filter(path => path.startsWith(prefix));
  };

  return {
    // A directory exists only as the prefix of its files' paths.
    createDirectory: async () => {},
    listDirectory: async directory => {
      const depth = directory === '' ? 0 : directory.split('/').length;
      const paths = await listPathsUnder(directory);
      return [...new Set(paths.map(path => path.split('/')[depth]))];
    },
    getSize: async path => (await get(path, store))?.length ?? null,
    append: (path, bytes) =>
      update(
        path,
        (content = new Uint8Array()) => concatBytes(content, bytes),
        store,
      ),
    read: async (path, position, length) => {
      const content = await get(path, store);
      if (!content) {
        throw new Error(`No such file: ${path}`);
      }
      return content.slice(position, position + length);
    },
    remove: async path =>
      delMany([path, ...(await listPathsUnder(path))], store),
    createRequestBody: bytes => new Blob([bytes]),
  };
};
