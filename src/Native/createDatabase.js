import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import { createPrivateDirectory, removeIfExists } from './fileSystem';

const DIRECTORY = `${RNFS.DocumentDirectoryPath}/database`;
const FILE_NAME = 'vereda.db';

const openDatabase = async keyHex => {
  // Without SQLCipher, op-sqlite ignores the key and writes plaintext.
  if (!isSQLCipher()) {
    throw new Error('op-sqlite was built without SQLCipher; see package.json');
  }
  // SQLCipher would take any other text as a passphrase.
  if (!/^[0-9a-f]{64}$/i.test(keyHex)) {
    throw new Error('keyHex must be 64 hexadecimal digits');
  }
  await createPrivateDirectory(DIRECTORY);
  const connection = open({
    name: FILE_NAME,
    location: DIRECTORY,
    encryptionKey: `x'${keyHex}'`,
  });
  return {
    execute: async (sql, parameters = []) =>
      (await connection.execute(sql, parameters)).rows,
    close: async () => connection.close(),
  };
};

export const createDatabase = () => ({
  exists: () => RNFS.exists(`${DIRECTORY}/${FILE_NAME}`),
  open: openDatabase,
  remove: () => removeIfExists(DIRECTORY),
});
