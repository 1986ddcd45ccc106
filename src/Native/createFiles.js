import RNFS from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { createPrivateDirectory, removeIfExists } from './fileSystem';

// iOS moves the app's container on update, so callers store relative paths.
const ROOT_DIRECTORY = `${RNFS.DocumentDirectoryPath}/files`;

const resolvePath = path => `${ROOT_DIRECTORY}/${path}`;

const createDirectory = async path => {
  await createPrivateDirectory(ROOT_DIRECTORY);
  await RNFS.mkdir(resolvePath(path));
};

const listDirectory = async path =>
  (await RNFS.exists(resolvePath(path))) ? RNFS.readdir(resolvePath(path)) : [];

const getSize = async path =>
  (await RNFS.exists(resolvePath(path)))
    ? (await RNFS.stat(resolvePath(path))).size
    : null;

const append = async (path, bytes) => {
  await createPrivateDirectory(ROOT_DIRECTORY);
  await RNFS.appendFile(resolvePath(path), fromByteArray(bytes), 'base64');
};

const read = async (path, position, length) => {
  const { size } = await RNFS.stat(resolvePath(path));
  const byteCount = Math.min(length, size - position);
  // On iOS a length of 0 reads to the end of the file.
  if (byteCount <= 0) {
    return new Uint8Array(0);
  }
  return toByteArray(
    await RNFS.read(resolvePath(path), byteCount, position, 'base64'),
  );
};

export const createFiles = () => ({
  createDirectory,
  listDirectory,
  getSize,
  append,
  read,
  remove: path => removeIfExists(resolvePath(path)),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  // React Native converts a binary body to this object itself, but with a
  // JavaScript encoder that would block the UI for each 5 MiB part.
  createRequestBody: bytes => ({ base64: fromByteArray(bytes) }),
});
