import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// iOS replaces an entry by deleting it first, so no two items share a service.
const getService = name => `org.vereda.app.${name}`;

export const createSecureStorage = () => ({
  getItem: async name => {
    const entry = await getGenericPassword({ service: getService(name) });
    return entry ? entry.password : null;
  },

  setItem: async (name, text) => {
    const result = await setGenericPassword(name, text, {
      service: getService(name),
      // Readable while the screen is locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore did not store item ${name}`);
    }
  },

  removeItem: async name => {
    await resetGenericPassword({ service: getService(name) });
  },
});
