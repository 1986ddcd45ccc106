import * as Keychain from 'react-native-keychain';
import { createSecureStorage } from '../../src/Native/createSecureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secureStorage = createSecureStorage();

test('setItem stores for this phone only, readable while it is locked', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'any' });

  await secureStorage.setItem('key', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('key', 'secret', {
    service: 'org.vereda.app.key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setItem rejects when the keystore resolves false', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('key', 'secret')).rejects.toThrow('key');
});

test('getItem returns the text of the service of that name', async () => {
  Keychain.getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `text of ${service}`,
  }));

  expect(await secureStorage.getItem('key')).toBe('text of org.vereda.app.key');
});

test('getItem returns null for a missing item', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('key')).toBeNull();
});

test('getItem rejects when the keystore fails', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));

  await expect(secureStorage.getItem('key')).rejects.toThrow('Locked');
});

test('removeItem resets only the service of that name', async () => {
  await secureStorage.removeItem('tokens');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'org.vereda.app.tokens',
  });
});
