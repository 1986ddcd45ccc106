const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY } = require('../../scripts/support/paths');
const { findChromium } = require('../../scripts/support/prerequisites');

// Workers inherit this, and simultaneous runs each get their own.
process.env.E2E_RUN_ID ??= String(process.pid);

const RUN_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'test-results',
  process.env.E2E_RUN_ID,
);
const BUNDLE_FILE = path.join(RUN_DIRECTORY, 'preview.js');

if (process.env.E2E_RUN_ID === String(process.pid)) {
  process.on('exit', () => fs.rmSync(BUNDLE_FILE, { force: true }));
}

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** A project that drives the preview lists 'bundle' in its dependencies. */
const createConfig = ({ projects, ...options }) => ({
  outputDir: RUN_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  workers: Number(process.env.E2E_WORKERS || 2),
  use: {
    actionTimeout: 20000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Bogota',
  },
  projects: [
    { name: 'bundle', testDir: __dirname, testMatch: 'bundle.setup.js' },
    ...projects,
  ],
  ...options,
});

module.exports = {
  BUNDLE_FILE,
  RUN_DIRECTORY,
  createConfig,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
};
