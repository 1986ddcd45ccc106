/* eslint-disable @react-native/no-deep-imports -- These tests pin React Native's internal request format. */
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { createFiles } from '../../src/Native/createFiles';
import { readProjectFile } from './support/readProjectFile';

jest.mock('react-native-fs', () =>
  require('./support/loadFileSystem').loadFileSystem(),
);
jest.mock('react-native-quick-base64', () => require('./support/mockBase64'));

const { createRequestBody } = createFiles();
const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

test('createRequestBody gives native code what React Native gives it for the same bytes', () => {
  expect(convertRequestBody(createRequestBody(bytes))).toEqual(
    convertRequestBody(bytes),
  );
});

test('createRequestBody sends only the range of a subarray', () => {
  const body = createRequestBody(bytes.subarray(1, 4));

  expect(convertRequestBody(body)).toEqual({ base64: 'AQID' });
});

test.each([
  [
    'ReactAndroid/src/main/java/com/facebook/react/modules/network/NetworkingModule.kt',
    'REQUEST_BODY_KEY_BASE64 = "base64"',
  ],
  ['Libraries/Network/RCTNetworking.mm', 'query[@"base64"]'],
])('%s decodes the base64 key', (sourcePath, expectedCode) => {
  expect(readProjectFile(`node_modules/react-native/${sourcePath}`)).toContain(
    expectedCode,
  );
});
