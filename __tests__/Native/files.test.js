import { NativeModules } from 'react-native';
import { createFiles } from '../../src/Native/createFiles';

jest.mock('react-native-fs', () =>
  require('./support/loadFileSystem').loadFileSystem(),
);
jest.mock('react-native-quick-base64', () => require('./support/mockBase64'));

const { RNFSManager } = NativeModules;
const files = createFiles();

beforeEach(() => jest.clearAllMocks());

test('append passes base64 to the patched appendFile', async () => {
  await files.append('media/a', Uint8Array.of(255, 0, 1));

  expect(RNFSManager.appendFile).toHaveBeenCalledWith(
    '/documents/files/media/a',
    '/wAB',
  );
});

test('createDirectory excludes the root directory from backups', async () => {
  await files.createDirectory('media/a');

  expect(RNFSManager.mkdir.mock.calls).toEqual([
    ['/documents/files', { NSURLIsExcludedFromBackupKey: true }],
    ['/documents/files/media/a', {}],
  ]);
});

test('read decodes the base64 result into bytes', async () => {
  RNFSManager.stat.mockResolvedValue({ size: 100 });
  RNFSManager.read.mockResolvedValue('/wAB');

  expect(await files.read('a', 40, 3)).toEqual(Uint8Array.of(255, 0, 1));
});

test('read passes the length before the position', async () => {
  RNFSManager.stat.mockResolvedValue({ size: 100 });
  RNFSManager.read.mockResolvedValue('/wAB');

  await files.read('a', 40, 3);

  expect(RNFSManager.read).toHaveBeenCalledWith('/documents/files/a', 3, 40);
});

test('read clamps a length that passes the end of the file', async () => {
  RNFSManager.stat.mockResolvedValue({ size: 100 });
  RNFSManager.read.mockResolvedValue('AA==');

  await files.read('a', 99, 50);

  expect(RNFSManager.read).toHaveBeenCalledWith('/documents/files/a', 1, 99);
});

test.each([
  [0, 0],
  [100, 10],
  [200, 10],
])(
  'read returns no bytes without a native read at position %i, length %i',
  async (position, length) => {
    RNFSManager.stat.mockResolvedValue({ size: 100 });

    expect(await files.read('a', position, length)).toHaveLength(0);
    expect(RNFSManager.read).not.toHaveBeenCalled();
  },
);

test('getFreeBytes returns the free space', async () => {
  RNFSManager.getFSInfo.mockResolvedValue({ freeSpace: 5, totalSpace: 9 });

  expect(await files.getFreeBytes()).toBe(5);
});

describe('with an existing path', () => {
  beforeEach(() => RNFSManager.exists.mockResolvedValue(true));

  test('getSize returns the size', async () => {
    RNFSManager.stat.mockResolvedValue({ size: 7 });

    expect(await files.getSize('a')).toBe(7);
  });

  test('listDirectory returns names', async () => {
    RNFSManager.readDir.mockResolvedValue([{ name: '0' }, { name: '1' }]);

    expect(await files.listDirectory('a')).toEqual(['0', '1']);
  });

  test('remove unlinks it', async () => {
    await files.remove('a');

    expect(RNFSManager.unlink).toHaveBeenCalledWith('/documents/files/a');
  });
});

describe('with a missing path', () => {
  beforeEach(() => RNFSManager.exists.mockResolvedValue(false));

  test('getSize returns null', async () => {
    expect(await files.getSize('a')).toBeNull();
  });

  test('listDirectory returns no names', async () => {
    expect(await files.listDirectory('a')).toEqual([]);
  });

  test('remove skips unlink, which would reject', async () => {
    await files.remove('a');

    expect(RNFSManager.unlink).not.toHaveBeenCalled();
  });
});
