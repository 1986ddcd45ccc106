const {
  createConfig,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
} = require('../support/createConfig');

const SMALL_VIEWPORT = { width: 320, height: 568 };

const APP_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'es-small': { locale: 'es-419', viewport: SMALL_VIEWPORT },
  'pt-small': { locale: 'pt-BR', viewport: SMALL_VIEWPORT },
  'pt-large-text': { locale: 'pt-BR', fontScale: 2 },
};

const CONSOLE_VARIANTS = {
  'web-light': {},
  'web-es-dark': { locale: 'es-419', colorScheme: 'dark' },
  'web-pt-phone': { locale: 'pt-BR', viewport: PHONE_VIEWPORT },
};

module.exports = createConfig({
  globalTeardown: '../support/contactSheets.js',
  testMatch: '*.screenshots.js',
  projects: [
    ...Object.entries(APP_VARIANTS).map(([name, use]) => ({
      name,
      testDir: 'app',
      dependencies: ['bundle'],
      use: { viewport: PHONE_VIEWPORT, deviceScaleFactor: 2, ...use },
    })),
    ...Object.entries(CONSOLE_VARIANTS).map(([name, use]) => ({
      name,
      testDir: 'console',
      use: { viewport: DESKTOP_VIEWPORT, ...use },
    })),
  ],
});
