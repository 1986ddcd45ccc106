import { expectInputSignal } from '../../support/media/audio';
import {
  createMediaApp,
  INTERVIEW,
  PLANT,
  recordAudio,
} from '../../support/media/launchMediaApp';

let app;
let device;
let mediaId;

const getPlayback = () => app.getState().playback;

const getPlayedSamples = () =>
  device.player
    .getBuffers()
    .flatMap(buffer => Array.from(buffer, sample => sample * 32768));

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
  mediaId = (await recordAudio(app, INTERVIEW, 10)).id;
});

test('playing gives the whole recording and then returns to idle', async () => {
  await app.playback.startPlayback(mediaId);

  await device.clock.advance(11000);

  expectInputSignal(getPlayedSamples(), { durationS: 10 });
  expect(getPlayback().status).toBe('idle');
  expect(device.player.isPlaying()).toBe(false);
});

test('playing queues only the next few seconds', async () => {
  await app.playback.startPlayback(mediaId);

  expect(device.player.getBuffers()).toHaveLength(3);
});

test('playing publishes the position', async () => {
  await app.playback.startPlayback(mediaId);

  await device.clock.advance(3000);

  expect(getPlayback()).toEqual({
    mediaId,
    status: 'playing',
    positionS: expect.closeTo(3),
  });
});

test('playing continues from the position of a pause', async () => {
  await app.playback.startPlayback(mediaId);
  await device.clock.advance(3000);
  await app.playback.pausePlayback();
  await device.clock.advance(5000);

  await app.playback.startPlayback(mediaId);
  await device.clock.advance(8000);

  expectInputSignal(getPlayedSamples(), { startS: 3, durationS: 7 });
});

test('seeking plays from that position across a chunk boundary', async () => {
  const longFile = await recordAudio(app, PLANT, 65);
  await app.playback.startPlayback(longFile.id);

  await app.playback.seekPlayback(longFile.id, 57);
  await device.clock.advance(9000);

  expectInputSignal(getPlayedSamples(), { startS: 10 + 57, durationS: 8 });
});

test('seeking sets the position without playing when nothing plays', async () => {
  await app.playback.seekPlayback(mediaId, 4);

  expect(getPlayback()).toEqual({ mediaId, status: 'paused', positionS: 4 });
  expect(device.player.isPlaying()).toBe(false);
});

test('seeking past the end stops playback', async () => {
  await app.playback.startPlayback(mediaId);

  await app.playback.seekPlayback(mediaId, 99);

  expect(getPlayback().status).toBe('idle');
});

test('a double tap starts the player once', async () => {
  const start = jest.spyOn(device.player, 'start');

  await Promise.all([mediaId, mediaId].map(app.playback.startPlayback));

  expect(start).toHaveBeenCalledTimes(1);
});

test('playing is refused while the microphone records', async () => {
  await app.recording.startRecording(PLANT);

  expect(await app.playback.startPlayback(mediaId)).toBe('busy');
});

test.each([
  ['starting a recording', () => app.recording.startRecording(PLANT)],
  ['deleting the file', () => app.media.deleteMedia(mediaId)],
  ['releasing its owner', () => app.media.releaseOwner(INTERVIEW)],
])('%s stops playback', async (_, runAction) => {
  await app.playback.startPlayback(mediaId);

  await runAction();

  expect(getPlayback().status).toBe('idle');
  expect(device.player.isPlaying()).toBe(false);
});

test('playing fails and releases the player when the file is missing', async () => {
  await device.files.remove(`media/${mediaId}`);

  expect(await app.playback.startPlayback(mediaId)).toBe('failed');
  expect(getPlayback()).toMatchObject({ mediaId, status: 'failed' });
  expect(device.player.isPlaying()).toBe(false);
});

test('loadPeaks gives low bars for silence and high bars for sound', async () => {
  device.microphone.setSilent(true);
  await app.recording.startRecording(PLANT);
  await device.clock.advance(5000);
  device.microphone.setSilent(false);
  const file = await recordAudio(app, PLANT, 5);

  const peaks = await app.playback.loadPeaks(file.id, 4);

  expect(peaks.map(Math.round)).toEqual([0, 0, 1, 1]);
});
