import { AppState, Linking } from 'react-native';
import { createLifecycle } from '../../src/Native/createLifecycle';
import { createLinks } from '../../src/Native/createLinks';
import { createLocale } from '../../src/Native/createLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'pt', languageTag: 'pt-BR' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
}));

test('getPreferredLanguages returns language codes in order', () => {
  expect(createLocale().getPreferredLanguages()).toEqual(['pt', 'en']);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s reports isForeground %p', (state, expected) => {
  const listener = jest.fn();
  createLifecycle().addListener(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a link event reports its URL', () => {
  const listener = jest.fn();
  createLinks().addListener(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'org.vereda.app://auth' });

  expect(listener).toHaveBeenCalledWith('org.vereda.app://auth');
});

test('getInitialUrl returns null after a launch without a link', async () => {
  expect(await createLinks().getInitialUrl()).toBeNull();
});

test.each([
  ['lifecycle', createLifecycle, AppState],
  ['links', createLinks, Linking],
])(
  'unsubscribing from %s removes the subscription',
  (_name, createService, emitter) => {
    const remove = jest.fn();
    emitter.addEventListener.mockReturnValueOnce({ remove });

    createService().addListener(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  },
);
