import { generateSignal } from '../../../dev/fakes/generatedAudio';
import { listChunks } from '../../../src/Core/Database/chunkRepository';
import { SAMPLE_RATE } from '../../../src/Core/Media/adpcm';
import { countChunkSamples } from '../../../src/Core/Media/chunks';
import { expectInputSignal, readOwnerSamples } from '../../support/media/audio';
import {
  createMediaApp,
  INTERVIEW,
  OTHER_INTERVIEW,
  PLANT,
  recordAudio,
} from '../../support/media/launchMediaApp';

let app;
let device;

const getTrack = () => app.getState().recording.interview;

const stopAndReadSamples = async (owner = INTERVIEW) => {
  await app.recording.stopRecording(owner);
  return readOwnerSamples(app, owner);
};

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
  await app.recording.startRecording(INTERVIEW);
});

test('recording writes chunks of about 60, 60 and 10 s while timers are suspended', async () => {
  device.microphone.emitSamples(generateSignal(0, 130 * SAMPLE_RATE));

  expectInputSignal(await stopAndReadSamples(), { durationS: 130 });
  const [file] = await app.media.listMedia(INTERVIEW);
  const chunks = await listChunks(app.database, file.id);
  expect(
    chunks.map(chunk => Math.round(countChunkSamples(chunk) / SAMPLE_RATE)),
  ).toEqual([61, 61, 9]);
});

test('recording publishes the elapsed time', async () => {
  await device.clock.advance(5000);

  expect(getTrack()).toMatchObject({ status: 'recording', elapsedS: 5 });
});

test('recording publishes the input level', async () => {
  await device.clock.advance(5000);

  expect(getTrack().levels.at(-1)).toBeGreaterThan(0.5);
});

test('getPosition gives the open file and the offset in it', async () => {
  await device.clock.advance(12000);

  expect(app.recording.getPosition(INTERVIEW.id)).toEqual({
    recordingId: getTrack().mediaId,
    offsetS: expect.closeTo(12, 1),
  });
});

test('getPosition gives null while the recording is paused', async () => {
  await app.recording.pauseRecording(INTERVIEW);

  expect(app.recording.getPosition(INTERVIEW.id)).toBeNull();
});

test('resuming continues the same file without a gap after a pause', async () => {
  await device.clock.advance(3000);
  await app.recording.pauseRecording(INTERVIEW);
  await device.clock.advance(60000);
  await app.recording.startRecording(INTERVIEW);
  await device.clock.advance(4000);

  expectInputSignal(await stopAndReadSamples(), { durationS: 7 });
  expect(await app.media.listMedia(INTERVIEW)).toMatchObject([
    { kind: 'audio', state: 'stored', durationS: 7 },
  ]);
});

test('stopping keeps the buffer that the microphone delivers while it stops', async () => {
  const { stop, emitSamples } = device.microphone;
  jest.spyOn(device.microphone, 'stop').mockImplementation(() => {
    emitSamples(generateSignal(0, SAMPLE_RATE));
    return stop();
  });

  expectInputSignal(await stopAndReadSamples(), { durationS: 1 });
});

test('stopping leaves no file when no audio arrived', async () => {
  await app.recording.stopRecording(INTERVIEW);

  expect(await app.media.listMedia(INTERVIEW)).toEqual([]);
});

test('overlapping commands run in order on one recording', async () => {
  await device.clock.advance(1000);
  const { startRecording, pauseRecording, stopRecording } = app.recording;
  const commands = [startRecording, pauseRecording, startRecording];

  const statuses = await Promise.all(
    [...commands, stopRecording, stopRecording].map(run => run(INTERVIEW)),
  );

  expect(statuses.join()).toBe('recording,paused,recording,stored,stored');
  expect(await app.media.listMedia(INTERVIEW)).toHaveLength(1);
  expect(device.microphone.isRecording()).toBe(false);
});

describe('interruptions', () => {
  test('a call pauses the recording with its audio saved', async () => {
    await device.clock.advance(3000);

    device.microphone.setInCall(true);
    await device.clock.advance(0);

    expect(getTrack().status).toBe('interrupted');
    expectInputSignal(await readOwnerSamples(app, INTERVIEW), { durationS: 3 });
  });

  test('resuming fails and keeps the recording while the call lasts', async () => {
    device.microphone.setInCall(true);

    expect(await app.recording.startRecording(INTERVIEW)).toBe('failed');
    expect(getTrack().status).toBe('interrupted');
  });

  test.each([
    [2900, 'recording'],
    [3000, 'interrupted'],
  ])('%d ms without data gives status %s', async (delayMs, expectedStatus) => {
    device.microphone.setStalled(true);

    await device.clock.advance(delayMs);

    expect(getTrack().status).toBe(expectedStatus);
  });

  test('3 s of zeros raises the silence warning and keeps recording', async () => {
    device.microphone.setSilent(true);

    await device.clock.advance(3000);

    expect(getTrack()).toMatchObject({ status: 'recording', isSilent: true });
  });

  test('sound clears the silence warning', async () => {
    device.microphone.setSilent(true);
    await device.clock.advance(3000);

    device.microphone.setSilent(false);
    await device.clock.advance(250);

    expect(getTrack().isSilent).toBe(false);
  });
});

describe('other owners', () => {
  test('releasing another interview leaves all audio with the first', async () => {
    await device.clock.advance(2000);
    await app.media.releaseOwner(OTHER_INTERVIEW);
    await device.clock.advance(3000);

    expectInputSignal(await stopAndReadSamples(), { durationS: 5 });
    expect(await app.media.listMedia(OTHER_INTERVIEW)).toEqual([]);
  });

  test('starting in another interview is refused while the first records', async () => {
    expect(await app.recording.startRecording(OTHER_INTERVIEW)).toBe('busy');
    expect(getTrack().ownerId).toBe(INTERVIEW.id);
  });

  test('starting in another interview stores the first when it is paused', async () => {
    await device.clock.advance(2000);
    await app.recording.pauseRecording(INTERVIEW);

    await app.recording.startRecording(OTHER_INTERVIEW);

    expect(getTrack()).toMatchObject({
      ownerId: OTHER_INTERVIEW.id,
      elapsedS: 0,
    });
    expect(await app.media.listMedia(INTERVIEW)).toMatchObject([
      { state: 'stored', durationS: 2 },
    ]);
  });

  test('a voice note shares the microphone and leaves no gap in the interview', async () => {
    await device.clock.advance(2000);
    const voiceNote = await recordAudio(app, PLANT, 3);
    await device.clock.advance(2000);

    expect(voiceNote.kind).toBe('voiceNote');
    expect(device.microphone.getStartCount()).toBe(1);
    expectInputSignal(await stopAndReadSamples(), { durationS: 7 });
    expectInputSignal(await readOwnerSamples(app, PLANT), {
      startS: 2,
      durationS: 3,
    });
  });

  test('pausing the interview leaves a voice note recording', async () => {
    await app.recording.startRecording(PLANT);

    await app.recording.pauseRecording(INTERVIEW);
    await device.clock.advance(3000);

    expectInputSignal(await stopAndReadSamples(PLANT), { durationS: 3 });
  });
});
