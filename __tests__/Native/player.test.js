import { AudioContext, AudioManager } from 'react-native-audio-api';
import { createPlayer } from '../../src/Native/createPlayer';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: { setAudioSessionActivity: jest.fn() },
}));

const SAMPLE_RATE = 16000;
const TWO_SECONDS_OF_SAMPLES = new Float32Array(2 * SAMPLE_RATE);

const startPlayer = async (player = createPlayer()) => {
  const source = {
    connect: jest.fn(),
    start: jest.fn(),
    enqueueBuffer: jest.fn(),
  };
  const context = {
    currentTime: 0,
    close: jest.fn(),
    createBufferQueueSource: () => source,
    createBuffer: (_channelCount, length, sampleRate) => ({
      duration: length / sampleRate,
      copyToChannel: jest.fn(),
    }),
  };
  AudioContext.mockImplementation(() => context);
  const onBufferEnded = jest.fn();
  await player.start({ sampleRate: SAMPLE_RATE, onBufferEnded });
  return { player, context, source, onBufferEnded };
};

beforeEach(() => jest.clearAllMocks());

test('start creates the context at the sample rate, since the queue does not resample', async () => {
  await startPlayer();

  expect(AudioContext).toHaveBeenCalledWith({ sampleRate: SAMPLE_RATE });
});

test('start passes an offset, since the default one throws', async () => {
  const { source } = await startPlayer();

  expect(source.start).toHaveBeenCalledWith(0, 0);
});

test('a second start closes the first context', async () => {
  const { player, context } = await startPlayer();

  await startPlayer(player);

  expect(context.close).toHaveBeenCalledTimes(1);
});

test('enqueue copies a subarray into an ArrayBuffer of its own', async () => {
  const { player, source } = await startPlayer();

  player.enqueue(Float32Array.of(0, 0.5, 1).subarray(1, 2));

  const [buffer] = source.enqueueBuffer.mock.lastCall;
  const [samples] = buffer.copyToChannel.mock.lastCall;
  expect(new Float32Array(samples.buffer)).toEqual(Float32Array.of(0.5));
});

test('the end of a buffer calls onBufferEnded', async () => {
  const { source, onBufferEnded } = await startPlayer();

  source.onBufferEnded({ bufferId: '0', isLastBufferInQueue: true });

  expect(onBufferEnded).toHaveBeenCalledTimes(1);
});

test('getPositionSeconds omits the time in which the queue was empty', async () => {
  const { player, context } = await startPlayer();
  player.enqueue(TWO_SECONDS_OF_SAMPLES);
  context.currentTime = 10;
  player.enqueue(TWO_SECONDS_OF_SAMPLES);

  context.currentTime = 10.5;

  expect(player.getPositionSeconds()).toBe(2.5);
});

test('stop deactivates the audio session that start activated', async () => {
  const { player } = await startPlayer();

  await player.stop();

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

test("stop does not deactivate the recorder's audio session when idle", async () => {
  await createPlayer().stop();

  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalled();
});
