import {
  closeSheet,
  createInterviewPage,
  fillPlant,
  GARDEN_FORM,
  takePhoto,
} from '../../support/interviewPage';
import { tapButton } from '../../support/navigation';
import { expect, test } from '../../support/screenshotFixtures';

// The app searches for 30 seconds before it gives up.
const LOCATION_SEARCH_TIMEOUT_MS = 60000;

test.beforeEach(({ phone }) => phone.signIn());

test('questions', async ({ page, phone, t, locale, capture }) => {
  const interview = createInterviewPage({ page, t, locale });
  await interview.start();
  await interview.scrollToQuestion('informant_code');
  await capture('01-empty');

  await interview.answer({ age: '4o' });
  await interview.finish();
  await capture('02-invalid');

  await tapButton(page, t('media.recorder.record'));
  await interview.answer({
    informant_code: 'INF-014',
    age: '64',
    parts_used: ['leaves', 'flowers'],
    grown_at_home: true,
    fever_plants: 'Hierba santa en baño, y flores de sauco en té por la noche',
  });
  await phone.emitAudio(67);
  await tapButton(page, t('interview.addPlant'));
  await fillPlant(page, t, { localName: 'Hierba santa' });
  await takePhoto(page, t);
  await closeSheet(page, t, t('common.done'));
  await interview.scrollToQuestion('fever_plants');
  await capture('03-recording-linked-plant');

  await interview.answer({ treatment_days: '3', last_used_on: '2024-01-04' });
  await tapButton(page, t('media.recorder.pause'));
  await interview.scrollToQuestion('treatment_days');
  await capture('04-paused');

  await interview.locatePicker('last_used_on').click();
  await capture('05-date');
  await page
    .getByRole('button', { name: t('interview.date.chooseYear') })
    .click();
  await capture('06-date-years');
  await tapButton(page, '2019');
  await capture('07-date-months');
  await closeSheet(page, t);

  await tapButton(page, t('interview.menu.title'));
  await capture('08-menu');
  await tapButton(page, t('interview.menu.delete'));
  await page.getByText(t('interviews.delete.title')).waitFor();
  await capture('09-delete');
});

test('media', async ({ page, phone, t, locale, capture }) => {
  const interview = createInterviewPage({ page, t, locale });
  await interview.start({ recordFirst: true });
  await page
    .getByText(t('media.recorder.recording'), { exact: true })
    .waitFor();
  await phone.emitAudio(95);
  await capture('10-audio-first');
  await tapButton(page, t('interview.audioFirst.showQuestions'));

  await phone.setDevice({ isMicrophoneSilent: true });
  await page.getByText(t('media.recorder.silent')).waitFor();
  await capture('11-silent-microphone');
  await phone.setDevice({ isMicrophoneSilent: false, isInCall: true });
  await capture('12-interrupted');
  await phone.setDevice({ isInCall: false });

  await interview.openMenuEntry(t('interview.recordings.title'));
  await tapButton(page, t('interview.recordings.stop'));
  await closeSheet(page, t);
  await tapButton(page, t('media.recorder.record'));
  await interview.openMenuEntry(t('interview.recordings.title'));
  await capture('13-recordings');
  await closeSheet(page, t);

  await tapButton(page, t('interview.photos.chip', { total: 0 }));
  await takePhoto(page, t, 1);
  await takePhoto(page, t, 2);
  await capture('14-photos');
  await closeSheet(page, t);

  await interview.openMenuEntry(t('interview.location.title'));
  await capture('15-location');
  await closeSheet(page, t);

  await tapButton(page, t('common.back'));
  await interview.start();
  await interview.scrollToQuestion('informant_code');
  await capture('16-other-recording');
  await tapButton(page, t('media.recorder.record'));
  await capture('17-busy-recorder');
});

test('denied permissions', async ({ page, phone, t, locale, capture }) => {
  const interview = createInterviewPage({ page, t, locale });
  await phone.setDevice({
    microphonePermission: 'blocked',
    locationPermission: 'blocked',
  });
  await interview.start();
  await tapButton(page, t('media.recorder.record'));
  await capture('18-denied-microphone');
  await page
    .getByRole('button', { name: t('interview.location.none') })
    .last()
    .click();
  await capture('19-denied-location');
});

test('storage', async ({ page, phone, t, locale, capture }) => {
  const interview = createInterviewPage({ page, t, locale });
  await phone.setDevice({ hasNoGpsFix: true });
  await phone.run(({ device }) => device.disk.setFreeBytes(150e6));
  await interview.start();
  await page.getByText(t('media.storage.low')).waitFor();
  await capture('20-low-storage-locating');
  await phone.setDevice({ isDiskFull: true });
  await interview.answer({ informant_code: 'INF-014' });
  await page.getByText(t('media.storage.saveFailed')).waitFor();
  await capture('21-save-failed');
});

test('refused answer', async ({
  page,
  phone,
  fakeServer,
  t,
  locale,
  capture,
}) => {
  const interview = createInterviewPage({ page, t, locale });
  fakeServer.refuseAnswer('age');
  await interview.start();
  await interview.answer({
    informant_code: 'INF-009',
    age: '64',
    fever_plants: 'Sauco',
  });
  await interview.finish();
  await page.getByRole('tab', { name: t('tabs.ToSend') }).click();
  await phone.run(({ controllers }) => controllers.sync.sendAll());
  await page.getByRole('button', { name: t('toSend.correct') }).click();
  await page.getByText(t('interview.readOnlyExceptRefused')).waitFor();
  await capture('22-refused-answer');
});

test('no location and missing required answers', async ({
  page,
  phone,
  t,
  locale,
  capture,
}) => {
  const interview = createInterviewPage({ page, t, locale, form: GARDEN_FORM });
  await phone.setDevice({ hasNoGpsFix: true });
  await interview.start();
  await interview.giveConsent({ audio: true, photos: true, location: true });
  await interview.answer({ informant_code: 'INF-013' });
  await interview.finish();
  await page.getByText(t('interview.required.single')).waitFor();
  await page
    .getByText(t('interview.location.none'))
    .waitFor({ timeout: LOCATION_SEARCH_TIMEOUT_MS });
  await capture('23-no-location-missing-answers');

  await interview.answer({ household_size: '4', has_garden: true });
  await interview.finish();
  await page.getByText(t('interview.required.multi')).waitFor();
  await capture('24-missing-choice');
});

test('force quit while recording', async ({
  page,
  phone,
  t,
  locale,
  capture,
}) => {
  await createInterviewPage({ page, t, locale }).start({ recordFirst: true });
  await expect
    .poll(() =>
      phone.run(({ store }) => store.getState().recording.interview.elapsedS),
    )
    .toBeGreaterThan(8);
  await phone.forceQuit();
  await page
    .getByRole('button', { name: t('interview.relaunched.dismiss') })
    .waitFor();
  await capture('25-relaunched');
});
