import Geolocation from 'react-native-geolocation-service';

const getPosition = ({ timeoutMs }) =>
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

export const createLocation = () => ({ getPosition });
