import Geolocation from 'react-native-geolocation-service';

const POSITION_UNAVAILABLE = 2;
// A request that fails sooner never searched: location services are off.
const MIN_SEARCH_MS = 1000;

const requestPosition = timeoutMs =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        }),
      ({ code, message }) =>
        reject(Object.assign(new Error(message), { code })),
      {
        enableHighAccuracy: true,
        // timeout and maximumAge both default to infinity.
        timeout: timeoutMs,
        maximumAge: 0,
        // Avoids Google Play services and its settings dialog.
        forceLocationManager: true,
      },
    );
  });

/** iOS ends a search before `timeoutMs`, so the remaining time gets another. */
const getPosition = async ({ timeoutMs }) => {
  const startedAt = Date.now();
  try {
    return await requestPosition(timeoutMs);
  } catch (error) {
    const elapsedMs = Date.now() - startedAt;
    const hasEndedEarly =
      error.code === POSITION_UNAVAILABLE &&
      elapsedMs >= MIN_SEARCH_MS &&
      elapsedMs < timeoutMs;
    if (!hasEndedEarly) {
      throw error;
    }
    return getPosition({ timeoutMs: timeoutMs - elapsedMs });
  }
};

export const createLocation = () => ({ getPosition });
