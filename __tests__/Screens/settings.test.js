import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DARK_PALETTE } from '../../src/Themes/palettes';
import { RESEARCHER } from '../support/accounts';
import { captureInterview, setOnline } from '../support/fieldWork';
import { press, renderSignedInApp, waitForAbsence } from '../support/renderApp';

const openSettings = async () => {
  const phone = await renderSignedInApp();
  await press('Settings');
  await screen.findByText(RESEARCHER.displayName);
  return phone;
};

test('choosing Dark applies the dark palette', async () => {
  await openSettings();

  await press('Dark', 'radio');

  await waitFor(() =>
    expect(screen.getByText(RESEARCHER.displayName)).toHaveStyle({
      color: DARK_PALETTE.text,
    }),
  );
});

test('the Wi-Fi switch restricts automatic sending of media', async () => {
  const { store } = await openSettings();

  await press('Media on Wi-Fi only', 'switch');

  await screen.findByRole('switch', { checked: true });
  expect(store.getState().settings.isMediaWifiOnly).toBe(true);
});

test('Refresh forms updates the counts after a project is revoked', async () => {
  const { controllers, server } = await openSettings();
  await screen.findByText(/^2 projects, 3 forms/);
  const projects = await controllers.forms.listProjects();
  server.revokeAccess(projects.find(({ formCount }) => formCount === 1).id);

  await press(/Refresh forms/);

  expect(await screen.findByText(/^1 project, 2 forms/)).toBeOnTheScreen();
});

test('Refresh forms explains a failure when offline', async () => {
  await setOnline(await openSettings(), false);

  await press(/Refresh forms/);

  expect(
    await screen.findByText(/Forms could not be refreshed/),
  ).toBeOnTheScreen();
});

test('the storage row shows the size of stored media', async () => {
  await captureInterview(await renderSignedInApp(), { audioSeconds: 3 });

  await press('Settings');

  expect(
    await screen.findByText(/^2\d\sKB stored, encrypted$/),
  ).toBeOnTheScreen();
});

test('signing out without unsent items returns to sign-in', async () => {
  await openSettings();

  await press('Sign out');
  await press('Yes, sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('changing the server address opens the sign-in page at that address', async () => {
  const { device } = await openSettings();

  await press('Change server address');
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    'nuevo.example.org',
  );
  await press('Use this server');

  await waitForAbsence('Use this server');
  expect(device.links.getBrowserUrls().at(-1)).toMatch(
    'https://nuevo.example.org/auth/sign-in',
  );
});
