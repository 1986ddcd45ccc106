import { RESEARCHER } from '../../../__tests__/support/accounts';
import { submitCredentials } from '../../support/createPhone';
import { tapButton } from '../../support/navigation';
import { expect, test } from '../../support/screenshotFixtures';

test('ready, offline and server address', async ({
  page,
  phone,
  t,
  capture,
}) => {
  await expect(page.getByText(t('signIn.browserNote'))).toBeVisible();
  await capture('ready');

  await phone.setDevice({ isAirplaneMode: true });
  await tapButton(page, t('signIn.action'));
  await capture('offline');

  await page.getByText(t('signIn.server.change')).click();
  await capture('server-address');

  await page.getByLabel(t('signIn.server.label')).fill('not an address');
  await tapButton(page, t('signIn.server.save'));
  await capture('server-address-invalid');

  await page.evaluate(() =>
    window.preview.device.links.openDeepLink(
      'org.vereda.app://server?url=https%3A%2F%2Fcampo.example.org',
    ),
  );
  await capture('server-proposed');
});

test('waiting, downloading and failed', async ({
  page,
  phone,
  fakeServer,
  t,
  capture,
}) => {
  fakeServer.failRequest('POST /auth/refresh', 500, 'Internal error');
  const signInPage = await phone.openSignInPage();
  await capture('waiting-for-browser');

  await submitCredentials(signInPage, RESEARCHER);
  await expect(page.getByText(t('signIn.failed'))).toBeVisible();
  await capture('failed');

  const releaseRequest = fakeServer.holdRequest('GET /projects');
  await submitCredentials(await phone.openSignInPage(), RESEARCHER);
  await expect(page.getByText(t('signIn.downloading'))).toBeVisible();
  await capture('downloading');
  releaseRequest();
});

test('opening', async ({ page, phone, t, capture }) => {
  await phone.seed(({ device }) => {
    device.secureStorage.getItem = () => new Promise(() => {});
  });
  await expect(page.getByText(t('launch.opening'))).toBeVisible();
  await capture('opening');
});
