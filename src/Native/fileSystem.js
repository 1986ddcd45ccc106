import RNFS from 'react-native-fs';

/** Creates `path` outside iOS backups. Android's manifest excludes all data. */
export const createPrivateDirectory = path =>
  RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });

export const removeIfExists = async path => {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
};
