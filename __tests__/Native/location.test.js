import Geolocation from 'react-native-geolocation-service';
import { createLocation } from '../../src/Native/createLocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;
const { getCurrentPosition } = Geolocation;

const getPosition = () => createLocation().getPosition({ timeoutMs: 30000 });

const mockFix = () =>
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({
      coords: { latitude: 17.3, longitude: -96.5, accuracy: 8 },
      timestamp: 1000,
    }),
  );

const mockFailure = (code, elapsedMs) =>
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => {
    jest.advanceTimersByTime(elapsedMs);
    onError({ code, message: 'No fix' });
  });

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPosition.mockReset();
});

afterEach(() => jest.useRealTimers());

test('getPosition returns the coordinates, accuracy and time of the fix', async () => {
  mockFix();

  expect(await getPosition()).toEqual({
    lat: 17.3,
    lon: -96.5,
    accuracyM: 8,
    timestamp: 1000,
  });
});

test('getPosition requests a fresh high-accuracy fix without Play services', async () => {
  mockFix();

  await getPosition();

  expect(getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    timeout: 30000,
    maximumAge: 0,
    forceLocationManager: true,
  });
});

test('getPosition searches for the remaining time when the system ends early', async () => {
  mockFailure(POSITION_UNAVAILABLE, 10000);
  mockFix();

  await getPosition();

  expect(getCurrentPosition.mock.lastCall[2].timeout).toBe(20000);
});

test.each([
  ['the timeout expires', TIMEOUT, 30000],
  ['location services are off', POSITION_UNAVAILABLE, 0],
  ['no time remains', POSITION_UNAVAILABLE, 30000],
])('getPosition rejects when %s', async (_condition, code, elapsedMs) => {
  mockFailure(code, elapsedMs);

  await expect(getPosition()).rejects.toThrow('No fix');
  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});
