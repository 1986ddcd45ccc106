const ALL_TESTS = '/__tests__/.*\\.test\\.js$';
const REACT_NATIVE_TESTS = [
  '/__tests__/(Context|Controls|Hooks|Native|Navigation|Screens|Themes)/.*\\.test\\.js$',
  // Checks 3, 6 and 8 render nothing, and 8 needs axios's Node adapter.
  '/__tests__/acceptance/(?!check0[368]).*\\.test\\.js$',
  '/__tests__/App\\w*\\.test\\.js$',
  '/__tests__/.*\\.ui\\.test\\.js$',
];
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@noble',
  '@reduxjs',
  'exifreader',
  'immer',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server/.venv)/'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/setUpTests.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testRegex: ALL_TESTS,
      testPathIgnorePatterns: ['/node_modules/', ...REACT_NATIVE_TESTS],
      transformIgnorePatterns: ['node_modules/(?!@noble/)'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testRegex: REACT_NATIVE_TESTS,
      resolver: '<rootDir>/__tests__/support/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/__tests__/support/jest/setUpReactNative.js',
      ],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
  ],
};
