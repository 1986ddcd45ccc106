import {
  closeSheet,
  createInterviewPage,
  fillPlant,
  takePhoto,
} from '../../support/interviewPage';
import { tapButton } from '../../support/navigation';
import { test } from '../../support/screenshotFixtures';

test.beforeEach(({ phone }) => phone.signIn());

test('plant record', async ({ page, phone, t, locale, capture }) => {
  const interview = createInterviewPage({ page, t, locale });
  await interview.start();
  await interview.answer({ informant_code: 'INF-014' });
  await tapButton(page, t('media.recorder.record'));
  await tapButton(page, t('interview.addPlant'));
  await page.getByText(/±/).last().waitFor();
  await capture('01-new');

  await takePhoto(page, t, 1);
  await takePhoto(page, t, 2);
  await fillPlant(page, t, {
    localName: 'Sauco',
    notes:
      'Flores en té para la fiebre y la tos. Se cortan antes del amanecer.',
  });
  await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
  await tapButton(page, t('plant.recordVoiceNote'));
  await page.getByRole('button', { name: t('plant.stopVoiceNote') }).waitFor();
  await phone.emitAudio(38);
  await capture('02-voice-note-recording');
  await tapButton(page, t('plant.stopVoiceNote'));
  await page.getByRole('slider').waitFor();
  await capture('03-filled');

  await page.getByRole('switch', { name: t('plant.collected') }).click();
  await tapButton(page, t('common.done'));
  await capture('04-permit-required');

  await tapButton(page, t('media.name.photo', { number: 1 }));
  await capture('05-full-screen-photo');
  await page.mouse.dblclick(160, 300);
  await capture('05-zoomed-photo');
  await tapButton(page, t('media.photo.close'));

  await fillPlant(page, t, {
    permitNumber: 'SGPA-0417',
    collectionNumber: 'MR-212',
  });
  await tapButton(page, t('plant.addAnother'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sauco' })
    .waitFor();
  await capture('06-add-another');
  await page.getByRole('switch', { name: t('plant.collected') }).click();
  await page
    .getByRole('button', { name: t('plant.delete.action') })
    .scrollIntoViewIfNeeded();
  await capture('07-suggestions');
  await tapButton(page, t('plant.delete.action'));
  await capture('08-delete');
  await closeSheet(page, t, t('common.delete'));

  await tapButton(page, t('media.recorder.pause'));
  await page.getByRole('button', { name: 'Sauco' }).click();
  await tapButton(
    page,
    t('media.player.play', { name: t('media.name.voiceNote', { number: 1 }) }),
  );
  await page.getByRole('slider').click();
  await capture('09-voice-note-playing');
});

test('denied permissions', async ({ page, phone, t, locale, capture }) => {
  await phone.setDevice({
    cameraPermission: 'blocked',

    locationPermission: 'blocked',
  });
  await createInterviewPage({ page, t, locale }).start();
  await tapButton(page, t('interview.addPlant'));
  await tapButton(page, t('media.source.camera'));
  await capture('10-camera-denied');
  await phone.setDevice({
    cameraPermission: 'granted',
    photoLibraryPermission: 'blocked',
  });
  await tapButton(page, t('media.source.photoLibrary'));
  await capture('11-library-denied');
});
