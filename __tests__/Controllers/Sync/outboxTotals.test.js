import {
  captureInterview,
  capturePlant,
  createSignedInPhone,
  listOutboxItems,
  setOnline,
  startInterview,
} from '../../support/fieldWork';

/** An offline phone with a finished interview, a finished record and a draft, each with a photo. */
const createPhoneWithDraft = async () => {
  const phone = await createSignedInPhone();
  await setOnline(phone, false);
  await captureInterview(phone, { photoCount: 1 });
  await capturePlant(phone, { photoCount: 1 });
  const id = await startInterview(phone);
  await phone.controllers.photos.takePhoto({ type: 'interview', id });
  return phone;
};

describe('outbox totals', () => {
  it('counts drafts among the items', async () => {
    const { controllers } = await createPhoneWithDraft();

    expect(await controllers.outbox.countItems()).toBe(3);
  });

  it("leaves a draft's media out of the remaining bytes", async () => {
    const phone = await createPhoneWithDraft();
    const [interview, plant] = await listOutboxItems(phone);

    const { remainingBytes } = await phone.controllers.outbox.listOutbox();

    expect(remainingBytes).toBe(
      interview.media[0].bytes + plant.media[0].bytes,
    );
  });
});
