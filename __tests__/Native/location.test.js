import Geolocation from 'react-native-geolocation-service';
import { createLocation } from '../../src/Native/createLocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const { getCurrentPosition } = Geolocation;

const getPosition = () => createLocation().getPosition({ timeoutMs: 30000 });

const mockFix = () =>
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({
      coords: { latitude: 17.3, longitude: -96.5, accuracy: 8 },
      timestamp: 1000,
    }),
  );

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

test('getPosition rejects when the library reports an error', async () => {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: 3, message: 'No fix' }),
  );

  await expect(getPosition()).rejects.toThrow('No fix');
});
