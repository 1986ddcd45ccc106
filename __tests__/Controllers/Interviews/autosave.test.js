import {
  changeAnswers,
  createSignedInPhone,
  startInterview,
} from '../../support/fieldWork';

const openPhone = async () => {
  const phone = await createSignedInPhone();
  const id = await startInterview(phone);
  return { phone, id, device: phone.device };
};

const readValuesAfterKill = async (phone, id) => {
  await phone.relaunch();
  await phone.controllers.interviewEditor.openInterview(id);
  return phone.getState().interviewEditor.values;
};

describe('autosave', () => {
  it('loses less than 500 ms of typing when typing never pauses', async () => {
    const { phone, id, device } = await openPhone();
    for (let length = 1; length <= 20; length += 1) {
      changeAnswers(phone, { fever_plants: 'a'.repeat(length) });
      await device.clock.advance(100);
    }
    const values = await readValuesAfterKill(phone, id);
    expect(values.fever_plants.length).toBeGreaterThan(15);
  });

  it('commits at once on blur', async () => {
    const { phone, id } = await openPhone();
    changeAnswers(phone, { age: '4o' });
    await phone.controllers.interviewEditor.flushChanges();
    expect(await readValuesAfterKill(phone, id)).toEqual({ age: '4o' });
  });

  it('commits at once when the app goes to the background', async () => {
    const { phone, id, device } = await openPhone();
    changeAnswers(phone, { grown_at_home: false });
    device.lifecycle.setForeground(false);
    await device.clock.advance(0);
    expect(await readValuesAfterKill(phone, id)).toEqual({
      grown_at_home: false,
    });
  });

  it('resumes the open interview at its last question after a kill', async () => {
    const { phone, id, device } = await openPhone();
    phone.controllers.interviewEditor.focusQuestion('preparation');
    await device.clock.advance(500);
    await readValuesAfterKill(phone, id);
    const { launch, interviewEditor } = phone.getState();
    expect(launch.resumeInterviewId).toBe(id);
    expect(interviewEditor.interview.lastQuestionId).toBe('preparation');
  });

  it('resumes nothing when the interview was left', async () => {
    const { phone } = await openPhone();
    await phone.controllers.interviewEditor.closeInterview();
    await phone.relaunch();
    expect(phone.getState().launch.resumeInterviewId).toBeNull();
  });

  it('shows the failure when the disk is full', async () => {
    const { phone, device } = await openPhone();
    device.disk.setFull(true);
    changeAnswers(phone, { age: '40' });
    await device.clock.advance(500);
    expect(phone.getState().interviewEditor.saveStatus).toBe('failed');
  });

  it('retries a failed save after the interview was left', async () => {
    const { phone, id, device } = await openPhone();
    device.disk.setFull(true);
    changeAnswers(phone, { age: '40' });
    await phone.controllers.interviewEditor.closeInterview();
    device.disk.setFull(false);
    await device.clock.advance(5000);
    expect(await readValuesAfterKill(phone, id)).toEqual({ age: '40' });
  });

  it('shows the unsaved value when the interview is reopened on a full disk', async () => {
    const { phone, id, device } = await openPhone();
    device.disk.setFull(true);
    changeAnswers(phone, { age: '40' });
    await phone.controllers.interviewEditor.closeInterview();
    await phone.controllers.interviewEditor.openInterview(id);
    expect(phone.getState().interviewEditor.values).toEqual({ age: '40' });
  });
});
