import { createJpeg } from '../../dev/fakes/node/jpegImages';
import { DESKTOP_VIEWPORT } from '../support/createConfig';
import { expect, test } from '../support/fixtures';

test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
});

test('the app quits when the preview opens in another tab', async ({
  context,
  page,
  phone,
  previewUrl,
}) => {
  await phone.signIn();

  await (await context.newPage()).goto(previewUrl);

  await expect(page.getByText('open in another tab')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("the panel's airplane mode takes the app offline", async ({
    page,
    previewUrl,
    t,
  }) => {
    await page.goto(previewUrl);
    const app = page.frameLocator('#phone');

    await page.getByLabel('Airplane mode').check();
    await app.getByRole('button', { name: t('signIn.action') }).click();

    await expect(app.getByText(t('signIn.offline'))).toBeVisible();
  });

  test("the panel's force quit launches the app again", async ({
    page,
    previewUrl,
    t,
  }) => {
    await page.goto(previewUrl);
    const app = page.frameLocator('#phone');
    await app.getByText(t('signIn.tagline')).waitFor();

    await page.getByLabel('Keystore failure').check();
    await page.getByRole('button', { name: 'Force quit' }).click();

    await expect(
      app.getByRole('button', { name: t('common.retry') }),
    ).toBeVisible();
  });
});

test.describe("with the browser's input", () => {
  test.use({
    geolocation: { latitude: 17.3, longitude: -96.4, accuracy: 12 },
    permissions: ['geolocation', 'microphone'],
  });

  test.beforeEach(({ phone }) =>
    phone.setDevice({
      usesBrowserInput: true,
      locationPermission: 'granted',
      microphonePermission: 'granted',
    }),
  );

  test('the microphone delivers captured samples', async ({ phone }) => {
    const sampleCount = await phone.run(
      ({ device }) =>
        new Promise(resolve =>
          device.microphone.start({ onData: ({ length }) => resolve(length) }),
        ),
    );

    // The size of captureProcessor.js's buffers; generated ones are larger.
    expect(sampleCount).toBe(2048);
  });

  test("the location is the browser's position", async ({ phone }) => {
    const position = await phone.run(({ device }) =>
      device.location.getPosition({ timeoutMs: 30000 }),
    );

    expect(position).toMatchObject({ lat: 17.3, lon: -96.4, accuracyM: 12 });
  });

  test('the library returns the chosen file', async ({ page, phone }) => {
    const buffer = Buffer.from(createJpeg());
    page.on('filechooser', chooser =>
      chooser.setFiles({ name: 'leaf.jpg', mimeType: 'image/jpeg', buffer }),
    );

    const bytes = await phone.run(async ({ device: { imagePicker } }) => {
      const [path] = await imagePicker.pickPhotos();
      return Array.from(await imagePicker.readTemporaryFile(path));
    });

    expect(Buffer.from(bytes)).toEqual(buffer);
  });
});
