import { expect } from '@playwright/test';

import { RESEARCHER } from '../../__tests__/support/accounts';

export const submitCredentials = async (page, { email, password }) => {
  await page.locator('[name="email"]').fill(email);
  await page.locator('[name="password"]').fill(password);
  await page.locator('[name="password"]').press('Enter');
};

const readFilesInPage = async () => {
  const readRequest = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const files = [];
  for (const { name: area } of await indexedDB.databases()) {
    const database = await readRequest(indexedDB.open(area));
    const store = database.transaction('files').objectStore('files');
    for (const bytes of await readRequest(store.getAll())) {
      files.push({ area, text: new TextDecoder().decode(bytes) });
    }
  }
  return files;
};

/** Drives the preview in `page`. */
export const createPhone = ({ page, previewUrl, t }) => {
  const waitForLaunch = () => page.waitForFunction(() => window.preview);
  const open = async () => {
    await page.goto(previewUrl);
    await waitForLaunch();
  };

  const evaluateTask = (method, task, argument) => {
    const call = `(${task})(app, ${JSON.stringify(argument)})`;
    return page.evaluate(`window.preview.${method}(app => ${call})`);
  };

  const openSignInPage = async () => {
    const popup = page.waitForEvent('popup');
    await page.getByRole('button', { name: t('signIn.action') }).click();
    return popup;
  };

  return {
    open,
    /** Taps "Sign in" and returns the browser page that opens. */
    openSignInPage,
    signIn: async (account = RESEARCHER) => {
      await submitCredentials(await openSignInPage(), account);
      await expect(page.getByText(t('signIn.tagline'))).toHaveCount(0);
    },
    /** Kills the app without warning, then launches it again. */
    forceQuit: async () => {
      await page.evaluate(() => window.preview.device.forceQuit());
      await open();
    },
    /** Takes the settings of dev/preview/public/deviceSettings.js. */
    setDevice: settings =>
      page.evaluate(values => window.preview.updateSettings(values), settings),
    /** Delivers durationS seconds of audio to the open microphone at once. */
    emitAudio: durationS =>
      page.evaluate(value => window.preview.emitAudio(value), durationS),
    /**
     * Runs task({controllers, store, device, emitAudio}, argument) in the page,
     * on the running app. `task` can use no variable of the test.
     */
    run: (task, argument) => evaluateTask('run', task, argument),
    /** Like run, without the UI; the app is launched again afterwards. */
    seed: (task, argument) => evaluateTask('runHeadless', task, argument),
    query: (sql, parameters) =>
      page.evaluate(
        args => window.preview.device.database.query(...args),
        [sql, parameters],
      ),
    /**
     * Every stored file, decoded as UTF-8: [{area, text}], where area is
     * 'database', 'files', 'cache' or 'keystore'.
     */
    readFiles: () => page.evaluate(readFilesInPage),
  };
};
