import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  measureSignalToNoiseDb,
  MIN_SIGNAL_TO_NOISE_DB,
} from '../../__tests__/support/media/audio';
import { SAMPLE_RATE } from '../../dev/fakes/generatedAudio';
import { decodeJpeg } from '../../dev/fakes/node/jpegImages';
import { PYTHON_PATH } from '../../scripts/support/paths';
import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  createInterviewPage,
  fillPlant,
  takePhoto,
} from '../support/interviewPage';
import { tapButton } from '../support/navigation';
import { expectNoItemsOnPhone, reconnectAndSend } from '../support/sending';

const PLANT_NAME = 'Hierba santa del arroyo';
const DECODE_WAV_SCRIPT = `import soundfile, sys
sys.stdout.buffer.write(soundfile.read(sys.argv[1], dtype="int16")[0].tobytes())`;

/** Decodes with libsndfile, which shares no code with the app's encoder. */
const decodeWav = file => {
  const pcm = execFileSync(PYTHON_PATH, ['-c', DECODE_WAV_SCRIPT, file], {
    maxBuffer: Infinity,
  });
  return new Int16Array(Uint8Array.from(pcm).buffer);
};

const findOriginal = async (server, ownerColumn, ownerId) => {
  const rows = await server.query(
    `SELECT id FROM media_files WHERE ${ownerColumn} = $1`,
    [ownerId],
  );
  expect(rows).toHaveLength(1);
  const key = `media/${rows[0].id}/original`;
  return path.join(server.dataDirectory, 'storage', 'objects', key);
};

test('audio, a photo and a linked plant captured offline arrive intact', async ({
  page,
  phone,
  server,
  t,
  locale,
}) => {
  const interview = createInterviewPage({ page, t, locale });
  const getRecordedSampleCount = () =>
    phone.run(({ device }) => device.microphone.getDeliveredSampleCount());
  await phone.signIn();
  await phone.setDevice({ isAirplaneMode: true });
  await interview.start();
  await tapButton(page, t('media.recorder.record'));
  await interview.answer({ informant_code: 'INF-031', fever_plants: 'Sauco' });
  await tapButton(page, t('interview.addPlant'));
  await fillPlant(page, t, { localName: PLANT_NAME });
  await takePhoto(page, t);
  await closeSheet(page, t, t('common.done'));
  await expect.poll(getRecordedSampleCount).toBeGreaterThan(5 * SAMPLE_RATE);
  await interview.finish();

  await reconnectAndSend({ page, phone, t });

  const [plant] = await server.query(
    'SELECT id, interview_id FROM plant_records WHERE local_name = $1',
    [PLANT_NAME],
  );
  const photoFile = await findOriginal(server, 'plant_id', plant.id);
  expect(decodeJpeg(fs.readFileSync(photoFile)).width).toBeGreaterThan(1000);
  const samples = decodeWav(
    await findOriginal(server, 'interview_id', plant.interview_id),
  );
  expect(samples.length).toBeGreaterThanOrEqual(await getRecordedSampleCount());
  expect(measureSignalToNoiseDb(samples)).toBeGreaterThan(
    MIN_SIGNAL_TO_NOISE_DB,
  );
  await expectNoItemsOnPhone(phone);
});
