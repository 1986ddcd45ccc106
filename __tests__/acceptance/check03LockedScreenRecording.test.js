import { decodeBlocks } from '../../src/Core/Media/adpcm';
import {
  createSignedInPhone,
  finishInterview,
  REQUIRED_ANSWERS,
  startInterview,
} from '../support/fieldWork';
import { expectInputSignal } from '../support/media/audio';

test('recording for 2 minutes with the screen locked gives 2 minutes of the input signal', async () => {
  const phone = await createSignedInPhone();
  const { device, server, controllers } = phone;
  const id = await startInterview(phone, { answers: REQUIRED_ANSWERS });
  await controllers.recording.startRecording({ type: 'interview', id });

  device.lifecycle.setForeground(false);
  await device.clock.advance(120000);
  device.lifecycle.setForeground(true);
  await finishInterview(phone);
  await controllers.sync.sendAll();
  await controllers.sync.waitUntilIdle();

  const media = server.getMedia();
  expect(media).toMatchObject([{ ownerId: id, kind: 'audio', durationS: 120 }]);
  expectInputSignal(decodeBlocks(media[0].content), { durationS: 120 });
});
