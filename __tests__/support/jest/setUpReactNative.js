jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which libraries use deprecated APIs.
const { Platform, ReactNativeVersion } = require('react-native');

const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
