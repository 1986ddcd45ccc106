import path from 'node:path';

import { createFakeServer } from '../../dev/fakeServer';
import { recordScreenshot, SCREENSHOT_DIRECTORY } from './contactSheets';
import { expect, test as base } from './fixtures';

// React Native animates in JavaScript, which Playwright cannot fast-forward.
const TRANSITION_DURATION_MS = 600;

/** The phone talks to a fake server here, whose controls reach every state. */
export const test = base.extend({
  /** An object of createFakeServer's options. */
  fakeServerOptions: [{}, { option: true }],

  fakeServer: ({ fakeServerOptions, previewPort }, use) =>
    use(
      createFakeServer({
        redirectUri: `http://localhost:${previewPort}/auth`,
        ...fakeServerOptions,
      }),
    ),

  appServer: async ({ fakeServer }, use) => {
    const server = await fakeServer.listen();
    await use(server);
    await server.close();
  },

  /** Saves <scenario file>/<variant>/<name>.png; takes page.screenshot's options. */
  capture: ({ page }, use, { file, project }) =>
    use(async (name, options) => {
      const isConsole = path.basename(project.testDir) === 'console';
      const scenario = path.basename(file, '.screenshots.js');
      await page.waitForTimeout(isConsole ? 0 : TRANSITION_DURATION_MS);
      const screenshotFile = path.join(
        SCREENSHOT_DIRECTORY,
        scenario,
        project.name,
        `${name}.png`,
      );
      await page.screenshot({
        path: screenshotFile,
        animations: 'disabled',
        fullPage: isConsole,
        ...options,
      });
      recordScreenshot(screenshotFile);
    }),
});

export { expect };
