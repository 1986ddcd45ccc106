import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/Native/createNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("createNetwork disables netinfo's reachability request", () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true, { isConnected: true, isWifi: true }],
  ['cellular', true, { isConnected: true, isWifi: false }],
  ['none', false, { isConnected: false, isWifi: false }],
  ['unknown', null, { isConnected: true, isWifi: false }],
])(
  'getStatus converts type %s with isConnected %p',
  async (type, isConnected, expected) => {
    NetInfo.refresh.mockResolvedValueOnce({
      type,
      isConnected,
      isInternetReachable: false,
    });

    expect(await createNetwork().getStatus()).toEqual(expected);
  },
);

test('addListener reports each change as a status', () => {
  const listener = jest.fn();
  createNetwork().addListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    type: 'none',
    isConnected: false,
  });

  expect(listener).toHaveBeenCalledWith({ isConnected: false, isWifi: false });
});
