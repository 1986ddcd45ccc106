import { decodeHex, encodeHex } from '../Core/bytes';

const KEY_ITEM = 'databaseKey';
const KEY_BYTES = 32;

export const createDatabaseKeyStore = ({ crypto, database, secureStorage }) => {
  let keyHex = null;

  const createKey = async () => {
    const newKeyHex = encodeHex(crypto.createRandomBytes(KEY_BYTES));
    await secureStorage.setItem(KEY_ITEM, newKeyHex);
    return newKeyHex;
  };

  /**
   * Resolves to the key in hexadecimal, or to null if a database exists without
   * it. Rejects if the keystore fails. A new key would make existing data
   * unreadable, so one is generated only while there is no database.
   */
  const loadKeyHex = async () => {
    keyHex = await secureStorage.getItem(KEY_ITEM);
    if (keyHex === null && !(await database.exists())) {
      keyHex = await createKey();
    }
    return keyHex;
  };

  return {
    loadKeyHex,
    getKey: () => decodeHex(keyHex),
    removeKey: () => secureStorage.removeItem(KEY_ITEM),
  };
};
