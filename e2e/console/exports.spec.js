import { expect, test } from '../support/fixtures';
import {
  buildProjectUrl,
  FILLED_PROJECT,
  findInterviewUrl,
  openDialog,
} from './support/demoPages';
import { downloadExport, insertExport, parseCsv } from './support/exportsPage';

test.beforeEach(({ signInToConsole }) => signInToConsole());

test('downloads a row for every plant record', async ({ page, server }) => {
  await page.goto(buildProjectUrl(server, 'exports'));

  const rows = parseCsv(await downloadExport(page, 'Plant records: CSV'));

  const plants = await server.query('SELECT id FROM plant_records');
  expect(rows.map(row => row.plant_id).sort()).toEqual(
    plants.map(({ id }) => id).sort(),
  );
});

test('follows the progress of an export without a reload', async ({
  page,
  server,
}) => {
  await insertExport(server, FILLED_PROJECT, {
    kind: 'archive',
    state: 'running',
  });
  await page.goto(buildProjectUrl(server, 'exports'));

  await server.query('UPDATE exports SET progress = 0.5');
  await expect(page.getByText('50%')).toBeVisible();
  await server.query("UPDATE exports SET state = 'ready', size = 1");

  await expect(page.getByText('Ready to download: Everything')).toBeAttached();
});

test('offers to export again after an interview in the file is deleted', async ({
  page,
  server,
}) => {
  await page.goto(buildProjectUrl(server, 'exports'));
  await downloadExport(page, 'All tables: Excel');
  await page.goto(await findInterviewUrl(server, 'INF-001'));
  await openDialog(page, 'delete-interview');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await page.getByRole('link', { name: 'Exports' }).click();

  await expect(page.getByText('This file was erased')).toBeVisible();
  await page.getByRole('button', { name: 'Export again' }).click();
  await expect(page.locator('.export').getByRole('link')).toHaveText(
    'Download',
  );
});
