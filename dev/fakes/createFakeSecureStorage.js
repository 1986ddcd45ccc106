/** A keystore that keeps each item as one file of `files`. */
export const createFakeSecureStorage = ({ files }) => {
  let isFailing = false;

  const getPath = name => {
    if (isFailing) {
      throw Object.assign(new Error(`Keystore is unavailable for ${name}`), {
        code: 'E_STORAGE_ACCESS_ERROR',
      });
    }
    return encodeURIComponent(name);
  };
  const listNames = async () =>
    (await files.listDirectory('')).map(decodeURIComponent);

  return {
    getItem: async name => {
      const size = await files.getSize(getPath(name));
      return size === null
        ? null
        : new TextDecoder().decode(await files.read(getPath(name), 0, size));
    },
    setItem: async (name, text) => {
      const path = getPath(name);
      await files.remove(path);
      await files.append(path, new TextEncoder().encode(text));
    },
    removeItem: async name => files.remove(getPath(name)),

    listNames,
    setFailing: value => {
      isFailing = value;
    },
    /** Loses every item, as when Android replaces its Keystore key. */
    clear: async () => {
      for (const name of await listNames()) {
        await files.remove(encodeURIComponent(name));
      }
    },
  };
};
