import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { NativeModules } from 'react-native';
import packageJson from '../../package.json';
import { createDatabase } from '../../src/Native/createDatabase';

jest.mock('react-native-fs', () =>
  require('./support/loadFileSystem').loadFileSystem(),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const KEY_HEX = 'ab'.repeat(32);
const { RNFSManager } = NativeModules;
const database = createDatabase();

beforeEach(() => {
  jest.clearAllMocks();
  isSQLCipher.mockReturnValue(true);
});

test('package.json builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite']).toEqual({ sqlcipher: true });
});

test('open passes the key in the raw key syntax', async () => {
  await database.open(KEY_HEX);

  expect(open).toHaveBeenCalledWith({
    name: 'vereda.db',
    location: '/documents/database',
    encryptionKey: `x'${KEY_HEX}'`,
  });
});

test('open excludes the directory from backups', async () => {
  await database.open(KEY_HEX);

  expect(RNFSManager.mkdir).toHaveBeenCalledWith('/documents/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('open rejects in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(database.open(KEY_HEX)).rejects.toThrow('SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

test.each(['', 'abcd', undefined])('open rejects the key %p', async keyHex => {
  await expect(database.open(keyHex)).rejects.toThrow('keyHex');
});

test('execute binds the parameters and returns the rows', async () => {
  const execute = jest.fn(async () => ({ rows: [{ id: 1 }], rowsAffected: 0 }));
  open.mockReturnValue({ execute });
  const connection = await database.open(KEY_HEX);

  expect(await connection.execute('SELECT ? AS id', [1])).toEqual([{ id: 1 }]);
  expect(execute).toHaveBeenCalledWith('SELECT ? AS id', [1]);
});

test('exists checks the file that open creates', async () => {
  await database.exists();

  expect(RNFSManager.exists).toHaveBeenCalledWith(
    '/documents/database/vereda.db',
  );
});

test('remove deletes the directory with its journal files', async () => {
  RNFSManager.exists.mockResolvedValue(true);

  await database.remove();

  expect(RNFSManager.unlink).toHaveBeenCalledWith('/documents/database');
});
