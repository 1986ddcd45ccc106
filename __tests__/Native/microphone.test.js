import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createMicrophone } from '../../src/Native/createMicrophone';

// The library's own JavaScript runs, so these tests fail without its patch.
jest.mock('react-native-audio-record', () => {
  require('react-native').NativeModules.RNAudioRecord = {
    init: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-audio-record');
});
jest.mock('react-native-quick-base64', () => require('./support/mockBase64'));

const { RNAudioRecord } = NativeModules;
const microphone = createMicrophone();

const startMicrophone = async () => {
  const listeners = { onData: jest.fn(), onInterruption: jest.fn() };
  await microphone.start(listeners);
  return listeners;
};

test('start records 16 kHz mono with 16-bit samples', async () => {
  await startMicrophone();

  expect(RNAudioRecord.init).toHaveBeenCalledWith(
    expect.objectContaining({
      sampleRate: 16000,
      channels: 1,
      bitsPerSample: 16,
    }),
  );
});

test('a data event delivers little-endian samples', async () => {
  const { onData } = await startMicrophone();

  DeviceEventEmitter.emit(
    'data',
    Buffer.from('0100ffff', 'hex').toString('base64'),
  );

  expect(onData.mock.calls).toEqual([[Int16Array.of(1, -1)]]);
});

test('an interruption event calls onInterruption', async () => {
  const { onInterruption } = await startMicrophone();

  DeviceEventEmitter.emit('interruption');

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('a second start removes the listeners of the first', async () => {
  const { onData } = await startMicrophone();
  await startMicrophone();

  DeviceEventEmitter.emit('data', 'AAA=');

  expect(onData).not.toHaveBeenCalled();
});

test('start rejects when the recorder cannot start', async () => {
  RNAudioRecord.start.mockRejectedValueOnce(new Error('Unavailable'));

  await expect(startMicrophone()).rejects.toThrow('Unavailable');
});

test('stop delivers the buffer that arrives while stopping', async () => {
  const { onData } = await startMicrophone();
  RNAudioRecord.stop.mockImplementationOnce(async () =>
    DeviceEventEmitter.emit('data', 'AAA='),
  );

  await microphone.stop();

  expect(onData).toHaveBeenCalledTimes(1);
});
