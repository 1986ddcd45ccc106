import { test } from '../../support/screenshotFixtures';

test('keystore unavailable', async ({ phone, capture }) => {
  await phone.setDevice({ isKeystoreFailing: true });
  await phone.forceQuit();
  await capture('keystore-unavailable');
});

test('data without its key', async ({ page, phone, capture }) => {
  await phone.signIn();
  await page.evaluate(() => window.preview.device.secureStorage.clear());
  await phone.forceQuit();
  await capture('key-missing');
});
