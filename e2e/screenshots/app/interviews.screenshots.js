import demoProjects from '../../../dev/demo/projects.json';
import { scrollToEnd, tapButton } from '../../support/navigation';
import { expect, test } from '../../support/screenshotFixtures';
import { buildInterview, seedItems } from '../../support/seedItems';

const openProjectPicker = async ({ page, phone, t }) => {
  await phone.signIn();
  await tapButton(page, t('interviews.new'));
};

test('groups and delete confirmation', async ({
  page,
  phone,
  fakeServer,
  t,
  capture,
}) => {
  await phone.signIn();
  await capture('empty');

  fakeServer.refuseAnswer('age');
  const releaseUpload = fakeServer.holdRequest('POST /media/uploads');
  await seedItems(phone, [
    buildInterview('INF-009', { answers: { age: '64' } }),
    buildInterview('INF-010', { photoCount: 1 }),
  ]);
  await phone.setDevice({ isAirplaneMode: false });
  await expect.poll(() => fakeServer.getRequests(/answers/).length).toBe(2);
  await expect(
    page.getByText(t('interviews.refusedAnswers', { count: 1 })),
  ).toBeAttached();
  await seedItems(phone, [
    buildInterview('INF-011', { audioS: 41, photoCount: 2 }),
    buildInterview('INF-013', { isFinished: false, hasLocation: false }),
    buildInterview('INF-014', {
      isFinished: false,
      audioS: 12,
      photoCount: 1,
      answers: {
        age: '58',
        taught_by: 'a_parent',
        parts_used: ['leaves'],
        grown_at_home: true,
        treatment_days: '3',
      },
    }),
  ]);
  releaseUpload();
  await expect(page.getByText('INF-014')).toBeVisible();
  await capture('groups');

  await scrollToEnd(page);
  await capture('groups-end');

  await page.getByText('INF-009').click({ delay: 700 });
  await capture('delete-confirmation');
});

test('pickers and a recording in progress', async ({
  page,
  phone,
  t,
  capture,
}) => {
  await openProjectPicker({ page, phone, t });
  await page.getByRole('radio', { name: demoProjects[0].name }).click();
  await capture('projects');

  await tapButton(page, t('pickers.continue'));
  await page.getByRole('radio', { name: /medicina/i }).click();
  await capture('forms');

  await tapButton(page, t('pickers.recordFirst'));
  await page.waitForFunction(() =>
    window.preview.device.microphone.isRecording(),
  );
  await phone.emitAudio(75);
  await tapButton(page, t('common.back'));
  await capture('recording');
});

test.describe('one project', () => {
  test.use({
    fakeServerOptions: { projects: [{ ...demoProjects[0], forms: [] }] },
  });

  test('without forms', async ({ page, phone, t, capture }) => {
    await openProjectPicker({ page, phone, t });
    await capture('one-project');

    await tapButton(page, t('pickers.continue'));
    await capture('no-forms');
  });
});

test.describe('no project', () => {
  test.use({ fakeServerOptions: { projects: [] } });

  test('without access', async ({ page, phone, t, capture }) => {
    await openProjectPicker({ page, phone, t });
    await capture('no-projects');
  });
});
