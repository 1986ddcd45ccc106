import { RESEARCHER } from '../../../__tests__/support/accounts';
import {
  buildProjectUrl,
  EMPTY_PROJECT,
  findCollectedPlantUrl,
  findInterviewUrl,
  openDialog,
  submitForm,
} from '../../console/support/demoPages';
import { expect, test } from '../../support/screenshotFixtures';

const VIEWPORT_ONLY = { fullPage: false };
const LIST_PATHS = { overview: '', interviews: 'interviews', plants: 'plants' };

test('overview and lists', async ({
  capture,
  page,
  server,
  signInToConsole,
}) => {
  await signInToConsole();
  for (const [name, path] of Object.entries(LIST_PATHS)) {
    await page.goto(buildProjectUrl(server, path));
    await expect(page.locator('body.live')).toBeVisible();
    await capture(name, { fullPage: name === 'overview' });
    await page.goto(buildProjectUrl(server, path, EMPTY_PROJECT));
    await capture(`${name}-empty`);
  }
  await page.goto(buildProjectUrl(server, 'plants?search=ceiba'));
  await capture('search-without-match');
});

test('a researcher’s overview', async ({
  capture,
  page,
  server,
  signInToConsole,
}) => {
  await signInToConsole(RESEARCHER);
  await page.goto(buildProjectUrl(server));
  await capture('overview-researcher');
});

test('interview', async ({ capture, page, server, signInToConsole }) => {
  await signInToConsole();
  await page.goto(await findInterviewUrl(server, 'INF-014'));
  await capture('interview');
  await page.locator('.moment-link').nth(4).click();
  await expect(page.locator('.player.playing')).toBeVisible();
  await capture('interview-playing', VIEWPORT_ONLY);
  await page.locator('.gallery a').first().click();
  await page.locator('#photo-viewer img').evaluate(image => image.decode());
  await capture('photo-viewer', VIEWPORT_ONLY);

  await page.goto(await findInterviewUrl(server, 'INF-024'));
  await capture('interview-media-to-arrive');
  await page.goto(await findInterviewUrl(server, 'INF-022'));
  await capture('interview-consent');
  await openDialog(page, 'delete-interview');
  await capture('interview-delete', VIEWPORT_ONLY);
});

test('answer correction', async ({
  capture,
  page,
  server,
  signInToConsole,
}) => {
  await signInToConsole();
  const interviewUrl = await findInterviewUrl(server, 'INF-014');
  await page.goto(`${interviewUrl}/correction?question=parts_used`);
  await capture('correct-choices');
  await page.goto(`${interviewUrl}/correction?question=age`);
  await page.locator('#value').fill('sixty');
  await submitForm(page, page.locator('#value'));
  await capture('correct-invalid');
});

test('plant record', async ({ capture, page, server, signInToConsole }) => {
  await signInToConsole();
  const plantUrl = await findCollectedPlantUrl(server);
  await page.goto(`${plantUrl}/correction`);
  await capture('correct-plant');
  await page.locator('#collection_number').fill('SN-042');
  await submitForm(page, page.locator('#collection_number'));
  await capture('plant');
});
