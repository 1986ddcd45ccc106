import { Platform } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createPermissions } from '../../src/Native/createPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = createPermissions();

const setPlatform = platform => jest.replaceProperty(Platform, 'OS', platform);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'microphone', ['ios.permission.MICROPHONE']],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
  [
    'android',
    'location',
    [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
  ],
])('request on %s for %s asks for %j', async (platform, name, expected) => {
  setPlatform(platform);

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['ios', 'photoLibrary'],
  ['ios', 'notifications'],
  ['android', 'photoLibrary'],
  ['android', 'camera'],
])('request on %s grants %s without asking', async (platform, name) => {
  setPlatform(platform);

  expect(await permissions.request(name)).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(requestNotifications).not.toHaveBeenCalled();
});

test('request uses the notification API for notifications on Android', async () => {
  setPlatform('android');
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.request('notifications')).toBe('blocked');
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])(
  'check merges precise %s and approximate %s location into %s',
  async (precise, approximate, expected) => {
    setPlatform('android');
    checkMultiple.mockResolvedValueOnce({ precise, approximate });

    expect(await permissions.check('location')).toBe(expected);
  },
);
