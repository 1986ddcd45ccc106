import demoProjects from '../../dev/demo/projects.json';
import { createFakeServer } from '../../dev/fakeServer';
import { createTestDevice } from './createTestDevice';
import { signIn } from './signIn';

export const [PROJECT] = demoProjects;
export const [MEDICINAL_FORM, GARDEN_FORM] = PROJECT.forms;

export const REQUIRED_ANSWERS = {
  informant_code: 'INF-014',
  fever_plants: 'Hierba santa',
};

export const FULL_CONSENT = { audio: true, photos: true, location: true };

/** A signed-in phone on a fake server. Its store and controllers follow relaunches. */
export const createSignedInPhone = async (serverOptions, deviceOptions) => {
  const server = createFakeServer(serverOptions);
  const device = createTestDevice({ server, ...deviceOptions });
  const phone = {
    server,
    device,
    getState: () => phone.store.getState(),
    /** Force quits the app and launches it again. */
    relaunch: async () => {
      Object.assign(phone, await device.launchApp());
      await device.clock.advance(0);
    },
  };
  await phone.relaunch();
  await signIn(device, phone);
  await device.clock.advance(0);
  return phone;
};

export const setOnline = async ({ device }, isOnline) => {
  device.network.setAirplaneMode(!isOnline);
  await device.clock.advance(0);
};

export const changeAnswers = ({ controllers }, answers) =>
  Object.entries(answers).forEach(([questionId, value]) =>
    controllers.interviewEditor.changeAnswer(questionId, value),
  );

/** Starts an interview, answers it and leaves it open. */
export const startInterview = async (
  phone,
  { form = MEDICINAL_FORM, answers = {}, consent = null } = {},
) => {
  const { interviews, interviewEditor } = phone.controllers;
  const id = await interviews.createInterview({ formId: form.id, consent });
  await interviewEditor.openInterview(id);
  changeAnswers(phone, answers);
  return id;
};

export const finishInterview = async ({ controllers }) => {
  const result = await controllers.interviewEditor.finishInterview();
  await controllers.interviewEditor.closeInterview();
  return result;
};

const takePhotos = async ({ controllers }, owner, photoCount) => {
  for (let index = 0; index < photoCount; index += 1) {
    await controllers.photos.takePhoto(owner);
  }
};

export const recordAudio = async ({ controllers, device }, owner, seconds) => {
  await controllers.recording.startRecording(owner);
  await device.clock.advance(seconds * 1000);
  await controllers.recording.stopRecording(owner);
};

/** Starts a plant record, fills it in and leaves it open. */
export const startPlant = async (phone, { interviewId, ...fields } = {}) => {
  const { plants, plantEditor } = phone.controllers;
  const id = await plants.createPlant({ projectId: PROJECT.id, interviewId });
  await plantEditor.openPlant(id);
  plantEditor.changePlant(fields);
  return id;
};

export const capturePlant = async (
  phone,
  { photoCount = 0, ...fields } = {},
) => {
  const id = await startPlant(phone, { localName: 'Sauco', ...fields });
  await takePhotos(phone, { type: 'plant', id }, photoCount);
  await phone.controllers.plantEditor.finishPlant();
  await phone.controllers.plantEditor.closePlant();
  return id;
};

/** Captures and finishes an interview; `plants` are arguments of capturePlant. */
export const captureInterview = async (
  phone,
  { answers = {}, photoCount = 0, audioSeconds = 0, plants = [] } = {},
) => {
  const id = await startInterview(phone, {
    answers: { ...REQUIRED_ANSWERS, ...answers },
  });
  const owner = { type: 'interview', id };
  if (audioSeconds > 0) {
    await recordAudio(phone, owner, audioSeconds);
  }
  await takePhotos(phone, owner, photoCount);
  for (const plant of plants) {
    await capturePlant(phone, { ...plant, interviewId: id });
  }
  await finishInterview(phone);
  return id;
};

export const countUnsentItems = async ({ controllers }) =>
  (await controllers.outbox.countUnsent()).itemCount;

export const listOutboxItems = async ({ controllers }) =>
  (await controllers.outbox.listOutbox()).items;

export const listMediaFilePaths = ({ device }) =>
  device
    .readSandboxFiles()
    .map(file => file.path)
    .filter(path => path.includes('media/'));
