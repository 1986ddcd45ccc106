import { PHONE_VIEWPORT } from '../support/createConfig';
import { expect, test } from '../support/fixtures';
import {
  buildProjectUrl,
  EMPTY_PROJECT,
  findCollectedPlantUrl,
  findInterviewUrl,
} from './support/demoPages';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

test.beforeEach(({ signInToConsole }) => signInToConsole());

test('a copied invitation link lets the invitee join', async ({
  context,
  page,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(buildProjectUrl(server, 'team'));
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Email').fill('lucia@example.org');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await page.getByRole('article').getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await page.getByLabel('Your name').fill('Lucía Hernández');
  await page.getByLabel('New password').fill('a long enough password');
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await expect(page.getByText('Welcome to Sierra Norte.')).toBeVisible();
});

test('a dialog reopens on the field that was refused', async ({ page }) => {
  await page.getByRole('button', { name: 'New project' }).click();

  await page.getByRole('button', { name: 'Create project' }).click();

  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await expect(page.getByLabel('Project name')).toBeFocused();
});

test('an interview is deleted only after confirmation', async ({
  page,
  server,
}) => {
  await page.goto(await findInterviewUrl(server, 'INF-025'));
  await page.getByRole('button', { name: 'Delete interview' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete interview' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('link', { name: 'INF-024' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'INF-025' })).toBeHidden();
});

test('leaving a typed correction asks first', async ({ page, server }) => {
  await page.goto(`${await findCollectedPlantUrl(server)}/correction`);
  await page.getByLabel('Local name').pressSequentially('Romero');
  const dialogTypes = [];
  page.once('dialog', dialog => {
    dialogTypes.push(dialog.type());
    dialog.accept();
  });

  await page.getByRole('link', { name: 'Overview' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('the menu switches project at phone width', async ({ page, server }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.goto(buildProjectUrl(server));

  await page.getByRole('button', { name: 'Menu' }).click();
  await page.locator('.project-switcher summary').click();
  await page.getByRole('link', { name: EMPTY_PROJECT.name }).click();

  await expect(page).toHaveURL(buildProjectUrl(server, '', EMPTY_PROJECT));
});

test('no page scrolls sideways on a small phone with long names', async ({
  page,
  server,
}) => {
  const urls = [
    ...['', 'interviews', 'plants', 'team'].map(path =>
      buildProjectUrl(server, path),
    ),
    await findInterviewUrl(server, 'INF-014'),
    await findCollectedPlantUrl(server),
    `${server.url}/console/projects`,
    `${server.url}/console/account`,
  ];
  await server.query(`
    UPDATE users SET display_name = repeat('Quispe', 20);
    UPDATE projects SET name = repeat('Sierra', 20);
    UPDATE interviews SET informant_code = repeat('INF', 40);
    UPDATE plant_records SET local_name = repeat('Hierba', 20)`);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  for (const url of urls) {
    await page.goto(`${url}?language=pt`);
    const pageWidth = await page.evaluate(
      () => document.documentElement.scrollWidth,
    );
    expect.soft(pageWidth, url).toBe(SMALL_PHONE_VIEWPORT.width);
  }
});
