import { TurboModuleRegistry } from 'react-native';
import { createConfig } from '../../src/Native/createConfig';

jest.mock('../../app.json', () => ({
  defaultServerUrl: 'https://campo.example.org',
}));

afterEach(() => jest.restoreAllMocks());

test('a release build uses the address of app.json and requires HTTPS', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(createConfig()).toMatchObject({
    defaultServerUrl: 'https://campo.example.org',
    allowsInsecureServer: false,
  });
});

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:5055',
  ],
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:5055'],
  ['file:///Vereda.app/main.jsbundle', 'http://localhost:5055'],
])('a debug build loaded from %s uses %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(createConfig()).toMatchObject({
    defaultServerUrl: expectedUrl,
    allowsInsecureServer: true,
  });
});
