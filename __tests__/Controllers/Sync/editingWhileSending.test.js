import {
  captureInterview,
  capturePlant,
  changeAnswers,
  countUnsentItems,
  createSignedInPhone,
} from '../../support/fieldWork';

/** Starts sending, and returns a function that lets the held request finish. */
const sendUntilRequest = async ({ server, controllers, device }, pattern) => {
  const releaseRequest = server.holdRequest(pattern);
  const run = controllers.sync.sendAll();
  await device.clock.advance(0);
  return () => {
    releaseRequest();
    return run;
  };
};

const renamePlant = async ({ controllers: { plantEditor } }, id, localName) => {
  await plantEditor.openPlant(id);
  plantEditor.changePlant({ localName });
  await plantEditor.closePlant();
};

const listPlantNames = ({ server }) =>
  server.getPlants().map(plant => plant.localName);

describe('editing while sending', () => {
  it('does not send an item that is open', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    await phone.controllers.interviewEditor.openInterview(id);
    await phone.controllers.sync.sendAll();
    expect(phone.server.getInterviews()).toEqual([]);
  });

  it('delivers an edit made after a lost response', async () => {
    const phone = await createSignedInPhone();
    const id = await capturePlant(phone);
    phone.server.loseResponse('POST /plants');
    await phone.controllers.sync.sendAll();
    await renamePlant(phone, id, 'Sauco blanco');
    await phone.controllers.sync.sendAll();
    expect(listPlantNames(phone)).toEqual(['Sauco blanco']);
  });

  it('delivers an edit made while the request was in flight', async () => {
    const phone = await createSignedInPhone();
    const id = await capturePlant(phone);
    const finishRequest = await sendUntilRequest(phone, 'POST /plants');
    await renamePlant(phone, id, 'Sauco blanco');
    await finishRequest();
    await phone.controllers.sync.sendAll();
    expect(listPlantNames(phone)).toEqual(['Sauco blanco']);
  });

  it('keeps an interview editable when its acknowledgement arrives while it is open', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    const finishRequest = await sendUntilRequest(phone, 'POST /interviews');
    await phone.controllers.interviewEditor.openInterview(id);
    await finishRequest();
    changeAnswers(phone, { age: '40' });
    await phone.controllers.interviewEditor.closeInterview();
    await phone.controllers.sync.sendAll();
    expect(phone.server.getAnswerValues(id).age).toBe(40);
  });

  it('ignores an acknowledgement when a full disk kept the item from being marked open', async () => {
    const phone = await createSignedInPhone();
    const { device, controllers } = phone;
    const id = await captureInterview(phone);
    const finishRequest = await sendUntilRequest(phone, 'POST /interviews');
    device.disk.setFull(true);
    await controllers.interviewEditor.openInterview(id);
    device.disk.setFull(false);
    await finishRequest();
    const summary = await controllers.interviews.getInterviewSummary(id);
    expect(summary.isAcknowledged).toBe(false);
  });

  it('ignores a change to an acknowledged interview', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    phone.server.failRequest(/answers$/);
    await phone.controllers.sync.sendAll();
    await phone.controllers.interviewEditor.openInterview(id);
    changeAnswers(phone, { age: '40' });
    expect(phone.getState().interviewEditor.values.age).toBeUndefined();
  });

  it('deletes a confirmed interview only after it is closed', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    const finishRequest = await sendUntilRequest(phone, /answers$/);
    await phone.controllers.interviewEditor.openInterview(id);
    await finishRequest();
    expect(await countUnsentItems(phone)).toBe(1);

    await phone.controllers.interviewEditor.closeInterview();
    await phone.controllers.sync.waitUntilIdle();
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('stops sending the rest of an interview that is deleted', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { photoCount: 1 });
    const finishRequest = await sendUntilRequest(phone, /answers$/);
    await phone.controllers.interviews.deleteInterview(id);
    await finishRequest();
    expect(phone.server.getRequests(/media/)).toEqual([]);
  });
});

describe('deleting while sending', () => {
  it('does not complete an upload whose last part was in flight', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { audioSeconds: 3 });
    const finishRequest = await sendUntilRequest(phone, /^PUT/);
    await phone.controllers.interviews.deleteInterview(id);
    await finishRequest();
    expect(phone.server.getMedia()).toEqual([]);
  });
});
