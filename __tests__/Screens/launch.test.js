import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import {
  captureInterview,
  createSignedInPhone,
  setOnline,
  startInterview,
} from '../support/fieldWork';
import { press, renderApp, renderSignedInApp } from '../support/renderApp';

const launchWithoutKey = async () => {
  const phone = await createSignedInPhone();
  await captureInterview(phone);
  await phone.device.secureStorage.clear();
  await renderApp(phone);
  await screen.findByText('The key to this data is not on this phone.');
  return phone;
};

test('Retry opens the data once the keystore responds again', async () => {
  const phone = await createSignedInPhone();
  phone.device.secureStorage.setFailing(true);
  await renderApp(phone);
  await screen.findByText(/secure storage is not responding/);

  phone.device.secureStorage.setFailing(false);
  await press('Retry');

  expect(await screen.findByText('New interview')).toBeOnTheScreen();
});

test('data without its key is kept when the reset is declined', async () => {
  const phone = await launchWithoutKey();

  await press('Start again without it');
  await press('Keep the data');

  expect(await phone.services.database.exists()).toBe(true);
  expect(phone.store.getState().launch.status).toBe('keyMissing');
});

test('confirming the reset leads to sign-in', async () => {
  await launchWithoutKey();

  await press('Start again without it');
  await press('Erase and start again');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('Back leads to the tabs from an interview that a force quit reopened', async () => {
  const phone = await createSignedInPhone();
  await startInterview(phone);
  await renderApp(phone);
  await screen.findByRole('button', { name: 'Finish' });

  await press('Back');

  expect(
    await screen.findByRole('header', { name: 'Drafts' }),
  ).toBeOnTheScreen();
});

test('a rendering error offers a way back to the tabs', async () => {
  const { controllers } = await renderSignedInApp();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(controllers.forms, 'listProjects').mockResolvedValue([null, null]);

  await press('New interview');
  await press('Back to the start');

  expect(
    await screen.findByText('No interviews on this phone yet.'),
  ).toBeOnTheScreen();
  expect(logError).toHaveBeenCalled();
});

test('the app follows the network when Android unmounts the previous activity late', async () => {
  const phone = await renderSignedInApp();
  const unmountPreviousActivity = screen.unmount;
  render(<App services={phone.services} />);
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findByText('No interviews on this phone yet.');

  unmountPreviousActivity();
  await setOnline(phone, false);

  expect(phone.store.getState().sync.isOnline).toBe(false);
});
