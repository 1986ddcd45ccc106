import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { toByteArray } from 'react-native-quick-base64';
import { removeIfExists } from './fileSystem';

// Scaling in the picker keeps a full-size photo out of JavaScript memory.
const MAX_SIDE_PIXELS = 2048;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.9,
  saveToPhotos: false,
  // Extra fields would require the photo library permission.
  includeExtra: false,
};

// On Android this also matches the full-size copy of each library photo, whose
// path the picker never returns.
const ANDROID_FILE_NAME = /^rn_image_picker_lib_temp_/;
const IOS_FILE_NAME = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

// iOS reports this directory both with and without its /private prefix.
// Building each path from the file name keeps picked and listed paths equal.
const getTemporaryPath = fileName =>
  `${RNFS.TemporaryDirectoryPath.replace(/\/$/, '')}/${fileName}`;

const getPickedPaths = ({ errorCode, errorMessage, assets = [] }) => {
  if (errorCode) {
    throw new Error(`Image picker error ${errorCode}: ${errorMessage ?? ''}`);
  }
  return assets.map(({ uri }) => getTemporaryPath(uri.split('/').pop()));
};

const isPickerFile = ({ name }) =>
  ANDROID_FILE_NAME.test(name) || IOS_FILE_NAME.test(name);

/** Lists the picker's files, newest first. */
const listTemporaryFiles = async () =>
  (await RNFS.readDir(RNFS.TemporaryDirectoryPath))
    .filter(isPickerFile)
    .sort((first, second) => second.mtime - first.mtime)
    .map(({ name }) => getTemporaryPath(name));

export const createImagePicker = () => ({
  takePhoto: async () =>
    getPickedPaths(
      await launchCamera({
        ...PICKER_OPTIONS,
        presentationStyle: 'fullScreen',
      }),
    ),
  pickPhotos: async () =>
    getPickedPaths(
      await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: 0 }),
    ),
  listTemporaryFiles,
  readTemporaryFile: async path =>
    toByteArray(await RNFS.readFile(path, 'base64')),
  removeTemporaryFile: removeIfExists,
});
