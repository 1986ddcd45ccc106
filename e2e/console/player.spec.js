import { expect, test } from '../support/fixtures';
import { findInterviewUrl } from './support/demoPages';

const getPosition = page =>
  page.locator('audio').evaluate(audio => audio.currentTime);

test.beforeEach(async ({ page, server, signInToConsole }) => {
  await signInToConsole();
  await page.goto(await findInterviewUrl(server, 'INF-014'));
});

test('an answer’s link plays the recording from its moment', async ({
  page,
}) => {
  await page
    .getByRole('link', { name: 'Play the recording from 0:36' })
    .click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(await getPosition(page)).toBeGreaterThanOrEqual(36);
  await expect.poll(() => getPosition(page)).toBeGreaterThan(36.2);
});

test('the waveform seeks with the keyboard', async ({ page }) => {
  await page.getByRole('slider', { name: 'Position' }).press('ArrowRight');

  await expect(page.locator('.player-time')).toContainText('0:01');
});

test('an address with a moment opens the player there', async ({ page }) => {
  const link = page.getByRole('link', { name: 'Play the recording from 1:00' });
  const momentUrl = await link.evaluate(element => element.href);
  await page.goto('about:blank');

  await page.goto(momentUrl);

  await expect(page.locator('.player-position')).toHaveText('1:00');
});

test('playing again works after the recording failed to load', async ({
  page,
}) => {
  await page.route('**/preview', route => route.abort());
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await page.unroute('**/preview');

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);
});

test('the photo viewer moves with the arrow keys', async ({ page }) => {
  await page.getByRole('link', { name: 'Photo 1' }).click();

  await page.keyboard.press('ArrowRight');

  await expect(
    page.getByRole('dialog').getByAltText('Photo 2'),
  ).toHaveJSProperty('naturalWidth', 640);
});
