import { MAX_MEDIA_BYTES } from '../../../src/Core/limits';
import { expectInputSignal, readOwnerSamples } from '../../support/media/audio';
import {
  createMediaApp,
  INTERVIEW,
  recordAudio,
} from '../../support/media/launchMediaApp';

// Three frames, or 6.06 s, fit in this limit.
jest.mock('../../../src/Core/limits', () => ({
  ...jest.requireActual('../../../src/Core/limits'),
  MAX_MEDIA_BYTES: 50000,
}));

test('recording continues in new files without a gap at the size limit', async () => {
  const app = await createMediaApp();

  await recordAudio(app, INTERVIEW, 15);

  const files = await app.media.listMedia(INTERVIEW);
  expect(files.map(file => file.state)).toEqual(['stored', 'stored', 'stored']);
  expect(files.filter(file => file.bytes > MAX_MEDIA_BYTES)).toEqual([]);
  expectInputSignal(await readOwnerSamples(app, INTERVIEW), { durationS: 15 });
});

test('getPosition counts from the start of the new file after the size limit', async () => {
  const app = await createMediaApp();
  await app.recording.startRecording(INTERVIEW);

  await app.device.clock.advance(8000);

  const files = await app.media.listMedia(INTERVIEW);
  expect(app.recording.getPosition(INTERVIEW.id)).toEqual({
    recordingId: files[1].id,
    offsetS: expect.closeTo(1.94, 1),
  });
});
