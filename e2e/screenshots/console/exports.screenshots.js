import { RESEARCHER } from '../../../__tests__/support/accounts';
import {
  buildProjectUrl,
  EMPTY_PROJECT,
  FILLED_PROJECT,
} from '../../console/support/demoPages';
import { insertExport } from '../../console/support/exportsPage';
import { test } from '../../support/screenshotFixtures';

const UNBUILT_EXPORTS = [
  { kind: 'plants_geojson', state: 'failed' },
  { kind: 'workbook', state: 'withdrawn' },
  { kind: 'archive', state: 'running', progress: 0.42 },
  { kind: 'plants_csv', state: 'queued' },
];

test('administrator', async ({ capture, page, server, signInToConsole }) => {
  await signInToConsole();
  await page.goto(buildProjectUrl(server, 'exports', EMPTY_PROJECT));
  await capture('no-data');

  await page.goto(buildProjectUrl(server, 'exports'));
  await capture('no-files');

  for (const values of UNBUILT_EXPORTS) {
    await insertExport(server, FILLED_PROJECT, values);
  }
  await page.locator('[value="interviews_xlsx"]').click();
  await page.locator('[data-state="ready"]').waitFor();
  await page.evaluate(() => window.scrollTo(0, 0));
  await capture('every-state');
});

test('researcher', async ({ capture, page, server, signInToConsole }) => {
  await signInToConsole(RESEARCHER);
  await page.goto(buildProjectUrl(server, 'exports'));
  await page.locator('[value="archive"]').click();
  await page.locator('[data-state="ready"]').waitFor();
  await capture('researcher', { fullPage: false });
});
