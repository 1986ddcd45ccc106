import { createFakeServer } from '../../dev/fakeServer';
import { generateSignal } from '../../dev/fakes/generatedAudio';
import { PART_BYTES } from '../../src/Core/limits';
import { addCleanup } from '../support/cleanups';
import { createTestDevice } from '../support/createTestDevice';
import {
  countUnsentItems,
  finishInterview,
  listOutboxItems,
  REQUIRED_ANSWERS,
  startInterview,
} from '../support/fieldWork';
import { signIn } from '../support/signIn';
import { waitUntil } from '../support/waitUntil';

const MIN_RECORDING_BYTES = 50 * 1000 * 1000;
const RECORDING_MINUTES = 103;
const SAMPLES_PER_MINUTE = 16000 * 60;
const TEST_TIMEOUT_MS = 5 * 60 * 1000;

const createPhoneOnSockets = async server => {
  const { url, close } = await server.listen();
  addCleanup(close);
  const device = createTestDevice({ config: { defaultServerUrl: url } });
  const app = await device.launchApp();
  await signIn(device, app);
  return { device, ...app };
};

const captureLongRecording = async phone => {
  const id = await startInterview(phone, { answers: REQUIRED_ANSWERS });
  await phone.controllers.recording.startRecording({ type: 'interview', id });
  const samples = generateSignal(0, SAMPLES_PER_MINUTE);
  for (let minute = 0; minute < RECORDING_MINUTES; minute += 1) {
    phone.device.microphone.emitSamples(samples);
    await phone.device.clock.advance(0);
  }
  await finishInterview(phone);
};

test(
  'check 8: a 50 MB recording resumes from the last completed part after a cut at 40%',
  async () => {
    const server = createFakeServer();
    const phone = await createPhoneOnSockets(server);
    const { network } = phone.device;
    await captureLongRecording(phone);

    server.dropConnectionAt(40, () => network.setAirplaneMode(true));
    await phone.controllers.sync.sendAll();
    const [{ media }] = await listOutboxItems(phone);
    const [{ bytes, uploadedBytes }] = media;
    expect(bytes).toBeGreaterThan(MIN_RECORDING_BYTES);
    expect(uploadedBytes).toBe(3 * PART_BYTES);

    network.setAirplaneMode(false);
    await waitUntil(async () => (await countUnsentItems(phone)) === 0);

    const repeatedBytes = server.getReceivedPartBytes() - bytes;
    expect(repeatedBytes).toBe(Math.floor(bytes * 0.4) - uploadedBytes);
    expect(server.getMedia()).toHaveLength(1);
  },
  TEST_TIMEOUT_MS,
);
