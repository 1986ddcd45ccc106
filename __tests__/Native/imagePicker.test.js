import { NativeModules } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from '../../src/Native/createImagePicker';

jest.mock('react-native-fs', () =>
  require('./support/loadFileSystem').loadFileSystem(),
);
jest.mock('react-native-quick-base64', () => require('./support/mockBase64'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const IOS_FILE_NAME = '0A1B2C3D-0A1B-4C3D-8E4F-0A1B2C3D4E5F.jpg';
const { RNFSManager } = NativeModules;
const imagePicker = createImagePicker();

/** Takes the names oldest first. */
const setTemporaryFiles = names =>
  RNFSManager.readDir.mockResolvedValue(
    names.map((name, index) => ({ name, mtime: index + 1 })),
  );

test('takePhoto limits the width and height to 2048 px', async () => {
  launchCamera.mockResolvedValue({ assets: [] });

  await imagePicker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: 2048,
      maxHeight: 2048,
    }),
  );
});

test('takePhoto neither saves to the gallery nor requests extra metadata', async () => {
  launchCamera.mockResolvedValue({ assets: [] });

  await imagePicker.takePhoto();

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ saveToPhotos: false, includeExtra: false }),
  );
});

test('takePhoto returns the listed path when iOS omits /private from the URI', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: `file:///temporary/${IOS_FILE_NAME}` }],
  });
  setTemporaryFiles([IOS_FILE_NAME]);
  const expectedPaths = [`/private/temporary/${IOS_FILE_NAME}`];

  expect(await imagePicker.takePhoto()).toEqual(expectedPaths);
  expect(await imagePicker.listTemporaryFiles()).toEqual(expectedPaths);
});

test('takePhoto rejects when the picker resolves with an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(imagePicker.takePhoto()).rejects.toThrow('camera_unavailable');
});

test('pickPhotos allows any number of photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await imagePicker.pickPhotos();

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 0 }),
  );
});

test('pickPhotos returns no paths when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhotos()).toEqual([]);
});

test("listTemporaryFiles includes Android's unreported copies, newest first", async () => {
  setTemporaryFiles([
    'rn_image_picker_lib_temp_a.jpg',
    'rn_image_picker_lib_temp_b.heic',
  ]);

  expect(await imagePicker.listTemporaryFiles()).toEqual([
    '/private/temporary/rn_image_picker_lib_temp_b.heic',
    '/private/temporary/rn_image_picker_lib_temp_a.jpg',
  ]);
});

test('listTemporaryFiles omits the files of other libraries', async () => {
  setTemporaryFiles(['http-cache', 'CFNetworkDownload_a.tmp']);

  expect(await imagePicker.listTemporaryFiles()).toEqual([]);
});

test('readTemporaryFile returns bytes that are not UTF-8', async () => {
  RNFSManager.readFile.mockResolvedValue('/9g=');

  expect(await imagePicker.readTemporaryFile('/a')).toEqual(
    Uint8Array.of(0xff, 0xd8),
  );
});
