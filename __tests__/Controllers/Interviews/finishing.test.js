import {
  captureInterview,
  capturePlant,
  changeAnswers,
  createSignedInPhone,
  finishInterview,
  listMediaFilePaths,
  PROJECT,
  REQUIRED_ANSWERS,
  startInterview,
  startPlant,
} from '../../support/fieldWork';

const getInterviewState = async ({ controllers }, id) =>
  (await controllers.interviews.getInterviewSummary(id)).state;

const editInterview = async (phone, id, answers) => {
  await phone.controllers.interviewEditor.openInterview(id);
  changeAnswers(phone, answers);
  await phone.controllers.interviewEditor.closeInterview();
};

const createDraftPlant = async (phone, fields) => {
  const plantId = await startPlant(phone, fields);
  await phone.controllers.plantEditor.closePlant();
  return plantId;
};

describe('finishing an interview', () => {
  it('names the first problem in form order', async () => {
    const phone = await createSignedInPhone();
    await startInterview(phone, {
      answers: { informant_code: 'INF-1', age: '4o' },
    });
    expect(await finishInterview(phone)).toEqual({
      status: 'invalidAnswer',
      questionId: 'age',
    });
  });

  it('requires a question whose id is also an object property', async () => {
    const question = { id: 'constructor', type: 'text', required: true };
    const form = { ...PROJECT.forms[0], questions: [question] };
    const projects = [{ ...PROJECT, forms: [form] }];
    const phone = await createSignedInPhone({ projects });
    await startInterview(phone);
    expect((await finishInterview(phone)).questionId).toBe('constructor');
  });

  it('completes its valid plant records and names the first invalid one', async () => {
    const phone = await createSignedInPhone();
    const interviewId = await startInterview(phone, {
      answers: REQUIRED_ANSWERS,
    });
    const plantId = await createDraftPlant(phone, {
      interviewId,
      collected: true,
    });
    await createDraftPlant(phone, { interviewId, localName: 'Ruda' });

    expect(await finishInterview(phone)).toEqual({
      status: 'invalidPlant',
      plantId,
    });
    const plants = await phone.controllers.plants.listPlants({ interviewId });
    expect(plants.map(plant => plant.state)).toEqual(['complete', 'draft']);
  });

  it('stops its recording', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone, { answers: REQUIRED_ANSWERS });
    await phone.controllers.recording.startRecording({ type: 'interview', id });
    await phone.device.clock.advance(3000);
    await finishInterview(phone);
    expect(phone.device.microphone.isRecording()).toBe(false);
  });
});

describe('leaving a finished interview', () => {
  it('keeps it complete when it is still valid', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    await editInterview(phone, id, { age: '41' });
    expect(await getInterviewState(phone, id)).toBe('complete');
  });

  it('makes it a draft when a required answer was cleared', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    await editInterview(phone, id, { fever_plants: null });
    expect(await getInterviewState(phone, id)).toBe('draft');
  });

  it('makes it a draft while a new recording runs', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    await phone.controllers.interviewEditor.openInterview(id);
    await phone.controllers.recording.startRecording({ type: 'interview', id });
    await phone.controllers.interviewEditor.closeInterview();
    expect(await getInterviewState(phone, id)).toBe('draft');
  });
});

describe('deleting an interview', () => {
  it('keeps its plant records unlinked when asked to', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { plants: [{}] });
    await phone.controllers.interviews.deleteInterview(id, {
      keepPlants: true,
    });
    expect(await phone.controllers.plants.listPlants()).toMatchObject([
      { localName: 'Sauco', interviewId: null },
    ]);
  });

  it('removes its media and that of its plant records', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { photoCount: 1 });
    await capturePlant(phone, { interviewId: id, photoCount: 1 });
    await phone.controllers.interviews.deleteInterview(id, {
      keepPlants: false,
    });
    expect(listMediaFilePaths(phone)).toEqual([]);
  });

  it('leaves no failing save when it is deleted while open', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone);
    await phone.controllers.interviews.deleteInterview(id);
    changeAnswers(phone, { age: '40' });
    await phone.controllers.interviewEditor.closeInterview();
    expect(phone.getState().interviewEditor.saveStatus).toBe('saved');
  });
});
