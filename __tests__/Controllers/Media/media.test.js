import fs from 'node:fs';

import {
  acknowledgeInterviews,
  createMediaApp,
  INTERVIEW,
  launchMediaApp,
  listMediaPaths,
  recordAudio,
} from '../../support/media/launchMediaApp';

let app;
let device;

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
});

describe('deletion', () => {
  test('removes the row and the files', async () => {
    const file = await recordAudio(app, INTERVIEW, 3);

    expect(await app.media.deleteMedia(file.id)).toBe('deleted');
    expect(await app.media.listMedia(INTERVIEW)).toEqual([]);
    expect(listMediaPaths(device)).toEqual([]);
  });

  test('ends the recording when its file is still open', async () => {
    await app.recording.startRecording(INTERVIEW);
    await device.clock.advance(3000);

    await app.media.deleteMedia(app.getState().recording.interview.mediaId);

    expect(app.getState().recording.interview.status).toBe('idle');
    expect(device.microphone.isRecording()).toBe(false);
    expect(listMediaPaths(device)).toEqual([]);
  });

  test('is refused once the server has acknowledged the owner', async () => {
    const file = await recordAudio(app, INTERVIEW, 3);
    await acknowledgeInterviews(app);

    expect(await app.media.deleteMedia(file.id)).toBe('readOnly');
    expect(listMediaPaths(device)).toHaveLength(1);
  });
});

describe('launch', () => {
  test('removes only the files that no row owns', async () => {
    const file = await recordAudio(app, INTERVIEW, 3);
    await device.files.createDirectory('media/orphan');
    await device.files.append('media/orphan/0.chunk', Uint8Array.of(1));

    await launchMediaApp(device);

    expect(listMediaPaths(device)).toEqual([`files/media/${file.id}/0.chunk`]);
  });

  test('removes no file when the rows cannot be read', async () => {
    await recordAudio(app, INTERVIEW, 3);
    await app.database.close();

    await app.media.removeOrphanFiles();

    expect(listMediaPaths(device)).toHaveLength(1);
  });

  test("finds thumbnails and upload bytes after the app's directory moves", async () => {
    await app.photos.takePhoto(INTERVIEW);
    device.forceQuit();
    const { device: updatedDevice } = await createMediaApp();
    updatedDevice.forceQuit();
    fs.rmSync(updatedDevice.sandboxDirectory, { recursive: true });
    fs.renameSync(device.sandboxDirectory, updatedDevice.sandboxDirectory);

    app = await launchMediaApp(updatedDevice);

    const [{ id, bytes }] = await app.media.listMedia(INTERVIEW);
    expect(await app.photos.loadThumbnailUri(id)).toMatch(/^data:image\/jpeg/);
    expect(await app.media.readEncryptedRange(id, 0, bytes)).toHaveLength(
      bytes,
    );
  });
});

describe('readEncryptedRange', () => {
  test('gives the same bytes for a range that spans two chunks', async () => {
    const { id, bytes } = await recordAudio(app, INTERVIEW, 65);
    const wholeFile = await app.media.readEncryptedRange(id, 0, bytes);

    const range = await app.media.readEncryptedRange(id, 490000, 5000);

    expect([...range]).toEqual([...wholeFile.subarray(490000, 495000)]);
  });

  test('rejects with file_missing when a chunk file is gone', async () => {
    const { id, bytes } = await recordAudio(app, INTERVIEW, 3);
    await device.files.remove(`media/${id}/0.chunk`);

    await expect(
      app.media.readEncryptedRange(id, 0, bytes),
    ).rejects.toMatchObject({ code: 'file_missing' });
  });
});

describe('refreshStorage', () => {
  test.each([
    [1e9, 'ok', 117126],
    [100e6, 'low', 6164],
    [10e6, 'full', 0],
  ])(
    'with %d free bytes gives level %s and %d s of recording',
    async (freeBytes, level, remainingRecordingS) => {
      device.disk.setFreeBytes(freeBytes);

      await app.storage.refreshStorage();

      expect(app.getState().storage).toMatchObject({
        level,
        remainingRecordingS,
      });
    },
  );
});

describe('getStoredBytes', () => {
  test('sums the sizes of the media files', async () => {
    const file = await recordAudio(app, INTERVIEW, 3);

    expect(await app.storage.getStoredBytes()).toBe(file.bytes);
  });
});

describe('permissions', () => {
  test('none is requested before its first use', () => {
    expect(device.permissions.getRequestedNames()).toEqual([]);
  });

  test.each(['granted', 'blocked'])(
    'a blocked one is %s after a return from the system settings',
    async expectedStatus => {
      device.permissions.setStatus('camera', 'blocked');
      await app.photos.takePhoto(INTERVIEW);
      device.lifecycle.setForeground(false);
      // Android's check reports a blocked permission as denied.
      const checkedStatus = expectedStatus === 'granted' ? 'granted' : 'denied';
      device.permissions.setStatus('camera', checkedStatus);

      device.lifecycle.setForeground(true);
      await device.clock.advance(0);

      expect(app.getState().permissions.camera).toBe(expectedStatus);
    },
  );
});
