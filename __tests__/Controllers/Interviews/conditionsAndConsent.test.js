import {
  capturePlant,
  changeAnswers,
  createSignedInPhone,
  finishInterview,
  FULL_CONSENT,
  GARDEN_FORM,
  recordAudio,
  startInterview,
} from '../../support/fieldWork';

const ANSWERS_WITHOUT_GARDEN = {
  informant_code: 'INF-2',
  household_size: '4',
  has_garden: false,
};

const startGardenInterview = async answers => {
  const phone = await createSignedInPhone();
  const id = await startInterview(phone, {
    form: GARDEN_FORM,
    consent: FULL_CONSENT,
    answers: { ...ANSWERS_WITHOUT_GARDEN, ...answers },
  });
  return { phone, id, owner: { type: 'interview', id } };
};

const finishAndSend = async phone => {
  await finishInterview(phone);
  await phone.controllers.sync.sendAll();
};

describe('a hidden question', () => {
  it('is not counted', async () => {
    const { phone } = await startGardenInterview({ garden_area: '50' });
    expect(phone.getState().interviewEditor.answeredCount).toBe(3);
  });

  it('is neither required nor sent', async () => {
    const { phone, id } = await startGardenInterview({ garden_area: '50' });
    await finishAndSend(phone);
    expect(phone.server.getAnswerValues(id)).toEqual({
      ...ANSWERS_WITHOUT_GARDEN,
      household_size: 4,
    });
  });

  it('gets its answer back when it is shown again', async () => {
    const { phone, id } = await startGardenInterview({ garden_area: '50' });
    await phone.controllers.interviewEditor.openInterview(id);
    changeAnswers(phone, { has_garden: true });
    const { values, visibleQuestionIds } = phone.getState().interviewEditor;
    expect(visibleQuestionIds).toContain('garden_area');
    expect(values.garden_area).toBe('50');
  });
});

describe('consent', () => {
  it('is sent with its time', async () => {
    const { phone } = await startGardenInterview();
    await finishAndSend(phone);
    const [{ consent, startedAt }] = phone.server.getInterviews();
    expect(consent).toEqual({ ...FULL_CONSENT, recordedAt: startedAt });
  });

  it.each([
    ['audio', ['photo', 'photo']],
    ['photos', ['audio']],
  ])('erases only the %s when that is withdrawn', async (material, kinds) => {
    const { phone, id, owner } = await startGardenInterview();
    await recordAudio(phone, owner, 3);
    await phone.controllers.photos.takePhoto(owner);
    await capturePlant(phone, { interviewId: id, photoCount: 1 });
    await phone.controllers.interviews.withdrawConsent(id, material);
    await finishAndSend(phone);
    expect(phone.server.getMedia().map(media => media.kind)).toEqual(kinds);
  });

  it('erases the coordinates of linked records when location is withdrawn', async () => {
    const { phone, id, owner } = await startGardenInterview();
    const { location, interviews } = phone.controllers;
    const plantId = await capturePlant(phone, { interviewId: id });
    await location.captureLocation(owner);
    await location.captureLocation({ type: 'plant', id: plantId });
    await interviews.withdrawConsent(id, 'location');
    await finishAndSend(phone);
    const items = [
      ...phone.server.getInterviews(),
      ...phone.server.getPlants(),
    ];
    expect(items.map(item => item.lat)).toEqual([null, null]);
  });

  it('shows a withdrawal in the open interview', async () => {
    const { phone, id } = await startGardenInterview();
    await phone.controllers.interviews.withdrawConsent(id, 'photos');
    await phone.device.clock.advance(0);
    expect(phone.getState().interviewEditor.interview.consent.photos).toBe(
      false,
    );
  });
});
