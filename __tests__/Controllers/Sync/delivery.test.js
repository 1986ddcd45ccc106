import { MAX_JSON_BODY_BYTES, MAX_TEXT_LENGTH } from '../../../src/Core/limits';
import {
  captureInterview,
  capturePlant,
  changeAnswers,
  countUnsentItems,
  createSignedInPhone,
  finishInterview,
  listMediaFilePaths,
  PROJECT,
  REQUIRED_ANSWERS,
  setOnline,
  startInterview,
} from '../../support/fieldWork';

const FULL_INTERVIEW = { photoCount: 1, plants: [{}] };

const listPostedResources = ({ server }) =>
  server
    .getRequests(/^POST \/(interviews|plants|media\/uploads$)/)
    .map(({ line }) => line.split('/').at(-1));

describe('sending', () => {
  it('delivers every answer type in the types of the API', async () => {
    const phone = await createSignedInPhone();
    const answers = {
      community: 'ixtlan',
      parts_used: ['leaves', 'bark'],
      grown_at_home: false,
      last_used_on: '2026-10-18',
    };
    const id = await captureInterview(phone, {
      answers: { ...answers, treatment_days: '2,5', precautions: null },
    });
    await phone.controllers.sync.sendAll();
    expect(phone.server.getAnswerValues(id)).toEqual({
      ...REQUIRED_ANSWERS,
      ...answers,
      treatment_days: 2.5,
    });
  });

  it('sends where in the recording an answer was first given', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone, { answers: REQUIRED_ANSWERS });
    await phone.controllers.recording.startRecording({ type: 'interview', id });
    for (const age of ['4', '40']) {
      await phone.device.clock.advance(10000);
      changeAnswers(phone, { age });
    }
    await finishInterview(phone);
    await phone.controllers.sync.sendAll();
    const { age } = phone.server.getInterviews()[0].answers;
    expect(age.recordingId).toBe(phone.server.getMedia()[0].id);
    expect(age.recordingOffsetS).toBeCloseTo(10, 0);
  });

  it('leaves nothing on the phone once everything is confirmed', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { ...FULL_INTERVIEW, audioSeconds: 3 });
    await phone.controllers.sync.sendAll();
    expect(await countUnsentItems(phone)).toBe(0);
    expect(listMediaFilePaths(phone)).toEqual([]);
  });

  it('keeps the order of kinds across the whole queue', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, FULL_INTERVIEW);
    await captureInterview(phone, FULL_INTERVIEW);
    await phone.controllers.sync.sendAll();
    expect(listPostedResources(phone)).toEqual(
      ['interviews', 'answers', 'plants', 'uploads'].flatMap(kind => [
        kind,
        kind,
      ]),
    );
  });

  it('sends the smallest media file first', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { audioSeconds: 9 });
    await captureInterview(phone, { audioSeconds: 3 });
    await phone.controllers.sync.sendAll();
    const [first, second] = phone.server.getRequests(/^PUT/);
    expect(first.byteCount).toBeLessThan(second.byteCount);
  });

  it('sends neither a draft nor its finished plant record', async () => {
    const phone = await createSignedInPhone();
    const interviewId = await startInterview(phone);
    await capturePlant(phone, { interviewId });
    await phone.controllers.interviewEditor.closeInterview();
    await phone.controllers.sync.sendAll();
    expect(listPostedResources(phone)).toEqual([]);
  });

  it('sends each item once when triggers overlap and another is finished meanwhile', async () => {
    const phone = await createSignedInPhone();
    const { sync } = phone.controllers;
    await setOnline(phone, false);
    for (let index = 0; index < 3; index += 1) {
      await captureInterview(phone);
    }
    const releaseRequest = phone.server.holdRequest('POST /interviews');
    await setOnline(phone, true);
    const runs = [sync.sendAll(), sync.sendAll()];
    await captureInterview(phone);
    releaseRequest();
    await Promise.all(runs);
    expect(phone.server.getRequests('POST /interviews')).toHaveLength(4);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it.each([
    'POST /interviews',
    /answers$/,
    'POST /plants',
    'POST /media/uploads',
    /^PUT/,
    /complete$/,
  ])('stores one copy when the response to %s is lost', async pattern => {
    const phone = await createSignedInPhone();
    const { server, controllers } = phone;
    await captureInterview(phone, FULL_INTERVIEW);
    server.loseResponse(pattern);
    await controllers.sync.sendAll();
    expect(await countUnsentItems(phone)).toBeGreaterThan(0);

    await controllers.sync.sendAll();
    const copies = [
      server.getInterviews(),
      server.getPlants(),
      server.getMedia(),
    ];
    expect(copies.map(rows => rows.length)).toEqual([1, 1, 1]);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('keeps an interview and its second photo when that gets 503 and the app restarts', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { photoCount: 2 });
    phone.server.failRequest(/^PUT/);
    await phone.controllers.sync.sendAll();
    expect(phone.getState().sync.sentCount).toBe(0);

    await setOnline(phone, false);
    await phone.relaunch();
    expect(
      await phone.controllers.interviews.getInterviewSummary(id),
    ).toMatchObject({ state: 'sending', photoCount: 1 });
  });

  it('sends everything again when the server was restored from a backup', async () => {
    const phone = await createSignedInPhone();
    const id = await captureInterview(phone, { plants: [{ photoCount: 1 }] });
    phone.server.dropRequest(/^PUT/);
    await phone.controllers.sync.sendAll();
    phone.server.forgetItems();
    await phone.controllers.sync.sendAll();
    expect(phone.server.getAnswerValues(id)).toEqual(REQUIRED_ANSWERS);
    expect(phone.server.getMedia()).toHaveLength(1);
  });

  it('splits answers that together exceed the body limit', async () => {
    const questions = Array.from({ length: 60 }, (_, order) => ({
      id: `story_${order}`,
      type: 'text',
      order,
    }));
    const form = { ...PROJECT.forms[0], questions };
    const phone = await createSignedInPhone({
      projects: [{ ...PROJECT, forms: [form] }],
    });
    const answers = Object.fromEntries(
      questions.map(question => [question.id, '葉'.repeat(MAX_TEXT_LENGTH)]),
    );
    const id = await startInterview(phone, { answers });
    await finishInterview(phone);
    await phone.controllers.sync.sendAll();
    const byteCounts = phone.server
      .getRequests(/answers$/)
      .map(request => request.byteCount);
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_JSON_BODY_BYTES);
    expect(Object.keys(phone.server.getAnswerValues(id))).toHaveLength(60);
  });
});
