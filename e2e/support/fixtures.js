import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';

import { ADMIN } from '../../__tests__/support/accounts';
import { startRealServer } from '../../__tests__/support/startRealServer';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { BUNDLE_FILE, DESKTOP_VIEWPORT } from './createConfig';
import { createPhone, submitCredentials } from './createPhone';
import { watchConsole } from './watchConsole';

const SERVER_START_TIMEOUT_MS = 180000;

const seedDeviceSettings = settings => {
  if (location.protocol === 'http:' && !localStorage.deviceSettings) {
    localStorage.deviceSettings = JSON.stringify(settings);
  }
};

export const test = base.extend({
  fontScale: [1, { option: true }],
  isServerEmpty: [false, { option: true, scope: 'worker' }],

  previewPort: [
    async ({}, use) => use(await getPort({ host: '127.0.0.1' })),
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ isServerEmpty, previewPort }, use) => {
      const server = await startRealServer({
        isEmpty: isServerEmpty,
        previewPort,
      });
      await server.saveSnapshot();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** The real server, with the data that it had at start-up. */
  server: async ({ workerServer }, use, testInfo) => {
    await workerServer.restoreSnapshot();
    const outputStart = workerServer.getOutput().length;
    await use(workerServer);
    if (testInfo.status !== testInfo.expectedStatus) {
      const body = workerServer.getOutput().slice(outputStart);
      await testInfo.attach('server log', { body });
    }
  },

  /** The server that the phone talks to. */
  appServer: ({ server }, use) => use(server),

  consoleProblems: [
    async ({ context }, use) => {
      const problems = watchConsole(context);
      await use(problems);
      expect(problems, 'browser console').toEqual([]);
    },
    { auto: true },
  ],

  /** The app's translations in the browser's language. */
  t: async ({ locale }, use) => {
    const { createI18n } = require('../../src/Locales/createI18n');
    await use(createI18n(locale.split('-')[0]).t);
  },

  previewUrl: async ({ appServer, context, fontScale, previewPort }, use) => {
    await context.addInitScript(seedDeviceSettings, {
      fontScale,
      usesBrowserInput: false,
    });
    const preview = await startPreviewServer({
      port: previewPort,
      getServerUrl: () => appServer.url,
      bundleFile: BUNDLE_FILE,
    });
    await use(preview.url);
    preview.close();
  },

  /** The app, freshly installed and open in `page`. */
  phone: async ({ page, previewUrl, t }, use) => {
    const phone = createPhone({ page, previewUrl, t });
    await phone.open();
    await use(phone);
  },

  /** Signs `page` in to the web console. */
  signInToConsole: ({ page, server }, use) =>
    use(async (account = ADMIN, targetPage = page) => {
      await targetPage.goto(`${server.url}/console`);
      const signInUrl = targetPage.url();
      await submitCredentials(targetPage, account);
      await targetPage.waitForURL(url => url.href !== signInUrl);
    }),

  /** A second, desktop-sized page, signed in as the administrator. */
  consolePage: async ({ context, signInToConsole }, use) => {
    const page = await context.newPage();
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await signInToConsole(ADMIN, page);
    await use(page);
  },
});

export { expect };
