import { createJpeg, decodeJpeg } from '../../../dev/fakes/node/jpegImages';
import { decodeDataUri } from '../../support/media/images';
import {
  acknowledgeInterviews,
  createMediaApp,
  fillDiskAtNextImport,
  INTERVIEW,
  launchMediaApp,
  listMediaPaths,
  PLANT,
  withdrawConsent,
} from '../../support/media/launchMediaApp';

const PHOTO = createJpeg();

let app;
let device;

const getWidth = uri => decodeJpeg(decodeDataUri(uri)).width;

const expectPhotoCount = async (owner, photoCount) => {
  expect(await app.media.listMedia(owner)).toHaveLength(photoCount);
  expect(listMediaPaths(device)).toHaveLength(2 * photoCount);
  expect(await device.imagePicker.listTemporaryFiles()).toEqual([]);
};

/** Keeps the camera open until the returned `closeCamera(photos)` is called. */
const openCamera = async owner => {
  let closeCamera;
  device.imagePicker.queuePhotos(
    new Promise(resolve => {
      closeCamera = resolve;
    }),
  );
  const result = app.photos.takePhoto(owner);
  await device.clock.advance(0);
  return { result, closeCamera };
};

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
});

test('taking a photo stores it at 2048 px with a 384 px thumbnail', async () => {
  device.imagePicker.queuePhotos([createJpeg({ width: 3000, height: 16 })]);

  expect(await app.photos.takePhoto(PLANT)).toBe('added');

  const [{ id }] = await app.media.listMedia(PLANT);
  expect(getWidth(await app.photos.loadPhotoUri(id))).toBe(2048);
  expect(getWidth(await app.photos.loadThumbnailUri(id))).toBe(384);
});

test("picking photos removes the picker's hidden copies", async () => {
  device.imagePicker.queuePhotos([PHOTO, createJpeg({ seed: 1 })]);

  expect(await app.photos.pickPhotos(PLANT)).toBe('added');
  await expectPhotoCount(PLANT, 2);
});

test('picking adds the other photos when one file is not an image', async () => {
  device.imagePicker.queuePhotos([Uint8Array.of(1, 2, 3), PHOTO]);

  expect(await app.photos.pickPhotos(PLANT)).toBe('notImage');
  await expectPhotoCount(PLANT, 1);
});

test.each([
  ['cancelled', () => device.imagePicker.queuePhotos([])],
  ['failed', () => device.imagePicker.queuePhotos(new Error('No camera'))],
  ['denied', () => device.permissions.setStatus('camera', 'blocked')],
  ['noConsent', () => withdrawConsent(app, 'photos')],
  ['readOnly', () => acknowledgeInterviews(app)],
  ['diskFull', () => device.disk.setFreeBytes(10e6)],
])('taking a photo stores nothing when it gives %s', async (status, setUp) => {
  await setUp();

  expect(await app.photos.takePhoto(INTERVIEW)).toBe(status);
  await expectPhotoCount(INTERVIEW, 0);
});

test.each([
  ['pickPhotos', 'camera'],
  ['takePhoto', 'photoLibrary'],
])('%s works when only %s is denied', async (command, permissionName) => {
  device.permissions.setStatus(permissionName, 'blocked');

  expect(await app.photos[command](PLANT)).toBe('added');
});

test('the photo is stored when the picker fails after the camera wrote it', async () => {
  const { result, closeCamera } = await openCamera(PLANT);
  await device.imagePicker.addTemporaryFile(PHOTO);

  closeCamera(new Error('Resize failed'));

  expect(await result).toBe('added');
  await expectPhotoCount(PLANT, 1);
});

test('a double tap opens the camera once', async () => {
  const statuses = await Promise.all([PLANT, PLANT].map(app.photos.takePhoto));

  expect(statuses).toEqual(['added', 'busy']);
});

test('the photo is dropped when consent is withdrawn before it is stored', async () => {
  const { result, closeCamera } = await openCamera(PLANT);
  await withdrawConsent(app, 'photos');

  closeCamera([PHOTO]);

  expect(await result).toBe('noConsent');
  await expectPhotoCount(PLANT, 0);
});

test('releasing the owner waits for its import', async () => {
  const { closeCamera } = await openCamera(PLANT);
  closeCamera([PHOTO]);

  await app.media.releaseOwner(PLANT);

  await expectPhotoCount(PLANT, 1);
});

test('the plain file is kept when the encrypted copy reads back altered', async () => {
  device.imagePicker.queuePhotos([PHOTO]);
  jest
    .spyOn(device.files, 'read')
    .mockImplementation(
      async (path, position, length) => new Uint8Array(length),
    );

  expect(await app.photos.takePhoto(PLANT)).toBe('failed');
  expect(device.findFilesContaining(PHOTO)).toHaveLength(1);
  expect(listMediaPaths(device)).toEqual([]);
});

test('loading gives null when the file is missing', async () => {
  expect(await app.photos.loadPhotoUri('unknown')).toBeNull();
});

describe('kills', () => {
  test('launch attaches the photo of a camera that outlived the app', async () => {
    await openCamera(PLANT);
    device.forceQuit();
    await device.imagePicker.addTemporaryFile(PHOTO);

    app = await launchMediaApp(device);

    await expectPhotoCount(PLANT, 1);
  });

  test('launch removes the empty file of a camera that took no photo', async () => {
    await openCamera(PLANT);
    await device.imagePicker.addTemporaryFile(new Uint8Array(0));

    app = await launchMediaApp(device);

    await expectPhotoCount(PLANT, 0);
  });

  test.each([
    ['imageResizer.resizeToJpeg'],
    ['files.append'],
    ['files.read'],
    ['imagePicker.removeTemporaryFile'],
  ])('a kill at %s leaves exactly one photo after launch', async callName => {
    let hasQuit = false;
    device.addCallListener(({ service, method }) => {
      if (!hasQuit && `${service}.${method}` === callName) {
        hasQuit = true;
        device.forceQuit();
      }
    });
    app.photos.takePhoto(PLANT);
    await device.clock.advance(0);

    app = await launchMediaApp(device);

    expect(hasQuit).toBe(true);
    await expectPhotoCount(PLANT, 1);
  });
});

describe('a disk that fills during encryption', () => {
  test('keeps the camera photo pending with nothing half written', async () => {
    fillDiskAtNextImport(device);

    expect(await app.photos.takePhoto(PLANT)).toBe('diskFull');
    expect(app.getState().storage.hasPendingPhoto).toBe(true);
    expect(listMediaPaths(device)).toEqual([]);
    expect(await app.media.releaseOwner(PLANT)).toBe(false);
  });

  test('attaches the pending photo when the app returns with free space', async () => {
    fillDiskAtNextImport(device);
    await app.photos.takePhoto(PLANT);
    device.lifecycle.setForeground(false);
    device.disk.setFull(false);

    device.lifecycle.setForeground(true);
    await device.clock.advance(0);

    await expectPhotoCount(PLANT, 1);
    expect(app.getState().storage.hasPendingPhoto).toBe(false);
  });

  test('gives the pending photo to its own owner when another opens the camera', async () => {
    fillDiskAtNextImport(device);
    await app.photos.takePhoto(PLANT);
    app = await launchMediaApp(device);
    device.disk.setFull(false);
    device.imagePicker.queuePhotos([]);

    await app.photos.takePhoto(INTERVIEW);

    await expectPhotoCount(PLANT, 1);
  });

  test('drops the pending photo once consent is withdrawn', async () => {
    fillDiskAtNextImport(device);
    await app.photos.takePhoto(PLANT);
    device.disk.setFreeBytes(100);
    await withdrawConsent(app, 'photos');

    await app.media.removeFiles([]);

    await expectPhotoCount(PLANT, 0);
  });

  test('removes the plain copies of a library photo', async () => {
    fillDiskAtNextImport(device);

    expect(await app.photos.pickPhotos(PLANT)).toBe('diskFull');
    await expectPhotoCount(PLANT, 0);
  });
});
