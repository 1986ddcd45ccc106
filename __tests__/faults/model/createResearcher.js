import { SAMPLE_RATE } from '../../../src/Core/Media/adpcm';
import { MEDICINAL_FORM, PROJECT } from '../../support/fieldWork';
import { createContent } from './createContent';

export const DELETABLE_QUESTION_ID = 'precautions';

const QUESTION_IDS = ['informant_code', 'fever_plants', DELETABLE_QUESTION_ID];
const MAX_LOST_AUDIO_SECONDS = 5;

const getOwner = ({ type, id }) => ({ type, id });

/** Captures through the real controllers, and notes what the app reports. */
export const createResearcher = (phone, expectations) => {
  const content = createContent();
  const getState = () => phone.store.getState();

  const selectItem = (type, itemIndex) => {
    const items = expectations.items.filter(item => item.type === type);
    return itemIndex === null ? undefined : items[itemIndex % items.length];
  };

  const takePhoto = async (item, size) => {
    const photo = content.createPhoto(size);
    const media = expectations.addMedia(item, photo);
    phone.nextPhoto = photo;
    if (
      (await phone.controllers.photos.takePhoto(getOwner(item))) === 'added'
    ) {
      media.requiredBytes = photo.length;
    }
  };

  const recordAudio = async (item, seconds) => {
    const { recording } = phone.controllers;
    const { microphone, clock } = phone.device;
    if (
      (await recording.stopRecording(getOwner(item))) !== 'stored' ||
      (await recording.startRecording(getOwner(item))) !== 'recording'
    ) {
      return;
    }
    const audio = content.createAudio(seconds);
    const media = expectations.addMedia(item, audio.content);
    const bytesPerSecond = audio.content.length / seconds;
    let capturedSeconds = 0;
    while (capturedSeconds < seconds && microphone.isRecording()) {
      const start = capturedSeconds * SAMPLE_RATE;
      microphone.emitSamples(audio.samples.slice(start, start + SAMPLE_RATE));
      capturedSeconds += 1;
      media.requiredBytes =
        (capturedSeconds - MAX_LOST_AUDIO_SECONDS) * bytesPerSecond;
      await clock.advance(0);
    }
    const isStored =
      (await recording.stopRecording(getOwner(item))) === 'stored';
    if (isStored && capturedSeconds === seconds) {
      media.requiredBytes = audio.content.length;
    }
  };

  const addMedia = async (item, { photoSize, audioSeconds }) => {
    if (audioSeconds > 0) {
      await recordAudio(item, audioSeconds);
    }
    if (photoSize) {
      await takePhoto(item, photoSize);
    }
  };

  /** With media that a full disk kept from being stored, leaving makes a draft. */
  const leaveItem = async (item, { isFinishing, finishItem, closeItem }) => {
    const { recording, storage } = getState();
    if (recording[item.type].ownerId === item.id || storage.hasPendingPhoto) {
      item.isFinished = false;
    }
    if (isFinishing) {
      item.wasFinishAttempted = true;
      if ((await finishItem()).status === 'finished') {
        item.isFinished = true;
      }
    }
    await closeItem();
  };

  const createItem = async (type, create, interview) => {
    const id = await create().catch(() => null);
    return id && expectations.addItem(type, id, interview);
  };

  const editPlant = async ({ itemIndex = null, ...options }, interview) => {
    const { plants, plantEditor } = phone.controllers;
    const createPlant = () =>
      plants.createPlant({ projectId: PROJECT.id, interviewId: interview?.id });
    const item =
      selectItem('plant', itemIndex) ??
      (await createItem('plant', createPlant, interview));
    if (!item || !(await plantEditor.openPlant(item.id))) {
      return;
    }
    if (!getState().plantEditor.plant.isAcknowledged) {
      const localName = content.createText();
      plantEditor.changePlant({ localName });
      expectations.addChange(item, 'localName', localName);
      await addMedia(item, options);
    }
    await leaveItem(item, {
      isFinishing: options.isFinishing,
      finishItem: plantEditor.finishPlant,
      closeItem: plantEditor.closePlant,
    });
  };

  const answerQuestions = item => {
    const { visibleQuestionIds } = getState().interviewEditor;
    for (const questionId of QUESTION_IDS) {
      if (visibleQuestionIds.includes(questionId)) {
        const text = content.createText();
        phone.controllers.interviewEditor.changeAnswer(questionId, text);
        expectations.addChange(item, questionId, text);
      }
    }
  };

  const editInterview = async ({ itemIndex, plant, ...options }) => {
    const { interviews, interviewEditor } = phone.controllers;
    const createInterview = () =>
      interviews.createInterview({ formId: MEDICINAL_FORM.id });
    const item =
      selectItem('interview', itemIndex) ??
      (await createItem('interview', createInterview));
    if (!item || !(await interviewEditor.openInterview(item.id))) {
      return;
    }
    if (!getState().interviewEditor.interview.isAcknowledged) {
      answerQuestions(item);
      await addMedia(item, options);
      if (plant) {
        await editPlant(plant, item);
      }
    }
    await leaveItem(item, {
      isFinishing: options.isFinishing,
      finishItem: interviewEditor.finishInterview,
      closeItem: interviewEditor.closeInterview,
    });
  };

  return { editInterview, editPlant };
};
