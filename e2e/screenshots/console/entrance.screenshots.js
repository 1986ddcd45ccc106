import { RESEARCHER } from '../../../__tests__/support/accounts';
import { buildProjectUrl, submitForm } from '../../console/support/demoPages';
import { expect, test } from '../../support/screenshotFixtures';

const APP_SIGN_IN_QUERY = new URLSearchParams({
  state: 's'.repeat(43),
  codeChallenge: 'c'.repeat(43),
  redirectUri: 'org.vereda.app://auth',
});

test('sign-in', async ({ capture, locale, page, server }) => {
  const [language] = locale.split('-');
  await page.goto(
    `${server.url}/auth/sign-in?${APP_SIGN_IN_QUERY}&language=${language}`,
  );
  await capture('app-sign-in');

  await page.goto(`${server.url}/console`);
  await page.locator('#email').fill('nobody@example.org');
  await page.locator('#password').fill('not the password');
  await submitForm(page, page.locator('#password'));
  await capture('sign-in-refused');
});

test('password reset', async ({ capture, page, server }) => {
  await page.goto(`${server.url}/console/forgot-password`);
  await capture('forgot-password');
  await page.locator('#email').fill(RESEARCHER.email);
  await submitForm(page, page.locator('#email'));
  await capture('forgot-password-sent');
  await expect.poll(server.readOutbox).toHaveLength(1);
  await page.goto(String(server.readOutbox()[0]).match(/http:\S+/)[0]);
  await capture('reset-password');
  await page.goto(`${server.url}/console/reset-password/expired`);
  await capture('reset-link-expired');
});

test('errors', async ({ capture, page, server, signInToConsole }) => {
  await signInToConsole(RESEARCHER);
  await page.goto(buildProjectUrl(server, 'team'));
  await capture('error-403');
  await page.goto(`${server.url}/console/missing`);
  await capture('error-404');
  await server.query('ALTER TABLE interviews RENAME TO unavailable');
  await page.goto(buildProjectUrl(server));
  await capture('error-500');
});
