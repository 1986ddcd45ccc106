import {
  captureInterview,
  capturePlant,
  changeAnswers,
  countUnsentItems,
  createSignedInPhone,
  finishInterview,
  GARDEN_FORM,
  listOutboxItems,
  PROJECT,
  REQUIRED_ANSWERS,
  startInterview,
} from '../../support/fieldWork';

const HOUR_MS = 60 * 60 * 1000;

const createPhoneWithRefusedAnswer = async () => {
  const phone = await createSignedInPhone();
  const id = await captureInterview(phone, {
    answers: { age: '400' },
    photoCount: 1,
  });
  phone.server.refuseAnswer('age');
  await phone.controllers.sync.sendAll();
  const { refusedAnswers } = await phone.controllers.outbox.listOutbox();
  return { phone, id, answer: refusedAnswers[0] };
};

const correctAge = async (phone, id, age) => {
  phone.server.acceptAnswer('age');
  await phone.controllers.interviewEditor.openInterview(id);
  changeAnswers(phone, { age });
  await phone.controllers.interviewEditor.closeInterview();
  await phone.controllers.sync.sendAll();
};

describe('a refused answer', () => {
  it('is listed with its question, value and reason', async () => {
    const { answer } = await createPhoneWithRefusedAnswer();
    expect(answer).toMatchObject({
      question: { id: 'age' },
      value: '400',
      reason: 'question deleted',
    });
  });

  it('blocks neither the other answers nor the media', async () => {
    const { phone, id } = await createPhoneWithRefusedAnswer();
    expect(phone.server.getAnswerValues(id)).toEqual(REQUIRED_ANSWERS);
    expect(phone.server.getMedia()).toHaveLength(1);
  });

  it('is never retried automatically', async () => {
    const { phone } = await createPhoneWithRefusedAnswer();
    await phone.device.clock.advance(HOUR_MS);
    await phone.relaunch();
    expect(phone.server.getRequests(/answers$/)).toHaveLength(1);
  });

  it('arrives on Retry when its question was restored', async () => {
    const { phone, id, answer } = await createPhoneWithRefusedAnswer();
    phone.server.acceptAnswer('age');
    await phone.controllers.outbox.retryAnswer(answer.id);
    expect(phone.server.getAnswerValues(id).age).toBe(400);
  });

  it('arrives with its corrected value', async () => {
    const { phone, id } = await createPhoneWithRefusedAnswer();
    await correctAge(phone, id, '40');
    expect(phone.server.getAnswerValues(id).age).toBe(40);
  });

  it('stays refused when the correction is not a number', async () => {
    const { phone, id } = await createPhoneWithRefusedAnswer();
    await correctAge(phone, id, '4o');
    expect(await listOutboxItems(phone)).toMatchObject([{ state: 'refused' }]);
  });

  it('is no longer counted when it is discarded', async () => {
    const { phone, answer } = await createPhoneWithRefusedAnswer();
    await phone.controllers.outbox.discardAnswer(answer.id);
    expect(await listOutboxItems(phone)).toMatchObject([{ answerCount: 2 }]);
  });

  it('lets its interview be dequeued after Discard and Retry', async () => {
    const { phone, id, answer } = await createPhoneWithRefusedAnswer();
    await phone.controllers.outbox.discardAnswer(answer.id);
    await phone.controllers.sync.waitUntilIdle();
    expect(await countUnsentItems(phone)).toBe(1);

    await phone.controllers.outbox.retryItem('interview', id);
    expect(await countUnsentItems(phone)).toBe(0);
  });
});

describe('a discarded answer that other questions depend on', () => {
  it('does not keep their answers from a server that was restored', async () => {
    const phone = await createSignedInPhone();
    const { server, controllers } = phone;
    const id = await startInterview(phone, {
      form: GARDEN_FORM,
      answers: {
        informant_code: 'INF-2',
        household_size: '4',
        has_garden: false,
        no_garden_reason: 'No land',
      },
    });
    await finishInterview(phone);
    server.refuseAnswer('has_garden');
    server.refuseAnswer('household_size');
    await controllers.sync.sendAll();
    const { refusedAnswers } = await controllers.outbox.listOutbox();
    await controllers.outbox.discardAnswer(
      refusedAnswers.find(answer => answer.questionId === 'has_garden').id,
    );

    server.forgetItems();
    await controllers.outbox.retryItem('interview', id);
    expect(server.getAnswerValues(id).no_garden_reason).toBe('No land');
  });
});

describe('a refused item', () => {
  it('does not block the other items', async () => {
    const phone = await createSignedInPhone();
    for (let index = 0; index < 3; index += 1) {
      await capturePlant(phone);
    }
    const refusal = { code: 'invalid_request', reason: 'lat is not a number' };
    phone.server.failRequest('POST /plants', 422, refusal);
    await phone.controllers.sync.sendAll();
    expect(await listOutboxItems(phone)).toMatchObject([{ refusal }]);
  });

  it('arrives on Retry when access was granted again', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { photoCount: 1, plants: [{}] });
    phone.server.revokeAccess(PROJECT.id);
    await phone.controllers.sync.sendAll();
    phone.server.grantAccess(PROJECT.id);
    await phone.controllers.outbox.retryItem('interview', id);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('is not sent again when it was deleted on the web', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone);
    phone.server.failRequest(/answers$/);
    await phone.controllers.sync.sendAll();
    phone.server.deleteItem(id);
    await phone.controllers.sync.sendAll();
    expect(await listOutboxItems(phone)).toMatchObject([
      { refusal: { code: 'deleted' } },
    ]);
  });
});

describe('a refused media file', () => {
  const sendPhotos = async (phone, photoCount) => {
    await captureInterview(phone, { photoCount });
    await phone.controllers.sync.sendAll();
    const [{ media }] = await listOutboxItems(phone);
    return media;
  };

  const createPhoneWithDamagedUpload = async () => {
    const phone = await createSignedInPhone();
    phone.server.failRequest(/complete$/, 422, {
      code: 'file_damaged',
      reason: 'frame 0 failed authentication',
    });
    const [photo] = await sendPhotos(phone, 1);
    return { phone, photo };
  };

  it('is uploaded again on Retry when it was damaged in transit', async () => {
    const { phone, photo } = await createPhoneWithDamagedUpload();
    await phone.controllers.outbox.retryItem('media', photo.id);
    expect(phone.server.getRequests(/^PUT/)).toHaveLength(2);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('lets its interview be dequeued when it is discarded', async () => {
    const { phone, photo } = await createPhoneWithDamagedUpload();
    await phone.controllers.outbox.discardItem('media', photo.id);
    await phone.controllers.sync.waitUntilIdle();
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('is reported when it is missing from the phone, and the rest is sent', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { photoCount: 2 });
    const [{ encryptedPath }] = await phone.device.database.query(
      'SELECT encryptedPath FROM media_files',
    );
    await phone.device.files.remove(encryptedPath);
    await phone.controllers.sync.sendAll();
    expect(await listOutboxItems(phone)).toMatchObject([
      { media: [{ refusal: { code: 'file_missing' } }] },
    ]);
  });
});

describe('a response that is not the API’s', () => {
  it.each([
    [200, '<h1>Wi-Fi</h1>', 'unexpectedResponse'],
    [200, {}, 'unexpectedResponse'],
    [200, { serverId: 'another-item' }, 'unexpectedResponse'],
    [302, '', 'unexpectedResponse'],
    [401, '<h1>Log in</h1>', 'unexpectedResponse'],
    [403, '<h1>Blocked</h1>', 'unexpectedResponse'],
    [413, '<h1>Too large</h1>', 'proxyLimit'],
    [429, { code: 'rate_limited', reason: 'too many' }, 'rateLimited'],
    [500, { code: 'internal', reason: 'failure' }, 'serverError'],
  ])('backs off for %i %j', async (status, body, lastError) => {
    const phone = await createSignedInPhone();
    await capturePlant(phone);
    phone.server.failRequest('POST /plants', status, body);
    await phone.controllers.sync.sendAll();
    expect(await listOutboxItems(phone)).toMatchObject([
      { state: 'complete', job: { attempts: 1, lastError } },
    ]);
    expect(phone.getState().session.isExpired).toBe(false);
  });

  it('keeps answers for which the response has no result', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone);
    phone.server.failRequest(/answers$/, 200, { results: [] });
    await phone.controllers.sync.sendAll();
    expect(await countUnsentItems(phone)).toBe(1);
  });
});
