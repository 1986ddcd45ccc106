import { readProjectFile } from './support/readProjectFile';

const readPackageFile = path => readProjectFile(`node_modules/${path}`);

describe.each([
  'react-native-audio-record/android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java',
  'react-native-audio-record/ios/RNAudioRecord.m',
])('%s', path => {
  test('writes no audio file', () => {
    expect(readPackageFile(path)).not.toMatch(/FileOutputStream|AudioFile/);
  });

  test('emits the interruption event', () => {
    expect(readPackageFile(path)).toContain('"interruption"');
  });
});

test.each([
  ['android/src/main/java/com/rnfs/RNFSManager.java', 'getFD().sync()'],
  ['RNFSManager.m', '[fH synchronizeFile]'],
])("react-native-fs's %s calls fsync", (path, expectedCode) => {
  expect(readPackageFile(`react-native-fs/${path}`)).toContain(expectedCode);
});

test('react-native-fs takes no pointer argument on iOS', () => {
  expect(readPackageFile('react-native-fs/RNFSManager.m')).not.toContain(
    '(NSInteger *)',
  );
});
