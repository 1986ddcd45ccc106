import { createJpeg } from '../../../dev/fakes/node/jpegImages';
import {
  captureInterview,
  changeAnswers,
  createSignedInPhone,
  finishInterview,
  FULL_CONSENT,
  REQUIRED_ANSWERS,
  startInterview,
} from '../../support/fieldWork';
import { expectInputSignal, readOwnerSamples } from '../../support/media/audio';
import {
  fillDiskAtNextImport,
  listMediaPaths,
} from '../../support/media/launchMediaApp';

let phone;
let device;
let owner;

const listMedia = () => phone.controllers.media.listMedia(owner);

const stopAndReadSamples = async () => {
  await phone.controllers.recording.stopRecording(owner);
  return readOwnerSamples(phone.controllers, owner);
};

beforeEach(async () => {
  phone = await createSignedInPhone();
  ({ device } = phone);
  const id = await startInterview(phone, { consent: FULL_CONSENT });
  owner = { type: 'interview', id };
});

test('a kill in a camera opened 100 ms after typing keeps the answer and the photo', async () => {
  const photo = createJpeg();
  phone.controllers.interviewEditor.focusQuestion('fever_plants');
  changeAnswers(phone, { fever_plants: 'Sauco' });
  await device.clock.advance(100);
  device.imagePicker.queuePhotos(new Promise(() => {}));
  phone.controllers.photos.takePhoto(owner);
  await device.clock.advance(0);
  await device.imagePicker.addTemporaryFile(photo);

  await phone.relaunch();

  const { resumeInterviewId } = phone.getState().launch;
  await phone.controllers.interviewEditor.openInterview(resumeInterviewId);
  expect(phone.getState().interviewEditor).toMatchObject({
    interview: { id: owner.id, lastQuestionId: 'fever_plants' },
    values: { fever_plants: 'Sauco' },
  });
  expect(await listMedia()).toMatchObject([{ kind: 'photo' }]);
  expect(device.findFilesContaining(photo)).toEqual([]);
});

test('recording continues while another interview is opened and finished', async () => {
  await phone.controllers.recording.startRecording(owner);
  await device.clock.advance(3000);
  await phone.controllers.interviewEditor.closeInterview();

  await captureInterview(phone);
  await device.clock.advance(3000);

  expect(phone.getState().recording.interview.ownerId).toBe(owner.id);
  expectInputSignal(await stopAndReadSamples(), { durationS: 6 });
});

test('recording continues while the app is remounted', async () => {
  await phone.controllers.recording.startRecording(owner);
  await device.clock.advance(3000);

  await phone.controllers.interviewEditor.closeInterview();
  await device.clock.advance(1000);
  await phone.controllers.launch.start();
  await device.clock.advance(2000);

  expectInputSignal(await stopAndReadSamples(), { durationS: 6 });
});

test('withdrawing audio consent ends and erases a running recording', async () => {
  await phone.controllers.recording.startRecording(owner);
  await device.clock.advance(3000);

  await phone.controllers.interviews.withdrawConsent(owner.id, 'audio');

  expect(device.microphone.isRecording()).toBe(false);
  expect(await listMedia()).toEqual([]);
  expect(listMediaPaths(device)).toEqual([]);
});

test('a finished interview waits for its pending photo before it is sent', async () => {
  const { interviewEditor, photos, sync } = phone.controllers;
  changeAnswers(phone, REQUIRED_ANSWERS);
  await finishInterview(phone);
  await interviewEditor.openInterview(owner.id);
  fillDiskAtNextImport(device);
  await photos.takePhoto(owner);
  device.disk.setFull(false);
  await interviewEditor.closeInterview();
  await sync.sendAll();
  await sync.waitUntilIdle();

  await photos.retryPendingPhoto();
  await sync.sendAll();
  await sync.waitUntilIdle();

  expect(phone.server.getMedia()).toMatchObject([
    { ownerId: owner.id, kind: 'photo' },
  ]);
});
