import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

// An empty list needs no permission: the system's photo pickers and Android's
// camera app run outside Vereda, and iOS shows no notification.
const listSystemPermissions = name =>
  (Platform.OS === 'ios'
    ? {
        microphone: [PERMISSIONS.IOS.MICROPHONE],
        camera: [PERMISSIONS.IOS.CAMERA],
        photoLibrary: [],
        location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
        notifications: [],
      }
    : {
        microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
        camera: [],
        photoLibrary: [],
        // Android 12 ignores a request for precise location alone.
        location: [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
      })[name];

const mergeResults = results => {
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
};

const getStatus = async (name, queryMultiple, queryNotifications) => {
  if (name === 'notifications' && Platform.OS === 'android') {
    return mergeResults([(await queryNotifications()).status]);
  }
  const systemPermissions = listSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return 'granted';
  }
  return mergeResults(Object.values(await queryMultiple(systemPermissions)));
};

/** On Android only request() can report 'blocked'. */
export const createPermissions = () => ({
  check: name => getStatus(name, checkMultiple, checkNotifications),
  request: name => getStatus(name, requestMultiple, requestNotifications),
  openSettings: () => openSettings('application'),
});
