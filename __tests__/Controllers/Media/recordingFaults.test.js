import {
  expectInputSignal,
  getDurationS,
  readOwnerSamples,
} from '../../support/media/audio';
import {
  createMediaApp,
  INTERVIEW,
  launchMediaApp,
  recordAudio,
} from '../../support/media/launchMediaApp';

let app;
let device;

const getStatus = () => app.getState().recording.interview.status;

const stopAndReadSamples = async () => {
  await app.recording.stopRecording(INTERVIEW);
  return readOwnerSamples(app, INTERVIEW);
};

const recordUntilDiskIsFull = async () => {
  await device.clock.advance(5000);
  device.disk.setFull(true);
  await device.clock.advance(5000);
};

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
  await app.recording.startRecording(INTERVIEW);
});

describe('kills', () => {
  test('audio survives in order across a remount at 30 s and a kill at 150 s', async () => {
    await device.clock.advance(30000);
    await app.media.recoverMedia();
    await device.clock.advance(120000);
    app = await launchMediaApp(device);
    const recovered = await readOwnerSamples(app, INTERVIEW);

    await recordAudio(app, INTERVIEW, 20);

    const samples = await readOwnerSamples(app, INTERVIEW);
    expect(getDurationS(samples)).toBeGreaterThanOrEqual(165);
    expectInputSignal(recovered, { durationS: 149.5 });
    expectInputSignal(samples.subarray(recovered.length), {
      startS: 150,
      durationS: 20,
    });
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'a kill at storage call %d of a frame loses only that frame',
    async callNumber => {
      await device.clock.advance(11000);
      let callCount = 0;
      device.addCallListener(() => {
        callCount += 1;
        if (callCount === callNumber) {
          device.forceQuit();
        }
      });
      await device.clock.advance(2000);

      app = await launchMediaApp(device);

      expect(await app.media.listMedia(INTERVIEW)).toMatchObject([
        { state: 'stored' },
      ]);
      expectInputSignal(await readOwnerSamples(app, INTERVIEW), {
        durationS: 10.1,
      });
    },
  );

  test('launch removes a recording that was killed before its first frame', async () => {
    app = await launchMediaApp(device);

    expect(await app.media.listMedia(INTERVIEW)).toEqual([]);
  });

  test('releasing the owner stores a recording that launch could not close', async () => {
    await device.clock.advance(5000);
    device.disk.setFull(true);
    app = await launchMediaApp(device);
    device.disk.setFull(false);

    await app.media.releaseOwner(INTERVIEW);

    expect(await app.media.listMedia(INTERVIEW)).toMatchObject([
      { state: 'stored', durationS: 4 },
    ]);
  });
});

describe('write errors', () => {
  test.each([
    [
      'writes half of a frame',
      async (append, path, bytes) => {
        await append(path, bytes.subarray(0, bytes.length / 2));
        throw new Error('EIO');
      },
    ],
    ['reports success without writing', async () => {}],
  ])('recording has no gap when one append %s', async (_, appendFaultily) => {
    await device.clock.advance(5000);
    const { append } = device.files;
    jest
      .spyOn(device.files, 'append')
      .mockImplementationOnce((...args) => appendFaultily(append, ...args));

    await device.clock.advance(5000);

    expectInputSignal(await stopAndReadSamples(), { durationS: 10 });
  });

  test('recording pauses as writeFailed when every append fails', async () => {
    jest.spyOn(device.files, 'append').mockRejectedValue(new Error('EIO'));

    await device.clock.advance(5000);

    expect(getStatus()).toBe('writeFailed');
  });
});

describe('full disk', () => {
  test('recording pauses and keeps the earlier audio', async () => {
    await recordUntilDiskIsFull();

    expect(getStatus()).toBe('diskFull');
    expect(device.microphone.isRecording()).toBe(false);
    expectInputSignal(await readOwnerSamples(app, INTERVIEW), {
      durationS: 4.04,
    });
  });

  test('releasing the owner reports the unsaved audio', async () => {
    await recordUntilDiskIsFull();

    expect(await app.media.releaseOwner(INTERVIEW)).toBe(false);
  });

  test('resuming writes the unsaved audio once space is free', async () => {
    await recordUntilDiskIsFull();
    device.disk.setFull(false);

    await app.recording.startRecording(INTERVIEW);
    await device.clock.advance(3000);

    expectInputSignal(await stopAndReadSamples(), { durationS: 9.25 });
  });

  test('releaseAll ends the recording although it cannot be saved', async () => {
    await recordUntilDiskIsFull();

    await app.media.releaseAll();

    expect(getStatus()).toBe('idle');
    expect(device.recordingNotification.getNotification()).toBeNull();
  });

  test('recording pauses within a minute when only the reserve is left', async () => {
    device.disk.setFreeBytes(40e6);

    await device.clock.advance(61000);

    expect(getStatus()).toBe('diskFull');
    expect(await app.media.releaseOwner(INTERVIEW)).toBe(true);
  });
});
