import demoProjects from '../../dev/demo/projects.json';

const [PROJECT] = demoProjects;
const [FORM] = PROJECT.forms;

export const FORM_ID = FORM.id;
export const PROJECT_ID = PROJECT.id;

// Runs in the page, so it can use nothing from this module.
const createItems = async (
  { controllers, emitAudio },
  { projectId, formId, items },
) => {
  const {
    interviews,
    interviewEditor,
    plants,
    plantEditor,
    recording,
    photos,
    location,
  } = controllers;

  const addMedia = async (
    owner,
    { audioS = 0, photoCount = 0, hasLocation = true },
  ) => {
    if (hasLocation) {
      await location.captureLocation(owner);
    }
    if (audioS > 0) {
      await recording.startRecording(owner);
      emitAudio(audioS);
      await recording.stopRecording(owner);
    }
    for (let index = 0; index < photoCount; index++) {
      await photos.takePhoto(owner);
    }
  };

  const createPlant = async ({ localName, isFinished, ...media }) => {
    const id = await plants.createPlant({ projectId });
    await plantEditor.openPlant(id);
    plantEditor.changePlant({ localName });
    await addMedia({ type: 'plant', id }, media);
    if (isFinished) {
      await plantEditor.finishPlant();
    }
    await plantEditor.closePlant(id);
  };

  const createInterview = async ({ answers, isFinished, ...media }) => {
    const id = await interviews.createInterview({
      projectId,
      formId,
      consent: null,
    });
    await interviewEditor.openInterview(id);
    Object.entries(answers).forEach(answer =>
      interviewEditor.changeAnswer(...answer),
    );
    await addMedia({ type: 'interview', id }, media);
    if (isFinished) {
      await interviewEditor.finishInterview();
    }
    await interviewEditor.closeInterview(id);
  };

  for (const item of items) {
    await (item.answers ? createInterview(item) : createPlant(item));
  }
};

/** A finished interview on the first demo form, for seedItems. */
export const buildInterview = (
  informantCode,
  { answers, ...options } = {},
) => ({
  isFinished: true,
  answers: {
    informant_code: informantCode,
    fever_plants: 'Hierba santa y sauco',
    ...answers,
  },
  ...options,
});

/**
 * Switches airplane mode on and stores `items`: interviews from buildInterview
 * and plant records `{localName, isFinished}`. Both take `audioS`, `photoCount`
 * and `hasLocation`.
 */
export const seedItems = async (phone, items) => {
  await phone.setDevice({ isAirplaneMode: true });
  await phone.seed(createItems, {
    projectId: PROJECT_ID,
    formId: FORM_ID,
    items,
  });
};
