const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-community/netinfo',
    'react-native-audio-*',
    'react-native-fs',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
  ],
  message: 'Only src/Native imports a device library; use the service.',
};
const NATIVE_LAYER = {
  group: ['**/Native/*'],
  message: 'Only index.js imports src/Native; use the service.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/*', '**/__tests__/*', '**/e2e/*', 'node:*'],
  message: 'Production code imports no development, test or Node module.',
};
const UI_LAYERS = {
  group: [
    'react',
    'react-native',
    'react-redux',
    ...['Screens', 'Controls', 'Hooks', 'Context'].map(name => `**/${name}/*`),
  ],
  message: 'Controllers, API, Core and Redux do not depend on the UI.',
};
const CONTROLLER_LAYER = {
  group: ['**/Controllers/*'],
  message: 'Controllers are reached through useControllers().',
};
const SCREEN_LAYER = {
  group: ['**/Screens/*'],
  message: 'Shared controls and hooks do not depend on a screen.',
};
const DATA_LAYERS = {
  group: ['**/API/*', '**/Core/Database/*'],
  message: 'The UI reaches the server and the database through controllers.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = ['Buffer', 'TextDecoder', 'crypto', 'structuredClone'];
const MISSING_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

const PRODUCTION_PATTERNS = [DEVELOPMENT_CODE, DEVICE_LIBRARIES, NATIVE_LAYER];

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  globals: { TextEncoder: 'readonly', atob: 'readonly', btoa: 'readonly' },
  ignorePatterns: [
    '*.d.ts',
    'android/',
    'build/',
    'coverage/',
    'instance/',
    'ios/',
    'playwright-report/',
    'test-results/',
    'vendor/',
  ],
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(api => ({
            ...api,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    restrictImports(['App.js', 'src/**'], PRODUCTION_PATTERNS),
    restrictImports(['./index.js', 'src/Native/**'], [DEVELOPMENT_CODE]),
    restrictImports(
      ['src/Screens/**'],
      [...PRODUCTION_PATTERNS, CONTROLLER_LAYER, DATA_LAYERS],
    ),
    restrictImports(
      ['src/Controls/**', 'src/Hooks/**'],
      [...PRODUCTION_PATTERNS, CONTROLLER_LAYER, DATA_LAYERS, SCREEN_LAYER],
    ),
    restrictImports(
      ['src/Controllers/**'],
      [...PRODUCTION_PATTERNS, UI_LAYERS],
    ),
    restrictImports(
      ['src/API/**', 'src/Core/**', 'src/Redux/**'],
      [...PRODUCTION_PATTERNS, UI_LAYERS, CONTROLLER_LAYER],
    ),
    {
      files: [
        '*.config.js',
        '__tests__/**',
        'benchmarks/**',
        'dev/**',
        'e2e/**',
        'scripts/**',
      ],
      env: { node: true },
    },
    {
      files: ['dev/fakes/browser/**', 'dev/preview/**', 'e2e/**', 'server/**'],
      env: { browser: true },
      rules: { 'no-alert': 'off' },
    },
    {
      // Playwright has its own expect, and its fixtures call use().
      files: ['e2e/**'],
      rules: {
        'jest/valid-expect': 'off',
        'no-empty-pattern': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
