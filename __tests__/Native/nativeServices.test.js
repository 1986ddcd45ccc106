import { createNativeServices } from '../../src/Native/createNativeServices';
import { createTestHardware } from '../support/createTestHardware';

jest.mock('@notifee/react-native', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('react-native-audio-record', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));

const listMembers = services =>
  Object.entries(services)
    .flatMap(([name, service]) =>
      Object.keys(service).map(member => `${name}.${member}`),
    )
    .sort();

test('the native services have the same members as the fakes of the other tests', () => {
  const fakeServices = createTestHardware().startProcess();
  jest.replaceProperty(global, '__DEV__', false);

  expect(listMembers(createNativeServices())).toEqual(
    listMembers(fakeServices),
  );
});
