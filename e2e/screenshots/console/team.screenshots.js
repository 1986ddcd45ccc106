import { RESEARCHER } from '../../../__tests__/support/accounts';
import {
  buildProjectUrl,
  openDialog,
  submitForm,
} from '../../console/support/demoPages';
import { test } from '../../support/screenshotFixtures';

const VIEWPORT_ONLY = { fullPage: false };

const addPhones = server =>
  server.query(
    `INSERT INTO device_sessions (id, user_id, refresh_token_hash, code_challenge, user_agent, created_at, last_used_at)
     SELECT gen_random_uuid(), id, email, '', '', now() - interval '26 days', now() - interval '3 hours' FROM users`,
  );

test('team and invitation', async ({
  capture,
  page,
  server,
  signInToConsole,
}) => {
  await signInToConsole();
  await page.goto(buildProjectUrl(server, 'team'));
  await openDialog(page, 'invite');
  await page.locator('#email').fill('lucia@');
  await submitForm(page, page.locator('#email'));
  await capture('invite-invalid', VIEWPORT_ONLY);
  await page.locator('#email').fill('lucia.hernandez@example.org');
  await submitForm(page, page.locator('#email'));
  await capture('team');

  const invitationUrl = await page
    .locator('input[id^="invitation-"]')
    .inputValue();
  await page.goto(invitationUrl);
  await capture('accept-invitation');
  await page.goto(`${server.url}/console/invitations/expired`);
  await capture('invitation-expired');
});

test('member', async ({ capture, page, server, signInToConsole }) => {
  await addPhones(server);
  await signInToConsole();
  await page.goto(buildProjectUrl(server, 'team'));
  await page.getByRole('link', { name: RESEARCHER.displayName }).click();
  await page.waitForLoadState();
  await capture('member');
  await openDialog(page, 'remove-member');
  await capture('member-remove', VIEWPORT_ONLY);
});

test('projects and account', async ({
  capture,
  page,
  server,
  signInToConsole,
}) => {
  await addPhones(server);
  await signInToConsole();
  await capture('projects');
  await page.goto(`${server.url}/console/account`);
  await capture('account');

  await page.goto(buildProjectUrl(server, 'team'));
  if (await page.locator('.menu-toggle').isVisible()) {
    await page.locator('.menu-toggle').click();
  }
  await page.locator('.project-switcher summary').click();
  await capture('project-switcher', VIEWPORT_ONLY);

  await server.query('DELETE FROM memberships');
  await page.goto(`${server.url}/console`);
  await capture('projects-empty');
});
