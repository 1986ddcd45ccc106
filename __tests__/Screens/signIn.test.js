import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderNewApp, waitForAbsence } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const SERVER_LINK =
  'org.vereda.app://server?url=https%3A%2F%2Fcampo.example.org';

const getServerUrl = ({ store }) => store.getState().session.serverUrl;

const enterServerAddress = async address => {
  await press(/^Change server/);
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await press('Use this server');
};

test('the first launch uses the language of the phone', async () => {
  await renderNewApp({}, { languages: ['es'] });

  expect(
    await screen.findByRole('button', { name: 'Iniciar sesión' }),
  ).toBeOnTheScreen();
});

test('Sign in asks for a connection when offline', async () => {
  const { device } = await renderNewApp();
  device.network.setAirplaneMode(true);

  await press('Sign in');

  expect(
    await screen.findByText('A connection is needed for first sign-in.'),
  ).toBeOnTheScreen();
});

test('Cancel restores the Sign in button while the browser is open', async () => {
  await renderNewApp();
  await press('Sign in');

  await press('Cancel');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('Sign in asks for the server address when the build has none', async () => {
  await renderNewApp({}, { config: { defaultServerUrl: '' } });

  await press('Sign in');

  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

test('a valid server address replaces the default', async () => {
  await renderNewApp();

  await enterServerAddress('campo.example.org');

  await waitForAbsence('Use this server');
  expect(screen.getByText('campo.example.org')).toBeOnTheScreen();
});

test('an invalid server address shows an error and keeps the text', async () => {
  await renderNewApp();

  await enterServerAddress('not an address');

  await screen.findByText('Enter an address such as campo.example.org.');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    'not an address',
  );
});

test('a link fills the server sheet that is already open', async () => {
  const phone = await renderNewApp();
  await press(/^Change server/);

  phone.device.links.openDeepLink(SERVER_LINK);
  await screen.findByDisplayValue('campo.example.org');
  await press('Use this server');

  await waitForAbsence('Use this server');
  expect(getServerUrl(phone)).toBe('https://campo.example.org');
});

test('closing the sheet of a link keeps the current server', async () => {
  const phone = await renderNewApp();
  const originalUrl = getServerUrl(phone);
  phone.device.links.openDeepLink(SERVER_LINK);

  await press('Close');

  await waitUntil(() => !phone.store.getState().session.proposedServerUrl);
  expect(getServerUrl(phone)).toBe(originalUrl);
});
