import { scrollToEnd, tapButton } from '../../support/navigation';
import { expect, test } from '../../support/screenshotFixtures';
import { buildInterview, seedItems } from '../../support/seedItems';

test('settings and sign-out', async ({
  page,
  phone,
  fakeServer,
  t,
  capture,
}) => {
  const refreshRow = page.getByRole('button', { name: t('settings.refresh') });
  await phone.signIn();
  await tapButton(page, t('common.settings'));
  await capture('default');

  const releaseRequest = fakeServer.holdRequest('GET /projects');
  await refreshRow.click();
  await capture('refreshing');
  releaseRequest();

  await tapButton(page, t('settings.signOut.action'));
  await capture('sign-out');

  await seedItems(phone, [
    buildInterview('INF-011', { audioS: 190, photoCount: 2 }),
    buildInterview('INF-014'),
    { localName: 'Sauco', isFinished: true },
  ]);
  await tapButton(page, t('common.settings'));
  await page.getByRole('switch', { name: t('settings.wifiOnly') }).click();
  await refreshRow.click();
  await expect(page.getByText(t('settings.refreshFailed'))).toBeVisible();
  await scrollToEnd(page);
  await capture('refresh-failed');

  await tapButton(page, t('settings.signOut.action'));
  await capture('sign-out-unsent');
});

test('changing the server address', async ({ page, phone, t, capture }) => {
  await phone.signIn();
  await tapButton(page, t('common.settings'));
  await tapButton(page, t('settings.moveServer.action'));
  await capture('server-address');

  await phone.setDevice({ isAirplaneMode: true });
  await tapButton(page, t('signIn.server.save'));
  await expect(page.getByText(t('signIn.offlineAgain'))).toBeVisible();
  await capture('server-address-offline');
});
